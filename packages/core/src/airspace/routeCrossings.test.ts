import { expect, test } from 'vitest';

import { AirspaceIndex } from './airspaceIndex';
import { findRouteCrossings } from './routeCrossings';
import { createPosition, createRectangle } from './testSupport';

/** Returns each crossing as [start, end], to the nearest 10 m. */
function findRangesM(airspaces, turnpointsEastM) {
  const route = turnpointsEastM.map((eastM) => createPosition(eastM));
  return findRouteCrossings(new AirspaceIndex(airspaces), route).map((crossing) =>
    [crossing.startDistanceM, crossing.endDistanceM].map((value) => Math.round(value / 10) * 10),
  );
}

test('gives one crossing for a passage with a turnpoint inside', () => {
  expect(findRangesM([createRectangle()], [-8000, 4000, 4000, 30_000])).toEqual([[8000, 18_000]]);
});

test('gives two crossings for a route that leaves and returns', () => {
  expect(findRangesM([createRectangle()], [1000, -2000, 1000])).toEqual([
    [0, 1000],
    [5000, 6000],
  ]);
});

test('finds a strip 10 m wide on a 100 km leg', () => {
  expect(findRangesM([createRectangle({ eastM: 10 })], [-47_000, 53_000])).toEqual([
    [47_000, 47_010],
  ]);
});

test('gives one crossing for a line with no width', () => {
  expect(findRangesM([createRectangle({ eastM: 0 })], [-700, 900])).toEqual([[700, 700]]);
});

test('lists crossings in route order', () => {
  const airspaces = [
    createRectangle({ eastM: 500 }),
    createRectangle({ westM: 1000, eastM: 2000 }),
  ];

  expect(findRangesM(airspaces, [3000, -1000])).toEqual([
    [1000, 2000],
    [2500, 3000],
  ]);
});

test.each([[[]], [[-9000, -10]]])('finds no crossing for the route %j', (turnpointsEastM) => {
  expect(findRangesM([createRectangle()], turnpointsEastM)).toEqual([]);
});

test('does not extend a leg over the 180° meridian around the world', () => {
  const route = [
    { lat: 45, lon: 179.9 },
    { lat: 45, lon: -179.8 },
  ];

  expect(findRouteCrossings(new AirspaceIndex([createRectangle()]), route)).toEqual([]);
});
