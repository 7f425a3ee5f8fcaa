import { and, eq, gt } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { buildFlight, createFlight } from '../../../../../test/support/flights';
import { createPilot, patchRecord } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { connectSocket } from '../../../../../test/support/testSocket';
import { syncRevisions } from './tables';

const server = await createTestServer({ settings: { MIN_APP_VERSION: '1.2.0' } });
const secondServer = await createTestServer({ peer: server });

/** Edits the profile at editTime and sends the edit at sendTime, both on the phone's clock. */
async function editProfile(pilot, fields, editTime, sendTime) {
  const updatedAt = Object.fromEntries(Object.keys(fields).map((name) => [name, editTime]));
  const response = await pilot.client
    .withHeaders({ 'X-Client-Time': sendTime })
    .patch(`/profiles/${pilot.id}`, { fields, updatedAt });
  return response.body.change.entity;
}

const NOON = '2026-05-02T12:00:00Z';
const ONE_HOUR_EARLIER = '2026-05-02T11:00:00Z';

test('keeps the later of two edits to one field, whichever arrives last', async () => {
  const pilot = await createPilot(server);
  await editProfile(pilot, { displayName: 'Later' }, NOON, NOON);

  const profile = await editProfile(pilot, { displayName: 'Earlier' }, ONE_HOUR_EARLIER, NOON);

  expect(profile.displayName).toBe('Later');
});

test('merges edits to different fields', async () => {
  const pilot = await createPilot(server);
  await editProfile(pilot, { displayName: 'Later' }, NOON, NOON);

  const profile = await editProfile(pilot, { wingClass: 'hang' }, ONE_HOUR_EARLIER, NOON);

  expect(profile).toMatchObject({ displayName: 'Later', wingClass: 'hang' });
});

test('gives no advantage to a phone whose clock is years ahead', async () => {
  const pilot = await createPilot(server);
  await editProfile(
    pilot,
    { displayName: 'Earlier' },
    '2040-01-01T11:00:00Z',
    '2040-01-01T12:00:00Z',
  );

  const profile = await editProfile(pilot, { displayName: 'Later' }, NOON, NOON);

  expect(profile.displayName).toBe('Later');
});

test('accepts an edit of the current value even if its time looks older', async () => {
  const pilot = await createPilot(server, { displayName: 'First' });
  const { changes } = (await pilot.client.get('/sync')).body;

  const response = await pilot.client.patch(`/profiles/${pilot.id}`, {
    fields: { displayName: 'Second' },
    updatedAt: { displayName: '2001-01-01T00:00:00Z' },
    serverUpdatedAt: changes.at(-1).updatedAt,
  });

  expect(response.body.change.entity.displayName).toBe('Second');
});

test('returns the tombstone when a deleted flight is sent again', async () => {
  const pilot = await createPilot(server);
  const flight = await createFlight(pilot);
  await pilot.client.delete(flight.path);

  const response = await pilot.client.put(flight.path, { fields: flight.fields, updatedAt: {} });

  expect(response.body.change.entity).toBeNull();
});

test.each(['put', 'patch'])("returns 404 for a %s of another pilot's flight", async (method) => {
  const flight = await createFlight(await createPilot(server));
  const stranger = await createPilot(server);

  const response = await stranger.client[method](flight.path, {
    fields: flight.fields,
    updatedAt: {},
  });

  expect(response.status).toBe(404);
});

test('keeps a flight that another pilot tries to delete', async () => {
  const owner = await createPilot(server);
  const flight = await createFlight(owner);
  const stranger = await createPilot(server);

  await stranger.client.delete(flight.path);

  expect((await owner.client.get(flight.path)).status).toBe(200);
});

test('returns only the changes after the cursor', async () => {
  const pilot = await createPilot(server);
  const { cursor } = (await pilot.client.get('/sync')).body;
  const flight = await createFlight(pilot);

  const { changes } = (await pilot.client.get(`/sync?cursor=${cursor}`)).body;

  expect(changes).toMatchObject([{ entityType: 'flights', id: flight.id }]);
});

test('pages 200 changes at a time', async () => {
  const pilot = await createPilot(server);
  const { fields } = buildFlight();
  for (let flightIndex = 0; flightIndex < 200; flightIndex++) {
    await pilot.client.put(`/flights/${crypto.randomUUID()}`, { fields, updatedAt: {} });
  }

  const firstPage = (await pilot.client.get('/sync')).body;
  const secondPage = (await pilot.client.get(`/sync?cursor=${firstPage.cursor}`)).body;

  expect([firstPage.changes.length, secondPage.changes.length]).toEqual([200, 2]);
});

test('rejects a cursor from lost history even after its revision number is reused', async () => {
  const pilot = await createPilot(server, { displayName: 'Lost edit' });
  const { cursor } = (await pilot.client.get('/sync')).body;
  await server.database
    .delete(syncRevisions)
    .where(and(eq(syncRevisions.pilotId, pilot.id), gt(syncRevisions.revision, 2)));
  await patchRecord(pilot, `/profiles/${pilot.id}`, { displayName: 'Edit after the restore' });

  const response = await pilot.client.get(`/sync?cursor=${cursor}`);

  expect(response.body.code).toBe('unknown_cursor');
});

test("announces a change to the pilot's socket on another process", async () => {
  const pilot = await createPilot(server);
  const socket = await connectSocket(secondServer, pilot);
  await socket.subscribe(`sync:${pilot.id}`);

  await patchRecord(pilot, `/profiles/${pilot.id}`, { displayName: 'New name' });

  await expect
    .poll(() => socket.getChannelData(`sync:${pilot.id}`))
    .toContainEqual(expect.stringMatching(/^3\./));
});

test.each([
  ['1.1.9', 426],
  ['1.10.0', 200],
])(
  'responds to app version %s with %d when 1.2.0 is the minimum',
  async (version, expectedStatus) => {
    const pilot = await createPilot(server);

    const response = await pilot.client.withHeaders({ 'X-App-Version': version }).get('/sync');

    expect(response.status).toBe(expectedStatus);
  },
);
