import type { Airspace } from '@flight-logger/core';
import { sql } from 'drizzle-orm';
import { date, doublePrecision, index, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

export const airspaceBox = sql`box(point(west, south), point(east, north))`;

/** One imported OpenAir file. */
export const airspaceSources = pgTable('airspace_sources', {
  name: text().primaryKey(),
  date: date().notNull(),
});

export const airspaces = pgTable(
  'airspaces',
  {
    sourceName: text()
      .notNull()
      .references(() => airspaceSources.name, { onDelete: 'cascade' }),
    id: text().notNull(),
    west: doublePrecision().notNull(),
    south: doublePrecision().notNull(),
    east: doublePrecision().notNull(),
    north: doublePrecision().notNull(),
    // jsonb would reject a NUL character in a name.
    definition: json().$type<Airspace>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sourceName, table.id] }),
    index('airspaces_box_index').using('gist', airspaceBox),
  ],
);
