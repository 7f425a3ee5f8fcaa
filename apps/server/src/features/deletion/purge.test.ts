import { readdir } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';

import { createPopulatedAccount, requestDeletion } from '../../../../../test/support/deletion';
import { createFlight } from '../../../../../test/support/flights';
import { createPilot } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { sites } from '../sites/tables';
import { purgeDeletedAccountsJob } from './jobs';
import { deletionRequests } from './tables';

/** A new table belongs either here or in createPopulatedAccount. */
const EXEMPTION_REASON_BY_TABLE = {
  'public.airspace_sources': 'Imported by the operator',
  'public.airspaces': 'Imported by the operator',
  'public.deletion_requests': 'Gets its row from the deletion itself',
  'public.forecasts': 'Keyed by the position of a site',
  'public.ogn_devices': 'Copies a public device list',
  'public.rate_limits': 'Holds keyed hashes that expire',
  'public.site_clusters': 'Holds sums over sites',
  'public.tracker_providers': 'Holds one request time for each provider',
  'graphile_worker._private_job_queues': 'Holds queue names',
  'graphile_worker._private_known_crontabs': 'Holds job names',
  'graphile_worker._private_tasks': 'Holds job names',
  'graphile_worker.migrations': 'Holds schema versions',
  'drizzle.__drizzle_migrations': 'Holds schema versions',
};

const server = await createTestServer();
const { pilot, identifiers } = await createPopulatedAccount(server);
const otherPilot = await createPilot(server);
const otherFlight = await createFlight(otherPilot);

function hasIdentifier(text) {
  return identifiers.some((identifier) => text.toLowerCase().includes(identifier.toLowerCase()));
}

/** Reads every row of every table in the catalogue. */
async function scanTables() {
  const { rows: tables } = await server.database.execute(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const scan = { matchingTables: [], otherTables: [] };
  for (const { name } of tables) {
    const { rows } = await server.database.execute(`select record::text from ${name} record`);
    (hasIdentifier(JSON.stringify(rows)) ? scan.matchingTables : scan.otherTables).push(name);
  }
  return scan;
}

async function listPilotPaths() {
  const paths = await readdir(server.environment.settings.DATA_DIRECTORY, { recursive: true });
  return paths.filter(hasIdentifier);
}

const initialScan = await scanTables();
const initialPaths = await listPilotPaths();

beforeAll(async () => {
  await requestDeletion(pilot);
  await server.runJob(purgeDeletedAccountsJob, {});
});

test('the pilot starts with a row in every table that is not exempt', () => {
  expect(initialScan.otherTables.sort()).toEqual(Object.keys(EXEMPTION_REASON_BY_TABLE).sort());
});

test('only the deletion request still identifies the pilot, in any table or job', async () => {
  expect((await scanTables()).matchingTables).toEqual(['public.deletion_requests']);
});

test('the deletion request is done', async () => {
  expect(await server.database.select().from(deletionRequests)).toMatchObject([
    { pilotId: pilot.id, status: 'done' },
  ]);
});

test("the pilot's track and its directory are deleted", async () => {
  expect(initialPaths).toHaveLength(2);
  expect(await listPilotPaths()).toEqual([]);
});

test("another pilot's track remains", async () => {
  expect((await otherPilot.client.get(`${otherFlight.path}/file`)).bytes).toEqual(otherFlight.file);
});

test('a published route remains, anonymous', async () => {
  expect((await otherPilot.client.get('/routes')).body).toMatchObject([
    { name: 'Sunday', authorName: null },
  ]);
});

test('an added site remains, anonymous', async () => {
  expect(await server.database.select().from(sites)).toContainEqual(
    expect.objectContaining({ name: 'Planfait', createdBy: null }),
  );
});

test('a competition that another pilot joined remains, anonymous', async () => {
  expect((await otherPilot.client.get('/competitions')).body).toMatchObject([
    { organiserName: null, entryCount: 1 },
  ]);
});

test('a phone that connects after the purge is told that the account is deleted', async () => {
  const { body } = await server.client.post('/auth/refresh', {
    refreshToken: pilot.tokens.refreshToken,
  });

  expect(body).toMatchObject({ code: 'account_deleted' });
});
