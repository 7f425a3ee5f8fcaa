import { createTask, formatDigestAsUuid } from '@flight-logger/core';

import type { RuntimeServices } from '../../../services';
import { getSha256 } from '../../../storage/sha256';
import type { Collection } from '../../../sync/collection';
import type { PilotData } from '../../../sync/pilotData';
import { getTaskFields } from '../../plans/planCollection';
import type { Backup, BackupFlight } from './backup';

/** Returns a version 8 UUID (RFC 9562) made from the hash of both ids. */
async function deriveId(services: RuntimeServices, pilotId: string, id: string): Promise<string> {
  const hash = await getSha256(services, new TextEncoder().encode(pilotId + id));
  return formatDigestAsUuid(hash);
}

/**
 * Returns the id of an exported entity in this account. The exported id may belong to another
 * account, so a new one is derived from it; a repeated restore then finds what it has added.
 */
async function resolveId(
  services: RuntimeServices,
  pilotId: string,
  collection: Collection,
  exportedId: string,
): Promise<string> {
  if (collection.get(exportedId)) {
    return exportedId;
  }
  const id = await deriveId(services, pilotId, exportedId);
  // The id of a deleted entity can never be used again.
  const isDeleted = collection.records.get(id)?.entity === null;
  return isDeleted ? resolveId(services, pilotId, collection, id) : id;
}

/** Adds the plans that the account lacks, unpublished: the exported route may still be public. */
async function restorePlans(
  services: RuntimeServices,
  data: PilotData,
  backup: Backup,
): Promise<void> {
  for (const plan of backup.plans) {
    const id = await resolveId(services, data.pilotId, data.plans, plan.id);
    if (!data.plans.get(id)) {
      data.plans.create({
        ...plan,
        ...getTaskFields(createTask(plan)),
        id,
        ownerId: data.pilotId,
        published: false,
      });
    }
  }
}

/** Adds the equipment that the account lacks. Returns each item's id by its exported id. */
async function restoreEquipment(
  services: RuntimeServices,
  data: PilotData,
  backup: Backup,
): Promise<Map<string, string>> {
  const idByExportedId = new Map<string, string>();
  for (const item of backup.equipment) {
    const id = await resolveId(services, data.pilotId, data.equipment, item.id);
    if (!data.equipment.get(id)) {
      data.equipment.create({ ...item, id, ownerId: data.pilotId });
    }
    idByExportedId.set(item.id, id);
  }
  return idByExportedId;
}

/**
 * Restores equipment and plans. Returns the backup's flights, not yet saved, with the ids that
 * they and their equipment have in this account.
 */
export async function prepareRestore(
  services: RuntimeServices,
  data: PilotData,
  backup: Backup,
): Promise<BackupFlight[]> {
  await restorePlans(services, data, backup);
  const idByExportedId = await restoreEquipment(services, data, backup);
  const remapId = (id: string | null): string | null => (id && idByExportedId.get(id)) ?? null;
  const flights: BackupFlight[] = [];
  for (const flight of backup.flights) {
    flights.push({
      ...flight,
      id: await resolveId(services, data.pilotId, data.flights, flight.id),
      equipmentId: remapId(flight.equipmentId),
      harnessId: remapId(flight.harnessId),
      reserveId: remapId(flight.reserveId),
      motorId: remapId(flight.motorId),
    });
  }
  return flights;
}
