import { MINUTE_MS } from '@flight-logger/core';
import { expect, test } from 'vitest';

import {
  buildPosition,
  createFlyingGroup,
  fetchLivePilot,
  getPastInstant,
  publishPosition,
  sendLandingReport,
} from '../../../../../test/support/live';
import { patchRecord } from '../../../../../test/support/pilots';
import { getPushTitles, registerPushTokens } from '../../../../../test/support/push';
import { createTestServer } from '../../../../../test/support/testServer';
import { sendDueAlerts } from './alerts';

const server = await createTestServer();
const { pushSender } = server.context;

/** Creates a pilot whose last position, just now, was flying. The timeout is 30 min. */
async function createFlyingPilot() {
  const group = await createFlyingGroup(server, 'friends');
  await registerPushTokens(group.retrieveMember, group.friend);
  await publishPosition(group.pilot);
  return group;
}

/** Runs the check on several connections at once, as several processes would. */
async function checkAlertsAfter(elapsedMinutes) {
  const nowMs = Date.now() + elapsedMinutes * MINUTE_MS;
  await Promise.all([1, 2, 3].map(() => sendDueAlerts(server.database, nowMs)));
  await server.waitForJobs();
}

test('alerts retrieve members once when a flying pilot times out', async () => {
  const { pilot, retrieveMember } = await createFlyingPilot();

  await checkAlertsAfter(30);
  await checkAlertsAfter(90);

  expect(getPushTitles(pushSender, retrieveMember)).toEqual(['No position from Anna']);
  expect((await fetchLivePilot(retrieveMember, pilot)).alert).toBe('position_timeout');
});

test('does not alert a plain friend', async () => {
  const { pilot, friend } = await createFlyingPilot();

  await checkAlertsAfter(30);

  expect(getPushTitles(pushSender, friend)).toEqual([]);
  expect((await fetchLivePilot(friend, pilot)).alert).toBeNull();
});

test.each([60, null])(
  'sends no alert after 59 min with a timeout of %s',
  async (positionTimeoutMinutes) => {
    const { pilot, retrieveMember } = await createFlyingPilot();
    await patchRecord(pilot, `/settings/${pilot.id}`, { positionTimeoutMinutes });

    await checkAlertsAfter(59);

    expect(getPushTitles(pushSender, retrieveMember)).toEqual([]);
  },
);

test("counts a tracker's fix against the timeout", async () => {
  const { pilot, retrieveMember } = await createFlyingGroup(server, 'friends');
  await registerPushTokens(retrieveMember);
  await publishPosition(pilot, { t: getPastInstant(20 * MINUTE_MS) });
  await server.context.positions.ingestTrackerFix(pilot.id, buildPosition({ source: 'inreach' }));

  await checkAlertsAfter(20);

  expect(getPushTitles(pushSender, retrieveMember)).toEqual([]);
});

test('notifies once when positions resume', async () => {
  const { pilot, retrieveMember } = await createFlyingPilot();
  await checkAlertsAfter(30);

  await publishPosition(pilot);
  await publishPosition(pilot);

  await server.waitForJobs();
  expect(getPushTitles(pushSender, retrieveMember)).toEqual([
    'No position from Anna',
    'Anna is back on the map',
  ]);
});

test.each([
  { elapsedMinutes: 14, expectedTitles: [] },
  { elapsedMinutes: 15, expectedTitles: ['Check on Anna'] },
])(
  'pushes $expectedTitles $elapsedMinutes min after a landing with no response',
  async ({ elapsedMinutes, expectedTitles }) => {
    const { pilot, retrieveMember } = await createFlyingPilot();
    await publishPosition(pilot, { state: 'landed' });

    await checkAlertsAfter(elapsedMinutes);

    expect(getPushTitles(pushSender, retrieveMember)).toEqual(expectedTitles);
  },
);

test('does not repeat the no-response alert for later landed positions', async () => {
  const { pilot, retrieveMember } = await createFlyingPilot();
  await publishPosition(pilot, { state: 'landed' });
  await checkAlertsAfter(15);

  await publishPosition(pilot, { state: 'landed' });
  await checkAlertsAfter(60);

  expect(getPushTitles(pushSender, retrieveMember)).toEqual(['Check on Anna']);
});

test('sends no alert once the pilot has responded', async () => {
  const { pilot, retrieveMember } = await createFlyingPilot();
  await publishPosition(pilot, { state: 'landed' });
  await sendLandingReport(pilot, 'ok');

  await checkAlertsAfter(60);

  expect(getPushTitles(pushSender, retrieveMember)).toEqual(['Anna is OK']);
});

test("does not count an earlier flight's report as a response", async () => {
  const { pilot, retrieveMember } = await createFlyingPilot();
  await sendLandingReport(pilot, 'ok', getPastInstant(60 * MINUTE_MS));
  await publishPosition(pilot, { state: 'landed' });

  await checkAlertsAfter(15);

  expect((await fetchLivePilot(retrieveMember, pilot)).alert).toBe('no_response');
});

test('sends no alert for a pilot who has not flown', async () => {
  const { pilot, retrieveMember } = await createFlyingGroup(server, 'friends');
  await publishPosition(pilot, { state: 'landed' });

  await checkAlertsAfter(60);

  expect((await fetchLivePilot(retrieveMember, pilot)).alert).toBeNull();
});
