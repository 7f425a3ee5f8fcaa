import {
  getDefaultEquipmentFields,
  equipmentFieldsSchema,
  equipmentKindSchema,
  MAX_EQUIPMENT_COUNT,
  type Equipment,
  type EquipmentFields,
  type EquipmentKind,
} from '@flight-logger/contract';
import {
  DEFAULT_WING_PERFORMANCE,
  matchGliderName,
  type FlightEquipment,
  type WingPerformance,
} from '@flight-logger/core';

import { UserFacingError } from '../../api/errorMessages';
import type { RuntimeServices } from '../../services';
import type { PilotData } from '../../sync/pilotData';

export function getEquipmentName({ make, model }: Pick<Equipment, 'make' | 'model'>): string {
  return `${make} ${model}`.trim();
}

/** Orders by kind and then name, with retired items last. */
export function compareEquipment(first: Equipment, second: Equipment): number {
  const kinds = equipmentKindSchema.options;
  return (
    Number(first.retired) - Number(second.retired) ||
    kinds.indexOf(first.kind) - kinds.indexOf(second.kind) ||
    getEquipmentName(first).localeCompare(getEquipmentName(second))
  );
}

/** Adds an item. A wing's class defaults to the pilot's, and its performance to that of its class. */
export function addEquipment(
  services: Pick<RuntimeServices, 'crypto'>,
  data: PilotData,
  fields: Pick<EquipmentFields, 'kind' | 'model'> & Partial<EquipmentFields>,
  id: string = services.crypto.createId(),
): Equipment {
  if (data.equipment.getAll().length >= MAX_EQUIPMENT_COUNT) {
    throw new UserFacingError(`You can keep ${MAX_EQUIPMENT_COUNT} items. Delete one first.`);
  }
  const wingClass = fields.wingClass ?? data.profile.get().wingClass;
  const item: Equipment = {
    ...equipmentFieldsSchema.parse({
      ...getDefaultEquipmentFields(fields.kind, wingClass),
      ...fields,
    }),
    id,
    ownerId: data.pilotId,
  };
  data.equipment.create(item);
  return item;
}

/**
 * Returns the equipment of the newest flight whose wing is still in use. Where that gives no wing,
 * harness or reserve, it is the pilot's only one of that kind, if any.
 */
export function getLastUsedEquipment({ equipment, flights }: PilotData): FlightEquipment {
  const activeItems = equipment.getAll().filter((item) => !item.retired);
  const activeIds = new Set<string | null>(activeItems.map(({ id }) => id));
  const lastFlight = flights.timeline
    .getNewestFirst()
    .find(({ equipmentId }) => activeIds.has(equipmentId));

  function getActiveId(id: string | null = null): string | null {
    return activeIds.has(id) ? id : null;
  }

  function getOnlyId(kind: EquipmentKind): string | null {
    const items = activeItems.filter((item) => item.kind === kind);
    return items.length === 1 ? items[0].id : null;
  }

  const equipmentId = lastFlight?.equipmentId ?? getOnlyId('wing');
  const isParamotor = equipmentId !== null && equipment.get(equipmentId)?.wingClass === 'paramotor';
  return {
    equipmentId,
    harnessId: getActiveId(lastFlight?.harnessId) ?? getOnlyId('harness'),
    reserveId: getActiveId(lastFlight?.reserveId) ?? getOnlyId('reserve'),
    motorId: getActiveId(lastFlight?.motorId) ?? (isParamotor ? getOnlyId('motor') : null),
  };
}

/** Returns the wing that an IGC file names. Retired wings match too, since old flights used them. */
export function suggestWing(
  data: PilotData,
  gliderName: string | undefined,
): Equipment | undefined {
  const wings = data.equipment.getAll().filter(({ kind }) => kind === 'wing');
  return matchGliderName(wings, gliderName ?? '');
}

/** Returns the wing that an IGC file names and, if it is the last-used wing, what is flown with it. */
export function suggestEquipment(
  data: PilotData,
  gliderName: string | undefined,
): Partial<FlightEquipment> {
  const wing = suggestWing(data, gliderName);
  if (!wing) {
    return {};
  }
  const lastUsedEquipment = getLastUsedEquipment(data);
  return wing.id === lastUsedEquipment.equipmentId ? lastUsedEquipment : { equipmentId: wing.id };
}

/** Returns a wing's performance, or with no wing that of the pilot's class. */
export function getWingPerformance(data: PilotData, wingId: string | null): WingPerformance {
  const wing = wingId === null ? undefined : data.equipment.get(wingId);
  const defaults = DEFAULT_WING_PERFORMANCE[wing?.wingClass ?? data.profile.get().wingClass];
  return {
    trimSpeedKmh: wing?.trimSpeedKmh ?? defaults.trimSpeedKmh,
    sinkRateMps: wing?.sinkRateMps ?? defaults.sinkRateMps,
  };
}
