import { MINUTE_MS } from '@flight-logger/core';
import { afterAll, expect, test } from 'vitest';

import { PROVIDER_JOBS } from '../../apps/server/src/features/trackers/jobDefinitions';
import { startFakeTrackerProviders } from '../../dev/fakes/fakeTrackerProviders';
import {
  createFlyingGroup,
  fetchLivePilot,
  getPastInstant,
  publishPosition,
} from '../support/live';
import { createPilot } from '../support/pilots';
import { createTestServer } from '../support/testServer';
import { buildInReachFeed } from '../support/trackerMessages';
import { createTracker } from '../support/trackers';

const fakeProviders = await startFakeTrackerProviders();
afterAll(() => fakeProviders.stop());
const server = await createTestServer({ settings: fakeProviders.settings });

test('jobs poll every due feed, past one that fails', async () => {
  const pilot = await createPilot(server);
  fakeProviders.responseByPath.set('/inreach/Failing', (response) => response.destroy());
  fakeProviders.responseByPath.set('/inreach/Working', buildInReachFeed([{ timeMs: Date.now() }]));

  await createTracker(pilot, { type: 'inreach', deviceId: 'Failing' });
  await createTracker(pilot, { type: 'inreach', deviceId: 'Working' });

  await expect
    .poll(async () => (await pilot.client.get('/trackers')).body.trackers, { timeout: 20_000 })
    .toMatchObject([{ errorCode: 'provider_unavailable' }, { lastSeenAt: expect.any(String) }]);
});

test('an inReach continues the trail of a phone without signal, for the retrieve member only', async () => {
  const { pilot, retrieveMember, friend } = await createFlyingGroup(server, 'retrieve');
  await createTracker(pilot, { type: 'inreach', deviceId: 'https://share.garmin.com/Anna' });
  await server.waitForJobs();
  await publishPosition(pilot, { t: getPastInstant(MINUTE_MS), lat: 46.5 });
  await publishPosition(pilot, { lat: 46.505 });

  const feed = buildInReachFeed([
    { timeMs: Date.now() + 2 * MINUTE_MS, lat: 46.515, altM: 2300 },
    { timeMs: Date.now() + 4 * MINUTE_MS, lat: 46.525, altM: 2200 },
  ]);
  fakeProviders.responseByPath.set('/inreach/Anna', feed);
  server.clock.advanceTime(5 * MINUTE_MS);
  await server.runJob(PROVIDER_JOBS.inreach, {});

  const { position, trail } = await fetchLivePilot(retrieveMember, pilot);
  expect(trail.map(({ lat }) => lat)).toEqual([46.5, 46.505, 46.515, 46.525]);
  expect(position).toMatchObject({ source: 'inreach', state: 'flying' });
  expect(await fetchLivePilot(friend, pilot)).toBeUndefined();
});
