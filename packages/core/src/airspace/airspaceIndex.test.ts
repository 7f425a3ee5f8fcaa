import { expect, test } from 'vitest';

import { AirspaceIndex } from './airspaceIndex';
import { createFix, createPosition, createRectangle } from './testSupport';

const airspace = createRectangle({ floor: '2000m' });
const index = new AirspaceIndex([airspace]);

test.each([
  [5, [airspace]],
  [-5, []],
])('finds the airspaces %d m east of a west edge', (eastM, expectedAirspaces) => {
  expect(index.findAtPosition(createPosition(eastM))).toEqual(expectedAirspaces);
});

test.each([
  [6.01, [airspace]],
  [5.99, []],
])('finds the airspaces in bounds that end at %d° E', (east, expectedAirspaces) => {
  expect(index.findInBounds({ west: 5, south: 44, east, north: 46 })).toEqual(expectedAirspaces);
});

test('indexes a repeated id once', () => {
  const repeatedIndex = new AirspaceIndex([airspace, { ...airspace }]);

  expect(repeatedIndex.findAtPosition(createPosition(100))).toHaveLength(1);
});

test('gives both distances and the bearing to the nearest airspace', () => {
  expect(index.findNearest(createFix(0, -3000, 0, 1600))).toMatchObject({
    containment: 'outside',
    horizontalDistanceM: expect.closeTo(3000, 0),
    boundaryBearingDeg: expect.closeTo(90),
    vertical: { relation: 'below', distanceM: 400 },
  });
});

test('gives the shortest exit from inside', () => {
  expect(index.findNearest(createFix(0, 400, 0, 2500))).toMatchObject({
    containment: 'inside',
    horizontalDistanceM: 0,
    boundaryDistanceM: expect.closeTo(400, 0),
    boundaryBearingDeg: expect.closeTo(270),
  });
});

test('ranks an airspace 2 km away before one 1,000 m overhead', () => {
  const adjacent = createRectangle({ westM: 3000 });

  const nearest = new AirspaceIndex([airspace, adjacent]).findNearest(createFix(0, 1000, 0, 1000));

  expect(nearest.airspace).toBe(adjacent);
});

test('measures a limit above ground over the terrain of the airspace', () => {
  const reserveIndex = new AirspaceIndex([createRectangle({ ceiling: '300m AGL' })]);
  const getTerrainM = ({ lon }) => (lon > 5.99 ? 1500 : 400);

  const nearest = reserveIndex.findNearest(createFix(0, -3000, 0, 2000), { getTerrainM });

  expect(nearest.vertical.distanceM).toBe(200);
});

test('finds no nearest airspace beyond 20 km', () => {
  expect(index.findNearest(createFix(0, -15_000, 20_000, 2500))).toBeUndefined();
});
