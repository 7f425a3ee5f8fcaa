import { expect, test } from 'vitest';

import { METRIC_UNITS } from '../units';
import { formatAirspaceLimit } from './formatLimit';
import { createRectangle } from './testSupport';

test.each([
  ['SFC', 'GND'],
  ['FL95', 'FL095'],
  ['2500FT', '2,500 ft AMSL'],
  ['300M AGL', '300 m AGL'],
  ['3000m STD', '3,000 m STD'],
  ['UNL', 'Unlimited'],
])('formats %s as %s', (ceiling, expectedText) => {
  expect(formatAirspaceLimit(createRectangle({ ceiling }).ceiling)).toBe(expectedText);
});

test.each([
  ['2500FT', '762 m AMSL'],
  ['FL115', 'FL115'],
])('formats %s in metric units as %s', (ceiling, expectedText) => {
  expect(formatAirspaceLimit(createRectangle({ ceiling }).ceiling, METRIC_UNITS)).toBe(
    expectedText,
  );
});
