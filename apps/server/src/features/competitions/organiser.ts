import { isDeepStrictEqual } from 'node:util';

import { MAX_ORGANISED_COMPETITION_COUNT, type CompetitionFields } from '@flight-logger/contract';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { createNotFoundError, HttpError } from '../../http/errors';
import { getVisibleFlight } from '../flights/queries';
import { lockPilotData } from '../sync/revisions';
import { isExclusionOf } from './competitionFlights';
import { hasOtherEntrants, requireVisibleEntry } from './entries';
import { lockCompetitions } from './locks';
import { recomputePilotScores, recomputeScores } from './scores';
import { competitions, flightExclusions, type CompetitionRow } from './tables';

const SCORE_INPUTS = ['scoring', 'startsAt', 'endsAt', 'bestFlightCount', 'wingClasses'] as const;

/** A competition, and the caller who must be its organiser. */
interface OrganiserKey {
  id: string;
  organiserId: string;
}

function runAsOrganiser(
  database: Database,
  { id, organiserId }: OrganiserKey,
  applyChange: (transaction: Database, competition: CompetitionRow) => Promise<void>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const isOwnCompetition = and(
      eq(competitions.id, id),
      eq(competitions.organiserId, organiserId),
    );
    const [competition] = await lockCompetitions(transaction, isOwnCompetition);
    if (!competition) {
      throw createNotFoundError('Competition');
    }
    await applyChange(transaction, competition);
  });
}

/** Returns false if the id exists already. */
function insertCompetition(
  database: Database,
  key: OrganiserKey,
  fields: CompetitionFields,
): Promise<boolean> {
  return database.transaction(async (transaction) => {
    await lockPilotData(transaction, key.organiserId);
    const insertion = await transaction
      .insert(competitions)
      .values({ ...fields, ...key })
      .onConflictDoNothing();
    const isOrganiser = eq(competitions.organiserId, key.organiserId);
    if ((await transaction.$count(competitions, isOrganiser)) > MAX_ORGANISED_COMPETITION_COUNT) {
      throw new HttpError(
        'limit_exceeded',
        `At most ${MAX_ORGANISED_COMPETITION_COUNT} competitions per organiser`,
      );
    }
    return insertion.rowCount === 1;
  });
}

export async function putCompetition(
  database: Database,
  key: OrganiserKey,
  fields: CompetitionFields,
): Promise<void> {
  if (await insertCompetition(database, key, fields)) {
    return;
  }
  await runAsOrganiser(database, key, async (transaction, stored) => {
    await transaction.update(competitions).set(fields).where(eq(competitions.id, key.id));
    if (SCORE_INPUTS.some((name) => !isDeepStrictEqual(fields[name], stored[name]))) {
      await recomputeScores(transaction, { ...stored, ...fields });
    }
  });
}

export function recomputeCompetition(database: Database, key: OrganiserKey): Promise<void> {
  return runAsOrganiser(database, key, recomputeScores);
}

export function deleteCompetition(database: Database, key: OrganiserKey): Promise<void> {
  return runAsOrganiser(database, key, async (transaction) => {
    if (await hasOtherEntrants(transaction, { competitionId: key.id, pilotId: key.organiserId })) {
      throw new HttpError('conflict', 'The competition has entries of other pilots');
    }
    await transaction.delete(competitions).where(eq(competitions.id, key.id));
  });
}

/** Excludes a flight that the organiser may see, or lets it count again if reason is null. */
export function setExclusion(
  database: Database,
  key: OrganiserKey,
  { flightId, reason }: { flightId: string; reason: string | null },
): Promise<void> {
  return runAsOrganiser(database, key, async (transaction, competition) => {
    const flight = await getVisibleFlight(transaction, key.organiserId, flightId);
    const { pilotId, startAt, endAt } = flight;
    const entryKey = { competitionId: key.id, pilotId };
    await requireVisibleEntry(transaction, key.organiserId, entryKey);
    await transaction.delete(flightExclusions).where(isExclusionOf(key.id, flight));
    if (reason !== null) {
      await transaction.insert(flightExclusions).values({ ...entryKey, startAt, endAt, reason });
    }
    await recomputePilotScores(transaction, competition, pilotId);
  });
}
