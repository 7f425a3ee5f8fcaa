import { entityTypes, type Flight } from '@flight-logger/contract';
import { getFlightTimeRange, type FlightSummary } from '@flight-logger/core';
import { and, eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { updateScoresForFlight } from '../competitions/scores';
import type { EntityKey } from '../sync/repository';
import { lockPilotData, recordChange } from '../sync/revisions';
import { findOwnFlight } from './queries';
import { flights } from './tables';
import { assignTakeoffSite } from './takeoffSite';
import { findTrackFile } from './trackFiles';

/** Increase this when the core computes a summary differently; a job then recomputes all flights. */
export const ANALYSIS_VERSION = 1;

/** Stores a summary unless the flight's times have changed since it was read. Returns whether it did. */
export async function storeSummary(
  transaction: Database,
  flight: Flight,
  summary: FlightSummary,
): Promise<boolean> {
  await lockPilotData(transaction, flight.pilotId);
  const hasSameTimes = and(eq(flights.startAt, flight.startAt), eq(flights.endAt, flight.endAt));
  const [analyzedFlight] = await transaction
    .update(flights)
    .set({ ...summary, analysisVersion: ANALYSIS_VERSION })
    .where(and(eq(flights.id, flight.id), hasSameTimes))
    .returning();
  if (!analyzedFlight) {
    return false;
  }
  await assignTakeoffSite(transaction, analyzedFlight);
  await updateScoresForFlight(transaction, analyzedFlight, flight);
  await recordChange(transaction, entityTypes.flights, flight);
  return true;
}

export async function analyzeStoredFlight(context: ServerContext, key: EntityKey): Promise<void> {
  const flight = await findOwnFlight(context.database, key);
  const bytes = flight && (await findTrackFile(context, flight));
  if (!flight || !bytes) {
    return;
  }
  const timeRange = getFlightTimeRange(flight);
  const summary = await context.flightAnalyzer.summarizeTrack({ bytes, timeRange });
  await context.database.transaction((transaction) => storeSummary(transaction, flight, summary));
}
