import type { LatLon } from '../geo';
import type { RaceSettings, Turnpoint } from './task';

// The length of one degree on WGS84 at the equator.
const LONGITUDE_DEGREE_M = 111_319.491;
const LATITUDE_DEGREE_M = 110_574.276;

/** Returns a position relative to 0° N, 0° E, where plane geometry gives expected distances. */
export function createPosition(eastM: number, northM: number): LatLon {
  return { lat: northM / LATITUDE_DEGREE_M, lon: eastM / LONGITUDE_DEGREE_M };
}

export function createTurnpoint(
  eastM: number,
  northM: number,
  overrides: Partial<Turnpoint> = {},
): Turnpoint {
  return { ...createPosition(eastM, northM), radiusM: 400, name: 'Turnpoint', ...overrides };
}

export function createRaceSettings(overrides: Partial<RaceSettings> = {}): RaceSettings {
  return {
    earthModel: 'wgs84',
    startType: 'race',
    gateTimes: [],
    goalType: 'cylinder',
    ...overrides,
  };
}
