import { routes } from '@flight-logger/contract';

import type { ServerContext, ServerFeature } from '../../context';
import { handleDelete, handlePatch, handlePut } from '../sync/writeHandlers';
import { equipmentRepository } from './repository';

export function createEquipmentFeature(context: ServerContext): ServerFeature {
  return {
    routes: [
      handlePut(context, routes.putEquipment, equipmentRepository),
      handlePatch(context, routes.patchEquipment, equipmentRepository),
      handleDelete(context, routes.deleteEquipment, equipmentRepository),
    ],
  };
}
