import { MINUTE_MS } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { createFriendship } from '../../../../../test/support/friendships';
import {
  buildPosition,
  createFlyingGroup,
  fetchLivePilot,
  getPastInstant,
  publishPosition,
  sendLandingReport,
  setLiveShare,
} from '../../../../../test/support/live';
import { createPilot } from '../../../../../test/support/pilots';
import { getPushTitles, registerPushTokens } from '../../../../../test/support/push';
import { createTestServer } from '../../../../../test/support/testServer';

const server = await createTestServer();
const { pushSender } = server.context;

async function createLiftRequest() {
  const group = await createFlyingGroup(server, 'friends');
  return { ...group, reportPath: await sendLandingReport(group.pilot, 'need_lift') };
}

async function fetchOwnReport(pilot) {
  return (await publishPosition(pilot, { state: 'landed' })).landingReport;
}

test.each([
  { liveShare: 'friends', expectedTitles: [[], ['Anna needs a lift'], ['Anna needs a lift']] },
  { liveShare: 'retrieve', expectedTitles: [[], ['Anna needs a lift'], []] },
  { liveShare: 'off', expectedTitles: [[], [], []] },
])('pushes a lift request to the viewers of $liveShare', async ({ liveShare, expectedTitles }) => {
  const { pilot, retrieveMember, friend } = await createFlyingGroup(server, liveShare);
  await registerPushTokens(pilot, retrieveMember, friend);

  await sendLandingReport(pilot, 'need_lift');

  await server.waitForJobs();
  const titles = [pilot, retrieveMember, friend].map((recipient) =>
    getPushTitles(pushSender, recipient),
  );
  expect(titles).toEqual(expectedTitles);
});

test('shows the pilot and the other drivers who is coming', async () => {
  const { pilot, retrieveMember, reportPath } = await createLiftRequest();
  const otherDriver = await createPilot(server);
  await createFriendship(server, pilot, otherDriver, { isAddresseeRetrieve: true });

  await retrieveMember.client.put(`${reportPath}/driver`);

  const expectedDrivers = [{ id: retrieveMember.id, displayName: 'Ben' }];
  expect((await fetchOwnReport(pilot)).drivers).toEqual(expectedDrivers);
  expect((await fetchLivePilot(otherDriver, pilot)).landingReport.drivers).toEqual(expectedDrivers);
});

test('hides a driver from a viewer whom they have blocked', async () => {
  const { pilot, retrieveMember, friend, reportPath } = await createLiftRequest();
  await createFriendship(server, retrieveMember, friend, { status: 'blocked' });

  await retrieveMember.client.put(`${reportPath}/driver`);

  expect((await fetchLivePilot(friend, pilot)).landingReport.drivers).toEqual([]);
});

test('tells the pilot when a driver is no longer coming', async () => {
  const { pilot, retrieveMember, reportPath } = await createLiftRequest();
  await retrieveMember.client.put(`${reportPath}/driver`);
  await registerPushTokens(pilot);

  await retrieveMember.client.delete(`${reportPath}/driver`);

  await server.waitForJobs();
  expect(getPushTitles(pushSender, pilot)).toEqual(['Ben is no longer coming']);
  expect((await fetchOwnReport(pilot)).drivers).toEqual([]);
});

test('keeps the drivers when the pilot requests a lift again', async () => {
  const { pilot, retrieveMember, reportPath } = await createLiftRequest();
  await retrieveMember.client.put(`${reportPath}/driver`);

  await sendLandingReport(pilot, 'need_lift');

  expect((await fetchOwnReport(pilot)).drivers).toMatchObject([{ displayName: 'Ben' }]);
});

test('stays picked up when the lift request is retried', async () => {
  const { pilot, retrieveMember, reportPath } = await createLiftRequest();
  await retrieveMember.client.put(`${reportPath}/pickup`);

  await pilot.client.put(reportPath, { status: 'need_lift', reportedAt: getPastInstant() });

  expect((await fetchOwnReport(pilot)).status).toBe('picked_up');
});

test.each(['driver', 'pickup'])("returns 404 for a plain friend's %s request", async (action) => {
  const { friend, reportPath } = await createLiftRequest();

  expect((await friend.client.put(`${reportPath}/${action}`)).status).toBe(404);
});

test('returns 409 when a driver responds to a replaced report', async () => {
  const { pilot, retrieveMember, reportPath } = await createLiftRequest();
  await sendLandingReport(pilot, 'ok');

  expect((await retrieveMember.client.put(`${reportPath}/driver`)).status).toBe(409);
});

test('ignores an older report that arrives late', async () => {
  const { pilot } = await createLiftRequest();

  await sendLandingReport(pilot, 'ok', getPastInstant(5 * MINUTE_MS));

  expect((await fetchOwnReport(pilot)).status).toBe('need_lift');
});

test('does not reopen a lift request when sharing is turned off and on again', async () => {
  const { pilot, friend } = await createLiftRequest();

  await setLiveShare(pilot, 'off');
  await setLiveShare(pilot, 'friends');

  expect((await fetchLivePilot(friend, pilot)).landingReport).toBeNull();
});

test.each([
  { source: 'phone', status: 'ok', expectedStatus: undefined },
  { source: 'phone', status: 'picked_up', expectedStatus: undefined },
  { source: 'phone', status: 'need_lift', expectedStatus: undefined },
  { source: 'tracker', status: 'ok', expectedStatus: undefined },
  { source: 'tracker', status: 'need_lift', expectedStatus: 'need_lift' },
])(
  'after a later flying fix from a $source, $status becomes $expectedStatus',
  async ({ source, status, expectedStatus }) => {
    const { pilot, friend } = await createFlyingGroup(server, 'friends');
    await sendLandingReport(pilot, status, getPastInstant(5 * MINUTE_MS));

    await server.context.positions.ingestTrackerFix(pilot.id, buildPosition({ source }));

    expect((await fetchLivePilot(friend, pilot)).landingReport?.status).toBe(expectedStatus);
  },
);

test('keeps a lift request made just after Stop on a phone whose clock is 20 s fast', async () => {
  const { pilot, friend } = await createFlyingGroup(server, 'friends');
  await publishPosition(pilot, { t: getPastInstant(-20_000) });

  await sendLandingReport(pilot, 'need_lift');

  expect((await fetchLivePilot(friend, pilot)).landingReport.status).toBe('need_lift');
});
