import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { createPopulatedAccount } from '../../../../../test/support/deletion';
import { createFriendship } from '../../../../../test/support/friendships';
import { createPilot } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { sites } from '../sites/tables';

const EXPORT_KEY_BY_TABLE = {
  competitions: 'organisedCompetitions',
  entries: 'competitionEntries',
  flight_exclusions: 'flightExclusions',
  follow_links: 'followLinks',
  friendships: 'friendships',
  landing_reports: 'landingReports',
  lift_offers: 'liftOffers',
  live_positions: 'livePositions',
  site_confirmations: 'siteConfirmations',
  sites: 'addedSites',
  sos_events: 'sosEvents',
  sos_views: 'sosViews',
  tracker_fixes: 'trackerFixes',
  trackers: 'trackers',
  trail_points: 'trailPoints',
};
/** The phone exports these from its own copy. */
const SYNCED_TABLES = ['equipment', 'flights', 'plans', 'profiles', 'settings', 'shared_routes'];
const INTERNAL_TABLES = [
  'account_codes',
  'sessions',
  'sync_receipts',
  'sync_records',
  'sync_revisions',
];

const server = await createTestServer();
const { pilot: populatedPilot } = await createPopulatedAccount(server);

test('every table that refers to a pilot is exported, synced or internal', async () => {
  const { rows } = await server.database.execute(sql`
    select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid in ('profiles'::regclass, 'accounts'::regclass)`);

  const knownTables = [...Object.keys(EXPORT_KEY_BY_TABLE), ...SYNCED_TABLES, ...INTERNAL_TABLES];
  expect(rows.filter(({ name }) => !knownTables.includes(name))).toEqual([]);
});

test('returns rows from every exported table', async () => {
  const { body } = await populatedPilot.client.get('/export');

  expect(Object.values(EXPORT_KEY_BY_TABLE).filter((key) => !body[key]?.length)).toEqual([]);
});

test('returns no column that holds a token or a hash', async () => {
  const { body } = await populatedPilot.client.get('/export');

  expect(JSON.stringify(body)).not.toMatch(/token|hash/i);
});

test('returns 401 without a session', async () => {
  expect((await server.client.get('/export')).status).toBe(401);
});

test('returns the account without its password hash', async () => {
  const pilot = await createPilot(server);

  const { body } = await pilot.client.get('/export');

  expect(body.accounts).toEqual([{ email: pilot.email, createdAt: expect.any(String) }]);
});

test("returns only the caller's sites", async () => {
  const [pilot, other] = [await createPilot(server), await createPilot(server)];
  const site = { searchName: 'site', lat: 45, lon: 6, windDirs: [], notes: '', status: 'pending' };
  await server.database.insert(sites).values([
    { ...site, id: crypto.randomUUID(), name: 'Own site', createdBy: pilot.id },
    { ...site, id: crypto.randomUUID(), name: 'Other site', createdBy: other.id },
  ]);

  const { body } = await pilot.client.get('/export');

  expect(body.addedSites).toMatchObject([{ name: 'Own site' }]);
});

test.each([
  ['accepted', [{ pilotName: 'Requester' }]],
  ['blocked', []],
])(
  'gives the addressee of a friendship with the status %s the rows %j',
  async (status, expectedRows) => {
    const requester = await createPilot(server, { displayName: 'Requester' });
    const addressee = await createPilot(server);
    await createFriendship(server, requester, addressee, { status });

    const { body } = await addressee.client.get('/export');

    expect(body.friendships).toMatchObject(expectedRows);
  },
);

test("returns the caller's own blocks", async () => {
  const pilot = await createPilot(server);
  await createFriendship(server, pilot, await createPilot(server), { status: 'blocked' });

  const { body } = await pilot.client.get('/export');

  expect(body.friendships).toMatchObject([{ status: 'blocked' }]);
});
