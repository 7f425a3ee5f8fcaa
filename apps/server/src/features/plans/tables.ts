import type { RaceSettings, TaskType, Turnpoint } from '@flight-logger/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { profiles } from '../profile/tables';

const taskColumns = {
  name: text().notNull(),
  type: text().$type<TaskType>().notNull(),
  turnpoints: jsonb().$type<Turnpoint[]>().notNull(),
  race: jsonb().$type<RaceSettings>(),
  optimisedDistanceM: integer().notNull(),
};

export const plans = pgTable(
  'plans',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    ...taskColumns,
    date: date(),
    published: boolean().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

/** The public copy of a published plan. It outlives the plan when the owner's account is purged. */
export const sharedRoutes = pgTable(
  'shared_routes',
  {
    id: uuid().primaryKey().defaultRandom(),
    planId: uuid()
      .unique()
      .references(() => plans.id, { onDelete: 'set null' }),
    ...taskColumns,
    startLat: doublePrecision().notNull(),
    startLon: doublePrecision().notNull(),
    publishedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index().on(table.publishedAt)],
);
