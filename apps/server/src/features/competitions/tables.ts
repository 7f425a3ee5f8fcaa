import type { CompetitionFields } from '@flight-logger/contract';
import {
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { profiles } from '../profile/tables';

export const competitions = pgTable(
  'competitions',
  {
    id: uuid().primaryKey(),
    kind: text().$type<CompetitionFields['kind']>().notNull(),
    organiserId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    name: text().notNull(),
    rules: text().notNull(),
    scoring: text().$type<CompetitionFields['scoring']>().notNull(),
    startsAt: date().notNull(),
    endsAt: date().notNull(),
    bestFlightCount: integer(),
    wingClasses: text().array().$type<CompetitionFields['wingClasses']>().notNull(),
  },
  (table) => [index().on(table.organiserId)],
);
export type CompetitionRow = typeof competitions.$inferSelect;

export const entries = pgTable(
  'entries',
  {
    competitionId: uuid()
      .notNull()
      .references(() => competitions.id, { onDelete: 'cascade' }),
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    score: doublePrecision().notNull().default(0),
    joinedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pilotId, table.competitionId] }),
    index().on(table.competitionId, table.score.desc().nullsFirst(), table.pilotId),
  ],
);

/**
 * Holds the flight's time range, not its id, so that it also covers a second recording of the
 * flight and survives deleting the flight or leaving the competition.
 */
export const flightExclusions = pgTable(
  'flight_exclusions',
  {
    id: uuid().primaryKey().defaultRandom(),
    competitionId: uuid()
      .notNull()
      .references(() => competitions.id, { onDelete: 'cascade' }),
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    reason: text().notNull(),
  },
  (table) => [index().on(table.pilotId, table.competitionId)],
);
