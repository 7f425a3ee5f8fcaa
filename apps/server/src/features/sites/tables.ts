import type { Site } from '@flight-logger/contract';
import { sql } from 'drizzle-orm';
import {
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { profiles } from '../profile/tables';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const sites = pgTable(
  'sites',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    /** The words of name without case, accents and punctuation. */
    searchName: text().notNull(),
    searchWords: tsvector().generatedAlwaysAs(
      sql`array_to_tsvector(string_to_array(search_name, ' '))`,
    ),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    altM: integer(),
    windDirs: text().array().$type<Site['windDirs']>().notNull(),
    notes: text().notNull(),
    attribution: text().notNull().default(''),
    status: text().$type<Site['status']>().notNull(),
    /** Still counts a pilot who has deleted their account. */
    confirmations: integer().notNull().default(0),
    createdBy: uuid().references(() => profiles.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('sites_position_index').using('gist', sql`point(lon, lat)`),
    index().using('gin', table.searchWords).with({ fastupdate: false }),
    index().on(table.searchName, table.id),
    index().on(table.createdBy),
  ],
);

export const siteConfirmations = pgTable(
  'site_confirmations',
  {
    siteId: uuid()
      .notNull()
      .references(() => sites.id, { onDelete: 'cascade' }),
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.siteId, table.pilotId] }), index().on(table.pilotId)],
);

/** The sites of each square of a grid, summed up. A level has 2^level squares around the equator. */
export const siteClusters = pgTable(
  'site_clusters',
  {
    level: integer().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    siteCount: integer().notNull(),
    latSum: doublePrecision().notNull(),
    lonSum: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.level, table.x, table.y] })],
);
