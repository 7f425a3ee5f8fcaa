import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createCompetition } from '../../../../../test/support/competitions';
import { createPilot } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { competitions, entries } from './tables';

const server = await createTestServer();
const { fields, path } = await createCompetition(await createPilot(server));

async function insertCompetitions(competitionCount, organiserId = null) {
  const ids = Array.from({ length: competitionCount }, () => randomUUID());
  await server.database
    .insert(competitions)
    .values(ids.map((id) => ({ ...fields, id, organiserId })));
  return ids;
}

test.each([
  [99, undefined],
  [100, 'limit_exceeded'],
])(
  'with %i organised competitions, creating one gives the error %s',
  async (competitionCount, expectedCode) => {
    const pilot = await createPilot(server);
    await insertCompetitions(competitionCount, pilot.id);

    const { body } = await pilot.client.put(`/competitions/${randomUUID()}`, fields);

    expect(body?.code).toBe(expectedCode);
  },
);

test.each([
  [499, undefined],
  [500, 'limit_exceeded'],
])('with %i entries, joining gives the error %s', async (entryCount, expectedCode) => {
  const pilot = await createPilot(server);
  const entry = { pilotId: pilot.id, joinedAt: '2026-05-01T00:00:00Z' };
  const ids = await insertCompetitions(entryCount);
  await server.database
    .insert(entries)
    .values(ids.map((competitionId) => ({ ...entry, competitionId })));

  const { body } = await pilot.client.put(`${path}/entry`);

  expect(body?.code).toBe(expectedCode);
});
