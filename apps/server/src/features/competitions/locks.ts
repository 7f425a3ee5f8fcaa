import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { competitions, entries, type CompetitionRow } from './tables';

/**
 * A competition's rules, entries and exclusions change only under this lock, so each recount sees
 * every earlier one. To rule out deadlocks, a transaction takes lockPilotData first if it needs it,
 * then all of its competitions in one call.
 */
export function lockCompetitions(
  transaction: Database,
  condition: SQL | undefined,
): Promise<CompetitionRow[]> {
  return transaction
    .select()
    .from(competitions)
    .where(condition)
    .orderBy(competitions.id)
    .for('no key update');
}

/** The condition on `competitions` for those that a pilot has joined. */
export function isJoinedBy(pilotId: string): SQL {
  return sql`${competitions.id} in (
    select ${entries.competitionId} from ${entries} where ${entries.pilotId} = ${pilotId}
  )`;
}
