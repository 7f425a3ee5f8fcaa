import { randomUUID } from 'node:crypto';

import {
  getDefaultEquipmentFields,
  type EquipmentFields,
  type EquipmentKind,
} from '@flight-logger/contract';
import { DAY_MS, getLocalDate } from '@flight-logger/core';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../apps/server/src/context';
import { equipmentRepository } from '../../apps/server/src/features/equipment/repository';
import { flightRepository } from '../../apps/server/src/features/flights/repository';
import { flights } from '../../apps/server/src/features/flights/tables';
import { stampFields } from '../../apps/server/src/features/sync/conflicts';
import { patchEntity, putEntity } from '../../apps/server/src/features/sync/writes';

/** Gives a pilot equipment and names it in their flights. The older flights get a retired wing. */
export async function seedEquipment(
  { database, clock }: ServerContext,
  pilotId: string,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  const getDate = (dayOffset: number): string => getLocalDate(nowMs + dayOffset * DAY_MS, 0);

  async function seedItem(kind: EquipmentKind, fields: Partial<EquipmentFields>): Promise<string> {
    const key = { pilotId, id: randomUUID() };
    const write = stampFields({ ...getDefaultEquipmentFields(kind), ...fields }, nowMs);
    await putEntity(database, equipmentRepository, key, write);
    return key.id;
  }

  const purchasedAt = getDate(-180);
  const wingId = await seedItem('wing', { make: 'Ozone', model: 'Delta 4', purchasedAt });
  const retiredWingId = await seedItem('wing', {
    make: 'Advance',
    model: 'Epsilon 9',
    retired: true,
    priorHours: 112,
    priorFlightCount: 164,
  });
  const harnessId = await seedItem('harness', { make: 'Supair', model: 'Delight 4' });
  const reserveId = await seedItem('reserve', {
    make: 'Companion',
    model: 'SQR 120',
    repackDueAt: getDate(45),
  });
  await seedItem('vario', { make: 'XC Tracer', model: 'Mini V' });

  for (const flight of await database.select().from(flights).where(eq(flights.pilotId, pilotId))) {
    const equipmentId = flight.localDate >= purchasedAt ? wingId : retiredWingId;
    const write = stampFields({ equipmentId, harnessId, reserveId }, clock.getTimeMs());
    await patchEntity(database, flightRepository, { pilotId, id: flight.id }, write);
  }
}
