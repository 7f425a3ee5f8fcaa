import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@flight-logger/core';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import {
  buildPosition,
  createFlyingGroup,
  fetchLivePilot,
  getPastInstant,
  publishPosition,
  setLiveShare,
} from '../../../../../test/support/live';
import { createTestServer } from '../../../../../test/support/testServer';
import { connectSocket } from '../../../../../test/support/testSocket';
import { settingsRepository } from '../profile/repository';
import { LivePilotReader } from './livePilotReader';
import { deleteExpiredLiveData } from './retention';
import { livePositions, trailPoints } from './tables';

const server = await createTestServer();
const { database, context } = server;

async function countStoredRows(pilot) {
  const positionCount = await database.$count(livePositions, eq(livePositions.pilotId, pilot.id));
  return positionCount + (await database.$count(trailPoints, eq(trailPoints.pilotId, pilot.id)));
}

test('sends a published position on the live channel', async () => {
  const { pilot, friend } = await createFlyingGroup(server, 'friends');
  const socket = await connectSocket(server, friend);
  await socket.subscribe(`live:${pilot.id}`);
  const t = getPastInstant();

  await publishPosition(pilot, { t, altM: 2140.4 });

  await expect
    .poll(() => socket.getChannelData(`live:${pilot.id}`))
    .toEqual([
      { t, lat: 46.51, lon: 7.92, altM: 2140, speedKmh: 32, state: 'flying', source: 'phone' },
    ]);
});

test('sends the current position to a new subscriber', async () => {
  const { pilot, friend } = await createFlyingGroup(server, 'friends');
  await publishPosition(pilot, { lat: 46.1 });
  const socket = await connectSocket(server, friend);

  await socket.subscribe(`live:${pilot.id}`);

  await expect.poll(() => socket.getChannelData(`live:${pilot.id}`)).toMatchObject([{ lat: 46.1 }]);
});

test("returns the pilot's audience with each position", async () => {
  const { pilot } = await createFlyingGroup(server, 'friends');

  expect(await publishPosition(pilot)).toEqual({
    outcome: 'accepted',
    liveShare: 'friends',
    viewerCount: 2,
    retrieveMemberCount: 1,
    sos: null,
    landingReport: null,
  });
});

test('names the viewers and the retrieve members in the own view', async () => {
  const { pilot } = await createFlyingGroup(server, 'friends');

  const { body } = await pilot.client.get('/live/me');

  expect(body).toMatchObject({
    viewers: [{ displayName: 'Ben' }, { displayName: 'Cleo' }],
    retrieveMembers: [{ displayName: 'Ben', phoneNumber: '+41 79 123 45 67' }],
  });
});

test.each([
  { name: 'a duplicate', offsetMs: 0, expectedOutcome: 'outdated' },
  { name: 'an out-of-order', offsetMs: -MINUTE_MS, expectedOutcome: 'outdated' },
  { name: 'a future-dated', offsetMs: 10 * MINUTE_MS, expectedOutcome: 'future_dated' },
])('does not move the pilot for $name fix', async ({ offsetMs, expectedOutcome }) => {
  const { pilot, friend } = await createFlyingGroup(server, 'friends');
  const timeMs = Date.now();
  await publishPosition(pilot, { t: new Date(timeMs), lat: 46.1 });

  const { outcome } = await publishPosition(pilot, { t: new Date(timeMs + offsetMs), lat: 46.2 });

  expect(outcome).toBe(expectedOutcome);
  expect(await fetchLivePilot(friend, pilot)).toMatchObject({
    position: { lat: 46.1 },
    trail: [{ lat: 46.1 }],
  });
});

test("continues a phone's trail with a tracker's newer fix", async () => {
  const { pilot, friend } = await createFlyingGroup(server, 'friends');
  await publishPosition(pilot, { t: getPastInstant(10 * MINUTE_MS), lat: 46.1 });

  await context.positions.ingestTrackerFix(
    pilot.id,
    buildPosition({ lat: 46.2, altM: null, source: 'spot' }),
  );

  expect(await fetchLivePilot(friend, pilot)).toMatchObject({
    position: { lat: 46.2, altM: null, source: 'spot' },
    trail: [{ lat: 46.1 }, { lat: 46.2 }],
  });
});

