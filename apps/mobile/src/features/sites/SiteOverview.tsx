import type { Site, SiteDetail } from '@flight-logger/contract';
import { formatNumber } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatCount } from '../../ui/formatCount';
import { Column, Row } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ForecastSection } from '../forecast/ForecastSection';
import { BaseMap } from '../maps/BaseMap';
import { MapPin } from '../maps/MapPin';
import { AreaOffer } from '../offlineAreas/AreaOffer';
import { addTurnpoint, EMPTY_TASK } from '../plans/taskEdits';
import { PendingSiteCard } from './PendingSiteCard';
import { WindRose } from './WindRose';

const MAP_ZOOM = 11;

/** visibleCount comes from the server, so it lacks the flights that have not synced. */
function describeFlights(ownCount: number, visibleCount: number | undefined): string {
  if (ownCount === 0) {
    return visibleCount ? `${formatCount(visibleCount, 'flight')} here` : '';
  }
  return visibleCount && visibleCount > ownCount
    ? `${formatCount(visibleCount, 'flight')} here, ${formatNumber(ownCount)} of them yours`
    : `${formatCount(ownCount, 'flight')} of yours here`;
}

interface SiteOverviewProps {
  site: Site;
  /** Undefined until the server has responded. */
  detail?: SiteDetail;
  ownFlightCount: number;
}

export function SiteOverview({ site, detail, ownFlightCount }: SiteOverviewProps): ReactNode {
  const navigation = useNavigation();
  const position = { lat: site.lat, lon: site.lon };
  const turnpoint = { ...position, name: site.name, altitudeM: site.altM ?? undefined };
  return (
    <>
      <BaseMap
        accessibilityLabel={`Map of ${site.name}`}
        style={styles.map}
        isInteractive={false}
        camera={{ center: position, zoom: MAP_ZOOM }}
        markers={[{ id: site.id, position, element: <MapPin accessibilityLabel="Takeoff" /> }]}
      />
      <Card>
        <Row gap="l">
          <WindRose windDirs={site.windDirs} />
          <Column gap="xs" isFlexible>
            <Caption>Takeoff directions</Caption>
            <Text variant="heading">{site.windDirs.join(', ') || 'Not known'}</Text>
            <Caption>{describeFlights(ownFlightCount, detail?.flightCount)}</Caption>
          </Column>
        </Row>
        {site.notes !== '' && <Text selectable>{site.notes}</Text>}
      </Card>
      {site.status === 'pending' && (
        <PendingSiteCard site={site} canConfirm={detail?.canConfirm ?? false} />
      )}
      <ForecastSection site={site} />
      <Button
        label="Plan a flight from here"
        variant="secondary"
        icon={Route}
        onPress={() =>
          navigation.navigate('Planner', { task: addTurnpoint(EMPTY_TASK, turnpoint) })
        }
      />
      <AreaOffer name={site.name} positions={[position]} />
      {site.attribution !== '' && <Caption>{site.attribution}</Caption>}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 190, marginTop: -SPACING.m, marginHorizontal: -SPACING.l },
});
