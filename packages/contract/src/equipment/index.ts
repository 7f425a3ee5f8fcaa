import { DEFAULT_WING_PERFORMANCE } from '@flight-logger/core';
import { z } from 'zod';

import { wingClassSchema, type Profile } from '../profile';
import { createTextSchema, dateSchema, idSchema, MAX_NAME_LENGTH } from '../scalars';

export const MAX_EQUIPMENT_COUNT = 500;
export const DEFAULT_REPACK_INTERVAL_MONTHS = 6;

export const equipmentKindSchema = z.enum([
  'wing',
  'harness',
  'reserve',
  'vario',
  'motor',
  'other',
]);
export type EquipmentKind = z.infer<typeof equipmentKindSchema>;

export const equipmentFieldsSchema = z.object({
  kind: equipmentKindSchema,
  make: createTextSchema(MAX_NAME_LENGTH),
  model: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter the model.'),
  purchasedAt: dateSchema.nullable(),
  retired: z.boolean(),
  /** Use that the logbook does not hold: before the app, or by a previous owner. */
  priorHours: z.number().min(0).max(20_000),
  priorFlightCount: z.int().min(0).max(50_000),
  /** A reserve's; null for other kinds. */
  repackDueAt: dateSchema.nullable(),
  repackIntervalMonths: z.int().min(1).max(24).nullable(),
  /** A wing's; null for other kinds. */
  wingClass: wingClassSchema.nullable(),
  trimSpeedKmh: z.number().min(20).max(150).nullable(),
  sinkRateMps: z.number().min(0.5).max(6).nullable(),
});
export type EquipmentFields = z.infer<typeof equipmentFieldsSchema>;

export const equipmentSchema = equipmentFieldsSchema.extend({ id: idSchema, ownerId: idSchema });
export type Equipment = z.infer<typeof equipmentSchema>;

/** Returns the fields of a new item, with an empty make and model. wingClass applies to a wing. */
export function getDefaultEquipmentFields(
  kind: EquipmentKind,
  wingClass: Profile['wingClass'] = 'para',
): EquipmentFields {
  const fields: EquipmentFields = {
    kind,
    make: '',
    model: '',
    purchasedAt: null,
    retired: false,
    priorHours: 0,
    priorFlightCount: 0,
    repackDueAt: null,
    repackIntervalMonths: kind === 'reserve' ? DEFAULT_REPACK_INTERVAL_MONTHS : null,
    wingClass: null,
    trimSpeedKmh: null,
    sinkRateMps: null,
  };
  return kind === 'wing'
    ? { ...fields, wingClass, ...DEFAULT_WING_PERFORMANCE[wingClass] }
    : fields;
}
