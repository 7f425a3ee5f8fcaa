import { filterSitesByName, sortByDistance } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { createRandom } from '../../../../../dev/simulator';
import { createPilot } from '../../../../../test/support/pilots';
import { buildSite } from '../../../../../test/support/sites';
import { createTestServer } from '../../../../../test/support/testServer';
import { importSites } from './import/importSites';

const random = createRandom(1);
const hills = Array.from({ length: 300 }, (_, index) =>
  buildSite({
    name: `Hill ${index}`,
    lat: random.getUniform(55, 80),
    lon: random.getUniform(-180, 180),
  }),
);
const allSites = [
  ...hills,
  buildSite({ name: 'Saint-André (Le Chalvet)', lat: 43.97, lon: 6.48 }),
  buildSite({ name: "Alpe d'Huez", lat: 45.1, lon: 6.06 }),
  buildSite({ name: 'Гора Юца', lat: 43.96, lon: 43.04 }),
  buildSite({ name: 'Vanua Levu', lat: -16.5, lon: 179.5 }),
  buildSite({ name: 'Taveuni', lat: -16.8, lon: -179.9 }),
];
const server = await createTestServer();
await importSites(server.database, allSites);
const { client } = await createPilot(server);

function getNames(sites) {
  return sites.map((site) => site.name);
}

async function fetchNames(query) {
  return getNames((await client.get(`/sites?${new URLSearchParams(query)}`)).body);
}

test.each([
  ['SAINT andre', 'Saint-André (Le Chalvet)'],
  ['chalv', 'Saint-André (Le Chalvet)'],
  ['d’huez', "Alpe d'Huez"],
  ['ЮЦА', 'Гора Юца'],
])('the search "%s" finds %s', async (search, expectedName) => {
  expect(await fetchNames({ search })).toEqual([expectedName]);
});

test.each(["huez' & !(", 'huez\\', '%huez_', 'huez:*', 'hill 29', 'uez'])(
  'the search %s finds what the offline search finds',
  async (search) => {
    expect(await fetchNames({ search })).toEqual(getNames(filterSitesByName(allSites, search)));
  },
);

test('lists by name without a position', async () => {
  expect((await fetchNames({})).slice(0, 2)).toEqual(["Alpe d'Huez", 'Hill 0']);
});

test.each([
  { lat: 69, lon: 18 },
  { lat: 65, lon: 179.9 },
  { lat: 65, lon: -179.9 },
  { lat: -45, lon: 170 },
  { lat: 90, lon: 0 },
])('pages by great-circle distance from $lat, $lon', async (origin) => {
  const names = [...(await fetchNames(origin)), ...(await fetchNames({ ...origin, offset: 30 }))];

  expect(names).toEqual(getNames(sortByDistance(allSites, origin).slice(0, 60)));
});

test('sorts the results of a search by distance', async () => {
  const origin = { lat: 45, lon: 6 };

  expect(await fetchNames({ search: 'hill', ...origin })).toEqual(
    getNames(sortByDistance(hills, origin).slice(0, 30)),
  );
});

test.each([
  '/sites?lat=45',
  '/sites?lat=91&lon=0',
  '/sites?offset=100000',
  '/site-map?west=7&south=45&east=6&north=46',
])('returns 400 for %s', async (path) => {
  expect((await client.get(path)).status).toBe(400);
});

test('the world map counts every site once', async () => {
  const { body } = await client.get('/site-map?west=-180&south=-90&east=180&north=90');

  const clusteredCount = body.clusters.reduce((sum, { siteCount }) => sum + siteCount, 0);
  expect(clusteredCount + body.sites.length).toBe(305);
});

test('a cluster lies at the mean position of its sites', async () => {
  const { body } = await client.get('/site-map?west=-10&south=10&east=170&north=40');

  expect(body.clusters).toEqual([
    { siteCount: 2, lat: expect.closeTo(43.965), lon: expect.closeTo(24.76) },
  ]);
});

test.each([
  ['across the antimeridian', 'west=179&south=-17&east=181&north=-16', ['Taveuni', 'Vanua Levu']],
  ['of one hill', 'west=6.05&south=45.09&east=6.07&north=45.11', ["Alpe d'Huez"]],
])('a map %s names its single sites', async (_, query, expectedNames) => {
  const { body } = await client.get(`/site-map?${query}`);

  expect(getNames(body.sites).sort()).toEqual(expectedNames);
});
