import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { profiles } from '../profile/tables';

/** For the status 'blocked', the requester is the pilot who blocks; each of a pair can. */
export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    addresseeId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    status: text({ enum: ['pending', 'accepted', 'blocked'] }).notNull(),
    /** The requester is a retrieve member of the addressee, who alone sets this. */
    isRequesterRetrieve: boolean().notNull().default(false),
    /** The addressee is a retrieve member of the requester, who alone sets this. */
    isAddresseeRetrieve: boolean().notNull().default(false),
    createdAt: instant()
      .notNull()
      .default(sql`clock_timestamp()`),
  },
  (table) => [
    uniqueIndex().on(table.requesterId, table.addresseeId),
    index().on(table.addresseeId),
    uniqueIndex('friendships_pair_index')
      .on(sql`least(requester_id, addressee_id)`, sql`greatest(requester_id, addressee_id)`)
      .where(sql`status <> 'blocked'`),
  ],
);
