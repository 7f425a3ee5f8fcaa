import { and, isNotNull, lt } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { handleJob, type JobHandler } from '../../jobs/job';
import { getTrackFileKey } from '../../storage/trackStorage';
import { ANALYSIS_VERSION, analyzeStoredFlight } from './analysis';
import {
  analyzeFlightJob,
  analyzeOutdatedFlightsJob,
  checkTrackFilesJob,
  deleteTrackFileJob,
  enqueueAnalysis,
  reconcileTrackFileJob,
} from './jobDefinitions';
import { flights } from './tables';
import { checkTrackFileExistence, listTrackReferences, reconcileTrackFile } from './trackFiles';

const OUTDATED_FLIGHT_BATCH_SIZE = 1000;

async function enqueueOutdatedFlights(database: Database): Promise<void> {
  const keys = await database
    .select({ pilotId: flights.pilotId, id: flights.id })
    .from(flights)
    .where(and(lt(flights.analysisVersion, ANALYSIS_VERSION), isNotNull(flights.trackFileKey)))
    .limit(OUTDATED_FLIGHT_BATCH_SIZE);
  for (const key of keys) {
    await enqueueAnalysis(database, key);
  }
}

async function checkTrackFiles(context: ServerContext): Promise<void> {
  for await (const flight of listTrackReferences(context.database)) {
    await checkTrackFileExistence(context, flight);
  }
}

export function createFlightJobs(context: ServerContext): JobHandler[] {
  return [
    handleJob(analyzeFlightJob, (key) => analyzeStoredFlight(context, key)),
    handleJob(analyzeOutdatedFlightsJob, () => enqueueOutdatedFlights(context.database)),
    handleJob(checkTrackFilesJob, () => checkTrackFiles(context)),
    handleJob(reconcileTrackFileJob, (key) => reconcileTrackFile(context, key)),
    handleJob(deleteTrackFileJob, ({ pilotId, id }) =>
      context.trackStorage.deleteFile(getTrackFileKey(pilotId, id)),
    ),
  ];
}
