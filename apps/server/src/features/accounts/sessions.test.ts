import { expect, test } from 'vitest';

import { createPilot, signInPilot } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';

const server = await createTestServer();

function refreshSession({ refreshToken }) {
  return server.client.post('/auth/refresh', { refreshToken });
}

test('rejects an access token after 15 minutes', async () => {
  const pilot = await createPilot(server);

  server.clock.advanceTime(901_000);

  expect((await pilot.client.get('/sync')).body.code).toBe('unauthorized');
});

test('rejects a refresh token used as an access token', async () => {
  const { tokens } = await createPilot(server);
  const client = server.client.withHeaders({ Authorization: `Bearer ${tokens.refreshToken}` });

  expect((await client.get('/sync')).status).toBe(401);
});

test('continues the session when a refresh is repeated after a lost response', async () => {
  const { tokens } = await createPilot(server);
  await refreshSession(tokens);

  const retry = await refreshSession(tokens);

  expect((await refreshSession(retry.body)).status).toBe(200);
});

test('ends the session when a refresh token is used after its successor', async () => {
  const { tokens } = await createPilot(server);
  const second = await refreshSession(tokens);
  const third = await refreshSession(second.body);

  await refreshSession(tokens);

  expect((await refreshSession(third.body)).body.code).toBe('session_ended');
});

test('rejects the access token at once after sign-out', async () => {
  const pilot = await createPilot(server);

  await server.client.post('/auth/sign-out', pilot.tokens);

  expect((await pilot.client.get('/sync')).status).toBe(401);
});

test('keeps other devices signed in after sign-out', async () => {
  const pilot = await createPilot(server);
  const otherDevice = await signInPilot(server, pilot);

  await server.client.post('/auth/sign-out', pilot.tokens);

  expect((await otherDevice.client.get('/sync')).status).toBe(200);
});
