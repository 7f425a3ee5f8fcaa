import type { PositionReport, PositionSource } from '@flight-logger/contract';
import {
  boolean,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { profiles } from '../profile/tables';

/** Each sharing pilot's newest fix. No changing column is indexed, so updates touch no index. */
export const livePositions = pgTable('live_positions', {
  pilotId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  t: instant().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  altM: integer(),
  speedKmh: doublePrecision(),
  state: text().$type<PositionReport['state']>().notNull(),
  source: text().$type<PositionSource>().notNull(),
  /** The time of the first fix that had the current state. */
  stateChangedAt: instant().notNull(),
  lastFlyingAt: instant(),
  lastPhoneFlyingAt: instant(),
  /** The t of the fix that a position timeout alert named, until resumption is announced. */
  timedOutFixAt: instant(),
  isNoResponseAlertSent: boolean().notNull().default(false),
});

export const trailPoints = pgTable(
  'trail_points',
  {
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    t: instant().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    altM: integer(),
  },
  (table) => [primaryKey({ columns: [table.pilotId, table.t] })],
);
