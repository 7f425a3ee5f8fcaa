import type { LatLon } from '../geo';
import type { TrackPoint } from '../track';
import type { Airspace } from './airspace';
import { parseOpenAir } from './openair/parseOpenAir';

interface RectangleOptions {
  name?: string;
  airspaceClass?: string;
  floor?: string;
  ceiling?: string;
  activation?: string;
  westM?: number;
  eastM?: number;
  southM?: number;
  northM?: number;
}

export const START_MS = Date.UTC(2026, 5, 1, 12);

/** Returns a position relative to 45° N 6° E, from the tabulated lengths of a degree there. */
export function createPosition(eastM: number, northM = 0): LatLon {
  return { lat: 45 + northM / 111_132, lon: 6 + eastM / 78_847 };
}

export function createFix(
  elapsedS: number,
  eastM: number,
  northM: number,
  gpsAltM: number,
): TrackPoint {
  return { timeMs: START_MS + elapsedS * 1000, ...createPosition(eastM, northM), gpsAltM };
}

/** By default a 10 km square from the ground to 3,000 m, whose west edge is centred on the origin. */
export function createRectangle({
  name = 'Test area',
  airspaceClass = 'D',
  floor = 'GND',
  ceiling = '3000m',
  activation,
  westM = 0,
  eastM = 10_000,
  southM = -5000,
  northM = 5000,
}: RectangleOptions = {}): Airspace {
  const corners = [
    createPosition(westM, southM),
    createPosition(eastM, southM),
    createPosition(eastM, northM),
    createPosition(westM, northM),
  ];
  const lines = [
    `AC ${airspaceClass}`,
    `AN ${name}`,
    `AL ${floor}`,
    `AH ${ceiling}`,
    activation ? `AA ${activation}` : '',
    ...corners.map(({ lat, lon }) => `DP ${lat} N ${lon} E`),
  ];
  return parseOpenAir(lines.join('\n')).airspaces[0];
}
