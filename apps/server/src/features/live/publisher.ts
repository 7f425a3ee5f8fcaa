import { sql, type SQL } from 'drizzle-orm';

import { sessions } from '../accounts/tables';

export interface Publisher {
  pilotId: string;
  /** A tracker has none; its own credential has been checked. */
  sessionId?: string;
}

export function isPublisherAuthorized(sessionId: SQL): SQL {
  // With EXISTS under OR, the planner may hash the whole sessions table for each batch.
  return sql`(
    ${sessionId} is null or (select true from ${sessions} where ${sessions.id} = ${sessionId})
  )`;
}
