import { COMPETITION_PAGE_SIZE, type EntryFlight } from '@flight-logger/contract';
import {
  evaluateFlights,
  FLIGHT_RESULT_STATUSES,
  type FlightResultStatus,
} from '@flight-logger/core';
import { and, between, desc, eq, or, sql } from 'drizzle-orm';

import { canViewFlight } from '../../access/flights';
import type { Database } from '../../db/database';
import { flights } from '../flights/tables';
import { hasSharedTrack, listCompetitionFlights } from './competitionFlights';
import { requireVisibleEntry, type EntryKey } from './entries';
import { getCompetition } from './queries';

// A flight just outside the dates is listed, so that its pilot sees why it does not count.
const DATE_MARGIN_DAYS = 7;

/** A status such as 'overlapping' implies another flight, which only its pilot is sure to see. */
function getVisibleStatuses(
  viewerId: string,
  pilotId: string,
  organiserId: string | null,
): readonly FlightResultStatus[] {
  if (viewerId === pilotId) {
    return FLIGHT_RESULT_STATUSES;
  }
  return viewerId === organiserId ? ['counted', 'excluded'] : ['counted'];
}

/** Returns a page of an entrant's flights: the counted ones, then the others, each newest first. */
export async function listEntryFlights(
  database: Database,
  viewerId: string,
  key: EntryKey,
  offset: number,
): Promise<EntryFlight[]> {
  const { competitionId, pilotId } = key;
  await requireVisibleEntry(database, viewerId, key);
  const competition = await getCompetition(database, viewerId, competitionId);
  const isEntrantsFlight = eq(flights.pilotId, pilotId);
  const isNearDates = between(
    flights.localDate,
    sql`${competition.startsAt}::date - ${DATE_MARGIN_DAYS}::int`,
    sql`${competition.endsAt}::date + ${DATE_MARGIN_DAYS}::int`,
  );

  const isCandidate = and(isNearDates, or(isEntrantsFlight, hasSharedTrack([pilotId])));
  const candidates = await listCompetitionFlights(database, competitionId, isCandidate);
  const results = evaluateFlights(candidates, competition).get(pilotId)?.flightResults ?? [];
  const resultById = new Map(results.map((result) => [result.flight.id, result]));

  const { id, siteName, localDate, thumbnail } = flights;
  const visibleFlights = await database
    .select({ id, siteName, localDate, thumbnail })
    .from(flights)
    .where(and(isEntrantsFlight, isNearDates, canViewFlight(viewerId)))
    .orderBy(desc(flights.startAt), id);
  const visibleStatuses = getVisibleStatuses(viewerId, pilotId, competition.organiserId);
  return visibleFlights
    .flatMap((flight) => {
      const result = resultById.get(flight.id);
      return result && visibleStatuses.includes(result.status)
        ? [{ ...result, flight, exclusionReason: result.flight.exclusionReason }]
        : [];
    })
    .sort(
      (first, second) => Number(second.status === 'counted') - Number(first.status === 'counted'),
    )
    .slice(offset, offset + COMPETITION_PAGE_SIZE);
}
