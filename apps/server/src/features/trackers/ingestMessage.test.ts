import { randomBytes } from 'node:crypto';

import { formatInstant, MINUTE_MS } from '@flight-logger/core';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createFlyingGroup,
  fetchLivePilot,
  publishPosition,
  sendLandingReport,
  sendSos,
} from '../../../../../test/support/live';
import { createTestServer } from '../../../../../test/support/testServer';
import { createMapData } from '../maps/mapData';
import { sendDueAlerts } from '../safety/alerts';
import { ingestMessage } from './ingestMessage';
import { pairTracker } from './pairing';

const server = await createTestServer({ dependencies: { maps: createMapData({}) } });

const LANDING_LAT = 46.6;
const HOME_LAT = 47.5;

let startMs;
beforeEach(() => {
  startMs = new Date().setMilliseconds(0) - 600 * MINUTE_MS;
});

function formatMinute(minute) {
  return formatInstant(startMs + minute * MINUTE_MS);
}

async function createTrackedGroup(type) {
  const group = await createFlyingGroup(server, 'friends');
  const context = { ...server.context, clock: { getTimeMs: () => startMs - MINUTE_MS } };
  const pairing = { type, deviceId: randomBytes(16).toString('hex') };
  return { ...group, tracker: await pairTracker(context, group.pilot.id, pairing) };
}

function sendFix({ tracker }, { minute, lat, altM = null, status }) {
  const position = { lat, lon: 7.92, altM, speedKmh: null };
  const timeMs = startMs + minute * MINUTE_MS;
  return ingestMessage(server.context, tracker, { timeMs, position, status });
}

/** The phone sees the takeoff at minute 0, and the tracker is at the landing field at minute 10. */
async function createGroupAtLandingField(type) {
  const group = await createTrackedGroup(type);
  await publishPosition(group.pilot, { t: formatMinute(0) });
  await sendFix(group, { minute: 10, lat: LANDING_LAT });
  return group;
}

/** The tracker shows the landing at minute 20. */
async function createLandedGroup(type) {
  const group = await createGroupAtLandingField(type);
  await sendFix(group, { minute: 20, lat: LANDING_LAT });
  return group;
}

function fetchRetrieveView({ retrieveMember, pilot }) {
  return fetchLivePilot(retrieveMember, pilot);
}

async function fetchVisibleLat(group) {
  return (await fetchRetrieveView(group)).position.lat;
}

