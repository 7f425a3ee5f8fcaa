import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { createPilot } from '../../../../test/support/pilots';
import { createTestServer } from '../../../../test/support/testServer';
import { connectSocket } from '../../../../test/support/testSocket';

const server = await createTestServer();
const secondServer = await createTestServer({ peer: server });

test('closes a socket that sends an invalid token', async () => {
  const socket = await connectSocket(server, { tokens: { accessToken: 'invalid' } });

  expect(socket.closeCode).toBe(4401);
});

test('closes a socket that sends a malformed message', async () => {
  const socket = await connectSocket(server, await createPilot(server));

  socket.sendMessage({ type: 'subscribe', channel: 'everything' });

  await expect.poll(() => socket.closeCode).toBe(1008);
});

test("denies another pilot's sync channel", async () => {
  const otherPilot = await createPilot(server);
  const socket = await connectSocket(server, await createPilot(server));

  expect(await socket.subscribe(`sync:${otherPilot.id}`)).toBe('denied');
});

describe('a pilot with 20 sockets', () => {
  async function connectAllSockets() {
    const pilot = await createPilot(server);
    const sockets = await Promise.all(
      Array.from({ length: 20 }, () => connectSocket(server, pilot)),
    );
    return { pilot, sockets };
  }

  test('is authenticated on all of them', async () => {
    const { sockets } = await connectAllSockets();

    expect(sockets.filter(({ closeCode }) => closeCode)).toEqual([]);
  });

  test('cannot open another', async () => {
    const { pilot } = await connectAllSockets();

    expect((await connectSocket(server, pilot)).closeCode).toBe(1008);
  });

  test('can open another after closing one', async () => {
    const { pilot, sockets } = await connectAllSockets();

    sockets[0].socket.close();

    await expect.poll(async () => (await connectSocket(server, pilot)).closeCode).toBeUndefined();
  });
});

test('closes a socket on another process at sign-out', async () => {
  const pilot = await createPilot(server);
  const socket = await connectSocket(secondServer, pilot);

  await server.client.post('/auth/sign-out', pilot.tokens);

  await expect.poll(() => socket.closeCode).toBe(4401);
});

test('closes a socket when its access token expires', async () => {
  const pilot = await createPilot(server);
  server.clock.advanceTime(898_000);

  const socket = await connectSocket(server, pilot);

  await expect.poll(() => socket.closeCode).toBe(4401);
});

test('disconnects sockets after the database connection drops, so that they catch up', async () => {
  const socket = await connectSocket(server, await createPilot(server));

  await server.database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen events'`);

  await expect.poll(() => socket.closeCode).toBe(1006);
});
