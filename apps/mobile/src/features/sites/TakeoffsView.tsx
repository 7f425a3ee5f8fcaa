import { useNavigation } from '@react-navigation/native';
import ListIcon from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, IconButton } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { SearchField } from '../../ui/SearchField';
import { Column, Row } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { MapButton, MapControls } from '../maps/MapControls';
import { NearMeNotice } from './NearMeNotice';
import { SiteList } from './SiteList';
import { SiteMap } from './SiteMap';
import { findPressedSiteId } from './siteSources';
import { usePhonePosition, usePositionRequest } from './usePhonePosition';
import { useSearchOrigin } from './useSearchOrigin';
import { useSiteCamera } from './useSiteCamera';

const REGION_ZOOM = 9.5;

/** The takeoffs as a list or on a map. Typing a search shows the list. */
export function TakeoffsView(): ReactNode {
  const navigation = useNavigation();
  const origin = useSearchOrigin();
  const phonePosition = usePhonePosition();
  const [searchText, setSearchText] = useState('');
  const [isMapShown, setIsMapShown] = useState(false);
  const siteCamera = useSiteCamera(origin?.position, REGION_ZOOM);
  const positionRequest = usePositionRequest((center) =>
    siteCamera.mapProps.onCameraChange({ center, zoom: REGION_ZOOM }),
  );

  function openSite(siteId: string | undefined): void {
    if (siteId) {
      navigation.navigate('SiteDetail', { siteId });
    }
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    setIsMapShown(false);
  }

  function toggleMap(): void {
    Keyboard.dismiss();
    setSearchText('');
    siteCamera.resetCamera();
    setIsMapShown(!isMapShown);
  }

  return (
    <>
      <Column gap="s" style={styles.toolbar}>
        <Row gap="xs">
          <Column isFlexible>
            <SearchField label="Search takeoffs" value={searchText} onChange={changeSearchText} />
          </Column>
          <IconButton
            icon={isMapShown ? ListIcon : MapIcon}
            accessibilityLabel={isMapShown ? 'Show list' : 'Show map'}
            color="accent"
            onPress={toggleMap}
          />
        </Row>
        <ErrorNotice error={positionRequest.error} />
      </Column>
      {isMapShown ? (
        <SiteMap
          accessibilityLabel="Map of takeoffs"
          {...siteCamera.mapProps}
          style={styles.map}
          onPress={(press) => openSite(findPressedSiteId(press))}
        >
          <MapControls>
            <MapButton label="Near me" icon={LocateFixed} onPress={positionRequest.run} />
          </MapControls>
        </SiteMap>
      ) : (
        <SiteList
          searchText={searchText}
          origin={origin?.position}
          header={
            origin ? (
              <Row>
                <Column isFlexible>
                  <Caption>Nearest to {origin.label}</Caption>
                </Column>
                {!phonePosition && (
                  <Button
                    label="Near me"
                    variant="plain"
                    icon={LocateFixed}
                    isPending={positionRequest.isPending}
                    onPress={positionRequest.run}
                  />
                )}
              </Row>
            ) : (
              <NearMeNotice message="Sorted by name. Show the nearest takeoffs instead?" />
            )
          }
          onSelect={(site) => openSite(site.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.l, paddingTop: SPACING.s },
  map: { flex: 1, marginTop: SPACING.m },
});
