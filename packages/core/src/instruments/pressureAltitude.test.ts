import { expect, test } from 'vitest';

import { getPressureAltitudeM } from './pressureAltitude';

test.each([
  [101_325, 0],
  [89_874.6, 1000],
  [70_108.5, 3000],
  [35_599.8, 8000],
  [107_477.5, -500],
])('converts %d Pa to the standard atmosphere altitude of %d m', (pressurePa, expectedM) => {
  expect(getPressureAltitudeM(pressurePa)).toBeCloseTo(expectedM, 1);
});
