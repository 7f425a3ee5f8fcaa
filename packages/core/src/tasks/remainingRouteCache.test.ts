import { expect, test } from 'vitest';

import { getEarthModel } from './earthModel';
import { RemainingRouteCache } from './remainingRouteCache';
import { createPosition, createTurnpoint } from './testFactories';

function createCache() {
  const turnpoints = [10_000, 0, 8000, 1000].map((eastM) => createTurnpoint(eastM, 0));
  return new RemainingRouteCache(getEarthModel({ type: 'open', turnpoints }), turnpoints);
}

test('reuses the route after a move of 50 m', () => {
  const cache = createCache();
  const route = cache.getRoute(createPosition(0, 0));

  expect(cache.getRoute(createPosition(50, 0))).toBe(route);
});

test.each([
  { eastM: 980, firstLegM: 8620, distanceM: 31_220 },
  { eastM: 2000, firstLegM: 7600, distanceM: 30_200 },
])('returns every leg after a move of $eastM m', ({ eastM, firstLegM, distanceM }) => {
  const cache = createCache();
  cache.getRoute(createPosition(0, 0));

  const route = cache.getRoute(createPosition(eastM, 0));

  expect(route.legDistancesM.map(Math.round)).toEqual([firstLegM, 9200, 7200, 6200]);
  expect(route.distanceM).toBeCloseTo(distanceM, 0);
  expect(route.touchPoints).toHaveLength(5);
});
