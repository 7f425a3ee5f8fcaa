import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getDestination } from '../geo';
import { selectTakeoffSite } from './nearestSites';
import { getCircleBounds, getSiteCells } from './siteBounds';
import { filterSitesByName } from './siteSearch';

const TAKEOFF = { lat: 46, lon: 7 };

function buildSite(distanceM, status = 'confirmed', isOwn = false) {
  return { ...getDestination(TAKEOFF, distanceM, 90), status, isOwn };
}

test("a circle's bounds hold every position inside it", () => {
  const center = fc.record({
    lat: fc.integer({ min: -89, max: 89 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const radius = fc.integer({ min: 100, max: 15_000_000 });
  const property = fc.property(center, radius, fc.nat(359), (origin, radiusM, bearingDeg) => {
    const { west, south, east, north } = getCircleBounds(origin, radiusM);
    const { lat, lon } = getDestination(origin, radiusM * 0.999, bearingDeg);
    return lat >= south && lat <= north && (lon < west ? lon + 360 : lon) <= east;
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('cells continue across the antimeridian', () => {
  expect(getSiteCells(getCircleBounds({ lat: -16.5, lon: -179.999 }, 1000))).toEqual([
    { south: -17, west: 179 },
    { south: -17, west: -180 },
  ]);
});

test('selects the nearest site', () => {
  const nearSite = buildSite(300);

  expect(selectTakeoffSite([buildSite(800), nearSite], TAKEOFF)).toBe(nearSite);
});

test.each([
  ['a site at 990 m', true, buildSite(990)],
  ['a site at 1,010 m', false, buildSite(1010)],
  ["the pilot's own pending site", true, buildSite(10, 'pending', true)],
  ["another pilot's pending site", false, buildSite(10, 'pending')],
])('selects %s: %s', (_, isExpected, site) => {
  expect(selectTakeoffSite([site], TAKEOFF) === site).toBe(isExpected);
});

test.each([
  ['ANDRE sai', ['Saint-André']],
  ['col forc', ['Montmin (Col de la Forclaz)']],
  ['юца', ['Гора Юца']],
  ['orclaz', []],
  ['', ['Montmin (Col de la Forclaz)', 'Saint-André', 'Гора Юца']],
])('the search "%s" finds %j', (searchText, expectedNames) => {
  const sites = ['Saint-André', 'Гора Юца', 'Montmin (Col de la Forclaz)'].map((name) => ({
    name,
  }));

  expect(filterSitesByName(sites, searchText).map(({ name }) => name)).toEqual(expectedNames);
});
