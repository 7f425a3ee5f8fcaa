import { expect, test } from 'vitest';

import { createFriendship } from '../../../../../test/support/friendships';
import { createPilot } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { sites } from '../sites/tables';

const server = await createTestServer();

test('returns 401 without a session', async () => {
  expect((await server.client.get('/export')).status).toBe(401);
});

test('returns the account without its password hash', async () => {
  const pilot = await createPilot(server);

  const { body } = await pilot.client.get('/export');

  expect(body.accounts).toEqual([{ email: pilot.email, createdAt: expect.any(String) }]);
});

test("returns only the caller's sites", async () => {
  const [pilot, other] = [await createPilot(server), await createPilot(server)];
  const site = { searchName: 'site', lat: 45, lon: 6, windDirs: [], notes: '', status: 'pending' };
  await server.database.insert(sites).values([
    { ...site, id: crypto.randomUUID(), name: 'Own site', createdBy: pilot.id },
    { ...site, id: crypto.randomUUID(), name: 'Other site', createdBy: other.id },
  ]);

  const { body } = await pilot.client.get('/export');

  expect(body.addedSites).toMatchObject([{ name: 'Own site' }]);
});

test.each([
  ['accepted', [{ pilotName: 'Requester' }]],
  ['blocked', []],
])(
  'gives the addressee of a friendship with the status %s the rows %j',
  async (status, expectedRows) => {
    const requester = await createPilot(server, { displayName: 'Requester' });
    const addressee = await createPilot(server);
    await createFriendship(server, requester, addressee, { status });

    const { body } = await addressee.client.get('/export');

    expect(body.friendships).toMatchObject(expectedRows);
  },
);

test("returns the caller's own blocks", async () => {
  const pilot = await createPilot(server);
  await createFriendship(server, pilot, await createPilot(server), { status: 'blocked' });

  const { body } = await pilot.client.get('/export');

  expect(body.friendships).toMatchObject([{ status: 'blocked' }]);
});
