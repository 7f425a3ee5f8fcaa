import type { Equipment } from '@flight-logger/contract';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { profiles } from '../profile/tables';

export const equipment = pgTable(
  'equipment',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    kind: text().$type<Equipment['kind']>().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    purchasedAt: date(),
    retired: boolean().notNull(),
    priorHours: doublePrecision().notNull(),
    priorFlightCount: integer().notNull(),
    repackDueAt: date(),
    repackIntervalMonths: integer(),
    wingClass: text().$type<Equipment['wingClass']>(),
    trimSpeedKmh: doublePrecision(),
    sinkRateMps: doublePrecision(),
  },
  (table) => [index().on(table.ownerId)],
);
