import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import {
  createFlyingGroup,
  getPastInstant,
  publishPosition,
  setLiveShare,
} from '../../../../../test/support/live';
import { createTestServer } from '../../../../../test/support/testServer';
import { connectSocket } from '../../../../../test/support/testSocket';
import { deletionRequests } from '../deletion/tables';
import { friendships } from '../pilots/tables';
import { settings } from '../profile/tables';
import { refreshLiveAccess } from './refresh';

const server = await createTestServer();
const secondServer = await createTestServer({ peer: server });

function updateFriendships(transaction, pilot, changes) {
  return transaction.update(friendships).set(changes).where(eq(friendships.requesterId, pilot.id));
}

function requestDeletion(transaction, pilot) {
  const request = { pilotId: pilot.id, requestedAt: getPastInstant(), status: 'pending' };
  return transaction.insert(deletionRequests).values(request);
}

test.each(
  Object.entries({
    unfriending: (transaction, { pilot }) =>
      transaction.delete(friendships).where(eq(friendships.requesterId, pilot.id)),
    blocking: (transaction, { pilot }) =>
      updateFriendships(transaction, pilot, { status: 'blocked' }),
    'removing the retrieve flag': (transaction, { pilot }) =>
      updateFriendships(transaction, pilot, { isAddresseeRetrieve: false }),
    'turning sharing off': (transaction, { pilot }) =>
      transaction.update(settings).set({ liveShare: 'off' }).where(eq(settings.id, pilot.id)),
    "deleting the pilot's account": (transaction, { pilot }) => requestDeletion(transaction, pilot),
    "deleting the viewer's account": (transaction, { retrieveMember }) =>
      requestDeletion(transaction, retrieveMember),
  }),
)('%s ends a subscription on another server before the next position', async (_, revokeAccess) => {
  const { pilot, retrieveMember } = await createFlyingGroup(server, 'retrieve');
  const channel = `live:${pilot.id}`;
  const socket = await connectSocket(secondServer, retrieveMember);
  await socket.subscribe(channel);

  await server.database.transaction(async (transaction) => {
    await revokeAccess(transaction, { pilot, retrieveMember });
    await refreshLiveAccess(transaction, [pilot.id, retrieveMember.id]);
  });
  await publishPosition(pilot);

  await expect
    .poll(() => socket.messages.filter((message) => message.channel === channel))
    .toMatchObject([{ type: 'subscribed' }, { type: 'denied' }]);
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
