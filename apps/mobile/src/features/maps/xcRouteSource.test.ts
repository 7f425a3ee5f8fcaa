import { expect, test } from 'vitest';

import { createXcRouteSource } from './xcRouteSource';

const turnpoints = [1, 2, 3].map((lon) => ({ lat: 45, lon }));

function getLegLons(xcRoute) {
  const { features } = createXcRouteSource(xcRoute, '#000000').data;
  const legs = features.find((feature) => feature.properties.part === 'legs');
  return legs.geometry.coordinates.map(([lon]) => lon);
}

test("a triangle's legs return to its first turnpoint", () => {
  expect(getLegLons({ turnpoints, closingPoints: turnpoints.slice(0, 2) })).toEqual([1, 2, 3, 1]);
});

test("a free flight's legs stay open", () => {
  expect(getLegLons({ turnpoints, closingPoints: [] })).toEqual([1, 2, 3]);
});
