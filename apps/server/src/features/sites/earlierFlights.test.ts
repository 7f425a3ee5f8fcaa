import { beforeEach, expect, test } from 'vitest';

import { createFlight } from '../../../../../test/support/flights';
import { createPilot } from '../../../../../test/support/pilots';
import { buildSite, createSite } from '../../../../../test/support/sites';
import { createTestServer } from '../../../../../test/support/testServer';
import { importSites } from './import/importSites';
import { sites } from './tables';

const server = await createTestServer();
const pilot = await createPilot(server);
const creator = await createPilot(server);
const confirmer = await createPilot(server);
let flight;

async function getSiteNameAfterJobs() {
  await server.waitForJobs();
  return (await pilot.client.get(flight.path)).body.siteName;
}

beforeEach(async () => {
  await server.database.delete(sites);
  flight = await createFlight(pilot);
});

test.each([
  ['930 m east', { lon: 6.2349 }, 'Planfait'],
  ['940 m north', { lat: 45.8616 }, 'Planfait'],
  ['1,200 m north', { lat: 45.8639 }, ''],
])(
  'applies the 1 km limit to an earlier flight when a site is imported %s',
  async (_, position, expectedName) => {
    await importSites(server.database, [buildSite(position)]);

    expect(await getSiteNameAfterJobs()).toBe(expectedName);
  },
);

test("an added site names its creator's earlier flight", async () => {
  await createSite(pilot);

  expect(await getSiteNameAfterJobs()).toBe('Planfait');
});

test("a pending site does not name another pilot's earlier flight", async () => {
  await createSite(creator);

  expect(await getSiteNameAfterJobs()).toBe('');
});

test("the second confirmation names another pilot's earlier flight", async () => {
  const site = await createSite(creator);

  await confirmer.client.put(`${site.path}/confirmation`);
  await pilot.client.put(`${site.path}/confirmation`);

  expect(await getSiteNameAfterJobs()).toBe('Planfait');
});
