import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationAccess, LocationSource, RawFix } from '../services/location';

const TASK_NAME = 'flight-location';

// The defaults filter by distance and pause when the phone seems still, as a soaring wing does.
const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.Airborne,
  timeInterval: 1000,
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Flight Logger',
    notificationBody: 'GPS is on for your flight.',
    killServiceOnDestroy: false,
  },
};

function convertLocation({ timestamp, coords }: Location.LocationObject): RawFix {
  // With no altitude, Android reports exactly 0 and iOS a negative accuracy.
  const hasAltitude = coords.altitude !== 0 && (coords.altitudeAccuracy ?? 0) >= 0;
  return {
    timeMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    ellipsoidAltM: hasAltitude ? (coords.altitude ?? undefined) : undefined,
    accuracyM: coords.accuracy ?? undefined,
  };
}

async function getAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'disabled';
  }
  const { status, granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) {
    return status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
  }
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

// Updates that start in the foreground continue in the background with no further permission.
export const location: LocationSource = {
  getAccess,
  startUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS),

  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
    return getAccess();
  },

  setHandler(handler) {
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data, error }) =>
      handler(data?.locations?.map(convertLocation) ?? [], error?.message),
    );
  },

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  async getCurrentPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
