import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { createFlight } from '../../../../../test/support/flights';
import { createPilot } from '../../../../../test/support/pilots';
import { createSite } from '../../../../../test/support/sites';
import { createTestServer } from '../../../../../test/support/testServer';
import { accounts } from '../accounts/tables';

const server = await createTestServer();
const creator = await createPilot(server);
const second = await createPilot(server);
const third = await createPilot(server);

function confirmSite(site, pilots) {
  return Promise.all(pilots.map((pilot) => pilot.client.put(`${site.path}/confirmation`)));
}

test.each([
  ['nobody', [], { status: 'pending', confirmations: 0 }],
  ['its creator and one other', [creator, second], { status: 'pending', confirmations: 1 }],
  ['one pilot twice', [second, second], { status: 'pending', confirmations: 1 }],
  ['two other pilots', [second, third], { status: 'confirmed', confirmations: 2 }],
])('the status of a site confirmed by %s', async (_, pilots, expected) => {
  const site = await createSite(creator);

  await confirmSite(site, pilots);

  expect((await creator.client.get(site.path)).body).toMatchObject(expected);
});

test.each([
  ['PUT', 'another pilot', second, []],
  ['DELETE', 'another pilot', second, []],
  ['PUT', 'the creator after one confirmation', creator, [second]],
  ['DELETE', 'the creator after two confirmations', creator, [second, third]],
])('returns 404 for a %s by %s', async (method, _, pilot, confirmers) => {
  const site = await createSite(creator);
  await confirmSite(site, confirmers);

  expect((await pilot.client.send(method, site.path, site)).status).toBe(404);
});

test('the map shows a moved site at its new position alone', async () => {
  const site = await createSite(creator, { lat: 10.1, lon: 10.1 });

  await creator.client.put(site.path, { ...site, lat: 11.9 });

  const { body } = await second.client.get('/site-map?west=10&south=10&east=12&north=12');
  expect(body).toMatchObject({ clusters: [], sites: [{ id: site.id, lat: 11.9 }] });
});

test('deleting one site of a cluster of two leaves a single site', async () => {
  const keptSite = await createSite(creator, { lat: 20.11, lon: 20.11 });
  const deletedSite = await createSite(creator, { lat: 20.12, lon: 20.12 });

  await creator.client.delete(deletedSite.path);

  const { body } = await second.client.get('/site-map?west=20&south=20&east=22&north=22');
  expect(body).toMatchObject({ clusters: [], sites: [{ id: keptSite.id }] });
});

test('a site does not reveal its creator', async () => {
  const site = await createSite(creator);

  expect(String((await second.client.get(site.path)).bytes)).not.toContain(creator.id);
});

test("a site stays after its creator's account is purged", async () => {
  const pilot = await createPilot(server);
  const site = await createSite(pilot);

  await server.database.delete(accounts).where(eq(accounts.id, pilot.id));

  expect((await second.client.get(site.path)).body).toMatchObject({ id: site.id, isOwn: false });
});

test('counts only the flights that the viewer may see', async () => {
  const site = await createSite(creator);
  await createFlight(creator, { siteId: site.id, visibility: 'public' });
  await createFlight(creator, { siteId: site.id, visibility: 'friends' });
  await createFlight(second, { siteId: site.id, visibility: 'private' });

  expect((await second.client.get(site.path)).body.flightCount).toBe(2);
});
