import { MINUTE_MS } from '@flight-logger/core';
import { lte } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { enqueueJob, handleJob, type JobHandler } from '../../jobs/job';
import { getRetentionCutoff } from '../live/positions';
import { pollNextFeed } from './feeds/polling';
import { getFeedProviders } from './feeds/providers';
import {
  checkTrackerTracksJob,
  logTrackerFlightsJob,
  PROVIDER_JOBS,
  TRACK_CHECK_INTERVAL_MINUTES,
} from './jobDefinitions';
import { listLandedTrackerIds, logCompletedTracks } from './logFlights';
import { downloadDeviceDatabase } from './ogn/deviceDatabase';
import { trackerFixes } from './tables';

async function checkTracks({ database, clock }: ServerContext): Promise<void> {
  const nowMs = clock.getTimeMs();
  // This includes the fixes that would expire before the next run.
  const cutoff = getRetentionCutoff(nowMs + TRACK_CHECK_INTERVAL_MINUTES * MINUTE_MS);
  await database.delete(trackerFixes).where(lte(trackerFixes.t, cutoff));
  for (const trackerId of await listLandedTrackerIds(database, nowMs)) {
    const key = `${logTrackerFlightsJob.name}:${trackerId}`;
    await enqueueJob(database, logTrackerFlightsJob, { trackerId }, { key });
  }
}

export function createTrackerJobs(context: ServerContext): JobHandler[] {
  const handlers = [
    handleJob(checkTrackerTracksJob, () => checkTracks(context)),
    handleJob(logTrackerFlightsJob, ({ trackerId }) => logCompletedTracks(context, trackerId)),
    ...getFeedProviders(context.config).map((provider) =>
      handleJob(PROVIDER_JOBS[provider.type], () => pollNextFeed(context, provider)),
    ),
  ];
  const databaseUrl = context.config.OGN_DEVICE_DATABASE_URL;
  if (databaseUrl) {
    handlers.push(handleJob(PROVIDER_JOBS.ogn, () => downloadDeviceDatabase(context, databaseUrl)));
  }
  return handlers;
}
