import { randomBytes } from 'node:crypto';

import { formatInstant, MINUTE_MS, SECOND_MS } from '@flight-logger/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { startFakeTrackerProviders } from '../../../../../../dev/fakes/fakeTrackerProviders';
import { requestDeletion } from '../../../../../../test/support/deletion';
import { setLiveShare } from '../../../../../../test/support/live';
import { createPilot } from '../../../../../../test/support/pilots';
import { createTestServer } from '../../../../../../test/support/testServer';
import {
  buildInReachFeed,
  buildSpotError,
  buildSpotFeed,
} from '../../../../../../test/support/trackerMessages';
import { fetchFirstTracker } from '../../../../../../test/support/trackers';
import { waitUntil } from '../../../../../../test/support/waitUntil';
import { trailPoints } from '../../live/tables';
import { sosEvents } from '../../safety/tables';
import { pairTracker } from '../pairing';
import { trackerProviders, trackers } from '../tables';
import { pollNextFeed } from './polling';
import { getFeedProviders } from './providers';

// The server has no provider enabled, so the only polls are those that a test makes.
const server = await createTestServer();
const fakeProviders = await startFakeTrackerProviders();
const [inReach, spot] = getFeedProviders(fakeProviders.settings);
const EMERGENCY = { 'In Emergency': 'True' };

let nowMs;
const context = { ...server.context, clock: { getTimeMs: () => nowMs } };

beforeEach(async () => {
  nowMs = new Date().setMilliseconds(0) - 180 * MINUTE_MS;
  fakeProviders.requestUrls.length = 0;
  await server.database.delete(trackers);
  await server.database.delete(trackerProviders);
});
afterAll(() => fakeProviders.stop());

async function createFeed({ type }, liveShare = 'retrieve') {
  const pilot = await createPilot(server);
  await setLiveShare(pilot, liveShare);
  const deviceId = randomBytes(16).toString('hex');
  await pairTracker(context, pilot.id, { type, deviceId });
  const path = type === 'spot' ? `/spot/${deviceId}/message.json` : `/inreach/${deviceId}`;
  return { pilot, setResponse: (response) => fakeProviders.responseByPath.set(path, response) };
}

function pollAfter(elapsedMs, provider) {
  nowMs += elapsedMs;
  return pollNextFeed(context, provider);
}

/** Adds each message to the feed a minute from now, and polls five minutes from now. */
async function pollMessages(provider, feed, messages) {
  const buildFeed = provider === spot ? buildSpotFeed : buildInReachFeed;
  for (const message of messages) {
    feed.messages = [...(feed.messages ?? []), { timeMs: nowMs + MINUTE_MS, ...message }];
    feed.setResponse(buildFeed(feed.messages));
    await pollAfter(5 * MINUTE_MS, provider);
  }
}

function listRows(table, { pilot }) {
  return server.database.select().from(table).where(eq(table.pilotId, pilot.id));
}

function respondWithStatus(status, headers = {}) {
  return (response) => response.writeHead(status, headers).end();
}

describe('responses', () => {
  test.each([
    ['an empty body', inReach, ''],
    ['a document with no placemark', inReach, buildInReachFeed([])],
    ["SPOT's E-0195", spot, buildSpotError('E-0195')],
  ])('%s is an empty feed', async (_, provider, response) => {
    const { pilot, setResponse } = await createFeed(provider);
    setResponse(response);

    await pollAfter(5 * MINUTE_MS, provider);

    expect(fakeProviders.requestUrls).toHaveLength(1);
    expect(await fetchFirstTracker(pilot)).toMatchObject({ lastSeenAt: null, errorCode: null });
  });

  test("ingests SPOT's single message", async () => {
    const feed = await createFeed(spot);

    await pollMessages(spot, feed, [{ lat: 46.6 }]);

    expect(await listRows(trailPoints, feed)).toMatchObject([{ lat: 46.6 }]);
  });

  test.each([
    ["SPOT's E-0160", 'feed_not_found', spot, buildSpotError('E-0160')],
    ['status 401', 'feed_protected', inReach, respondWithStatus(401)],
    ['status 429', 'provider_rate_limited', inReach, respondWithStatus(429)],
    ['a redirect', 'provider_unavailable', inReach, respondWithStatus(302, { Location: '/moved' })],
    ['a web page', 'feed_unreadable', inReach, '<html></html>'],
    ['a timeout', 'provider_unavailable', { ...inReach, timeoutMs: 50 }, () => {}],
    ['an oversized response', 'feed_unreadable', inReach, ' '.repeat(6 * 1024 * 1024)],
  ])('reports %s as %s', async (_, errorCode, provider, response) => {
    const { pilot, setResponse } = await createFeed(provider);
    setResponse(response);

    await pollAfter(5 * MINUTE_MS, provider);

    expect((await fetchFirstTracker(pilot)).errorCode).toBe(errorCode);
  });

  test('a successful poll clears the error', async () => {
    const feed = await createFeed(inReach);
    feed.setResponse(respondWithStatus(500));
    await pollAfter(0, inReach);

    await pollMessages(inReach, feed, [{}]);

    expect((await fetchFirstTracker(feed.pilot)).errorCode).toBeNull();
  });
});

