import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { profiles } from '../profile/tables';

/** Holds no token: a token is the id with its signature. */
export const followLinks = pgTable(
  'follow_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    pilotId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    label: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.pilotId)],
);
