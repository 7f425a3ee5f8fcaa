import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { buildFlight, createFlight } from '../../../../../test/support/flights';
import { createPilot, patchRecord } from '../../../../../test/support/pilots';
import { buildSite } from '../../../../../test/support/sites';
import { createTestServer } from '../../../../../test/support/testServer';
import { importSites } from '../sites/import/importSites';
import { syncRecords } from '../sync/tables';
import { analyzeStoredFlight } from './analysis';

const server = await createTestServer();
await importSites(server.database, [buildSite()]);
const pilot = await createPilot(server);

async function getUpdatedAt({ id }) {
  const [record] = await server.database.select().from(syncRecords).where(eq(syncRecords.id, id));
  return record.updatedAt;
}

test('an uploaded flight with no site gets the nearest takeoff', async () => {
  const flight = await createFlight(pilot);

  const { body } = await pilot.client.get(flight.path);

  expect(body).toMatchObject({ siteId: expect.any(String), siteName: 'Planfait' });
});

test('the automatic site leaves updatedAt alone', async () => {
  const flight = buildFlight();
  await pilot.client.put(flight.path, { fields: flight.fields, updatedAt: {} });
  const expectedUpdatedAt = await getUpdatedAt(flight);

  await pilot.client.put(`${flight.path}/file`, flight.file);

  expect(await getUpdatedAt(flight)).toEqual(expectedUpdatedAt);
});

test('a place that the pilot typed stays', async () => {
  const flight = await createFlight(pilot, { siteName: 'Upper meadow' });

  const { body } = await pilot.client.get(flight.path);

  expect(body).toMatchObject({ siteId: null, siteName: 'Upper meadow' });
});

test('a site that the pilot cleared stays empty after another analysis', async () => {
  const flight = await createFlight(pilot);
  await patchRecord(pilot, flight.path, { siteId: null, siteName: '' });

  await analyzeStoredFlight(server.context, { pilotId: pilot.id, id: flight.id });

  expect((await pilot.client.get(flight.path)).body.siteId).toBeNull();
});
