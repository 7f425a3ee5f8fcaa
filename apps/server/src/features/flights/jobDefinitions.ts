import { z } from 'zod';

import type { Database } from '../../db/database';
import { enqueueJob } from '../../jobs/job';
import type { EntityKey } from '../sync/repository';

// A release or a restore can queue a job for every flight, so mail and push go first.
const BULK_JOB_PRIORITY = 10;

const flightKeySchema = z.object({ pilotId: z.string(), id: z.string() });

export const analyzeFlightJob = {
  name: 'analyze_flight',
  payloadSchema: flightKeySchema,
  priority: BULK_JOB_PRIORITY,
};

export const reconcileTrackFileJob = {
  name: 'reconcile_track_file',
  payloadSchema: flightKeySchema,
  priority: BULK_JOB_PRIORITY,
};

export const deleteTrackFileJob = { name: 'delete_track_file', payloadSchema: flightKeySchema };

export const analyzeOutdatedFlightsJob = {
  name: 'analyze_outdated_flights',
  payloadSchema: z.object({}),
  schedule: '*/10 * * * *',
};

export const checkTrackFilesJob = {
  name: 'check_track_files',
  payloadSchema: z.object({}),
  schedule: '50 3 * * *',
};

export function enqueueAnalysis(database: Database, { pilotId, id }: EntityKey): Promise<void> {
  return enqueueJob(database, analyzeFlightJob, { pilotId, id }, { key: `analyze_flight:${id}` });
}

export function enqueueReconciliation(
  database: Database,
  { pilotId, id }: EntityKey,
): Promise<void> {
  const key = `reconcile_track_file:${id}`;
  return enqueueJob(database, reconcileTrackFileJob, { pilotId, id }, { key });
}
