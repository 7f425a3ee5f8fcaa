import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { sessions } from '../accounts/tables';

/** A token ends with its session, so a signed-out phone receives nothing. */
export const pushTokens = pgTable('push_tokens', {
  id: uuid().primaryKey().defaultRandom(),
  sessionId: uuid()
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
});
