import type { FieldTimes } from '@flight-logger/contract';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { sessions } from '../accounts/tables';
import { profiles } from '../profile/tables';

/**
 * One row per change of a pilot's data. After a restore from backup, revision numbers are reused
 * but epochs are not, so a cursor from the lost history is always recognised.
 */
export const syncRevisions = pgTable(
  'sync_revisions',
  {
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    revision: integer().notNull(),
    epoch: uuid().notNull().defaultRandom(),
  },
  (table) => [primaryKey({ columns: [table.pilotId, table.revision] })],
);

/** The sync state of one entity. After the entity's own row is deleted, this is its tombstone. */
export const syncRecords = pgTable(
  'sync_records',
  {
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    entityType: text().notNull(),
    id: uuid().notNull(),
    revision: integer().notNull(),
    updatedAt: jsonb().$type<FieldTimes>().notNull().default({}),
    isDeleted: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.pilotId, table.entityType, table.id] }),
    index().on(table.pilotId, table.revision),
  ],
);

export type SyncRecord = typeof syncRecords.$inferSelect;

/** The last write to an entity that each session has sent. Its edit times are on both clocks. */
export const syncReceipts = pgTable(
  'sync_receipts',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    entityType: text().notNull(),
    id: uuid().notNull(),
    sequenceNumber: bigint({ mode: 'number' }).notNull(),
    clientUpdatedAt: jsonb().$type<FieldTimes>().notNull(),
    serverUpdatedAt: jsonb().$type<FieldTimes>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.entityType, table.id] })],
);
