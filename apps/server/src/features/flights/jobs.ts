import { lt } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { enqueueJob, handleJob, type JobHandler } from '../../jobs/job';
import { getTrackFileKey } from '../../storage/trackStorage';
import type { EntityKey } from '../sync/repository';
import { ANALYSIS_VERSION, analyzeStoredFlight } from './analysis';
import { flights } from './tables';

const flightKeySchema = z.object({ pilotId: z.string(), id: z.string() });

// A release can queue every flight for analysis, so mail and push go first.
const analyzeFlightJob = { name: 'analyze_flight', payloadSchema: flightKeySchema, priority: 10 };

export const deleteTrackFileJob = { name: 'delete_track_file', payloadSchema: flightKeySchema };

export const analyzeOutdatedFlightsJob = {
  name: 'analyze_outdated_flights',
  payloadSchema: z.object({}),
  schedule: '*/10 * * * *',
};

const OUTDATED_FLIGHT_BATCH_SIZE = 1000;

export function enqueueAnalysis(database: Database, { pilotId, id }: EntityKey): Promise<void> {
  return enqueueJob(database, analyzeFlightJob, { pilotId, id }, { key: `analyze_flight:${id}` });
}

async function enqueueOutdatedFlights(database: Database): Promise<void> {
  const keys = await database
    .select({ pilotId: flights.pilotId, id: flights.id })
    .from(flights)
    .where(lt(flights.analysisVersion, ANALYSIS_VERSION))
    .limit(OUTDATED_FLIGHT_BATCH_SIZE);
  for (const key of keys) {
    await enqueueAnalysis(database, key);
  }
}

export function createFlightJobs(context: ServerContext): JobHandler[] {
  return [
    handleJob(analyzeFlightJob, (key) => analyzeStoredFlight(context, key)),
    handleJob(analyzeOutdatedFlightsJob, () => enqueueOutdatedFlights(context.database)),
    handleJob(deleteTrackFileJob, ({ pilotId, id }) =>
      context.trackStorage.deleteFile(getTrackFileKey(pilotId, id)),
    ),
  ];
}
