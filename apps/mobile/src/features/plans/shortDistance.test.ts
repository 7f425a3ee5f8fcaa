import { METRIC_UNITS } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { formatShortDistance } from './shortDistance';

test.each([
  ['km', 'm', '400 m'],
  ['km', 'ft', '400 m'],
  ['mi', 'ft', '1,312 ft'],
])('with distances in %s and altitudes in %s, formats 400 m as %s', (distance, altitude, text) => {
  expect(formatShortDistance(400, { ...METRIC_UNITS, distance, altitude }).text).toBe(text);
});
