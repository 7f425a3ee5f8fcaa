import { beforeEach, expect, test } from 'vitest';

import { buildSite } from '../../../../../../test/support/sites';
import { createTestServer } from '../../../../../../test/support/testServer';
import { sites } from '../tables';
import { importSites } from './importSites';

const { database } = await createTestServer();

beforeEach(async () => {
  await database.delete(sites);
  await importSites(database, [buildSite()], { attribution: 'The club' });
});

test('an imported site is confirmed and has its attribution', async () => {
  expect(await database.select().from(sites)).toMatchObject([
    { status: 'confirmed', attribution: 'The club' },
  ]);
});

test.each([
  ['the same record', {}, 'unchangedCount'],
  ['empty optional fields', { altM: null, windDirs: [] }, 'unchangedCount'],
  ['a new name', { name: 'Talloires' }, 'updatedCount'],
  ['a position 200 m away', { lat: 45.8549 }, 'updatedCount'],
  ['the same name 2 km away', { lat: 45.8711 }, 'addedCount'],
  ['another name 200 m away', { name: 'Talloires', lat: 45.8549 }, 'addedCount'],
])('classifies a second import with %s', async (_, fields, countName) => {
  const counts = await importSites(database, [buildSite(fields)]);

  expect(counts[countName]).toBe(1);
});

test('an update keeps the id that flights refer to', async () => {
  const [{ id }] = await database.select().from(sites);

  await importSites(database, [buildSite({ altM: 960 })]);

  expect(await database.select().from(sites)).toMatchObject([{ id, altM: 960 }]);
});

test('two launches of one name in one file stay apart', async () => {
  const counts = await importSites(database, [buildSite({ lat: 45.8549 }), buildSite()]);

  expect(counts).toMatchObject({ addedCount: 1, unchangedCount: 1 });
});

test('a record that a file repeats is stored once', async () => {
  const site = buildSite({ lat: 10 });

  expect(await importSites(database, [site, site])).toMatchObject({
    addedCount: 1,
    repeatedCount: 1,
  });
});
