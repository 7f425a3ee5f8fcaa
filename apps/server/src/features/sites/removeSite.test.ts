import { beforeEach, expect, test } from 'vitest';

import { createPilot } from '../../../../../test/support/pilots';
import { buildSite, createSite } from '../../../../../test/support/sites';
import { createTestServer } from '../../../../../test/support/testServer';
import { importSites } from './import/importSites';
import { removeSite } from './removeSite';
import { sites } from './tables';

const server = await createTestServer();
const { database } = server;
const pilot = await createPilot(server);

async function listSiteNames() {
  return (await pilot.client.get('/sites')).body.map(({ name }) => name);
}

beforeEach(async () => {
  await database.delete(sites);
  await importSites(database, [buildSite(), buildSite({ name: 'Crêt du Loup', lat: 45.9 })]);
});

test('removes a confirmed site by name, ignoring case and accents', async () => {
  await removeSite(database, 'cret du loup');

  expect(await listSiteNames()).toEqual(['Planfait']);
});

test('removes the site from its map cluster', async () => {
  await removeSite(database, 'Crêt du Loup');

  const { body } = await pilot.client.get('/site-map?west=0&south=40&east=20&north=50');

  expect(body).toMatchObject({ sites: [{ name: 'Planfait' }], clusters: [] });
});

test('rejects part of a name', async () => {
  await expect(removeSite(database, 'Crêt')).rejects.toThrow('No site has the full name or id');
});

test('lists the ids of sites that share a name', async () => {
  const duplicate = await createSite(pilot);

  await expect(removeSite(database, 'Planfait')).rejects.toThrow(duplicate.id);
});

test('removes one of two sites that share a name by id', async () => {
  const duplicate = await createSite(pilot);

  await removeSite(database, duplicate.id);

  expect(await listSiteNames()).toEqual(['Crêt du Loup', 'Planfait']);
});
