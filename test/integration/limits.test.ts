import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { ATTEMPTS_PER_ADDRESS } from '../../apps/server/src/features/accounts/limits';
import { getClientAddress } from '../../apps/server/src/http/clientAddress';
import { buildFlight, createFlight } from '../support/flights';
import { createEmail, createPilot } from '../support/pilots';
import { buildPlanFields } from '../support/plans';
import { createTestServer } from '../support/testServer';

const server = await createTestServer({ settings: { TRUSTED_PROXY_COUNT: '1' } });
const directServer = await createTestServer();

async function useAllAttempts({ context }, ip) {
  const consumeAttempt = () =>
    context.rateLimiter.consume(ATTEMPTS_PER_ADDRESS, getClientAddress({ ip }));
  await Promise.all(Array.from({ length: 600 }, consumeAttempt));
}

async function sendAttempt({ client }, forwardedFor) {
  const response = await client
    .withHeaders({ 'X-Forwarded-For': forwardedFor })
    .post('/auth/request-password-reset', { email: createEmail() });
  return response.status;
}

describe('behind one proxy', async () => {
  await useAllAttempts(server, '192.0.2.1');
  await useAllAttempts(server, '2001:db8:0:1::1');

  test.each([
    ['the limited address', '192.0.2.1', 429],
    ['a header that the limited client has filled in', '192.0.2.9, 192.0.2.1', 429],
    ['another address in the limited IPv6 prefix', '2001:db8:0:1::2', 429],
    ['another address', '192.0.2.2', 204],
    ['another IPv6 prefix', '2001:db8:0:2::1', 204],
  ])('responds to %s, %s, with %i', async (_, forwardedFor, expectedStatus) => {
    expect(await sendAttempt(server, forwardedFor)).toBe(expectedStatus);
  });

  test('admits two attempts from each of 150 pilots on one address', async () => {
    const statuses = new Set();
    for (let attemptCount = 0; attemptCount < 300; attemptCount++) {
      statuses.add(await sendAttempt(server, '192.0.2.3'));
    }

    expect([...statuses]).toEqual([204]);
  });
});

test('ignores X-Forwarded-For when no proxy is configured', async () => {
  await useAllAttempts(directServer, '127.0.0.1');

  expect(await sendAttempt(directServer, '192.0.2.4')).toBe(429);
});

test.each([
  ['a JSON body of more than 256 KiB', '', { notes: 'x'.repeat(256 * 1024) }],
  ['a file of more than 20 MiB', '/file', Buffer.alloc(20 * 1024 * 1024 + 1)],
])('returns 413 for %s', async (_, pathSuffix, body) => {
  const pilot = await createPilot(server);
  const flight = await createFlight(pilot);

  expect((await pilot.client.put(flight.path + pathSuffix, body)).status).toBe(413);
});

describe.each([
  ['flights', 20_000, buildFlight({ source: 'manual', trackSha256: null }).fields],
  ['plans', 5000, buildPlanFields()],
])('the limit on %s, %i for each pilot', async (tableName, maxCount, fields) => {
  const putRecord = ({ client }, id = randomUUID()) =>
    client.put(`/${tableName}/${id}`, { fields, updatedAt: {} });

  async function createPilotWithRecords(recordCount) {
    const pilot = await createPilot(server);
    const recordId = randomUUID();
    await putRecord(pilot, recordId);
    const table = sql.identifier(tableName);
    await server.database.execute(sql`
      insert into ${table} select duplicate.*
      from ${table} original, generate_series(2, ${recordCount}::int) number,
        jsonb_populate_record(original, jsonb_build_object('id', md5(original.id::text || number))) duplicate
      where original.id = ${recordId}`);
    return { pilot, recordId };
  }

  const { pilot: pilotAtLimit, recordId } = await createPilotWithRecords(maxCount);

  test('admits the last record', async () => {
    const { pilot } = await createPilotWithRecords(maxCount - 1);

    expect((await putRecord(pilot)).status).toBe(200);
  });

  test('rejects one more', async () => {
    expect((await putRecord(pilotAtLimit)).body.code).toBe('limit_exceeded');
  });

  test('admits a repeated PUT of an existing record', async () => {
    expect((await putRecord(pilotAtLimit, recordId)).status).toBe(200);
  });
});
