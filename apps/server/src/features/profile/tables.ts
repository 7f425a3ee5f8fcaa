import type { ProfileFields, SettingsFields } from '@flight-logger/contract';
import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { accounts } from '../accounts/tables';

export const profiles = pgTable('profiles', {
  id: uuid()
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  displayName: text().notNull(),
  /** displayName without case and accents. */
  searchName: text().notNull().default(''),
  wingClass: text().$type<ProfileFields['wingClass']>().notNull(),
  homeSiteId: uuid(),
  phoneNumber: text().notNull(),
  createdAt: instant().notNull(),
});

export const settings = pgTable('settings', {
  id: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  defaultVisibility: text().$type<SettingsFields['defaultVisibility']>().notNull(),
  liveShare: text().$type<SettingsFields['liveShare']>().notNull(),
  autoShareOnTakeoff: boolean().notNull(),
  positionTimeoutMinutes: integer(),
  distanceUnit: text().$type<SettingsFields['distanceUnit']>().notNull(),
  altitudeUnit: text().$type<SettingsFields['altitudeUnit']>().notNull(),
  speedUnit: text().$type<SettingsFields['speedUnit']>().notNull(),
  varioUnit: text().$type<SettingsFields['varioUnit']>().notNull(),
});
