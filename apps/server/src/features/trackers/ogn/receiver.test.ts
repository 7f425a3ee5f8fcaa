import { HOUR_MS, MINUTE_MS } from '@flight-logger/core';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import {
  DEVICE_DATABASE_HEADER,
  DEVICE_DATABASE_PATH,
  startFakeTrackerProviders,
} from '../../../../../../dev/fakes/fakeTrackerProviders';
import { setLiveShare } from '../../../../../../test/support/live';
import { createPilot } from '../../../../../../test/support/pilots';
import { createTestServer } from '../../../../../../test/support/testServer';
import { buildAprsLine } from '../../../../../../test/support/trackerMessages';
import { fetchFirstTracker } from '../../../../../../test/support/trackers';
import { waitUntil } from '../../../../../../test/support/waitUntil';
import { livePositions } from '../../live/tables';
import { landingReports, sosEvents } from '../../safety/tables';
import { decodeAprsLine } from '../decoders/aprs';
import { pairTracker } from '../pairing';
import { trackerFixes, trackerProviders, trackers } from '../tables';
import { downloadDeviceDatabase } from './deviceDatabase';
import { ingestBeacon } from './ingestBeacon';
import { OgnReceiver } from './receiver';

// The server has no provider enabled, so the only receivers are those that a test starts.
const server = await createTestServer();
const { context, database } = server;
const fakeProviders = await startFakeTrackerProviders();
const { aprsConnections, settings } = fakeProviders;
const REGISTERED_ADDRESS = '11A2F3';

function downloadDevices() {
  return downloadDeviceDatabase(context, settings.OGN_DEVICE_DATABASE_URL);
}

beforeEach(async () => {
  server.clock.setTime(Date.now());
  aprsConnections.length = 0;
  fakeProviders.requestUrls.length = 0;
  fakeProviders.responseByPath.set(
    DEVICE_DATABASE_PATH,
    `${DEVICE_DATABASE_HEADER}\n'F','${REGISTERED_ADDRESS}','Wing','','','Y','Y'\n`,
  );
  await database.delete(trackers);
  await database.delete(trackerProviders);
  await downloadDevices();
});
afterAll(() => fakeProviders.stop());

async function createOgnPilot(deviceId = REGISTERED_ADDRESS) {
  const pilot = await createPilot(server);
  await setLiveShare(pilot, 'friends');
  await pairTracker(context, pilot.id, { type: 'ogn', deviceId });
  return pilot;
}

function startReceiver(options) {
  const receiver = new OgnReceiver(context, {
    url: settings.OGN_APRS_URL,
    checkIntervalMs: 20,
    idleTimeoutMs: MINUTE_MS,
    reconnectDelayMs: 10,
    ...options,
  });
  receiver.start();
  onTestFinished(() => receiver.stop());
  return receiver;
}

function waitForLogin(connectionIndex) {
  return waitUntil(() => aprsConnections[connectionIndex]?.receivedText);
}

/** Advances the clock, so that each line is newer than the previous one. */
function buildNextLine(options) {
  server.clock.advanceTime(2000);
  return buildAprsLine({
    timeMs: server.clock.getTimeMs(),
    address: REGISTERED_ADDRESS,
    ...options,
  });
}

function receiveBeacon(options) {
  const beacon = decodeAprsLine(buildNextLine(options));
  return ingestBeacon(context, { ...beacon, deviceId: beacon.address });
}

function listRows(table, pilot) {
  return database.select().from(table).where(eq(table.pilotId, pilot.id));
}

function waitForPosition(pilot) {
  return waitUntil(async () => (await listRows(livePositions, pilot))[0]);
}

