import type { Forecast } from '@flight-logger/core';
import { boolean, doublePrecision, jsonb, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';

/** The latest upstream request for each site's position. */
export const forecasts = pgTable(
  'forecasts',
  {
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    isFetching: boolean().notNull(),
    /** Null while the request is under way, and after it has failed. */
    forecast: jsonb().$type<Forecast>(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lat, table.lon] })],
);
