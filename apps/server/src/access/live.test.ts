import { describe, expect, test } from 'vitest';

import { createFriendship } from '../../../../test/support/friendships';
import {
  buildPosition,
  fetchLivePilot,
  publishPosition,
  sendSos,
  setLiveShare,
} from '../../../../test/support/live';
import { createPilot } from '../../../../test/support/pilots';
import { createTestServer } from '../../../../test/support/testServer';
import { connectSocket } from '../../../../test/support/testSocket';

const server = await createTestServer();
const secondServer = await createTestServer({ peer: server });
const pilot = await createPilot(server, { phoneNumber: '+33 6 12 34 56 78' });

async function createAddressee(friendship) {
  const viewer = await createPilot(server);
  await createFriendship(server, pilot, viewer, friendship);
  return viewer;
}

async function createRequester(friendship) {
  const viewer = await createPilot(server);
  await createFriendship(server, viewer, pilot, friendship);
  return viewer;
}

// The retrieve flags on pending and blocked rows must grant nothing.
const viewerByRelation = {
  stranger: await createPilot(server),
  pendingAddressee: await createAddressee({ status: 'pending', isAddresseeRetrieve: true }),
  pendingRequester: await createRequester({ status: 'pending', isRequesterRetrieve: true }),
  friend: await createAddressee({}),
  retrieveAddressee: await createAddressee({ isAddresseeRetrieve: true }),
  retrieveRequester: await createRequester({ isRequesterRetrieve: true }),
  reverseRetrieveAddressee: await createAddressee({ isRequesterRetrieve: true }),
  reverseRetrieveRequester: await createRequester({ isAddresseeRetrieve: true }),
  blocked: await createAddressee({ status: 'blocked', isAddresseeRetrieve: true }),
  blocker: await createRequester({ status: 'blocked', isRequesterRetrieve: true }),
};

const RETRIEVE_MEMBERS = ['retrieveAddressee', 'retrieveRequester'];
const FRIENDS = [
  'friend',
  ...RETRIEVE_MEMBERS,
  'reverseRetrieveAddressee',
  'reverseRetrieveRequester',
];
const channel = `live:${pilot.id}`;

async function filterRelations(matchesViewer) {
  const matches = await Promise.all(Object.values(viewerByRelation).map(matchesViewer));
  return Object.keys(viewerByRelation).filter((_, index) => matches[index]);
}

/** Returns each viewer's messages after they have tried to subscribe and the pilot has published. */
async function collectMessages(position) {
  const socketByViewer = new Map();
  for (const viewer of [pilot, ...Object.values(viewerByRelation)]) {
    socketByViewer.set(viewer, await connectSocket(secondServer, viewer));
    await socketByViewer.get(viewer).subscribe(channel);
  }
  const { outcome } = await publishPosition(pilot, position);
  if (outcome === 'accepted') {
    const ownSocket = socketByViewer.get(pilot);
    await expect.poll(() => ownSocket.getChannelData(channel).at(-1)).toMatchObject(position);
  }
  // The reply to another request follows every message that was sent before it.
  await Promise.all(
    [...socketByViewer].map(([viewer, socket]) => socket.subscribe(`sync:${viewer.id}`)),
  );
  return new Map(
    [...socketByViewer].map(([viewer, socket]) => [viewer, socket.getChannelData(channel)]),
  );
}

describe.each([
  { liveShare: 'friends', expectedRelations: FRIENDS, lat: 46.1 },
  { liveShare: 'retrieve', expectedRelations: RETRIEVE_MEMBERS, lat: 46.2 },
  { liveShare: 'off', expectedRelations: [], lat: 46.3 },
])('with live sharing set to $liveShare', ({ liveShare, expectedRelations, lat }) => {
  test('sends socket messages to the permitted viewers only', async () => {
    await setLiveShare(pilot, liveShare);

    const messagesByViewer = await collectMessages({ lat });

    const relations = await filterRelations((viewer) => messagesByViewer.get(viewer).length > 0);
    expect(relations).toEqual(expectedRelations);
  });

  test('lists the pilot to the permitted viewers only', async () => {
    await setLiveShare(pilot, liveShare);
    await publishPosition(pilot);

    const relations = await filterRelations((viewer) => fetchLivePilot(viewer, pilot));

    expect(relations).toEqual(expectedRelations);
  });

  test('sends an SOS to the sockets of retrieve members only', async ({ onTestFinished }) => {
    await setLiveShare(pilot, liveShare);
    const sosId = await sendSos(pilot);
    onTestFinished(() => pilot.client.delete(`/sos/${sosId}`));

    const messagesByViewer = await collectMessages({ lat });

    const relations = await filterRelations((viewer) =>
      messagesByViewer.get(viewer).some(({ state }) => state === 'sos'),
    );
    expect(relations).toEqual(RETRIEVE_MEMBERS);
  });

  test("lists an SOS's position to retrieve members only", async ({ onTestFinished }) => {
    await setLiveShare(pilot, liveShare);
    const sosId = await sendSos(pilot, { fix: buildPosition({ lat: 45 }) });
    onTestFinished(() => pilot.client.delete(`/sos/${sosId}`));

    const relations = await filterRelations(async (viewer) => {
      const livePilot = await fetchLivePilot(viewer, pilot);
      return livePilot?.sos || livePilot?.position?.lat === 45;
    });

    expect(relations).toEqual(RETRIEVE_MEMBERS);
  });
});

test('shows the phone number to retrieve members only', async () => {
  await setLiveShare(pilot, 'friends');

  const relations = await filterRelations(
    async (viewer) => (await fetchLivePilot(viewer, pilot))?.phoneNumber,
  );

  expect(relations).toEqual(RETRIEVE_MEMBERS);
});
