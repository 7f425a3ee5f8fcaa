import type { z } from 'zod';

import { equipmentFieldsSchema, equipmentSchema } from '../equipment';
import { flightFieldsSchema, flightSchema } from '../flights';
import { planFieldsSchema, planSchema } from '../plans';
import {
  profileFieldsSchema,
  profileSchema,
  settingsFieldsSchema,
  settingsSchema,
} from '../profile';

export interface Entity {
  id: string;
}

/** A kind of record that a pilot owns, edits offline and syncs between devices. */
export interface EntityType<Value extends Entity = Entity> {
  /** The name in changes, in storage keys and in the path of the write routes. */
  name: string;
  /** The whole record, including the fields that the server computes. */
  schema: z.ZodType<Value>;
  /** The fields that a client writes. */
  fieldsSchema: z.ZodObject;
}

export const entityTypes = {
  profiles: { name: 'profiles', schema: profileSchema, fieldsSchema: profileFieldsSchema },
  settings: { name: 'settings', schema: settingsSchema, fieldsSchema: settingsFieldsSchema },
  flights: { name: 'flights', schema: flightSchema, fieldsSchema: flightFieldsSchema },
  equipment: { name: 'equipment', schema: equipmentSchema, fieldsSchema: equipmentFieldsSchema },
  plans: { name: 'plans', schema: planSchema, fieldsSchema: planFieldsSchema },
} satisfies Record<string, EntityType>;