test("rejects a tracker's fix with an impossible altitude", async () => {
  const { pilot } = await createFlyingGroup(server, 'friends');
  const fix = buildPosition({ altM: 1e12, source: 'tracker' });

  expect(await context.positions.ingestTrackerFix(pilot.id, fix)).toBe('invalid');
});

test('keeps the newest of several concurrent fixes', async () => {
  const { pilot, friend } = await createFlyingGroup(server, 'friends');

  await Promise.all(
    [3, 1, 4, 2].map((ageS) =>
      publishPosition(pilot, { t: getPastInstant(ageS * SECOND_MS), lat: ageS }),
    ),
  );

  expect((await fetchLivePilot(friend, pilot)).position.lat).toBe(1);
});

test('limits the trail to the 30 minutes before the newest fix', async () => {
  const { pilot, friend } = await createFlyingGroup(server, 'friends');
  for (const ageMinutes of [81, 79, 50]) {
    await publishPosition(pilot, { t: getPastInstant(ageMinutes * MINUTE_MS), lat: ageMinutes });
  }

  const { trail } = await fetchLivePilot(friend, pilot);

  expect(trail.map(({ lat }) => lat)).toEqual([79, 50]);
});

test('rejects a position from a session that has ended', async () => {
  const { pilot } = await createFlyingGroup(server, 'friends');
  await server.client.post('/auth/sign-out', pilot.tokens);

  const response = await pilot.client.post('/live/positions', buildPosition());

  expect(response.status).toBe(401);
  expect(await countStoredRows(pilot)).toBe(0);
});

test('stores nothing while sharing is off', async () => {
  const { pilot } = await createFlyingGroup(server, 'off');

  expect(await publishPosition(pilot)).toMatchObject({ outcome: 'sharing_off', viewerCount: 0 });
  expect(await countStoredRows(pilot)).toBe(0);
});

test('deletes the stored fixes when sharing is turned off', async () => {
  const { pilot } = await createFlyingGroup(server, 'friends');
  await publishPosition(pilot);

  await setLiveShare(pilot, 'off');

  expect(await countStoredRows(pilot)).toBe(0);
});

test('discards a fix that arrives while sharing is being turned off', async () => {
  const { pilot } = await createFlyingGroup(server, 'friends');
  const blockedQueries = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  let publication;

  await database.transaction(async (transaction) => {
    await settingsRepository.update(transaction, { id: pilot.id }, { liveShare: 'off' });
    publication = publishPosition(pilot);
    await expect.poll(async () => (await database.execute(blockedQueries)).rowCount).toBe(1);
  });
  await publication;

  expect(await countStoredRows(pilot)).toBe(0);
});

test('deletes the stored fixes on request', async () => {
  const { pilot } = await createFlyingGroup(server, 'friends');
  await publishPosition(pilot);

  await pilot.client.delete('/live/positions');

  expect(await countStoredRows(pilot)).toBe(0);
});

test.each([
  { elapsedHours: 23.9, expectedPilot: { position: { lat: 46.51 }, trail: [{ lat: 46.51 }] } },
  { elapsedHours: 24, expectedPilot: { position: null, trail: [] } },
])(
  'applies the 24 h limit to a fix after $elapsedHours h',
  async ({ elapsedHours, expectedPilot }) => {
    const { pilot, friend } = await createFlyingGroup(server, 'friends');
    await publishPosition(pilot, { state: 'landed' });

    const pilots = await new LivePilotReader(database).listPilots(
      friend.id,
      Date.now() + elapsedHours * HOUR_MS,
    );

    expect(pilots).toMatchObject([expectedPilot]);
  },
);

test('deletes a fix before it is 24 h old', async () => {
  const { pilot } = await createFlyingGroup(server, 'friends');
  await publishPosition(pilot, { t: getPastInstant(23.9 * HOUR_MS), state: 'landed' });

  await deleteExpiredLiveData(database, Date.now());

  expect(await countStoredRows(pilot)).toBe(0);
});
