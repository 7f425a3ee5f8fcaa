import { MINUTE_MS } from '@flight-logger/core';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { requestDeletion } from '../../../../../test/support/deletion';
import { getPastInstant, setLiveShare } from '../../../../../test/support/live';
import { createPilot } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import {
  createTrackedPilot,
  createTracker,
  fetchFirstTracker,
  sendTrackerFix,
} from '../../../../../test/support/trackers';
import { livePositions } from '../live/tables';
import { unpairDevice } from './pairing';
import { trackerFixes, trackers } from './tables';

const server = await createTestServer();

async function findPosition(pilot) {
  const isPilot = eq(livePositions.pilotId, pilot.id);
  const [position] = await server.database.select().from(livePositions).where(isPilot);
  return position;
}

function countStoredFixes(pilot) {
  return server.database.$count(trackerFixes, eq(trackerFixes.pilotId, pilot.id));
}

describe('pairing', () => {
  test('does not store the token', async () => {
    const { tracker } = await createTrackedPilot(server);

    const rows = await server.database.select().from(trackers);

    expect(tracker.token).toMatch(/^[\da-f]{32}$/);
    expect(JSON.stringify(rows)).not.toContain(tracker.token);
  });

  test("rejects another pilot's device ID, in any case", async () => {
    await createTrackedPilot(server, { deviceId: 'TRK-0042' });
    const otherPilot = await createPilot(server);

    const response = await otherPilot.client.post('/trackers', { deviceId: ' trk-0042 ' });

    expect(response.body.code).toBe('conflict');
  });

  test('rejects a provider that the operator has not enabled', async () => {
    const pilot = await createPilot(server);

    const response = await pilot.client.post('/trackers', { type: 'inreach', deviceId: 'Anna' });

    expect(response.body.message).toBe('body.type: inreach is not enabled');
  });

  test('rejects an eleventh tracker', async () => {
    const pilot = await createPilot(server);
    await Promise.all(Array.from({ length: 10 }, () => createTracker(pilot)));

    const response = await pilot.client.post('/trackers', { deviceId: 'TRK-0011' });

    expect(response.body.code).toBe('limit_exceeded');
  });

  test('an unpaired device gets 404', async () => {
    const { pilot, tracker } = await createTrackedPilot(server);

    await pilot.client.delete(`/trackers/${tracker.id}`);

    expect((await sendTrackerFix(server, tracker)).status).toBe(404);
  });

  test('the owner can pair a device that the operator has unpaired from another pilot', async () => {
    await createTrackedPilot(server, { deviceId: 'TRK-0043' });
    const owner = await createPilot(server);

    await unpairDevice(server.database, 'tracker', 'trk-0043');

    expect((await createTracker(owner, { deviceId: 'TRK-0043' })).ownerId).toBe(owner.id);
  });

  test("a pilot cannot unpair another's tracker", async () => {
    const { pilot, tracker } = await createTrackedPilot(server);
    const otherPilot = await createPilot(server);

    await otherPilot.client.delete(`/trackers/${tracker.id}`);

    expect((await fetchFirstTracker(pilot)).id).toBe(tracker.id);
  });
});

describe('credentials', () => {
  test.each([null, 'wrong'])('the token %s gets 401 with both remedies', async (token) => {
    const { tracker } = await createTrackedPilot(server);

    const response = await sendTrackerFix(server, { ...tracker, token });

    expect(response.status).toBe(401);
    expect(response.body.message).toMatch(/Bearer.*token query parameter.*ID only/);
  });

  test('accepts the token in the query', async () => {
    const { deviceId, token } = (await createTrackedPilot(server)).tracker;
    const body = { deviceId, t: getPastInstant(), lat: 46.51, lon: 7.92, altM: 2140 };

    expect((await server.client.post(`/trackers/ingest?token=${token}`, body)).status).toBe(204);
  });

  test('accepts the bare body of an ID-only device', async () => {
    const { tracker } = await createTrackedPilot(server, { isIdOnly: true });

    expect((await sendTrackerFix(server, { ...tracker, token: null })).status).toBe(204);
  });

  test('the device of a pilot whose deletion is pending gets 404', async () => {
    const { pilot, tracker } = await createTrackedPilot(server);

    await requestDeletion(pilot);

    expect((await sendTrackerFix(server, tracker)).status).toBe(404);
  });
});

