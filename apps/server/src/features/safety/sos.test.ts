import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@flight-logger/core';
import { expect, test } from 'vitest';

import {
  buildPosition,
  createFlyingGroup,
  fetchLivePilot,
  getPastInstant,
  publishPosition,
  sendLandingReport,
  sendSos,
} from '../../../../../test/support/live';
import { getPushTitles, registerPushTokens } from '../../../../../test/support/push';
import { createTestServer } from '../../../../../test/support/testServer';
import { connectSocket } from '../../../../../test/support/testSocket';
import { sendSosMailJob } from './jobDefinitions';

const server = await createTestServer({ settings: { LOG_LEVEL: 'silent' } });

async function createGroup(liveShare = 'off') {
  const group = await createFlyingGroup(server, liveShare);
  await registerPushTokens(...Object.values(group));
  return group;
}

function addRetrieveMember(pilot, friend) {
  return pilot.client.put(`/friendships/${friend.id}/retrieve`, { isRetrieve: true });
}

async function getNotifications(recipient) {
  await server.waitForJobs();
  const mails = server.environment.mails.filter(({ to }) => to === recipient.email);
  return {
    pushes: getPushTitles(server.context.pushSender, recipient),
    mails: mails.map(({ subject }) => subject),
  };
}

test('notifies a retrieve member once, however often the SOS is retried', async () => {
  const { pilot, retrieveMember } = await createGroup();
  const id = randomUUID();

  await Promise.all([sendSos(pilot, { id }), sendSos(pilot, { id }), sendSos(pilot, { id })]);

  expect(await getNotifications(retrieveMember)).toEqual({
    pushes: ['SOS from Anna'],
    mails: ['SOS from Anna'],
  });
});

test('does not notify a plain friend', async () => {
  const { pilot, friend } = await createGroup('friends');

  await sendSos(pilot);

  expect(await getNotifications(friend)).toEqual({ pushes: [], mails: [] });
});

test('notifies a friend who is made a retrieve member during the SOS, and nobody twice', async () => {
  const { pilot, retrieveMember, friend } = await createGroup();
  await sendSos(pilot);
  await server.waitForJobs();

  await addRetrieveMember(pilot, friend);
  await addRetrieveMember(pilot, retrieveMember);

  const expectedNotifications = { pushes: ['SOS from Anna'], mails: ['SOS from Anna'] };
  expect(await getNotifications(friend)).toEqual(expectedNotifications);
  expect(await getNotifications(retrieveMember)).toEqual(expectedNotifications);
});

test('does not push an "OK" that arrives during an SOS', async () => {
  const { pilot, retrieveMember } = await createGroup('friends');
  await sendSos(pilot);

  await sendLandingReport(pilot, 'ok', getPastInstant(HOUR_MS));

  expect((await getNotifications(retrieveMember)).pushes).toEqual(['SOS from Anna']);
});

test('does not show a plain friend "OK" during an SOS', async () => {
  const { pilot, friend } = await createGroup('friends');
  await sendLandingReport(pilot, 'ok');

  await sendSos(pilot);

  expect((await fetchLivePilot(friend, pilot)).landingReport).toBeNull();
});

test('pushes an SOS that is over the limit of 20 mails an hour', async () => {
  const { pilot, retrieveMember } = await createGroup();
  for (let index = 0; index < 10; index++) {
    const id = await sendSos(pilot);
    await server.waitForJobs();
    await pilot.client.delete(`/sos/${id}`);
    await server.waitForJobs();
  }

  await sendSos(pilot);

  const { pushes, mails } = await getNotifications(retrieveMember);
  expect([pushes.length, mails.length]).toEqual([21, 20]);
});

test('mails the position, its age and the phone number', async () => {
  const { pilot, retrieveMember } = await createGroup();

  await sendSos(pilot, { fix: buildPosition({ t: getPastInstant(20 * MINUTE_MS) }) });

  const { text } = await server.environment.takeMail(retrieveMember.email);
  expect(text).toMatch(/46\.51000, 7\.92000.*2140 m.*\(20 min ago\).*\+33 6 12 34 56 78/s);
});

test.each([
  { name: 'no fix', fix: null },
  { name: 'an invalid fix', fix: { lat: 200 } },
])('sends an SOS with $name on the live channel', async ({ fix }) => {
  const { pilot, retrieveMember } = await createGroup('retrieve');
  const socket = await connectSocket(server, retrieveMember);
  await socket.subscribe(`live:${pilot.id}`);

  await sendSos(pilot, { fix });

  await expect
    .poll(() => socket.getChannelData(`live:${pilot.id}`))
    .toMatchObject([{ state: 'sos', lat: null }]);
});