describe('after a landing', () => {
  test.each([
    [29, HOME_LAT],
    [30, LANDING_LAT],
  ])('a fix %i min later leaves the pilot at latitude %d', async (minutes, expectedLat) => {
    const group = await createLandedGroup('tracker');

    await sendFix(group, { minute: 20 + minutes, lat: HOME_LAT });

    expect(await fetchVisibleLat(group)).toBe(expectedLat);
  });

  test('the 30 min start at a landing that only the phone has seen', async () => {
    const group = await createTrackedGroup('tracker');
    await sendFix(group, { minute: 0, lat: 46.5 });
    await publishPosition(group.pilot, { t: formatMinute(1) });
    await publishPosition(group.pilot, { t: formatMinute(5), lat: LANDING_LAT, state: 'landed' });

    await sendFix(group, { minute: 35, lat: HOME_LAT });

    expect(await fetchVisibleLat(group)).toBe(LANDING_LAT);
  });

  test('the 30 min start at a landing report that no landed fix has followed', async () => {
    const group = await createGroupAtLandingField('tracker');
    await sendLandingReport(group.pilot, 'ok', formatMinute(11));

    await sendFix(group, { minute: 41, lat: HOME_LAT });

    expect(await fetchVisibleLat(group)).toBe(LANDING_LAT);
  });

  test('a tracker that is first switched on at home stays hidden', async () => {
    const group = await createTrackedGroup('tracker');
    await publishPosition(group.pilot, { t: formatMinute(0) });
    await publishPosition(group.pilot, { t: formatMinute(5), lat: LANDING_LAT, state: 'landed' });

    await sendFix(group, { minute: 120, lat: HOME_LAT });

    expect(await fetchVisibleLat(group)).toBe(LANDING_LAT);
  });

  test('"Picked up" stops positions at once', async () => {
    const group = await createLandedGroup('tracker');
    await sendLandingReport(group.pilot, 'picked_up', formatMinute(21));

    await sendFix(group, { minute: 25, lat: HOME_LAT });

    expect(await fetchVisibleLat(group)).toBe(LANDING_LAT);
  });

  test('a lift request keeps positions going', async () => {
    const group = await createLandedGroup('tracker');
    await sendLandingReport(group.pilot, 'need_lift', formatMinute(21));

    await sendFix(group, { minute: 120, lat: 46.62 });

    expect(await fetchVisibleLat(group)).toBe(46.62);
  });

  test('an SOS keeps positions going', async () => {
    const group = await createLandedGroup('tracker');
    await sendFix(group, { minute: 25, lat: LANDING_LAT, status: 'emergency' });

    await sendFix(group, { minute: 120, lat: 46.62 });

    expect(await fetchVisibleLat(group)).toBe(46.62);
  });

  test('an SOS after the 30 min shows friends no position', async () => {
    const group = await createLandedGroup('tracker');
    await sendSos(group.pilot, { fix: null });

    await sendFix(group, { minute: 120, lat: HOME_LAT });

    expect((await fetchLivePilot(group.friend, group.pilot)).position.lat).toBe(LANDING_LAT);
  });

  test('a tracker does not undo "Stop sharing"', async () => {
    const group = await createLandedGroup('tracker');
    await group.pilot.client.delete('/live/positions');

    await sendFix(group, { minute: 25, lat: HOME_LAT });

    expect((await fetchRetrieveView(group))?.position ?? null).toBeNull();
  });

  test('a tracker that stays on stays hidden', async () => {
    const group = await createLandedGroup('tracker');

    await sendFix(group, { minute: 260, lat: HOME_LAT });
    await sendFix(group, { minute: 500, lat: HOME_LAT });

    expect(await fetchVisibleLat(group)).toBe(LANDING_LAT);
  });

  test('a tracker that was off for six hours is shown again', async () => {
    const group = await createLandedGroup('tracker');

    await sendFix(group, { minute: 380, lat: 46.5 });

    expect(await fetchVisibleLat(group)).toBe(46.5);
  });

  test('flight evidence restarts positions, also after a landing report', async () => {
    const group = await createGroupAtLandingField('tracker');
    await sendLandingReport(group.pilot, 'picked_up', formatMinute(11));

    for (const index of [0, 1, 2, 3, 4]) {
      await sendFix(group, { minute: 90 + index, lat: 46 + index / 200, altM: 2000 - index * 80 });
    }

    expect((await fetchRetrieveView(group)).position).toMatchObject({
      state: 'flying',
      lat: 46.02,
    });
  });
});

describe('a satellite tracker', () => {
  test('shows the walk out of a pilot who has not responded', async () => {
    const group = await createLandedGroup('inreach');

    await sendFix(group, { minute: 120, lat: 46.62 });

    expect(await fetchVisibleLat(group)).toBe(46.62);
  });

  test('hides the drive home of a pilot who is OK', async () => {
    const group = await createLandedGroup('inreach');
    await sendLandingReport(group.pilot, 'ok', formatMinute(21));

    await sendFix(group, { minute: 50, lat: HOME_LAT });

    expect(await fetchVisibleLat(group)).toBe(LANDING_LAT);
  });

  test('an "OK" that waited for a mobile signal since the touchdown ends the alert', async () => {
    const group = await createLandedGroup('inreach');
    await sendDueAlerts(server.database, startMs + 40 * MINUTE_MS);

    await sendLandingReport(group.pilot, 'ok', formatMinute(8));

    expect(await fetchRetrieveView(group)).toMatchObject({
      alert: null,
      landingReport: { status: 'ok' },
    });
  });

  test('with no altitude, starts a flight that has a position timeout alert', async () => {
    const group = await createTrackedGroup('spot');
    await sendFix(group, { minute: 0, lat: 46.5 });
    await sendFix(group, { minute: 10, lat: 46.53 });

    await sendDueAlerts(server.database, startMs + 40 * MINUTE_MS);

    expect((await fetchRetrieveView(group)).alert).toBe('position_timeout');
  });

  test('does not take a slow drive after the landing for a second flight', async () => {
    const group = await createLandedGroup('spot');

    await sendFix(group, { minute: 30, lat: 46.63 });

    expect((await fetchRetrieveView(group)).position).toMatchObject({
      state: 'landed',
      lat: 46.63,
    });
  });
});

test('a slow drive with a tracker that is not a satellite tracker starts no flight', async () => {
  const group = await createTrackedGroup('tracker');

  await sendFix(group, { minute: 0, lat: 46.5 });
  await sendFix(group, { minute: 10, lat: 46.53 });

  expect((await fetchRetrieveView(group)).position.state).toBe('landed');
});
