import { METRIC_UNITS } from '@flight-logger/core';
import { z } from 'zod';

import { visibilitySchema } from '../flights';
import { createTextSchema, idSchema, instantSchema, MAX_NAME_LENGTH } from '../scalars';

export const wingClassSchema = z.enum(['para', 'hang', 'paramotor']);

export const profileFieldsSchema = z.object({
  displayName: createTextSchema(MAX_NAME_LENGTH),
  wingClass: wingClassSchema,
  homeSiteId: idSchema.nullable(),
  /** Empty when not given. Visible only between a pilot and their retrieve members. */
  phoneNumber: createTextSchema(30).regex(
    /^(\+?[\d ()./-]{5,})?$/,
    'Enter a number such as +33 6 12 34 56 78.',
  ),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const profileSchema = profileFieldsSchema.extend({ id: idSchema, createdAt: instantSchema });
export type Profile = z.infer<typeof profileSchema>;

export const DEFAULT_PROFILE_FIELDS: ProfileFields = {
  displayName: '',
  wingClass: 'para',
  homeSiteId: null,
  phoneNumber: '',
};

export const settingsFieldsSchema = z.object({
  defaultVisibility: visibilitySchema,
  liveShare: z.enum(['off', 'friends', 'retrieve']),
  autoShareOnTakeoff: z.boolean(),
  /** How long a flying pilot may send no position before retrieve members are alerted. */
  positionTimeoutMinutes: z.int().min(5).max(240).nullable(),
  distanceUnit: z.enum(['km', 'mi', 'nm']),
  altitudeUnit: z.enum(['m', 'ft']),
  speedUnit: z.enum(['kmh', 'mph', 'kt']),
  varioUnit: z.enum(['mps', 'fpm', 'kt']),
});
export type SettingsFields = z.infer<typeof settingsFieldsSchema>;

/** A pilot's privacy settings and units. The id is the pilot's. */
export const settingsSchema = settingsFieldsSchema.extend({ id: idSchema });
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS_FIELDS: SettingsFields = {
  defaultVisibility: 'private',
  liveShare: 'off',
  autoShareOnTakeoff: true,
  positionTimeoutMinutes: 30,
  distanceUnit: METRIC_UNITS.distance,
  altitudeUnit: METRIC_UNITS.altitude,
  speedUnit: METRIC_UNITS.speed,
  varioUnit: METRIC_UNITS.vario,
};
