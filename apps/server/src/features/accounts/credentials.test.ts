import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import {
  createEmail,
  createPilot,
  takeCode,
  TEST_PASSWORD,
} from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { ATTEMPTS_PER_ADDRESS } from './limits';
import { accountCodes, accounts } from './tables';

const server = await createTestServer({ settings: { TRUSTED_PROXY_COUNT: '1' } });
const secondServer = await createTestServer({ peer: server });
const { client, database } = server;

async function signUp() {
  const credentials = { email: createEmail(), password: TEST_PASSWORD };
  await client.post('/auth/sign-up', credentials);
  return { ...credentials, code: await takeCode(server, credentials.email) };
}

async function resetPassword(email, password) {
  await client.post('/auth/request-password-reset', { email });
  const code = await takeCode(server, email);
  return client.post('/auth/reset-password', { email, password, code });
}

describe('sign-up', () => {
  test('creates an empty profile on verification', async () => {
    const pilot = await createPilot(server);

    const { body } = await pilot.client.get('/sync');

    expect(body.changes[0].entity).toMatchObject({
      id: pilot.id,
      displayName: '',
      homeSiteId: null,
    });
  });

  test('stores the password as an argon2id hash', async () => {
    const { email } = await signUp();

    const [account] = await database.select().from(accounts).where(eq(accounts.email, email));

    expect(account.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('stores only a hash of the code', async () => {
    await signUp();

    const [row] = await database.select().from(accountCodes);

    expect(row.codeHash).toMatch(/^[0-9a-f]{64}$/);
  });

  test('leaves the password of a registered email unchanged', async () => {
    const { email } = await createPilot(server);

    await client.post('/auth/sign-up', { email, password: 'another password' });

    const response = await client.post('/auth/sign-in', { email, password: TEST_PASSWORD });
    expect(response.status).toBe(200);
  });

  test("rejects a stranger's sign-up password after the owner verifies the email", async () => {
    const request = await signUp();
    const strangerCredentials = { email: request.email, password: 'stranger password' };
    await client.post('/auth/sign-up', strangerCredentials);
    const code = await takeCode(server, request.email);
    await client.post('/auth/verify-email', { ...request, code });

    const response = await client.post('/auth/sign-in', strangerCredentials);

    expect(response.status).toBe(401);
  });
});

describe('codes', () => {
  test('accepts a code once', async () => {
    const request = await signUp();

    const responses = await Promise.all([
      client.post('/auth/verify-email', request),
      client.post('/auth/verify-email', request),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  test('rejects a code after 10 minutes', async () => {
    const request = await signUp();
    server.clock.advanceTime(600_000);

    const response = await client.post('/auth/verify-email', request);

    expect(response.body.code).toBe('invalid_code');
  });

  test('rejects the right code after five wrong ones on another process', async () => {
    const request = await signUp();
    const wrongCode = request.code === '000000' ? '111111' : '000000';
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      await secondServer.client.post('/auth/verify-email', { ...request, code: wrongCode });
    }

    const response = await client.post('/auth/verify-email', request);

    expect(response.body.code).toBe('invalid_code');
  });
});

describe('sign-in', () => {
  test('ignores case and surrounding spaces in the email', async () => {
    const pilot = await createPilot(server);
    const email = ` ${pilot.email.toUpperCase()} `;

    const response = await client.post('/auth/sign-in', { email, password: TEST_PASSWORD });

    expect(response.body.pilotId).toBe(pilot.id);
  });

  test('returns 429 after ten failures for one account on another process', async () => {
    const { email } = await createPilot(server);
    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex++) {
      await secondServer.client.post('/auth/sign-in', { email, password: 'wrong' });
    }

    const response = await client.post('/auth/sign-in', { email, password: TEST_PASSWORD });

    expect(response.status).toBe(429);
  });

  test('returns 429 for a forwarded address that has used up its attempts', async () => {
    const address = '192.0.2.1';
    for (let attemptIndex = 0; attemptIndex < 600; attemptIndex++) {
      await secondServer.context.rateLimiter.consume(ATTEMPTS_PER_ADDRESS, address);
    }

    const response = await client
      .withHeaders({ 'X-Forwarded-For': address })
      .post('/auth/sign-in', { email: createEmail(), password: TEST_PASSWORD });

    expect(response.status).toBe(429);
  });
});

describe('password reset', () => {
  test('sets the new password', async () => {
    const { email } = await createPilot(server);

    await resetPassword(email, 'a new password');

    const response = await client.post('/auth/sign-in', { email, password: 'a new password' });
    expect(response.status).toBe(200);
  });

  test('ends the other sessions', async () => {
    const pilot = await createPilot(server);

    await resetPassword(pilot.email, 'a new password');

    expect((await pilot.client.get('/sync')).status).toBe(401);
  });
});

test.each(['sign-up', 'sign-in', 'verify-email', 'request-password-reset', 'reset-password'])(
  '%s responds alike for a registered and an unregistered email',
  async (action) => {
    async function sendAfterSignUp(email) {
      const request = { email, password: 'stranger password', code: '000000' };
      await client.post('/auth/sign-up', request);
      const { status, body } = await client.post(`/auth/${action}`, request);
      return { status, body };
    }
    const pilot = await createPilot(server);

    expect(await sendAfterSignUp(pilot.email)).toEqual(await sendAfterSignUp(createEmail()));
  },
);
