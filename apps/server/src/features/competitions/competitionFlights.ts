import type { CompetitionFlight } from '@flight-logger/core';
import { and, between, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { equipment } from '../equipment/tables';
import { flights } from '../flights/tables';
import { profiles } from '../profile/tables';
import { entries, flightExclusions, type CompetitionRow } from './tables';

/** The condition on `flightExclusions` for those that cover a flight, given as values or columns. */
export function isExclusionOf(
  competitionId: string,
  flight: Record<'pilotId' | 'startAt' | 'endAt', string | SQLWrapper>,
): SQL {
  const { pilotId, startAt, endAt } = flightExclusions;
  return sql`(${flightExclusions.competitionId} = ${competitionId} and ${pilotId} = ${flight.pilotId}
    and (${startAt}, ${endAt}) overlaps (${flight.startAt}::timestamptz, ${flight.endAt}::timestamptz))`;
}

export function isWithinDates({ startsAt, endsAt }: CompetitionRow): SQL {
  return between(flights.localDate, startsAt, endsAt);
}

/**
 * The condition on `flights` for any pilot's flight whose track one of pilotIds has too. The two
 * joins are the keys by which evaluateFlights recognises a copy.
 */
export function hasSharedTrack(pilotIds: string[]): SQL {
  const isPilotsFlight = sql`own.pilot_id = any(${sql.param(pilotIds)}::uuid[])`;
  // Unlike IN, an array lets PostgreSQL use the index when this is one side of an OR.
  return sql`${flights.id} = any(array(
    select other.id from ${flights} own
    join ${flights} other using (track_sha256) where ${isPilotsFlight}
    union
    select other.id from ${flights} own
    join ${flights} other using (start_at, takeoff_lat, takeoff_lon, max_alt_m) where ${isPilotsFlight}
  ))`;
}

/** Returns the entrants' flights that match condition, in the order that evaluateFlights needs. */
export function listCompetitionFlights(
  database: Database,
  competitionId: string,
  condition: SQL | undefined,
): Promise<CompetitionFlight[]> {
  return database
    .select({
      id: flights.id,
      pilotId: flights.pilotId,
      source: flights.source,
      startAt: flights.startAt,
      endAt: flights.endAt,
      localDate: flights.localDate,
      visibility: flights.visibility,
      trackSha256: flights.trackSha256,
      takeoffLat: flights.takeoffLat,
      takeoffLon: flights.takeoffLon,
      maxAltM: flights.maxAltM,
      analysisVersion: flights.analysisVersion,
      durationMs: flights.durationMs,
      freeDistanceM: flights.freeDistanceM,
      xcScore: sql<number | null>`(${flights.xcRoute} ->> 'score')::float8`,
      wingClass: sql<string>`coalesce(${equipment.wingClass}, ${profiles.wingClass})`,
      exclusionReason: sql<string | null>`(
        select min(${flightExclusions.reason}) from ${flightExclusions}
        where ${isExclusionOf(competitionId, flights)}
      )`,
    })
    .from(flights)
    .innerJoin(
      entries,
      and(eq(entries.pilotId, flights.pilotId), eq(entries.competitionId, competitionId)),
    )
    .innerJoin(profiles, eq(profiles.id, flights.pilotId))
    .leftJoin(
      equipment,
      and(eq(equipment.id, flights.equipmentId), eq(equipment.ownerId, flights.pilotId)),
    )
    .where(condition)
    .orderBy(flights.createdAt, flights.id);
}
