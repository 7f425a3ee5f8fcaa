import { formatInstant, HOUR_MS, MINUTE_MS } from '@flight-logger/core';
import { eq } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';

import { createTrackFromLegs } from '../../../../../dev/simulator';
import { createFlight } from '../../../../../test/support/flights';
import {
  createFlyingGroup,
  getPastInstant,
  publishPosition,
  sendLandingReport,
} from '../../../../../test/support/live';
import { patchRecord } from '../../../../../test/support/pilots';
import { getPushTitles, registerPushTokens } from '../../../../../test/support/push';
import { createTestServer } from '../../../../../test/support/testServer';
import {
  createTrackedPilot,
  createTracker,
  sendTrackerFix,
} from '../../../../../test/support/trackers';
import { flights } from '../flights/tables';
import { deleteExpiredLiveDataJob } from '../live/retention';
import { createMapData } from '../maps/mapData';
import { sendDueAlerts } from '../safety/alerts';
import { checkTrackerTracksJob } from './jobDefinitions';
import { trackerFixes, trackers } from './tables';

const server = await createTestServer({ dependencies: { maps: createMapData({}) } });

const GLIDE = { durationMs: 6 * MINUTE_MS, speedKmh: 30, climbMps: -1.2 };
const STOP = { durationMs: 3 * MINUTE_MS, speedKmh: 0 };
const DRIVE = { durationMs: 8 * MINUTE_MS, speedKmh: 60, climbMps: 0.3 };

afterEach(() => server.clock.setTime(Date.now()));

/** Returns a 1 Hz track that started an hour ago. */
function buildTrack(...legs) {
  const points = createTrackFromLegs(legs);
  const offsetMs = new Date().setMilliseconds(0) - HOUR_MS - points[0].timeMs;
  return points.map((point) => ({ ...point, timeMs: point.timeMs + offsetMs }));
}

/** Sends one fix for each minute of the track. */
async function sendTrack(tracker, points) {
  for (const { timeMs, lat, lon, gpsAltM } of points.filter((_, index) => index % 60 === 0)) {
    await sendTrackerFix(server, tracker, { t: formatInstant(timeMs), lat, lon, altM: gpsAltM });
  }
}

async function logFlights(pilot) {
  await server.runJob(checkTrackerTracksJob, {});
  return server.database
    .select()
    .from(flights)
    .where(eq(flights.pilotId, pilot.id))
    .orderBy(flights.source);
}

async function createLandedPilot() {
  const { pilot, tracker } = await createTrackedPilot(server);
  const points = buildTrack(GLIDE, STOP);
  await sendTrack(tracker, points);
  return { pilot, tracker, points };
}

test('logs a flight without the drives before and after it', async () => {
  const { pilot, tracker } = await createTrackedPilot(server);

  await sendTrack(tracker, buildTrack(DRIVE, STOP, GLIDE, STOP, DRIVE, STOP));

  expect(await logFlights(pilot)).toMatchObject([
    { source: 'tracker', durationMs: 6 * MINUTE_MS, distanceM: 3000, maxAltM: 1094 },
  ]);
});

test("the flight is private whatever the pilot's default", async () => {
  const { pilot, tracker } = await createTrackedPilot(server);
  await patchRecord(pilot, `/settings/${pilot.id}`, { defaultVisibility: 'public' });

  await sendTrack(tracker, buildTrack(GLIDE, STOP));

  expect(await logFlights(pilot)).toMatchObject([{ visibility: 'private' }]);
});

test('a drive home raises no alert', async () => {
  const { pilot, retrieveMember } = await createFlyingGroup(server, 'retrieve');
  await registerPushTokens(retrieveMember);
  const points = buildTrack(GLIDE, STOP, DRIVE);
  await sendLandingReport(pilot, 'ok', formatInstant(points[0].timeMs + 8 * MINUTE_MS));

  await sendTrack(await createTracker(pilot), points);
  await sendDueAlerts(server.database, Date.now() + HOUR_MS);
  await server.waitForJobs();

  expect(getPushTitles(server.context.pushSender, retrieveMember)).toEqual(['Anna is OK']);
});

