import type { MapMarker } from '../../services/mapView';
import { getInitials } from '../../ui/Avatar';
import { MapPin } from '../maps/MapPin';
import type { ActivePilot } from './pilotStatus';
import { useActivePilots } from './useActivePilots';

/** The most urgent pilot is drawn on top. */
export function createPilotMarkers(
  pilots: ActivePilot[],
  onPress?: (pilotId: string) => void,
): MapMarker[] {
  const markers = pilots.flatMap(({ id, position, displayName, title, color, isStale }) => {
    const accessibilityLabel = isStale ? `${title}, old position` : title;
    const element = (
      <MapPin
        accessibilityLabel={accessibilityLabel}
        label={getInitials(displayName)}
        color={color}
      />
    );
    return position ? [{ id, position, element, onPress: onPress && (() => onPress(id)) }] : [];
  });
  return markers.reverse();
}

/** For the flight computer's map: the friends who are flying now, or have sent an SOS. */
export function useFriendMarkers(): MapMarker[] {
  const { pilots } = useActivePilots();
  return createPilotMarkers(
    pilots.filter(({ status, position }) => status === 'sos' || position?.state === 'flying'),
  );
}
