import type { Flight } from '@flight-logger/contract';
import type { XcRoute } from '@flight-logger/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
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

export const flights = pgTable(
  'flights',
  {
    id: uuid().primaryKey(),
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    source: text().$type<Flight['source']>().notNull(),
    trackSha256: text(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    utcOffsetMinutes: integer().notNull(),
    visibility: text().$type<Flight['visibility']>().notNull(),
    notes: text().notNull(),
    // No foreign keys: a flight must be accepted before, or without, the records that it names.
    siteId: uuid(),
    siteName: text().notNull(),
    equipmentId: uuid(),
    harnessId: uuid(),
    reserveId: uuid(),
    motorId: uuid(),
    manualDistanceM: integer(),

    createdAt: instant()
      .notNull()
      .default(sql`now()`),
    trackFileKey: text(),
    analysisVersion: integer(),
    localDate: date().notNull(),
    durationMs: bigint({ mode: 'number' }).notNull(),
    distanceM: integer(),
    freeDistanceM: integer(),
    maxAltM: integer(),
    gainM: integer(),
    maxSpeedKmh: doublePrecision(),
    avgSpeedKmh: doublePrecision(),
    maxClimbMs: doublePrecision(),
    maxSinkMs: doublePrecision(),
    takeoffLat: doublePrecision(),
    takeoffLon: doublePrecision(),
    thumbnail: text(),
    xcRoute: jsonb().$type<XcRoute>(),
  },
  (table) => [
    index().on(table.pilotId, table.startAt),
    index().on(table.siteId, table.startAt),
    index().on(table.startAt),
    index().on(table.trackSha256),
    check('end_at_follows_start_at', sql`end_at >= start_at`),
    check('start_at_is_plausible', sql`start_at between '1900-01-01Z' and '2200-01-01Z'`),
    check('only_manual_flights_lack_a_track', sql`(source = 'manual') = (track_sha256 is null)`),
    check(
      'manual_distance_needs_manual_source',
      sql`source = 'manual' or manual_distance_m is null`,
    ),
  ],
);
