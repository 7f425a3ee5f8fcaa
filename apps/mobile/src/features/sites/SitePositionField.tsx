import { formatCoordinates, type LatLon } from '@flight-logger/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { PickerButton } from '../../ui/PickerField';
import { Sheet } from '../../ui/Sheet';
import { MapPin } from '../maps/MapPin';
import { SiteMap } from './SiteMap';
import { usePositionRequest } from './usePhonePosition';
import { useSearchOrigin } from './useSearchOrigin';
import { useSiteCamera } from './useSiteCamera';

const HILL_ZOOM = 12.5;

interface PositionProps {
  position: LatLon | null;
  onChange(position: LatLon): void;
}

function PositionMap({ position, onChange }: PositionProps): ReactNode {
  const origin = useSearchOrigin();
  const { mapProps } = useSiteCamera(position ?? origin?.position, HILL_ZOOM);
  const pin = <MapPin accessibilityLabel="New takeoff" label="+" color="warning" />;
  return (
    <SafeAreaView edges={['bottom']} style={styles.flexible}>
      <SiteMap
        accessibilityLabel="Map for the position"
        {...mapProps}
        markers={position ? [{ id: 'new-site', position, element: pin }] : []}
        onPress={(press) => {
          mapProps.onCameraChange(undefined);
          onChange(press.position);
        }}
      />
    </SafeAreaView>
  );
}

export function SitePositionField(props: PositionProps & { errorMessage?: string }): ReactNode {
  const { position, onChange, errorMessage } = props;
  const [isOpen, setIsOpen] = useState(false);
  const positionRequest = usePositionRequest((phonePosition) => {
    onChange(phonePosition);
    // The phone's position may be approximate, so the pilot checks it on the map.
    setIsOpen(true);
  });
  return (
    <>
      <PickerButton
        label="Position"
        valueLabel={position ? formatCoordinates(position) : 'Choose on the map'}
        errorMessage={errorMessage}
        onPress={() => setIsOpen(true)}
      />
      <Button
        label="I am at the takeoff"
        variant="secondary"
        icon={LocateFixed}
        isPending={positionRequest.isPending}
        onPress={positionRequest.run}
      />
      <ErrorNotice error={positionRequest.error} />
      {isOpen && (
        <Sheet title="Tap the takeoff" onClose={() => setIsOpen(false)}>
          <PositionMap position={position} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
