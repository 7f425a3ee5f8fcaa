import { randomUUID } from 'node:crypto';

import {
  routes,
  type LiveFix,
  type PairedTracker,
  type Tracker,
  type TrackerPairing,
} from '@flight-logger/contract';

import { requireSuccess, type HttpClient, type HttpResponse } from './httpClient';
import { getPastInstant, setLiveShare } from './live';
import { createPilot, type ServerUnderTest, type TestPilot } from './pilots';

/** The default is a device with a token that posts to /trackers/ingest. */
export async function createTracker(
  pilot: TestPilot,
  pairing: Partial<TrackerPairing> = {},
): Promise<PairedTracker> {
  const response = await pilot.client.post('/trackers', { deviceId: randomUUID(), ...pairing });
  return requireSuccess(response) as PairedTracker;
}

/** Creates a pilot who shares with friends and has one tracker. */
export async function createTrackedPilot(
  server: ServerUnderTest,
  pairing?: Partial<TrackerPairing>,
): Promise<{ pilot: TestPilot; tracker: PairedTracker }> {
  const pilot = await createPilot(server);
  await setLiveShare(pilot, 'friends');
  return { pilot, tracker: await createTracker(pilot, pairing) };
}

export async function fetchFirstTracker(pilot: TestPilot): Promise<Tracker | undefined> {
  const body = requireSuccess(await pilot.client.get('/trackers'));
  return routes.listTrackers.response?.parse(body).trackers[0];
}

export function sendTrackerFix(
  server: { client: HttpClient },
  { deviceId, token }: Pick<PairedTracker, 'deviceId' | 'token'>,
  fix: Partial<LiveFix> = {},
): Promise<HttpResponse> {
  const client = server.client.withHeaders(token ? { Authorization: `Bearer ${token}` } : {});
  const body = { deviceId, t: getPastInstant(), lat: 46.51, lon: 7.92, altM: 2140, ...fix };
  return client.post('/trackers/ingest', body);
}
