import { expect, test } from 'vitest';

import {
  formatAltitude,
  formatDistance,
  formatHeading,
  formatShortDistance,
  formatSpeed,
  formatVario,
} from './quantities';
import { METRIC_UNITS } from './units';

const IMPERIAL_UNITS = { distance: 'mi', altitude: 'ft', speed: 'mph', vario: 'fpm' };

test.each([
  ['51.3 km', formatDistance, 51_340, METRIC_UNITS],
  ['100 km', formatDistance, 99_960, METRIC_UNITS],
  ['31.1 mi', formatDistance, 50_000, IMPERIAL_UNITS],
  ['2,231 m', formatAltitude, 2231, METRIC_UNITS],
  ['3,281 ft', formatAltitude, 1000, IMPERIAL_UNITS],
  ['62 mph', formatSpeed, 100, IMPERIAL_UNITS],
  ['+2.4 m/s', formatVario, 2.44, METRIC_UNITS],
  ['−3.9 m/s', formatVario, -3.9, METRIC_UNITS],
  ['0.0 m/s', formatVario, 0.04, METRIC_UNITS],
  ['+390 ft/min', formatVario, 2, IMPERIAL_UNITS],
])('formats %s', (expected, formatQuantity, value, units) => {
  expect(formatQuantity(value, units).text).toBe(expected);
});

test.each([
  [6, '006°'],
  [359.7, '000°'],
])('formats heading %d as %s', (headingDeg, expected) => {
  expect(formatHeading(headingDeg).text).toBe(expected);
});

test.each([
  ['km', 'm', '400 m'],
  ['km', 'ft', '400 m'],
  ['mi', 'ft', '1,312 ft'],
])('with distances in %s and altitudes in %s, formats 400 m as %s', (distance, altitude, text) => {
  expect(formatShortDistance(400, { ...METRIC_UNITS, distance, altitude }).text).toBe(text);
});
