import { existsSync } from 'node:fs';
import path from 'node:path';

import { formatIgc, parseIgc } from '@flight-logger/core';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { buildFlight, createDefaultTrack, createFlight } from '../../../../../test/support/flights';
import { createFriendship } from '../../../../../test/support/friendships';
import { createPilot, patchRecord } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { analyzeOutdatedFlightsJob } from './jobDefinitions';
import { flights } from './tables';

const server = await createTestServer();
const owner = await createPilot(server);
const viewers = {
  owner,
  friend: await createPilot(server),
  pending: await createPilot(server),
  blocked: await createPilot(server),
  stranger: await createPilot(server),
};
await createFriendship(server, owner, viewers.friend);
await createFriendship(server, viewers.pending, owner, { status: 'pending' });
await createFriendship(server, owner, viewers.blocked, { status: 'blocked' });

const LATIN1_FILE = Buffer.from(`HFPLTPILOT:André\r\n${formatIgc(createDefaultTrack())}`, 'latin1');

function getTrackPath(flight) {
  const { DATA_DIRECTORY } = server.environment.settings;
  return path.join(DATA_DIRECTORY, 'tracks', owner.id, `${flight.id}.igc`);
}

async function getFreeDistanceKm(flight) {
  return (await owner.client.get(flight.path)).body.freeDistanceM / 1000;
}

describe('upload', () => {
  test("computes the statistics from the file and ignores the client's", async () => {
    const flight = await createFlight(owner, { freeDistanceM: 400_000 });

    expect(await getFreeDistanceKm(flight)).toBeCloseTo(5, 1);
  });

  test('stores the file under tracks/{pilotId}/{flightId}.igc', async () => {
    const flight = await createFlight(owner);

    expect(existsSync(getTrackPath(flight))).toBe(true);
  });

  test.each([
    ['track_hash_mismatch', { trackSha256: '0'.repeat(64) }],
    ['invalid_track', { file: Buffer.from('not a track') }],
    ['payload_too_large', { file: Buffer.alloc(21 * 1024 * 1024) }],
  ])('rejects a file with %s', async (expectedCode, options) => {
    const flight = buildFlight(options);
    await owner.client.put(flight.path, { fields: flight.fields, updatedAt: {} });

    const response = await owner.client.put(`${flight.path}/file`, flight.file);

    expect(response.body.code).toBe(expectedCode);
  });
});

describe('changes', () => {
  test('recomputes the statistics after the landing time is corrected', async () => {
    const flight = await createFlight(owner);

    await patchRecord(owner, flight.path, { endAt: '2026-05-02T11:04:00Z' });
    await server.waitForJobs();

    expect(await getFreeDistanceKm(flight)).toBeCloseTo(2, 1);
  });

  test('counts no airtime beyond the end of the track', async () => {
    const flight = await createFlight(owner, { endAt: '2026-05-02T20:00:00Z' });

    expect((await owner.client.get(flight.path)).body.durationMs).toBe(600_000);
  });

  test('rejects a landing before the takeoff', async () => {
    const flight = await createFlight(owner);
    const fields = { endAt: '2026-05-02T10:00:00Z' };

    const response = await owner.client.patch(flight.path, { fields, updatedAt: {} });

    expect(response.status).toBe(400);
  });

  test('recomputes a flight with an older analysisVersion', async () => {
    const flight = await createFlight(owner);
    await server.database
      .update(flights)
      .set({ analysisVersion: 0, freeDistanceM: 1 })
      .where(eq(flights.id, flight.id));

    await server.runJob(analyzeOutdatedFlightsJob, {});

    expect(await getFreeDistanceKm(flight)).toBeCloseTo(5, 1);
  });

  test('removes the file of a deleted flight', async () => {
    const flight = await createFlight(owner);

    await owner.client.delete(flight.path);
    await server.waitForJobs();

    expect(existsSync(getTrackPath(flight))).toBe(false);
  });
});

describe('access', () => {
  test.each([
    ['private', '', ['owner']],
    ['private', '/track', ['owner']],
    ['friends', '', ['owner', 'friend']],
    ['friends', '/track', ['owner', 'friend']],
    ['public', '', ['owner', 'friend', 'pending', 'stranger']],
    ['public', '/track', ['owner', 'friend', 'pending', 'stranger']],
    ['public', '/file', ['owner']],
  ])('serves a %s flight at "%s" to %j', async (visibility, suffix, expectedViewers) => {
    const flight = await createFlight(owner, { visibility });

    const permittedViewers = [];
    for (const [role, viewer] of Object.entries(viewers)) {
      const response = await viewer.client.get(flight.path + suffix);
      if (response.status === 200) {
        permittedViewers.push(role);
      }
    }

    expect(permittedViewers).toEqual(expectedViewers);
  });

  test('returns the original bytes to the owner', async () => {
    const flight = await createFlight(owner, { file: LATIN1_FILE });

    const response = await owner.client.get(`${flight.path}/file`);

    expect(response.bytes.equals(LATIN1_FILE)).toBe(true);
  });

  test('ends a shared track at the landing', async () => {
    const flight = await createFlight(owner, {
      visibility: 'public',
      endAt: '2026-05-02T11:04:00Z',
    });

    const response = await viewers.stranger.client.get(`${flight.path}/track`);

    expect(parseIgc(response.body).points.at(-1).timeMs).toBe(Date.parse('2026-05-02T11:04:00Z'));
  });

  test("omits the file's personal headers from a shared track", async () => {
    const flight = await createFlight(owner, { visibility: 'public', file: LATIN1_FILE });

    const response = await viewers.stranger.client.get(`${flight.path}/track`);

    expect(parseIgc(response.body).header.pilotName).toBeUndefined();
  });

  test('omits the notes from a shared flight', async () => {
    const flight = await createFlight(owner, { visibility: 'public', notes: 'Landed at home' });

    const response = await viewers.stranger.client.get(flight.path);

    expect([response.status, response.body.notes]).toEqual([200, undefined]);
  });

  test('lists only the flights that the viewer may see', async () => {
    const pilot = await createPilot(server);
    const publicFlight = await createFlight(pilot, { visibility: 'public' });
    await createFlight(pilot, { visibility: 'friends' });

    const response = await viewers.stranger.client.get(`/flights?pilotId=${pilot.id}`);

    expect(response.body).toMatchObject([{ id: publicFlight.id }]);
  });
});
