import { z } from 'zod';

import type { Database } from '../../db/database';
import { enqueueJob } from '../../jobs/job';

export const TRACK_CHECK_INTERVAL_MINUTES = 5;

// A failed run is not retried, because the next one follows within minutes.
const periodicJob = { payloadSchema: z.object({}), schedule: '* * * * *', maxAttemptCount: 1 };

/** Each job sends at most one request, and only if its provider's limit allows it. */
export const PROVIDER_JOBS = {
  inreach: { ...periodicJob, name: 'poll_inreach_feed' },
  spot: { ...periodicJob, name: 'poll_spot_feed' },
  ogn: { ...periodicJob, name: 'download_ogn_devices' },
};

export const checkTrackerTracksJob = {
  ...periodicJob,
  name: 'check_tracker_tracks',
  schedule: `*/${TRACK_CHECK_INTERVAL_MINUTES} * * * *`,
};

export const logTrackerFlightsJob = {
  name: 'log_tracker_flights',
  payloadSchema: z.object({ trackerId: z.string() }),
};

export function enqueueProviderJob(
  database: Database,
  type: keyof typeof PROVIDER_JOBS,
  runAt?: string,
): Promise<void> {
  const job = PROVIDER_JOBS[type];
  return enqueueJob(database, job, {}, { key: job.name, runAt });
}
