import { getGeoidHeightM, getStandardPressurePa, type TrackPoint } from '@flight-logger/core';

import type { RawFix } from '../../apps/mobile/src/services/location';
import type { FakeBluetooth } from './fakeBluetooth';
import type { FakeClock } from './fakeClock';
import type { FakeBarometer } from './fakeFlightDevices';
import type { FakeLocationSource } from './fakeLocationSource';

const ACCURACY_M = 4;

export interface FakeSensors {
  barometer: FakeBarometer;
  bluetooth?: FakeBluetooth;
  clock: FakeClock;
  location: FakeLocationSource;
}

/** Returns the fix that a phone at point would report. */
export function createRawFix({ timeMs, lat, lon, gpsAltM }: TrackPoint): RawFix {
  const ellipsoidAltM = gpsAltM + getGeoidHeightM({ lat, lon });
  return { timeMs, lat, lon, ellipsoidAltM, accuracyM: ACCURACY_M };
}

/** Sends each point to the pressure sensors and the location task at once, moving the clock along. */
export async function playTrack(sensors: FakeSensors, points: TrackPoint[]): Promise<void> {
  for (const point of points) {
    sensors.clock.setTime(point.timeMs);
    if (point.baroAltM !== undefined) {
      const pressurePa = getStandardPressurePa(point.baroAltM);
      sensors.barometer.emitSample({ sensorTimeMs: point.timeMs, pressurePa });
    }
    sensors.bluetooth?.emitAltitude(point.baroAltM ?? point.gpsAltM);
    await sensors.location.emitFixes([createRawFix(point)]);
  }
}
