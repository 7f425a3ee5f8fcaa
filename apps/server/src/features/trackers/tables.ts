import type { PositionReport, TrackerErrorCode, TrackerType } from '@flight-logger/contract';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { profiles } from '../profile/tables';
import type { TrackerStatus } from './message';

export const trackers = pgTable(
  'trackers',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    type: text().$type<TrackerType>().notNull(),
    deviceId: text().notNull(),
    tokenHash: text(),
    pairedAt: instant().notNull(),
    lastSeenAt: instant(),
    errorCode: text().$type<TrackerErrorCode>(),
    /** The end of the last completed track. Earlier fixes are ignored if they are sent again. */
    lastTrackEndAt: instant(),
    /** The time of the newest fix that was recorded. */
    lastFixAt: instant(),
    /** The landing after which positions stop. Null in flight and before the day's first flight. */
    landedAt: instant(),

    status: text().$type<TrackerStatus>().notNull().default('normal'),
    /** The time of the newest message that stated a status, or of the pairing. */
    statusAt: instant().notNull(),
    /** The id of the status's SOS or landing report, which every repetition reuses. */
    statusEventId: uuid().notNull().defaultRandom(),

    /** Null for a type that is not polled. */
    nextPollAt: instant(),
    failedPollCount: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.type, table.nextPollAt),
    uniqueIndex().on(table.tokenHash),
    uniqueIndex('trackers_device_index').on(table.type, sql`lower(device_id)`),
  ],
);
export type TrackerRow = typeof trackers.$inferSelect;

/** A tracker's recent fixes, until they become a flight or expire. */
export const trackerFixes = pgTable(
  'tracker_fixes',
  {
    trackerId: uuid()
      .notNull()
      .references(() => trackers.id, { onDelete: 'cascade' }),
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    t: instant().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    altM: doublePrecision(),
    /** Null without an altitude or without terrain data. */
    heightAboveGroundM: doublePrecision(),
    /** Null for a fix that arrived after a newer one. */
    state: text().$type<PositionReport['state']>(),
  },
  (table) => [primaryKey({ columns: [table.trackerId, table.t] }), index().on(table.pilotId)],
);
export type StoredFix = typeof trackerFixes.$inferSelect;

/** The earliest time at which any process may send the next request to a provider. */
export const trackerProviders = pgTable('tracker_providers', {
  type: text().$type<TrackerType>().primaryKey(),
  nextRequestAt: instant().notNull(),
});

/** The devices that the OGN's device database allows to be both tracked and identified. */
export const ognDevices = pgTable('ogn_devices', {
  deviceId: text().primaryKey(),
  downloadedAt: instant().notNull(),
});
