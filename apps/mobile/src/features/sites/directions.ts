import { formatCoordinates, type LatLon } from '@flight-logger/core';
import { Platform } from 'react-native';

/** Returns the link that opens the platform's maps app with a route to a position. */
export function getDirectionsUrl(position: LatLon): string {
  const destination = formatCoordinates(position, ',');
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
