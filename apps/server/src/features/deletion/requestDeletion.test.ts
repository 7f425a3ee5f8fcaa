import { expect, test } from 'vitest';

import {
  createCompetition,
  fetchLeaderboard,
  joinCompetition,
} from '../../../../../test/support/competitions';
import { requestDeletion } from '../../../../../test/support/deletion';
import { createFlight } from '../../../../../test/support/flights';
import {
  createFlyingGroup,
  fetchLivePilot,
  publishPosition,
  sendSos,
} from '../../../../../test/support/live';
import {
  createPilot,
  signInPilot,
  takeCode,
  TEST_PASSWORD,
} from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { connectSocket } from '../../../../../test/support/testSocket';
import { createTracker } from '../../../../../test/support/trackers';
import { startSession } from '../accounts/sessions';
import { purgeDeletedAccountsJob } from './jobs';

const server = await createTestServer();

async function createDeletedPilot() {
  const pilot = await createPilot(server);
  await requestDeletion(pilot);
  return pilot;
}

test('rejects any confirmation but DELETE', async () => {
  const pilot = await createPilot(server);

  const response = await pilot.client.post('/deletion-requests', { confirmation: 'delete' });

  expect(response.status).toBe(400);
});

test("ends another device's session", async () => {
  const pilot = await createPilot(server);
  const otherDevice = await signInPilot(server, pilot);

  await requestDeletion(pilot);

  expect((await otherDevice.client.get('/sync')).status).toBe(401);
});

test('rejects a session from a sign-in that finished after the deletion', async () => {
  const pilot = await createDeletedPilot();
  const { accessToken } = await startSession(server.context, pilot.id);

  const response = await server.client
    .withHeaders({ Authorization: `Bearer ${accessToken}` })
    .get('/sync');

  expect(response.status).toBe(401);
});

test('rejects a later sign-in', async () => {
  const { email } = await createDeletedPilot();

  const { body } = await server.client.post('/auth/sign-in', { email, password: TEST_PASSWORD });

  expect(body).toMatchObject({ code: 'invalid_credentials' });
});

test('sends no password reset code', async () => {
  const { email } = await createDeletedPilot();

  const response = await server.client.post('/auth/request-password-reset', { email });
  await server.waitForJobs();

  expect(response.status).toBe(204);
  expect(JSON.stringify(server.environment.mails)).not.toContain(email);
});

test('frees the email for a new account, which the purge leaves alone', async () => {
  const { id, email } = await createDeletedPilot();
  const credentials = { email, password: TEST_PASSWORD };
  await server.client.post('/auth/sign-up', credentials);
  await server.client.post('/auth/verify-email', {
    ...credentials,
    code: await takeCode(server, email),
  });

  await server.runJob(purgeDeletedAccountsJob, {});

  expect((await signInPilot(server, { email })).id).not.toBe(id);
});

test.each(['/pilots?search=anna', '/friendships', '/flights'])(
  'removes the pilot from %s at once',
  async (path) => {
    const { pilot, friend } = await createFlyingGroup(server, 'friends');
    await createFlight(pilot, { visibility: 'public' });
    expect(String((await friend.client.get(path)).bytes)).toContain(pilot.id);

    await requestDeletion(pilot);

    expect(String((await friend.client.get(path)).bytes)).not.toContain(pilot.id);
  },
);

test('hides the live position at once, even during an SOS', async () => {
  const { pilot, retrieveMember } = await createFlyingGroup(server, 'friends');
  await publishPosition(pilot);
  await sendSos(pilot);

  await requestDeletion(pilot);

  expect(await fetchLivePilot(retrieveMember, pilot)).toBeUndefined();
});

test('ends an open live subscription', async () => {
  const { pilot, friend } = await createFlyingGroup(server, 'friends');
  const channel = `live:${pilot.id}`;
  const socket = await connectSocket(server, friend);
  expect(await socket.subscribe(channel)).toBe('subscribed');

  await requestDeletion(pilot);

  await expect
    .poll(() => socket.messages, { timeout: 10_000 })
    .toContainEqual({ type: 'denied', channel });
});

test('revokes follow links', async () => {
  const pilot = await createPilot(server);
  const { body: link } = await pilot.client.post('/follow-links', { label: '', durationHours: 1 });
  expect((await server.client.get(`${link.path}/view`)).status).toBe(200);

  await requestDeletion(pilot);

  expect((await server.client.get(`${link.path}/view`)).status).toBe(404);
});

test("frees a tracker's device ID for another pilot", async () => {
  const [pilot, buyer] = await Promise.all([createPilot(server), createPilot(server)]);
  const device = { deviceId: 'TRK-0042' };
  await createTracker(pilot, device);

  await requestDeletion(pilot);

  expect(await createTracker(buyer, device)).toMatchObject({ deviceId: 'TRK-0042' });
});

test('moves the remaining pilots up a leaderboard', async () => {
  const { pilot, friend } = await createFlyingGroup(server, 'off');
  const competition = await createCompetition(friend);
  await joinCompetition(competition, pilot, friend);
  await createFlight(pilot, { visibility: 'public' });

  await requestDeletion(pilot);

  expect(await fetchLeaderboard(friend, competition)).toMatchObject([
    { pilotName: 'Cleo', rank: 1 },
  ]);
});

test("deletes the pilot's competition if nobody else joined it", async () => {
  const [pilot, viewer] = await Promise.all([createPilot(server), createPilot(server)]);
  const competition = await createCompetition(pilot);

  await requestDeletion(pilot);

  expect((await viewer.client.get(competition.path)).status).toBe(404);
});

test("keeps another organiser's competition that only the pilot joined", async () => {
  const [pilot, organiser] = await Promise.all([createPilot(server), createPilot(server)]);
  const competition = await createCompetition(organiser);
  await joinCompetition(competition, pilot);

  await requestDeletion(pilot);

  expect((await organiser.client.get(competition.path)).body).toMatchObject({ entryCount: 0 });
});
