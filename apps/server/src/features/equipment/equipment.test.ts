import { randomUUID } from 'node:crypto';

import { getDefaultEquipmentFields, MAX_EQUIPMENT_COUNT } from '@flight-logger/contract';
import { expect, test } from 'vitest';

import { createPilot } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { equipment } from './tables';

const server = await createTestServer();
const WING = {
  ...getDefaultEquipmentFields('wing', 'hang'),
  model: 'Gecko',
  purchasedAt: '2024-02-29',
  priorHours: 12.5,
};

function putItem(pilot, id, fields = WING) {
  return pilot.client.put(`/equipment/${id}`, { fields, updatedAt: {} });
}

async function pullEquipment(pilot) {
  const { changes } = (await pilot.client.get('/sync')).body;
  return changes.filter(({ entityType }) => entityType === 'equipment').map(({ entity }) => entity);
}

test('syncs an item with every field unchanged', async () => {
  const pilot = await createPilot(server);
  const id = randomUUID();

  await putItem(pilot, id);

  expect(await pullEquipment(pilot)).toEqual([{ ...WING, id, ownerId: pilot.id }]);
});

test('retires an item', async () => {
  const pilot = await createPilot(server);
  const id = randomUUID();
  await putItem(pilot, id);

  await pilot.client.patch(`/equipment/${id}`, { fields: { retired: true }, updatedAt: {} });

  expect(await pullEquipment(pilot)).toMatchObject([{ model: 'Gecko', retired: true }]);
});

test('syncs a deletion as a tombstone', async () => {
  const pilot = await createPilot(server);
  const id = randomUUID();
  await putItem(pilot, id);

  await pilot.client.delete(`/equipment/${id}`);

  expect(await pullEquipment(pilot)).toEqual([null]);
});

test("returns 404 for a write to another pilot's item", async () => {
  const id = randomUUID();
  await putItem(await createPilot(server), id);

  const response = await putItem(await createPilot(server), id);

  expect(response.status).toBe(404);
});

test.each([
  { model: ' ' },
  { priorHours: -1 },
  { sinkRateMps: 0 },
  { repackDueAt: '2026-02-30' },
  { purchasedAt: '0000-01-01' },
])('rejects %j', async (fields) => {
  const response = await putItem(await createPilot(server), randomUUID(), { ...WING, ...fields });

  expect(response.status).toBe(400);
});

test('rejects an item beyond MAX_EQUIPMENT_COUNT', async () => {
  const pilot = await createPilot(server);
  const rows = Array.from({ length: MAX_EQUIPMENT_COUNT }, () => ({
    ...WING,
    id: randomUUID(),
    ownerId: pilot.id,
  }));
  await server.context.database.insert(equipment).values(rows);

  const response = await putItem(pilot, randomUUID());

  expect(response.body.code).toBe('limit_exceeded');
});
