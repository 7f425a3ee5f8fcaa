import { entityTypes, type Flight } from '@flight-logger/contract';
import { getFlightTimeRange } from '@flight-logger/core';
import { and, eq, gt, lt, ne } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { flightRepository } from '../flights/repository';
import { flights } from '../flights/tables';
import { findSyncRecord } from '../sync/queries';
import { deleteEntity } from '../sync/writes';

// A phone whose battery died soon after takeoff has not recorded the flight.
const MIN_COVERED_SHARE = 0.5;

type FlightPeriod = Pick<Flight, 'pilotId' | 'startAt' | 'endAt'>;

/** Returns the pilot's flights that have a track and overlap the period. */
export function listOverlappingFlights(
  database: Database,
  { pilotId, startAt, endAt }: FlightPeriod,
): Promise<Flight[]> {
  return database
    .select()
    .from(flights)
    .where(
      and(
        eq(flights.pilotId, pilotId),
        ne(flights.source, 'manual'),
        lt(flights.startAt, endAt),
        gt(flights.endAt, startAt),
      ),
    );
}

export function isCoveredBy(period: FlightPeriod, overlappingFlights: Flight[]): boolean {
  const { startMs, endMs } = getFlightTimeRange(period);
  let coveredMs = 0;
  for (const range of overlappingFlights.map(getFlightTimeRange)) {
    coveredMs += Math.min(endMs, range.endMs) - Math.max(startMs, range.startMs);
  }
  return coveredMs >= MIN_COVERED_SHARE * (endMs - startMs);
}

/** A tracker's flight is created with one time for all of its fields, and an edit adds another. */
async function hasBeenEdited(database: Database, flight: Flight): Promise<boolean> {
  const record = await findSyncRecord(database, entityTypes.flights, flight);
  return record !== undefined && new Set(Object.values(record.updatedAt)).size > 1;
}

/**
 * Deletes the tracker flights that a newly stored phone or IGC track replaces. One that the pilot
 * has edited stays; of overlapping flights, only one counts in totals.
 */
export async function deleteCoveredTrackerFlights(
  transaction: Database,
  newFlight: FlightPeriod,
): Promise<void> {
  const candidates = await listOverlappingFlights(transaction, newFlight);
  for (const flight of candidates.filter(({ source }) => source === 'tracker')) {
    const betterFlights = (await listOverlappingFlights(transaction, flight)).filter(
      ({ source, trackFileKey }) => source !== 'tracker' && trackFileKey !== null,
    );
    if (isCoveredBy(flight, betterFlights) && !(await hasBeenEdited(transaction, flight))) {
      await deleteEntity(transaction, flightRepository, { pilotId: flight.pilotId, id: flight.id });
    }
  }
}