describe('fixes', () => {
  test('publishes a fix with the speed derived from the previous one', async () => {
    const { pilot, tracker } = await createTrackedPilot(server);
    const nowMs = Date.now();

    await sendTrackerFix(server, tracker, { t: new Date(nowMs - 2 * MINUTE_MS), lat: 46.5 });
    await sendTrackerFix(server, tracker, { t: new Date(nowMs), lat: 46.51 });

    expect(await findPosition(pilot)).toMatchObject({ speedKmh: 33.4, source: 'tracker' });
  });

  test.each([
    ['duplicate', 0],
    ['out-of-order', -MINUTE_MS],
    ['future-dated', 10 * MINUTE_MS],
  ])('a fix that is %s does not move the pilot', async (_, offsetMs) => {
    const { pilot, tracker } = await createTrackedPilot(server);
    const timeMs = Date.now();
    await sendTrackerFix(server, tracker, { t: new Date(timeMs), lat: 46.51 });

    await sendTrackerFix(server, tracker, { t: new Date(timeMs + offsetMs), lat: 46.5 });

    expect((await findPosition(pilot)).lat).toBe(46.51);
  });

  test('a future-dated fix does not block later fixes', async () => {
    const { pilot, tracker } = await createTrackedPilot(server);
    await sendTrackerFix(server, tracker, { t: getPastInstant(-60 * MINUTE_MS) });

    await sendTrackerFix(server, tracker, { lat: 46.52 });

    expect((await findPosition(pilot)).lat).toBe(46.52);
  });

  test("reports that a device's clock is ahead", async () => {
    const { pilot, tracker } = await createTrackedPilot(server);

    await sendTrackerFix(server, tracker, { t: getPastInstant(-60 * MINUTE_MS) });

    expect((await fetchFirstTracker(pilot)).errorCode).toBe('future_dated');
  });

  test('stores only the message time while sharing is off', async () => {
    const pilot = await createPilot(server);

    await sendTrackerFix(server, await createTracker(pilot));

    expect(await countStoredFixes(pilot)).toBe(0);
    expect((await fetchFirstTracker(pilot)).lastSeenAt).not.toBeNull();
  });

  test('turning sharing off deletes the stored fixes', async () => {
    const { pilot, tracker } = await createTrackedPilot(server);
    await sendTrackerFix(server, tracker);
    expect(await countStoredFixes(pilot)).toBe(1);

    await setLiveShare(pilot, 'off');

    expect(await countStoredFixes(pilot)).toBe(0);
  });
});

describe('OsmAnd', () => {
  const path = '/trackers/osmand';
  const formClient = server.client.withHeaders({
    'Content-Type': 'application/x-www-form-urlencoded',
  });
  const location = { coords: { latitude: 46.5, longitude: 7.9 } };

  test.each([
    ['a GET query', (id) => server.client.get(`${path}?id=${id}&lat=46.5&lon=7.9`)],
    ['a POST query', (id) => server.client.post(`${path}?id=${id}&lat=46.5&lon=7.9`)],
    ['a form', (id) => formClient.post(path, Buffer.from(`id=${id}&lat=46.5&lon=7.9`))],
    ['JSON', (id) => server.client.post(path, { device_id: id, location })],
  ])('accepts %s', async (_, sendRequest) => {
    const { pilot, tracker } = await createTrackedPilot(server, { type: 'osmand' });

    const response = await sendRequest(tracker.token);

    expect(response.status).toBe(200);
    expect(await findPosition(pilot)).toMatchObject({ lat: 46.5, lon: 7.9, source: 'osmand' });
  });

  test('rejects a device ID in place of the token', async () => {
    const { tracker } = await createTrackedPilot(server, { isIdOnly: true });

    const response = await server.client.get(`${path}?id=${tracker.deviceId}&lat=46.5&lon=7.9`);

    expect(response.status).toBe(400);
  });
});
