import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getDestination, getDistanceM, getGreatCircleDistanceM } from '../geo';
import { optimiseTask } from './optimiseTask';
import { createRaceSettings, createTurnpoint } from './testFactories';

const ORIGIN = createTurnpoint(0, 0);

const turnpointsArbitrary = fc.array(
  fc.record({
    lat: fc.integer({ min: 0, max: 30 }).map((step) => 46 + step / 100),
    lon: fc.integer({ min: 0, max: 30 }).map((step) => 7 + step / 100),
    radiusM: fc.integer({ min: 100, max: 20_000 }),
  }),
  { minLength: 2, maxLength: 8 },
);

/** Searches every route through 180 points of each edge, on a sphere. */
function searchExhaustively([origin, ...cylinders]) {
  let paths = [{ point: origin, lengthM: 0 }];
  for (const cylinder of cylinders) {
    paths = Array.from({ length: 180 }, (_, index) => {
      const point = getDestination(cylinder, cylinder.radiusM, index * 2);
      const lengthsM = paths.map(
        (path) => path.lengthM + getGreatCircleDistanceM(path.point, point),
      );
      return { point, lengthM: Math.min(...lengthsM) };
    });
  }
  return Math.min(...paths.map((path) => path.lengthM));
}

test('measures from the first centre to the edge of the goal cylinder', () => {
  const route = optimiseTask({ type: 'goal', turnpoints: [ORIGIN, createTurnpoint(10_000, 0)] });

  expect(route.distanceM).toBeCloseTo(9600, 1);
});

test('measures to the centre of a goal line', () => {
  const turnpoints = [ORIGIN, createTurnpoint(10_000, 0)];
  const race = createRaceSettings({ goalType: 'line' });

  expect(optimiseTask({ type: 'goal', turnpoints, race }).distanceM).toBeCloseTo(10_000, 1);
});

test('closes an out-and-return at the edge of its first cylinder', () => {
  const turnpoints = [ORIGIN, createTurnpoint(10_000, 0, { radiusM: 1000 })];

  const route = optimiseTask({ type: 'out_return', turnpoints });

  expect(route.legDistancesM.map(Math.round)).toEqual([9000, 8600]);
});

test('closes a triangle with a third leg', () => {
  const corners = [
    createTurnpoint(4000, 0, { radiusM: 0 }),
    createTurnpoint(0, 3000, { radiusM: 0 }),
  ];

  const route = optimiseTask({ type: 'triangle', turnpoints: [ORIGIN, ...corners] });

  expect(route.legDistancesM.map(Math.round)).toEqual([4000, 5000, 2600]);
});

test('touches the edge of a concentric cylinder from inside', () => {
  const turnpoints = [400, 5000, 1000].map((radiusM) => createTurnpoint(0, 0, { radiusM }));

  expect(optimiseTask({ type: 'open', turnpoints }).distanceM).toBeCloseTo(9000, 1);
});

test('adds no distance for a cylinder that the straight route crosses', () => {
  const turnpoints = [
    ORIGIN,
    createTurnpoint(5000, 700, { radiusM: 2000 }),
    createTurnpoint(10_000, 0),
  ];

  expect(optimiseTask({ type: 'open', turnpoints }).distanceM).toBeCloseTo(9600, 1);
});

test.each([
  ['across the antimeridian', [179.5, 180, -179.5], 101_319.5],
  ['over 2,200 km', [0, 7, 20], 2_216_389.8],
])('follows the equator %s', (_, longitudes, expectedDistanceM) => {
  const turnpoints = longitudes.map((lon) => ({ lat: 0, lon, radiusM: 10_000 }));

  expect(optimiseTask({ type: 'open', turnpoints }).distanceM).toBeCloseTo(expectedDistanceM, 0);
});

test('measures on the FAI sphere when the race selects it', () => {
  const turnpoints = [ORIGIN, { lat: 0, lon: 1, radiusM: 0 }];
  const race = createRaceSettings({ earthModel: 'fai_sphere' });

  expect(optimiseTask({ type: 'goal', turnpoints, race }).distanceM).toBeCloseTo(111_194.9, 0);
});

test.each([[[]], [[ORIGIN]]])('returns no legs for the unfinished task %j', (turnpoints) => {
  const route = optimiseTask({ type: 'triangle', turnpoints });

  expect(route).toMatchObject({ distanceM: 0, legDistancesM: [] });
});

test('puts every touch point on the edge of its cylinder', () => {
  const property = fc.property(turnpointsArbitrary, (turnpoints) => {
    const { touchPoints } = optimiseTask({ type: 'open', turnpoints });

    for (let index = 1; index < turnpoints.length; index++) {
      const centreDistanceM = getDistanceM(turnpoints[index], touchPoints[index]);
      expect(centreDistanceM).toBeCloseTo(turnpoints[index].radiusM, 1);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('is at most 5 m longer than an exhaustive search', () => {
  const race = createRaceSettings({ earthModel: 'fai_sphere' });
  const property = fc.property(turnpointsArbitrary, (turnpoints) => {
    const { distanceM } = optimiseTask({ type: 'goal', turnpoints, race });

    expect(distanceM).toBeLessThan(searchExhaustively(turnpoints) + 5);
  });
  fc.assert(property, { seed: 2, numRuns: 50 });
});
