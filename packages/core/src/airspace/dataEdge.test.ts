import { expect, test } from 'vitest';

import { AirspaceIndex } from './airspaceIndex';
import { isAtDataEdge, reachesDataEdge } from './dataEdge';
import { createPosition, createRectangle } from './testSupport';

/** Returns small airspaces on the corners of a 20 km square. */
function createCountry(centerEastM) {
  return [centerEastM - 10_000, centerEastM + 10_000].flatMap((westM) =>
    [-10_000, 10_000].map((southM) =>
      createRectangle({ westM, eastM: westM + 100, southM, northM: southM + 100 }),
    ),
  );
}

const INDEX = new AirspaceIndex([...createCountry(0), ...createCountry(100_000)]);

test.each([
  ['among the airspaces', 5000, false],
  ['2 km beyond the last airspace', 12_000, true],
])('classifies a position %s', (_description, eastM, expectedIsAtEdge) => {
  expect(isAtDataEdge(INDEX, createPosition(eastM))).toBe(expectedIsAtEdge);
});

test.each([
  ['within one country', 5000, false],
  ['across the gap between two countries', 100_000, true],
])('classifies a leg %s', (_description, endEastM, expectedReachesEdge) => {
  expect(reachesDataEdge(INDEX, [createPosition(0), createPosition(endEastM)])).toBe(
    expectedReachesEdge,
  );
});
