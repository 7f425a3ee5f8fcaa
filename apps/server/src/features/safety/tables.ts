import type { LandingStatus, LivePosition } from '@flight-logger/contract';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { profiles } from '../profile/tables';

/** A cancelled SOS stays, without its position, so that a late retry cannot raise it again. */
export const sosEvents = pgTable(
  'sos_events',
  {
    id: uuid().primaryKey(),
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    pressedAt: instant().notNull(),
    position: jsonb().$type<LivePosition>(),
    cancelledAt: instant(),
  },
  (table) => [index().on(table.pilotId)],
);

export const sosViews = pgTable(
  'sos_views',
  {
    sosId: uuid()
      .notNull()
      .references(() => sosEvents.id, { onDelete: 'cascade' }),
    viewerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.sosId, table.viewerId] })],
);

export const landingReports = pgTable(
  'landing_reports',
  {
    id: uuid().primaryKey(),
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    status: text().$type<LandingStatus>().notNull(),
    reportedAt: instant().notNull(),
  },
  (table) => [index().on(table.pilotId, table.reportedAt)],
);

export const liftOffers = pgTable(
  'lift_offers',
  {
    reportId: uuid()
      .notNull()
      .references(() => landingReports.id, { onDelete: 'cascade' }),
    driverId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.reportId, table.driverId] })],
);
