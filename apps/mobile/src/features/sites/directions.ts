import type { LatLon } from '@flight-logger/core';
import { Platform } from 'react-native';

/** Returns the link that opens the platform's maps app with a route to a position. */
export function getDirectionsUrl({ lat, lon }: LatLon): string {
  const destination = `${lat.toFixed(5)},${lon.toFixed(5)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
