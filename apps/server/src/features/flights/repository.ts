import {
  entityTypes,
  MAX_FLIGHT_COUNT,
  type Flight,
  type FlightFields,
} from '@flight-logger/contract';
import { summarizeUntrackedFlight } from '@flight-logger/core';
import { eq, inArray } from 'drizzle-orm';

import { checkCountLimit } from '../../http/errors';
import { enqueueJob } from '../../jobs/job';
import { updateScoresForFlight } from '../competitions/scores';
import type { CollectionRepository } from '../sync/repository';
import { deleteTrackerFixesOfFlight } from '../trackers/fixDeletion';
import { deleteTrackFileJob, enqueueAnalysis } from './jobDefinitions';
import { flights } from './tables';

const SUMMARY_INPUTS = ['startAt', 'endAt', 'utcOffsetMinutes', 'manualDistanceM'] as const;

export const flightRepository: CollectionRepository<Flight, FlightFields> = {
  entityType: entityTypes.flights,

  findByIds: (database, ids) => database.select().from(flights).where(inArray(flights.id, ids)),

  async insert(transaction, key, fields) {
    const flightCount = await transaction.$count(flights, eq(flights.pilotId, key.pilotId));
    checkCountLimit(flightCount, MAX_FLIGHT_COUNT, 'flights');
    await transaction
      .insert(flights)
      .values({ ...fields, ...summarizeUntrackedFlight(fields), ...key });
  },

  async update(transaction, key, changes) {
    const isFlight = eq(flights.id, key.id);
    const [stored] = await transaction.select().from(flights).where(isFlight);
    const updated = {
      ...stored,
      ...changes,
      source: stored.source,
      trackSha256: stored.trackSha256,
    };
    if (SUMMARY_INPUTS.every((fieldName) => updated[fieldName] === stored[fieldName])) {
      await transaction.update(flights).set(updated).where(isFlight);
    } else {
      // The old summary goes at once: its thumbnail may show the part that the pilot has cut off.
      await transaction
        .update(flights)
        .set({ ...updated, ...summarizeUntrackedFlight(updated), analysisVersion: null })
        .where(isFlight);
      await enqueueAnalysis(transaction, key);
    }
    await updateScoresForFlight(transaction, stored);
  },

  async delete(transaction, key) {
    const [deleted] = await transaction.delete(flights).where(eq(flights.id, key.id)).returning();
    await updateScoresForFlight(transaction, deleted);
    await deleteTrackerFixesOfFlight(transaction, deleted);
    await enqueueJob(transaction, deleteTrackFileJob, key);
  },
};
