import { entityTypes } from '@flight-logger/contract';
import { getFlightTimeRange } from '@flight-logger/core';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { createNotFoundError, HttpError } from '../../http/errors';
import { enqueueJob } from '../../jobs/job';
import { getTrackFileKey } from '../../storage/trackStorage';
import type { EntityKey } from '../sync/repository';
import { lockPilotData, recordChange } from '../sync/revisions';
import { deleteCoveredTrackerFlights } from '../trackers/coveredFlights';
import { storeSummary } from './analysis';
import { deleteTrackFileJob, enqueueAnalysis } from './jobDefinitions';
import { findOwnFlight } from './queries';
import { getSha256 } from './sha256';
import { flights } from './tables';

/** Stores and analyses a flight's file. The file is on disk before the flight refers to it. */
export async function storeFlightFile(
  context: ServerContext,
  key: EntityKey,
  bytes: Uint8Array,
): Promise<void> {
  const flight = await findOwnFlight(context.database, key);
  if (!flight) {
    throw createNotFoundError('Flight');
  }
  if (getSha256(bytes) !== flight.trackSha256) {
    throw new HttpError('track_hash_mismatch', "The body does not match the flight's trackSha256");
  }
  const timeRange = getFlightTimeRange(flight);
  const summary = await context.flightAnalyzer.summarizeTrack({ bytes, timeRange });
  const trackFileKey = getTrackFileKey(key.pilotId, key.id);
  await context.trackStorage.writeFile(trackFileKey, bytes);

  // The flight may have been deleted, or its times corrected, during the analysis.
  await context.database.transaction(async (transaction) => {
    await lockPilotData(transaction, key.pilotId);
    if (!(await findOwnFlight(transaction, key))) {
      await enqueueJob(transaction, deleteTrackFileJob, key);
      return;
    }
    await transaction.update(flights).set({ trackFileKey }).where(eq(flights.id, key.id));
    await deleteCoveredTrackerFlights(transaction, flight);
    if (!(await storeSummary(transaction, flight, summary))) {
      await recordChange(transaction, entityTypes.flights, key);
      await enqueueAnalysis(transaction, key);
    }
  });
}
