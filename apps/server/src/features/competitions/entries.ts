import { MAX_ENTRY_COUNT_PER_PILOT } from '@flight-logger/contract';
import { and, eq, ne, or, type SQL } from 'drizzle-orm';

import { canViewPilot } from '../../access/pilots';
import type { Database } from '../../db/database';
import { createNotFoundError, HttpError } from '../../http/errors';
import { lockPilotData } from '../sync/revisions';
import { isJoinedBy, lockCompetitions } from './locks';
import { recomputePilotScores } from './scores';
import { competitions, entries, type CompetitionRow } from './tables';

export interface EntryKey {
  competitionId: string;
  pilotId: string;
}

function isEntry({ competitionId, pilotId }: EntryKey): SQL | undefined {
  return and(eq(entries.competitionId, competitionId), eq(entries.pilotId, pilotId));
}

export async function requireVisibleEntry(
  database: Database,
  viewerId: string,
  key: EntryKey,
): Promise<void> {
  if (
    (await database.$count(entries, and(isEntry(key), canViewPilot(viewerId, key.pilotId)))) === 0
  ) {
    throw createNotFoundError('Entry');
  }
}

export async function hasOtherEntrants(
  database: Database,
  { competitionId, pilotId }: EntryKey,
): Promise<boolean> {
  const isOtherEntry = and(eq(entries.competitionId, competitionId), ne(entries.pilotId, pilotId));
  return (await database.$count(entries, isOtherEntry)) > 0;
}

/** The pilot's lock makes a concurrent upload either see the entry or be seen by its recount. */
async function lockEntry(transaction: Database, key: EntryKey): Promise<CompetitionRow> {
  await lockPilotData(transaction, key.pilotId);
  const [competition] = await lockCompetitions(transaction, eq(competitions.id, key.competitionId));
  if (!competition) {
    throw createNotFoundError('Competition');
  }
  return competition;
}

export function joinCompetition(
  database: Database,
  key: EntryKey,
  joinedAt: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const competition = await lockEntry(transaction, key);
    await transaction
      .insert(entries)
      .values({ ...key, joinedAt })
      .onConflictDoNothing();
    const entryCount = await transaction.$count(entries, eq(entries.pilotId, key.pilotId));
    if (entryCount > MAX_ENTRY_COUNT_PER_PILOT) {
      throw new HttpError('limit_exceeded', `At most ${MAX_ENTRY_COUNT_PER_PILOT} entries`);
    }
    await recomputePilotScores(transaction, competition, key.pilotId);
  });
}

async function deleteEntry(
  transaction: Database,
  competition: CompetitionRow,
  pilotId: string,
): Promise<void> {
  await transaction.delete(entries).where(isEntry({ competitionId: competition.id, pilotId }));
  await recomputePilotScores(transaction, competition, pilotId);
}

export function leaveCompetition(database: Database, key: EntryKey): Promise<void> {
  return database.transaction(async (transaction) =>
    deleteEntry(transaction, await lockEntry(transaction, key), key.pilotId),
  );
}

/**
 * For account deletion, under lockPilotData. Of the competitions that the pilot organises, those
 * that others have joined stay, without an organiser.
 */
export async function removeFromCompetitions(
  transaction: Database,
  pilotId: string,
): Promise<void> {
  const isOrganiser = eq(competitions.organiserId, pilotId);
  for (const competition of await lockCompetitions(
    transaction,
    or(isJoinedBy(pilotId), isOrganiser),
  )) {
    await deleteEntry(transaction, competition, pilotId);
    if (!(await hasOtherEntrants(transaction, { competitionId: competition.id, pilotId }))) {
      await transaction
        .delete(competitions)
        .where(and(eq(competitions.id, competition.id), isOrganiser));
    }
  }
  await transaction.update(competitions).set({ organiserId: null }).where(isOrganiser);
}
