import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';

/** Has no foreign key, because it outlives the account. */
export const deletionRequests = pgTable('deletion_requests', {
  pilotId: uuid().primaryKey(),
  requestedAt: instant().notNull(),
  status: text({ enum: ['pending', 'done'] }).notNull(),
});