test('a tracker that stays on raises no alert when the landing report expires', async () => {
  const { pilot, retrieveMember } = await createFlyingGroup(server, 'retrieve');
  await registerPushTokens(retrieveMember);
  const tracker = await createTracker(pilot);
  await publishPosition(pilot, { t: getPastInstant(MINUTE_MS) });
  await sendLandingReport(pilot, 'ok');
  await server.waitForJobs();
  server.clock.advanceTime(20 * HOUR_MS);
  await sendTrackerFix(server, tracker, { t: formatInstant(server.clock.getTimeMs()) });

  server.clock.advanceTime(5 * HOUR_MS);
  await server.runJob(deleteExpiredLiveDataJob, {});
  await sendDueAlerts(server.database, server.clock.getTimeMs());
  await server.waitForJobs();

  expect(getPushTitles(server.context.pushSender, retrieveMember)).toEqual(['Anna is OK']);
});

test('does not log a flight in progress', async () => {
  const { pilot, tracker } = await createTrackedPilot(server);

  await sendTrack(tracker, buildTrack(GLIDE));

  expect(await logFlights(pilot)).toEqual([]);
});

test('logs a flight whose tracker has been silent for two hours', async () => {
  const { pilot, tracker } = await createTrackedPilot(server);
  await sendTrack(tracker, buildTrack(GLIDE));

  server.clock.advanceTime(2 * HOUR_MS);

  expect(await logFlights(pilot)).toMatchObject([{ distanceM: 3000 }]);
});

test("does not log a flight that the phone's track covers", async () => {
  const { pilot, points } = await createLandedPilot();

  await createFlight(pilot, { points, source: 'phone' });

  expect(await logFlights(pilot)).toMatchObject([{ source: 'phone' }]);
});

test('logs a flight of which the phone recorded only the start', async () => {
  const { pilot, points } = await createLandedPilot();

  await createFlight(pilot, { points: points.slice(0, 60), source: 'phone' });

  expect(await logFlights(pilot)).toMatchObject([{ source: 'phone' }, { source: 'tracker' }]);
});

test('a later IGC file replaces the flight', async () => {
  const { pilot, points } = await createLandedPilot();
  expect(await logFlights(pilot)).toHaveLength(1);

  await createFlight(pilot, { points, source: 'igc' });

  expect(await logFlights(pilot)).toMatchObject([{ source: 'igc' }]);
});

test('a later IGC file does not delete a flight that the pilot has edited', async () => {
  const { pilot, points } = await createLandedPilot();
  const [flight] = await logFlights(pilot);
  await patchRecord(pilot, `/flights/${flight.id}`, { notes: 'Strong valley wind' });

  await createFlight(pilot, { points, source: 'igc' });

  expect(await logFlights(pilot)).toMatchObject([{ source: 'igc' }, { id: flight.id }]);
});

test('two trackers on board log one flight', async () => {
  const { pilot, points } = await createLandedPilot();

  await sendTrack(await createTracker(pilot), points);

  expect(await logFlights(pilot)).toHaveLength(1);
});

test('a deleted flight does not return when the device sends its fixes again', async () => {
  const { pilot, tracker } = await createTrackedPilot(server);
  const points = buildTrack(GLIDE);
  await sendTrack(tracker, points);
  server.clock.advanceTime(2 * HOUR_MS);
  const [flight] = await logFlights(pilot);
  server.clock.setTime(Date.now());
  await pilot.client.delete(`/flights/${flight.id}`);

  await sendTrack(tracker, points);
  server.clock.advanceTime(2 * HOUR_MS);

  expect(await logFlights(pilot)).toEqual([]);
});

test("a deleted phone flight does not return as the tracker's", async () => {
  const { pilot, points } = await createLandedPilot();
  const flight = await createFlight(pilot, { points, source: 'phone' });

  await pilot.client.delete(flight.path);

  expect(await logFlights(pilot)).toEqual([]);
});

test('fixes from the Open Glider Network never become a flight', async () => {
  const { pilot, tracker } = await createTrackedPilot(server);
  await sendTrack(tracker, buildTrack(GLIDE));
  await server.database.update(trackers).set({ type: 'ogn' }).where(eq(trackers.id, tracker.id));

  server.clock.advanceTime(2 * HOUR_MS);

  expect(await logFlights(pilot)).toEqual([]);
});

test('deletes a fix before it is 24 hours old', async () => {
  const { pilot, tracker } = await createTrackedPilot(server);
  await sendTrackerFix(server, tracker);

  server.clock.advanceTime(24 * HOUR_MS - MINUTE_MS);
  await server.runJob(checkTrackerTracksJob, {});

  expect(await server.database.$count(trackerFixes, eq(trackerFixes.pilotId, pilot.id))).toBe(0);
});