describe('the connection', () => {
  test('logs in read-only', async () => {
    startReceiver();

    expect(await waitForLogin(0)).toMatch(/^user \w{1,9} pass -1 vers \S+ \S+ filter t\/p\r\n$/);
  });

  test("two processes publish a paired device's beacon from one connection", async () => {
    const pilot = await createOgnPilot();
    startReceiver();
    startReceiver();
    await waitForLogin(0);

    aprsConnections[0].socket.write(`# comment\r\n${buildNextLine()}`);

    expect(await waitForPosition(pilot)).toMatchObject({ lat: 46.5, altM: 1524, source: 'ogn' });
    expect(aprsConnections).toHaveLength(1);
  });

  test("another process takes over when the lock's owner stops", async () => {
    const pilot = await createOgnPilot();
    const lockOwner = startReceiver();
    await waitForLogin(0);
    startReceiver();

    await lockOwner.stop();
    await waitForLogin(1);
    aprsConnections[1].socket.write(buildNextLine());

    expect((await waitForPosition(pilot)).source).toBe('ogn');
  });

  test('is replaced when the database session with the lock ends', async () => {
    startReceiver();
    await waitForLogin(0);

    await database.execute(sql`
      select pg_terminate_backend(pid) from pg_locks
      join pg_database on pg_database.oid = pg_locks.database
      where locktype = 'advisory' and datname = current_database()`);
    await waitForLogin(1);

    await expect.poll(() => aprsConnections[0].socket.closed).toBe(true);
  });

  test('is replaced when it is silent', async () => {
    startReceiver({ idleTimeoutMs: 200 });

    await waitUntil(() => aprsConnections[1]);

    await expect.poll(() => aprsConnections[0].socket.closed).toBe(true);
  });

  test('is replaced when a line has no end', async () => {
    startReceiver();
    await waitForLogin(0);

    aprsConnections[0].socket.write('x'.repeat(2000));
    await waitForLogin(1);

    await expect.poll(() => aprsConnections[0].socket.closed).toBe(true);
  });
});

describe('privacy', () => {
  test.each([
    ['the no-track flag', { flags: '5E' }, 'ogn_privacy_flag'],
    ['the stealth flag', { flags: '9E' }, 'ogn_privacy_flag'],
    ['no public database entry', { address: '11A2F4' }, 'ogn_not_registered'],
  ])('stores no fix of a device with %s, and says why', async (_, options, errorCode) => {
    const pilot = await createOgnPilot(options.address);

    await receiveBeacon(options);

    expect(await listRows(trackerFixes, pilot)).toEqual([]);
    expect(await fetchFirstTracker(pilot)).toMatchObject({ errorCode, lastSeenAt: null });
  });

  test('stores no fix once the device database is a day old', async () => {
    const pilot = await createOgnPilot();
    server.clock.advanceTime(24 * HOUR_MS);

    await receiveBeacon();

    expect(await listRows(trackerFixes, pilot)).toEqual([]);
  });

  test('downloads the device database at most every 30 min', async () => {
    server.clock.advanceTime(29 * MINUTE_MS);

    await downloadDevices();

    expect(fakeProviders.requestUrls).toHaveLength(1);
  });

  test('keeps the device database when a download is unreadable', async () => {
    const pilot = await createOgnPilot();
    fakeProviders.responseByPath.set(DEVICE_DATABASE_PATH, '<html></html>');
    server.clock.advanceTime(30 * MINUTE_MS);
    await expect(downloadDevices()).rejects.toThrow('not the OGN device database');

    await receiveBeacon();

    expect(await listRows(livePositions, pilot)).toHaveLength(1);
  });
});

describe('FANET states', () => {
  test.each([
    ['8', 'need_lift'],
    ['9', 'ok'],
  ])('the repeated state %s is one report of %s', async (groundState, status) => {
    const pilot = await createOgnPilot();

    await receiveBeacon({ groundState });
    await receiveBeacon({ groundState });

    expect(await listRows(landingReports, pilot)).toMatchObject([{ status }]);
  });

  test('a lift request is discarded while sharing is off', async () => {
    const pilot = await createOgnPilot();
    await setLiveShare(pilot, 'off');

    await receiveBeacon({ groundState: '8' });

    expect(await listRows(landingReports, pilot)).toEqual([]);
  });

  test('distress calls between FLARM beacons raise one SOS', async () => {
    const pilot = await createOgnPilot();

    await receiveBeacon({ groundState: 'E' });
    await receiveBeacon();
    await receiveBeacon({ groundState: 'E' });

    expect(await listRows(sosEvents, pilot)).toHaveLength(1);
  });
});
