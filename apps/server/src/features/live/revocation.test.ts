import { DELETION_CONFIRMATION } from '@flight-logger/contract';
import { expect, test } from 'vitest';

import {
  buildPosition,
  createFlyingGroup,
  publishPosition,
  setLiveShare,
} from '../../../../../test/support/live';
import { createTestServer } from '../../../../../test/support/testServer';
import { connectSocket } from '../../../../../test/support/testSocket';

const server = await createTestServer();
const secondServer = await createTestServer({ peer: server });

function requestDeletion(pilot) {
  return pilot.client.post('/deletion-requests', { confirmation: DELETION_CONFIRMATION });
}

test.each(
  Object.entries({
    unfriending: (pilot, viewer) => pilot.client.delete(`/friendships/${viewer.id}`),
    'being unfriended': (pilot, viewer) => viewer.client.delete(`/friendships/${pilot.id}`),
    blocking: (pilot, viewer) => pilot.client.put(`/blocks/${viewer.id}`),
    'being blocked': (pilot, viewer) => viewer.client.put(`/blocks/${pilot.id}`),
    'removing the retrieve flag': (pilot, viewer) =>
      pilot.client.put(`/friendships/${viewer.id}/retrieve`, { isRetrieve: false }),
    'turning sharing off': (pilot) => setLiveShare(pilot, 'off'),
    'deleting the account': (pilot) => requestDeletion(pilot),
  }),
)('%s ends a subscription on another server before the next position', async (_, revokeAccess) => {
  const { pilot, retrieveMember } = await createFlyingGroup(server, 'retrieve');
  const channel = `live:${pilot.id}`;
  const socket = await connectSocket(secondServer, retrieveMember);
  await socket.subscribe(channel);

  await revokeAccess(pilot, retrieveMember);
  await server.context.positions.ingestTrackerFix(pilot.id, buildPosition({ source: 'tracker' }));

  await expect
    .poll(() => socket.messages.filter((message) => message.channel === channel))
    .toMatchObject([{ type: 'subscribed' }, { type: 'denied' }]);
});

test.each(
  Object.entries({
    'sign-out': (viewer) => server.client.post('/auth/sign-out', viewer.tokens),
    'account deletion': requestDeletion,
  }),
)("a viewer's %s closes their socket on another server", async (_, endSession) => {
  const { pilot, retrieveMember } = await createFlyingGroup(server, 'retrieve');
  const socket = await connectSocket(secondServer, retrieveMember);
  await socket.subscribe(`live:${pilot.id}`);

  await endSession(retrieveMember);

  await expect.poll(() => socket.closeCode).toBe(4401);
});

test("narrowing the setting keeps a retrieve member's subscription", async () => {
  const { pilot, retrieveMember } = await createFlyingGroup(server, 'friends');
  const socket = await connectSocket(secondServer, retrieveMember);
  await socket.subscribe(`live:${pilot.id}`);

  await setLiveShare(pilot, 'retrieve');
  await publishPosition(pilot, { lat: 46.1 });

  await expect.poll(() => socket.getChannelData(`live:${pilot.id}`)).toMatchObject([{ lat: 46.1 }]);
});

test('tells a newly permitted viewer to refresh', async () => {
  const { pilot, friend } = await createFlyingGroup(server, 'retrieve');
  const socket = await connectSocket(secondServer, friend);
  await socket.subscribe(`refresh:${friend.id}`);

  await setLiveShare(pilot, 'friends');

  await expect.poll(() => socket.getChannelData(`refresh:${friend.id}`)).toEqual([{}]);
});
