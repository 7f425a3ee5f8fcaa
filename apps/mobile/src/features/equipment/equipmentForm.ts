import {
  DEFAULT_REPACK_INTERVAL_MONTHS,
  equipmentFieldsSchema,
  getDefaultEquipmentFields,
  wingClassSchema,
  type EquipmentFields,
  type Profile,
} from '@flight-logger/contract';
import {
  DEFAULT_WING_PERFORMANCE,
  SPEED_UNITS,
  VARIO_UNITS,
  type Units,
} from '@flight-logger/core';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

import { createDecimalTextSchema, formatDecimalText } from '../../ui/decimalText';

type NumberFieldName =
  'priorHours' | 'priorFlightCount' | 'repackIntervalMonths' | 'trimSpeedKmh' | 'sinkRateMps';

/** Numbers are text in the pilot's units. Empty text stands for the default. */
export interface EquipmentFormValues
  extends Omit<EquipmentFields, NumberFieldName>, Record<NumberFieldName, string> {
  wingClass: Profile['wingClass'];
}

export type EquipmentFormControl = Control<EquipmentFormValues, unknown, EquipmentFields>;

const { shape } = equipmentFieldsSchema;

function createIntegerTextSchema(boundsSchema: z.ZodNumber): z.ZodType<number | null, string> {
  return createDecimalTextSchema(boundsSchema).refine(
    (value) => value === null || Number.isInteger(value),
    'Enter a whole number.',
  );
}

/** The output keeps only the values that apply to the chosen kind. */
export function createEquipmentFormSchema(
  units: Units,
): z.ZodType<EquipmentFields, EquipmentFormValues> {
  return equipmentFieldsSchema
    .extend({
      wingClass: wingClassSchema,
      priorHours: createDecimalTextSchema(shape.priorHours),
      priorFlightCount: createIntegerTextSchema(shape.priorFlightCount),
      repackIntervalMonths: createIntegerTextSchema(shape.repackIntervalMonths.unwrap()),
      trimSpeedKmh: createDecimalTextSchema(shape.trimSpeedKmh.unwrap(), SPEED_UNITS[units.speed]),
      sinkRateMps: createDecimalTextSchema(shape.sinkRateMps.unwrap(), VARIO_UNITS[units.vario]),
    })
    .transform((values) => {
      const defaults = getDefaultEquipmentFields(values.kind, values.wingClass);
      const wing = values.kind === 'wing' ? values : defaults;
      const reserve = values.kind === 'reserve' ? values : defaults;
      return {
        ...values,
        priorHours: values.priorHours ?? 0,
        priorFlightCount: values.priorFlightCount ?? 0,
        repackDueAt: reserve.repackDueAt,
        repackIntervalMonths: reserve.repackIntervalMonths ?? defaults.repackIntervalMonths,
        wingClass: wing.wingClass,
        trimSpeedKmh: wing.trimSpeedKmh ?? defaults.trimSpeedKmh,
        sinkRateMps: wing.sinkRateMps ?? defaults.sinkRateMps,
      };
    });
}

/** A performance value that equals its class's default is left empty, so that it follows the class. */
export function getEquipmentFormValues(fields: EquipmentFields, units: Units): EquipmentFormValues {
  const wingClass = fields.wingClass ?? 'para';
  const getCustomValue = (name: 'trimSpeedKmh' | 'sinkRateMps'): number | null =>
    fields[name] === DEFAULT_WING_PERFORMANCE[wingClass][name] ? null : fields[name];
  return {
    ...fields,
    wingClass,
    priorHours: formatDecimalText(fields.priorHours || null),
    priorFlightCount: formatDecimalText(fields.priorFlightCount || null),
    repackIntervalMonths: String(fields.repackIntervalMonths ?? DEFAULT_REPACK_INTERVAL_MONTHS),
    trimSpeedKmh: formatDecimalText(getCustomValue('trimSpeedKmh'), SPEED_UNITS[units.speed]),
    sinkRateMps: formatDecimalText(getCustomValue('sinkRateMps'), VARIO_UNITS[units.vario]),
  };
}
