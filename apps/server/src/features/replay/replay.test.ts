import { DAY_MS, HOUR_MS, MINUTE_MS } from '@flight-logger/core';
import { beforeEach, expect, test } from 'vitest';

import { createStraightTrack } from '../../../../../dev/simulator';
import { createFlight } from '../../../../../test/support/flights';
import { createFriendship } from '../../../../../test/support/friendships';
import { createPilot } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';

const server = await createTestServer();
const viewer = await createPilot(server);
const pilots = {
  friend: await createPilot(server),
  blocked: await createPilot(server),
  stranger: await createPilot(server),
};
await createFriendship(server, viewer, pilots.friend);
await createFriendship(server, pilots.blocked, viewer, { status: 'blocked' });

// Each test flies in a week of its own.
let dayStartMs = Date.parse('2025-01-01T10:00:00Z');
beforeEach(() => {
  dayStartMs += 7 * DAY_MS;
});

function createReplayFlight(
  pilot,
  { lat = 45.85, lon = 6.22, delayMs = 0, visibility = 'public', notes = '' } = {},
) {
  const points = createStraightTrack({
    start: { lat, lon, altM: 1000 },
    startMs: dayStartMs + delayMs,
    durationMs: 2 * MINUTE_MS,
    speedKmh: 30,
  });
  return createFlight(pilot, { points, visibility, notes });
}

async function fetchNearbyIds(flight) {
  const { body } = await viewer.client.get(`${flight.path}/nearby`);
  return body.map(({ id }) => id);
}

test.each([
  ['stranger', 'public', 1],
  ['stranger', 'friends', 0],
  ['friend', 'friends', 1],
  ['friend', 'private', 0],
  ['blocked', 'public', 0],
])("lists a %s pilot's %s flight %i times", async (relation, visibility, expectedCount) => {
  const flight = await createReplayFlight(viewer);
  await createReplayFlight(pilots[relation], { visibility });

  expect(await fetchNearbyIds(flight)).toHaveLength(expectedCount);
});

test.each([
  ['28 km away', 1, { lat: 46.1 }],
  ['33 km away', 0, { lat: 46.15 }],
  ['6 hours later', 1, { delayMs: 6 * HOUR_MS }],
  ['the next morning', 0, { delayMs: 20 * HOUR_MS }],
])('lists a takeoff %s %i times', async (_description, expectedCount, takeoff) => {
  const flight = await createReplayFlight(viewer);
  await createReplayFlight(pilots.stranger, takeoff);

  expect(await fetchNearbyIds(flight)).toHaveLength(expectedCount);
});

test("lists a friend's flight before a stranger's closer one", async () => {
  const flight = await createReplayFlight(viewer);
  const strangerFlight = await createReplayFlight(pilots.stranger);
  const friendFlight = await createReplayFlight(pilots.friend, { lat: 46 });

  expect(await fetchNearbyIds(flight)).toEqual([friendFlight.id, strangerFlight.id]);
});

test("lists the viewer's private flight beside another pilot's", async () => {
  const flight = await createReplayFlight(pilots.stranger);
  const ownFlight = await createReplayFlight(viewer, { visibility: 'private' });

  expect(await fetchNearbyIds(flight)).toEqual([ownFlight.id]);
});

test('leaves out the notes of listed flights', async () => {
  const flight = await createReplayFlight(viewer);
  await createReplayFlight(pilots.stranger, { notes: 'Personal note' });

  const { body } = await viewer.client.get(`${flight.path}/nearby`);

  expect(body[0]).not.toHaveProperty('notes');
});

test('returns 404 for a flight that the viewer may not see', async () => {
  const flight = await createReplayFlight(pilots.stranger, { visibility: 'private' });

  expect((await viewer.client.get(`${flight.path}/nearby`)).status).toBe(404);
});
