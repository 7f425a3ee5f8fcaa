import { getGeoidHeightM, getStandardPressurePa, type TrackPoint } from '@flight-logger/core';

import type { RawFix } from '../../apps/mobile/src/services/location';
import type { FakeClock } from './fakeClock';
import type { FakeBarometer } from './fakeFlightDevices';
import type { FakeLocationSource } from './fakeLocationSource';

const ACCURACY_M = 4;

export interface FakeSensors {
  barometer: FakeBarometer;
  clock: FakeClock;
  location: FakeLocationSource;
}

/** Returns the fix that a phone at point would report. */
export function createRawFix({ timeMs, lat, lon, gpsAltM }: TrackPoint): RawFix {
  const ellipsoidAltM = gpsAltM + getGeoidHeightM({ lat, lon });
  return { timeMs, lat, lon, ellipsoidAltM, accuracyM: ACCURACY_M };
}

/** Sends each point to the barometer and the location task without delay, moving the clock along. */
export async function playTrack(sensors: FakeSensors, points: TrackPoint[]): Promise<void> {
  for (const point of points) {
    sensors.clock.setTime(point.timeMs);
    if (point.baroAltM !== undefined) {
      const pressurePa = getStandardPressurePa(point.baroAltM);
      sensors.barometer.emitSample({ sensorTimeMs: point.timeMs, pressurePa });
    }
    await sensors.location.emitFixes([createRawFix(point)]);
  }
}
