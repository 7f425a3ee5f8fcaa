import { afterAll, expect, test } from 'vitest';

import { getDatabaseName, runMaintenanceQuery } from '../../dev/database';
import { createFlyingGroup, publishPosition, setLiveShare } from '../support/live';
import { startServerProcess } from '../support/serverProcess';
import { createTestEnvironment } from '../support/testEnvironment';
import { connectSocket } from '../support/testSocket';
import { waitUntil } from '../support/waitUntil';

const environment = await createTestEnvironment();
const [firstServer, secondServer] = await Promise.all([
  startServerProcess(environment),
  startServerProcess(environment),
]);

afterAll(async () => {
  await Promise.all([firstServer.kill(), secondServer.kill()]);
  await environment.destroy();
});

async function subscribeToPilot(viewer, pilot) {
  const socket = await connectSocket(secondServer, viewer);
  await socket.subscribe(`live:${pilot.id}`);
  return socket;
}

test('sends a position to a retrieve member on another process, and not to a friend', async () => {
  const { pilot, retrieveMember, friend } = await createFlyingGroup(firstServer, 'retrieve');
  const memberSocket = await subscribeToPilot(retrieveMember, pilot);
  const friendSocket = await subscribeToPilot(friend, pilot);

  await publishPosition(pilot);

  await expect.poll(() => memberSocket.getChannelData(`live:${pilot.id}`)).toHaveLength(1);
  expect(friendSocket.getChannelData(`live:${pilot.id}`)).toEqual([]);
});

test('ends a subscription on another process within 1 s of narrowing the setting', async () => {
  const { pilot, friend } = await createFlyingGroup(firstServer, 'friends');
  const socket = await subscribeToPilot(friend, pilot);

  await setLiveShare(pilot, 'retrieve');

  const denial = await waitUntil(() => socket.messages.find(({ type }) => type === 'denied'), 1000);
  expect(denial.channel).toBe(`live:${pilot.id}`);
});

test('resumes the fan-out after every database connection drops', async () => {
  const { pilot, friend } = await createFlyingGroup(firstServer, 'friends');
  const firstSocket = await subscribeToPilot(friend, pilot);

  await runMaintenanceQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [getDatabaseName(environment.settings.DATABASE_URL)],
  );
  await waitUntil(() => firstSocket.closeCode);
  const secondSocket = await subscribeToPilot(friend, pilot);
  await publishPosition(pilot);

  await expect.poll(() => secondSocket.getChannelData(`live:${pilot.id}`)).toHaveLength(1);
});
