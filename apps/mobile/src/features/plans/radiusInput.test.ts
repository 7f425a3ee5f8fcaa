import { METRIC_UNITS } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { getRadiusErrorMessage, parseRadiusM } from './radiusInput';

const UNITS_BY_SYMBOL = {
  m: METRIC_UNITS,
  ft: { ...METRIC_UNITS, distance: 'mi', altitude: 'ft' },
};

test.each([
  ['100', 'm', 100],
  ['10 000', 'm', 10_000],
  ['400,4', 'm', 400],
  ['99', 'm', undefined],
  ['10001', 'm', undefined],
  ['', 'm', undefined],
  ['328', 'ft', 100],
  ['32808', 'ft', 10_000],
  ['300', 'ft', undefined],
])('parses "%s" %s as %s m', (text, symbol, expectedRadiusM) => {
  expect(parseRadiusM(text, UNITS_BY_SYMBOL[symbol])).toBe(expectedRadiusM);
});

test("states the limits in the pilot's unit", () => {
  expect(getRadiusErrorMessage(UNITS_BY_SYMBOL.ft)).toBe('Enter 328 to 32808 ft.');
});
