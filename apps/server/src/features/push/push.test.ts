import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import {
  createFlyingGroup,
  sendLandingReport,
  sendSos,
  setLiveShare,
} from '../../../../../test/support/live';
import { getPushTitles, getPushToken, registerPushTokens } from '../../../../../test/support/push';
import { createTestServer } from '../../../../../test/support/testServer';

const server = await createTestServer({ settings: { LOG_LEVEL: 'silent' } });
const { pushSender } = server.context;

function createError(error) {
  return { status: 'error', message: 'Rejected', details: { error } };
}

function rejectNextPush(error) {
  vi.spyOn(pushSender, 'sendPushNotificationsAsync').mockResolvedValueOnce([createError(error)]);
}

async function createGroup() {
  await server.waitForJobs();
  const group = await createFlyingGroup(server, 'retrieve');
  await registerPushTokens(group.retrieveMember);
  return group;
}

async function reportOk(pilot) {
  await sendLandingReport(pilot, 'ok');
  await server.waitForJobs();
}

/** Runs the newest job of a kind without waiting for its scheduled time. */
async function runScheduledJob(name) {
  await server.database.execute(sql`
    select graphile_worker.reschedule_jobs(array[max(id)], run_at => now())
    from graphile_worker.jobs where task_identifier = ${name}`);
  await server.waitForJobs();
}

test('sends an SOS as a time-sensitive push that names the pilot', async () => {
  const { pilot } = await createGroup();

  await sendSos(pilot);

  await server.waitForJobs();
  expect(pushSender.messages.at(-1)).toMatchObject({
    data: { kind: 'sos', pilotId: pilot.id },
    priority: 'high',
    channelId: 'emergency',
    interruptionLevel: 'time-sensitive',
  });
});

test('rejects a token that is not an Expo push token', async () => {
  const { pilot } = await createGroup();

  expect((await pilot.client.put('/push-token', { token: 'abc' })).status).toBe(400);
});

test('sends nothing to a device that has signed out', async () => {
  const { pilot, retrieveMember } = await createGroup();
  await server.client.post('/auth/sign-out', retrieveMember.tokens);

  await reportOk(pilot);

  expect(getPushTitles(pushSender, retrieveMember)).toEqual([]);
});

test("sends nothing of a device's previous account to the next one", async () => {
  const { pilot, retrieveMember, friend } = await createGroup();
  await friend.client.put('/push-token', { token: getPushToken(retrieveMember) });

  await reportOk(pilot);

  expect(getPushTitles(pushSender, retrieveMember)).toEqual([]);
});

test('deletes a token whose ticket says DeviceNotRegistered', async () => {
  const { pilot, retrieveMember } = await createGroup();
  rejectNextPush('DeviceNotRegistered');
  await reportOk(pilot);

  await reportOk(pilot);

  expect(getPushTitles(pushSender, retrieveMember)).toEqual([]);
});

test('deletes a token whose receipt says DeviceNotRegistered', async () => {
  const { pilot, retrieveMember } = await createGroup();
  vi.spyOn(pushSender, 'getPushNotificationReceiptsAsync').mockImplementationOnce(async ([id]) => ({
    [id]: createError('DeviceNotRegistered'),
  }));
  await reportOk(pilot);
  await runScheduledJob('check_push_receipt');

  await reportOk(pilot);

  expect(getPushTitles(pushSender, retrieveMember)).toEqual(['Anna is OK']);
});

test('retries a rejected push', async () => {
  const { pilot, retrieveMember } = await createGroup();
  rejectNextPush('MessageRateExceeded');
  await reportOk(pilot);

  await runScheduledJob('send_push');

  expect(getPushTitles(pushSender, retrieveMember)).toEqual(['Anna is OK']);
});

test('drops a retry when the recipient is no longer a viewer', async () => {
  const { pilot, retrieveMember } = await createGroup();
  vi.spyOn(pushSender, 'sendPushNotificationsAsync').mockImplementationOnce(async () => {
    await setLiveShare(pilot, 'off');
    return [createError('MessageRateExceeded')];
  });
  await reportOk(pilot);

  await runScheduledJob('send_push');

  expect(getPushTitles(pushSender, retrieveMember)).toEqual([]);
});

test.each([
  { status: 'ok', laterStatus: 'need_lift', expectedTitle: 'Anna needs a lift' },
  { status: 'need_lift', laterStatus: 'picked_up', expectedTitle: 'Picked up' },
])(
  'drops the retry of $status after $laterStatus',
  async ({ status, laterStatus, expectedTitle }) => {
    const { pilot, retrieveMember } = await createGroup();
    rejectNextPush('MessageRateExceeded');
    await sendLandingReport(pilot, status);
    await server.waitForJobs();
    await sendLandingReport(pilot, laterStatus);
    await server.waitForJobs();

    await runScheduledJob('send_push');

    expect(getPushTitles(pushSender, retrieveMember).at(-1)).toBe(expectedTitle);
  },
);
