import { expect, test } from 'vitest';

import { getDistanceM, getGreatCircleDistanceM } from './distance';

test('measures one degree of the equator on WGS84', () => {
  expect(getDistanceM({ lat: 0, lon: 0 }, { lat: 0, lon: 1 })).toBeCloseTo(111_319.491, 2);
});

test('returns a finite distance for nearly antipodal points', () => {
  expect(getDistanceM({ lat: 0, lon: 0 }, { lat: 0.5, lon: 179.7 }) / 1e6).toBeCloseTo(19.95, 1);
});

test('measures the short way across the antimeridian', () => {
  const distanceM = getGreatCircleDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 });

  expect(distanceM).toBeCloseTo(111_195.08, 1);
});
