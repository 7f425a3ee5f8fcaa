import { expect, test } from 'vitest';

import { createCircleFeature, getBounds, getLineCoordinates, normalizeBounds } from './geometry';

const ACROSS_ANTIMERIDIAN = [
  { lat: -17, lon: 179.5 },
  { lat: -16, lon: -179.5 },
];

test('a line continues past the antimeridian', () => {
  expect(getLineCoordinates(ACROSS_ANTIMERIDIAN)).toEqual([
    [179.5, -17],
    [180.5, -16],
  ]);
});

test.each([
  ['eastward', ACROSS_ANTIMERIDIAN],
  ['westward', [...ACROSS_ANTIMERIDIAN].reverse()],
])('bounds take the short way across the antimeridian, %s', (_direction, positions) => {
  expect(getBounds(positions, 0)).toEqual({ west: 179.5, south: -17, east: 180.5, north: -16 });
});

test('a margin spans more degrees of longitude away from the equator', () => {
  const { east, north } = getBounds([{ lat: 60, lon: 0 }], 1112);

  expect([east, north]).toEqual([expect.closeTo(0.02, 4), expect.closeTo(60.01, 4)]);
});

test('the bounds of no positions are the world', () => {
  expect(getBounds([])).toEqual({ west: -180, south: -85, east: 180, north: 85 });
});

test.each([
  [170, -170, 170, 190],
  [365, 368, 5, 8],
  [-190, -170, 170, 190],
  [-300, 300, -180, 180],
])('a view from %i to %i is normalized to %i to %i', (west, east, expectedWest, expectedEast) => {
  expect(normalizeBounds({ west, south: 0, east, north: 1 })).toMatchObject({
    west: expectedWest,
    east: expectedEast,
  });
});

test('a circle on the antimeridian keeps its diameter', () => {
  const [ring] = createCircleFeature({ lat: 0, lon: 180 }, 1112).geometry.coordinates;

  const lons = ring.map(([lon]) => lon);
  expect(Math.max(...lons) - Math.min(...lons)).toBeCloseTo(0.02, 4);
});
