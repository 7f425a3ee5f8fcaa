import {
  entityTypes,
  MAX_EQUIPMENT_COUNT,
  type Equipment,
  type EquipmentFields,
} from '@flight-logger/contract';
import { eq, inArray } from 'drizzle-orm';

import { checkCountLimit } from '../../http/errors';
import { updateScoresForWingClass } from '../competitions/scores';
import type { CollectionRepository } from '../sync/repository';
import { equipment } from './tables';

export const equipmentRepository: CollectionRepository<Equipment, EquipmentFields> = {
  entityType: entityTypes.equipment,

  findByIds: (database, ids) => database.select().from(equipment).where(inArray(equipment.id, ids)),

  async insert(transaction, { id, pilotId }, fields) {
    const itemCount = await transaction.$count(equipment, eq(equipment.ownerId, pilotId));
    checkCountLimit(itemCount, MAX_EQUIPMENT_COUNT, 'equipment items');
    await transaction.insert(equipment).values({ ...fields, id, ownerId: pilotId });
    await updateScoresForWingClass(transaction, pilotId);
  },

  async update(transaction, { id, pilotId }, changes) {
    await transaction.update(equipment).set(changes).where(eq(equipment.id, id));
    await updateScoresForWingClass(transaction, pilotId);
  },

  async delete(transaction, { id, pilotId }) {
    await transaction.delete(equipment).where(eq(equipment.id, id));
    await updateScoresForWingClass(transaction, pilotId);
  },
};