describe('limits', () => {
  test('concurrent jobs send one request in 2 s', async () => {
    await Promise.all([createFeed(inReach), createFeed(inReach), createFeed(inReach)]);

    await Promise.all([pollAfter(0, inReach), pollAfter(0, inReach)]);
    await pollAfter(1999, inReach);

    expect(fakeProviders.requestUrls).toHaveLength(1);
  });

  test('waits 2.5 min between polls of a SPOT feed', async () => {
    await createFeed(spot);

    await pollAfter(150 * SECOND_MS, spot);
    await pollAfter(149 * SECOND_MS, spot);

    expect(fakeProviders.requestUrls).toHaveLength(1);
  });

  test.each([
    [599, 1],
    [600, 2],
  ])('%i s after a 429 with Retry-After 600, the request count is %i', async (seconds, count) => {
    const feed = await createFeed(inReach);
    feed.setResponse(respondWithStatus(429, { 'Retry-After': '600' }));
    await pollAfter(0, inReach);
    await createFeed(inReach);

    await pollAfter(seconds * SECOND_MS, inReach);

    expect(fakeProviders.requestUrls).toHaveLength(count);
  });

  test("another feed's 429 is shown to every pilot whom it delays", async () => {
    const { pilot } = await createFeed(inReach);
    await pollAfter(0, inReach);
    (await createFeed(inReach)).setResponse(respondWithStatus(429));

    await pollAfter(2 * SECOND_MS, inReach);

    expect((await fetchFirstTracker(pilot)).errorCode).toBe('provider_rate_limited');
  });

  test('doubles the interval after a second failure', async () => {
    (await createFeed(inReach)).setResponse(respondWithStatus(500));
    await pollAfter(0, inReach);
    await pollAfter(5 * MINUTE_MS, inReach);

    await pollAfter(9 * MINUTE_MS, inReach);

    expect(fakeProviders.requestUrls).toHaveLength(2);
  });

  test('a feed that does not respond does not delay another', async () => {
    let pendingResponse;
    (await createFeed(inReach)).setResponse((response) => (pendingResponse = response));
    const pendingPoll = pollAfter(0, inReach);
    await waitUntil(() => pendingResponse);
    const feed = await createFeed(inReach);
    feed.setResponse(buildInReachFeed([{ timeMs: nowMs }]));

    await pollAfter(2 * SECOND_MS, inReach);

    expect(await listRows(trailPoints, feed)).toHaveLength(1);
    pendingResponse.end();
    await pendingPoll;
  });
});

describe('privacy', () => {
  test('does not poll for a pilot whose deletion is pending', async () => {
    await requestDeletion((await createFeed(inReach)).pilot);

    await pollAfter(0, inReach);

    expect(fakeProviders.requestUrls).toEqual([]);
  });

  test('positions from while sharing was off stay discarded after it is turned on', async () => {
    const feed = await createFeed(inReach, 'off');
    await pollMessages(inReach, feed, [{ lat: 46.5 }]);
    await setLiveShare(feed.pilot, 'friends');

    await pollMessages(inReach, feed, [{ lat: 46.6 }]);

    expect(await listRows(trailPoints, feed)).toMatchObject([{ lat: 46.6 }]);
  });
});

describe('emergencies', () => {
  test('raises an SOS while sharing is off', async () => {
    const feed = await createFeed(inReach, 'off');

    await pollMessages(inReach, feed, [{ fields: EMERGENCY }]);

    expect(await listRows(sosEvents, feed)).toMatchObject([{ position: { source: 'inreach' } }]);
  });

  test('a repeated emergency raises one SOS, and moves it', async () => {
    const feed = await createFeed(inReach);

    await pollMessages(inReach, feed, [{ fields: EMERGENCY }, { fields: EMERGENCY, lat: 46.6 }]);

    expect(await listRows(sosEvents, feed)).toMatchObject([{ position: { lat: 46.6 } }]);
  });

  test("tracking messages between SPOT's help messages raise no second SOS", async () => {
    const feed = await createFeed(spot);

    await pollMessages(spot, feed, [{ messageType: 'HELP' }, {}, { messageType: 'HELP' }]);

    expect(await listRows(sosEvents, feed)).toHaveLength(1);
  });

  test('a cancelled SOS is not raised again while the device repeats it', async () => {
    const feed = await createFeed(inReach);
    await pollMessages(inReach, feed, [{ fields: EMERGENCY }]);
    const [{ id }] = await listRows(sosEvents, feed);
    await feed.pilot.client.delete(`/sos/${id}`);

    await pollMessages(inReach, feed, [{ fields: EMERGENCY }, {}, {}]);

    expect(await listRows(sosEvents, feed)).toMatchObject([{ cancelledAt: expect.any(String) }]);
  });

  test('an emergency after the end of another raises a new SOS', async () => {
    const feed = await createFeed(inReach);

    await pollMessages(inReach, feed, [{ fields: EMERGENCY }, {}, { fields: EMERGENCY }]);

    expect(await listRows(sosEvents, feed)).toHaveLength(2);
  });

  test('raises a help message that arrives after a newer tracking message', async () => {
    const feed = await createFeed(spot);

    await pollMessages(spot, feed, [{}, { messageType: 'HELP', timeMs: nowMs + SECOND_MS }]);

    expect(await listRows(sosEvents, feed)).toHaveLength(1);
  });

  test('cancelling help on the SPOT cancels the SOS', async () => {
    const feed = await createFeed(spot);

    await pollMessages(spot, feed, [{ messageType: 'HELP' }, { messageType: 'HELP-CANCEL' }]);

    expect(await listRows(sosEvents, feed)).toMatchObject([{ cancelledAt: expect.any(String) }]);
  });

  test('an emergency from before the pairing sets only the last message time', async () => {
    const feed = await createFeed(inReach);
    const timeMs = nowMs - MINUTE_MS;

    await pollMessages(inReach, feed, [{ fields: EMERGENCY, timeMs }]);

    expect(await listRows(sosEvents, feed)).toEqual([]);
    expect(await listRows(trailPoints, feed)).toEqual([]);
    expect((await fetchFirstTracker(feed.pilot)).lastSeenAt).toBe(formatInstant(timeMs));
  });
});
