import { wingClassSchema, type Flight } from '@flight-logger/contract';
import { evaluateFlights, isCompetitionDate } from '@flight-logger/core';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { flights } from '../flights/tables';
import { hasSharedTrack, isWithinDates, listCompetitionFlights } from './competitionFlights';
import { isJoinedBy, lockCompetitions } from './locks';
import { entries, type CompetitionRow } from './tables';

// Bounds the memory of a recount, and how long it blocks the event loop.
const PILOT_BATCH_SIZE = 250;

type FlightVersion = Pick<Flight, 'pilotId' | 'localDate' | 'startAt' | 'trackSha256'>;

async function storeScores(
  transaction: Database,
  competition: CompetitionRow,
  pilotIds: string[],
): Promise<void> {
  const condition = and(hasSharedTrack(pilotIds), isWithinDates(competition));
  const candidates = await listCompetitionFlights(transaction, competition.id, condition);
  const entryByPilotId = evaluateFlights(candidates, competition);
  const scores = pilotIds.map((pilotId) => entryByPilotId.get(pilotId)?.score ?? 0);
  await transaction.execute(sql`
    update ${entries} set score = recount.score
    from unnest(${sql.param(pilotIds)}::uuid[], ${sql.param(scores)}::float8[]) recount (pilot_id, score)
    where ${entries.competitionId} = ${competition.id} and ${entries.pilotId} = recount.pilot_id
      and ${entries.score} <> recount.score`);
}

/** Recounts a locked competition's entries that match condition, or all of them. */
export async function recomputeScores(
  transaction: Database,
  competition: CompetitionRow,
  condition?: SQL,
): Promise<void> {
  const rows = await transaction
    .select({ pilotId: entries.pilotId })
    .from(entries)
    .where(and(eq(entries.competitionId, competition.id), condition));
  const pilotIds = rows.map(({ pilotId }) => pilotId);
  for (let index = 0; index < pilotIds.length; index += PILOT_BATCH_SIZE) {
    await storeScores(transaction, competition, pilotIds.slice(index, index + PILOT_BATCH_SIZE));
  }
}

/** Recounts a pilot in a locked competition, and every entrant who has one of the pilot's files. */
export function recomputePilotScores(
  transaction: Database,
  competition: CompetitionRow,
  pilotId: string,
): Promise<void> {
  const affectedIds = transaction
    .select({ pilotId: flights.pilotId })
    .from(flights)
    .where(hasSharedTrack([pilotId]));
  return recomputeScores(transaction, competition, inArray(entries.pilotId, affectedIds));
}

/**
 * Call it after changing or deleting a flight, in the same transaction and under lockPilotData.
 * Pass previous if the change can move an analysed flight to another date.
 */
export async function updateScoresForFlight(
  transaction: Database,
  flight: FlightVersion,
  previous: FlightVersion = flight,
): Promise<void> {
  const { pilotId, startAt, trackSha256 } = flight;
  if (trackSha256 === null) {
    return;
  }
  // Every copy of the flight has its hash or its start.
  const isAffected = sql`${entries.pilotId} = any(${pilotId}::uuid || array(
    select ${flights.pilotId} from ${flights}
    where ${flights.trackSha256} = ${trackSha256} or ${flights.startAt} = ${startAt}
  ))`;
  // The dates are compared under the lock, because the organiser may be changing them.
  for (const competition of await lockCompetitions(transaction, isJoinedBy(pilotId))) {
    if ([flight, previous].some(({ localDate }) => isCompetitionDate(localDate, competition))) {
      await recomputeScores(transaction, competition, isAffected);
    }
  }
}

/** Call it after changing the class of a pilot's profile or wing, as updateScoresForFlight. */
export async function updateScoresForWingClass(
  transaction: Database,
  pilotId: string,
): Promise<void> {
  for (const competition of await lockCompetitions(transaction, isJoinedBy(pilotId))) {
    if (competition.wingClasses.length < wingClassSchema.options.length) {
      await recomputePilotScores(transaction, competition, pilotId);
    }
  }
}