test('shows the last shared position for an SOS with no fix', async () => {
  const { pilot, retrieveMember } = await createGroup('retrieve');
  await publishPosition(pilot, { lat: 46.1 });

  await sendSos(pilot, { fix: null });

  expect((await fetchLivePilot(retrieveMember, pilot)).position).toMatchObject({
    lat: 46.1,
    state: 'sos',
  });
});

test('moves an SOS with later positions while sharing is off, and keeps no trail', async () => {
  const { pilot, retrieveMember } = await createGroup();
  await sendSos(pilot, { fix: null });

  await publishPosition(pilot, { lat: 46.2 });

  expect(await fetchLivePilot(retrieveMember, pilot)).toMatchObject({
    position: { lat: 46.2, state: 'sos' },
    trail: [],
  });
});

test("corrects the press time for the phone's clock", async () => {
  const { pilot, retrieveMember } = await createGroup();
  const client = pilot.client.withHeaders({ 'X-Client-Time': '2001-01-01T13:00:00Z' });

  await client.put(`/sos/${randomUUID()}`, { pressedAt: '2001-01-01T12:00:00Z', fix: null });

  const { sos } = await fetchLivePilot(retrieveMember, pilot);
  expect((Date.now() - Date.parse(sos.pressedAt)) / HOUR_MS).toBeCloseTo(1, 1);
});

test('tells the pilot who has seen the SOS', async () => {
  const { pilot, retrieveMember } = await createGroup();
  const id = await sendSos(pilot);

  await retrieveMember.client.put(`/sos/${id}/seen`);

  expect(await publishPosition(pilot)).toMatchObject({
    sos: { id, seenBy: [{ displayName: 'Ben' }] },
  });
});

test('returns 404 when a plain friend marks an SOS as seen', async () => {
  const { pilot, friend } = await createGroup('friends');
  const id = await sendSos(pilot);

  expect((await friend.client.put(`/sos/${id}/seen`)).status).toBe(404);
});

test("returns 404 when a retrieve member cancels the pilot's SOS", async () => {
  const { pilot, retrieveMember } = await createGroup();
  const id = await sendSos(pilot);

  expect((await retrieveMember.client.delete(`/sos/${id}`)).status).toBe(404);
});

test('announces a cancellation once, and ignores a later retry of the SOS', async () => {
  const { pilot, retrieveMember } = await createGroup();
  const id = await sendSos(pilot);
  await server.waitForJobs();

  await pilot.client.delete(`/sos/${id}`);
  await sendSos(pilot, { id });
  await pilot.client.delete(`/sos/${id}`);

  expect(await getNotifications(retrieveMember)).toEqual({
    pushes: ['SOS from Anna', 'SOS cancelled'],
    mails: ['SOS from Anna', 'Anna cancelled their SOS'],
  });
});

test('ignores an SOS that arrives after its cancellation', async () => {
  const { pilot, retrieveMember } = await createGroup();
  const id = randomUUID();
  await pilot.client.delete(`/sos/${id}`);

  await sendSos(pilot, { id });

  expect(await fetchLivePilot(retrieveMember, pilot)).toBeUndefined();
  expect(await getNotifications(retrieveMember)).toEqual({ pushes: [], mails: [] });
});

test('announces no cancellation while another SOS is active', async () => {
  const { pilot, retrieveMember } = await createGroup();
  const firstId = await sendSos(pilot);
  await server.waitForJobs();
  await sendSos(pilot);

  await pilot.client.delete(`/sos/${firstId}`);

  const sosTitles = ['SOS from Anna', 'SOS from Anna'];
  expect(await getNotifications(retrieveMember)).toEqual({ pushes: sosTitles, mails: sosTitles });
});

test('drops a retried SOS mail when no SOS is active', async () => {
  const { pilot, retrieveMember } = await createGroup();

  await server.runJob(sendSosMailJob, {
    kind: 'sos',
    pilotId: pilot.id,
    recipientId: retrieveMember.id,
  });

  expect((await getNotifications(retrieveMember)).mails).toEqual([]);
});

test('ends the subscription that an SOS opened when it is cancelled', async () => {
  const { pilot, retrieveMember } = await createGroup();
  const id = await sendSos(pilot);
  const socket = await connectSocket(server, retrieveMember);
  await socket.subscribe(`live:${pilot.id}`);

  await pilot.client.delete(`/sos/${id}`);

  await expect
    .poll(() => socket.messages.map(({ type }) => type))
    .toEqual(['authenticated', 'subscribed', 'message', 'denied']);
});
