import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createFlight } from '../../../../../test/support/flights';
import { createFriendship } from '../../../../../test/support/friendships';
import { createFlyingGroup } from '../../../../../test/support/live';
import { createPilot } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { connectSocket } from '../../../../../test/support/testSocket';

const server = await createTestServer();

function createPair() {
  return Promise.all([createPilot(server), createPilot(server)]);
}

async function createFriends() {
  const [first, second] = await createPair();
  await createFriendship(server, first, second);
  return [first, second];
}

async function fetchPilot(viewer, pilot) {
  return (await viewer.client.get(`/pilots/${pilot.id}`)).body;
}

async function searchNames(viewer, text) {
  const { body } = await viewer.client.get(`/pilots?search=${encodeURIComponent(text)}`);
  return body.map((pilot) => pilot.displayName);
}

describe('search', async () => {
  const viewer = await createPilot(server);
  const pilot = await createPilot(server, {
    displayName: 'Zoé Müller-Løken',
    phoneNumber: '+33 6 12 34 56 78',
  });

  test.each(['zoe', 'MULLER', 'løken zoé', 'muller lok'])('finds a pilot by "%s"', async (text) => {
    expect(await searchNames(viewer, text)).toEqual(['Zoé Müller-Løken']);
  });

  test.each(['', '%', '_', '\\', "'"])('finds nobody by "%s"', async (text) => {
    expect(await searchNames(viewer, text)).toEqual([]);
  });

  test('finds nobody by email', async () => {
    expect(await searchNames(viewer, pilot.email)).toEqual([]);
  });

  test('returns neither the email nor the phone number', async () => {
    expect((await viewer.client.get('/pilots?search=zoe')).body).toEqual([
      {
        id: pilot.id,
        displayName: 'Zoé Müller-Løken',
        wingClass: 'para',
        homeSiteName: null,
        relationship: 'none',
        isRetrieve: false,
        isCallerRetrieve: false,
      },
    ]);
  });

  test('lists a whole name first, then a match at the start of a word', async () => {
    for (const displayName of ['Christina', 'Eva Tinard', 'Tina']) {
      await createPilot(server, { displayName });
    }

    expect(await searchNames(viewer, 'tina')).toEqual(['Tina', 'Eva Tinard', 'Christina']);
  });
});

describe('requests', () => {
  test('a request is listed for both pilots', async () => {
    const [sender, recipient] = await createPair();

    await sender.client.put(`/friendships/${recipient.id}`);

    expect((await sender.client.get('/friendships')).body).toMatchObject([
      { id: recipient.id, relationship: 'request_sent' },
    ]);
    expect((await recipient.client.get('/friendships')).body).toMatchObject([
      { id: sender.id, relationship: 'request_received' },
    ]);
  });

  test("accepting opens the other pilot's friends-only flights", async () => {
    const [sender, recipient] = await createPair();
    const flight = await createFlight(recipient, { visibility: 'friends' });
    await sender.client.put(`/friendships/${recipient.id}`);

    await recipient.client.put(`/friendships/${sender.id}/acceptance`);

    expect((await sender.client.get('/flights?scope=friends')).body).toMatchObject([
      { id: flight.id },
    ]);
  });

  test.each(['', '/acceptance'])(
    'the sender cannot accept by PUT /friendships/:id%s',
    async (suffix) => {
      const [sender, recipient] = await createPair();
      await sender.client.put(`/friendships/${recipient.id}`);

      await sender.client.put(`/friendships/${recipient.id}${suffix}`);

      expect(await fetchPilot(sender, recipient)).toMatchObject({ relationship: 'request_sent' });
    },
  );

  test('two requests that cross make a friendship', async () => {
    const [first, second] = await createPair();

    await Promise.all([
      first.client.put(`/friendships/${second.id}`),
      second.client.put(`/friendships/${first.id}`),
    ]);

    expect(await fetchPilot(first, second)).toMatchObject({ relationship: 'friend' });
  });

  test('a cancelled request cannot be accepted', async () => {
    const [sender, recipient] = await createPair();
    await sender.client.put(`/friendships/${recipient.id}`);
    await sender.client.delete(`/friendships/${recipient.id}`);

    expect((await recipient.client.put(`/friendships/${sender.id}/acceptance`)).status).toBe(404);
  });

  test('declining removes the request', async () => {
    const [sender, recipient] = await createPair();
    await sender.client.put(`/friendships/${recipient.id}`);

    await recipient.client.delete(`/friendships/${sender.id}`);

    expect((await sender.client.get('/friendships')).body).toEqual([]);
  });

  test('rejects a request to oneself', async () => {
    const pilot = await createPilot(server);

    expect((await pilot.client.put(`/friendships/${pilot.id}`)).status).toBe(400);
  });
});

