import { expect, test } from 'vitest';

import { getGeoidHeightM } from './geoid';

test.each([
  ['the low south of India', { lat: 4.7, lon: 78.8 }, -106],
  ['the high over New Guinea', { lat: -8.3, lon: 147.3 }, 85],
])('returns %s', (_, position, expectedHeightM) => {
  expect(Math.abs(getGeoidHeightM(position) - expectedHeightM)).toBeLessThan(2);
});