describe('retrieve', () => {
  test.each([
    ['requester', 0, 1],
    ['addressee', 1, 0],
  ])('the %s grants it in one direction only', async (_role, pilotIndex, driverIndex) => {
    const friends = await createFriends();
    const [pilot, driver] = [friends[pilotIndex], friends[driverIndex]];

    await pilot.client.put(`/friendships/${driver.id}/retrieve`, { isRetrieve: true });

    expect(await fetchPilot(pilot, driver)).toMatchObject({
      isRetrieve: true,
      isCallerRetrieve: false,
    });
    expect(await fetchPilot(driver, pilot)).toMatchObject({
      isRetrieve: false,
      isCallerRetrieve: true,
    });
  });

  test('needs an accepted friendship', async () => {
    const [sender, recipient] = await createPair();
    await sender.client.put(`/friendships/${recipient.id}`);

    const response = await sender.client.put(`/friendships/${recipient.id}/retrieve`, {
      isRetrieve: true,
    });

    expect(response.status).toBe(404);
  });

  test.each([
    ['unfriending', 'DELETE', '/friendships/:id', undefined],
    ['blocking', 'PUT', '/blocks/:id', undefined],
    ['removing the flag', 'PUT', '/friendships/:id/retrieve', { isRetrieve: false }],
  ])('%s ends an open live subscription', async (_change, method, path, body) => {
    const { pilot, retrieveMember } = await createFlyingGroup(server, 'retrieve');
    const channel = `live:${pilot.id}`;
    const socket = await connectSocket(server, retrieveMember);
    expect(await socket.subscribe(channel)).toBe('subscribed');

    await pilot.client.send(method, path.replace(':id', retrieveMember.id), body);

    await expect
      .poll(() => socket.messages, { timeout: 10_000 })
      .toContainEqual({ type: 'denied', channel });
  });
});

describe('blocks', () => {
  test.each([
    ['GET', '/pilots/:id'],
    ['PUT', '/friendships/:id'],
    ['PUT', '/friendships/:id/acceptance'],
    ['DELETE', '/friendships/:id'],
    ['PUT', '/blocks/:id'],
    ['DELETE', '/blocks/:id'],
  ])('%s %s responds to a blocked pilot as for an unknown id', async (method, path) => {
    const [blocker, blocked] = await createFriends();
    await blocker.client.put(`/blocks/${blocked.id}`);
    const { status, body } = await blocked.client.send(method, path.replace(':id', randomUUID()));

    const response = await blocked.client.send(method, path.replace(':id', blocker.id));

    expect(response).toMatchObject({ status, body });
  });

  test.each([
    ['DELETE', '/friendships/:id'],
    ['DELETE', '/blocks/:id'],
    ['PUT', '/blocks/:id'],
  ])("the blocked pilot's %s %s leaves the block as it is", async (method, path) => {
    const [blocker, blocked] = await createFriends();
    await blocker.client.put(`/blocks/${blocked.id}`);

    await blocked.client.send(method, path.replace(':id', blocker.id));

    expect(await fetchPilot(blocker, blocked)).toMatchObject({ relationship: 'blocked' });
  });

  test('hides the blocker from search', async () => {
    const blocker = await createPilot(server, { displayName: 'Xavier' });
    const blocked = await createPilot(server);

    await blocker.client.put(`/blocks/${blocked.id}`);

    expect(await searchNames(blocked, 'xavier')).toEqual([]);
  });

  test('blocking in return does not reveal the first blocker', async () => {
    const [first, second] = await createPair();
    await first.client.put(`/blocks/${second.id}`);

    await second.client.put(`/blocks/${first.id}`);

    expect((await second.client.get('/friendships')).body).toEqual([]);
    expect((await second.client.get('/export')).body.friendships).toEqual([]);
  });

  test("unblocking leaves the other pilot's block in force", async () => {
    const [first, second] = await createPair();
    await first.client.put(`/blocks/${second.id}`);
    await second.client.put(`/blocks/${first.id}`);

    await first.client.delete(`/blocks/${second.id}`);

    expect(await fetchPilot(first, second)).toMatchObject({ code: 'not_found' });
    expect(await fetchPilot(second, first)).toMatchObject({ relationship: 'blocked' });
  });

  test('unblocking does not restore the friendship', async () => {
    const [blocker, blocked] = await createFriends();
    await blocker.client.put(`/blocks/${blocked.id}`);

    await blocker.client.delete(`/blocks/${blocked.id}`);

    expect(await fetchPilot(blocked, blocker)).toMatchObject({ relationship: 'none' });
  });
});
