import { DAY_MS, formatInstant, MINUTE_MS } from '@flight-logger/core';
import { lte, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { deleteExpiredFollowLinks } from '../followLinks/queries';
import { landingReports, sosEvents } from '../safety/tables';
import { getRetentionCutoff } from './positions';
import { deleteFixesBefore } from './queries';

const RUN_INTERVAL_MINUTES = 10;
// Longer than a session lasts, so no phone can still have the SOS in its queue.
const CANCELLED_SOS_RETENTION_MS = 400 * DAY_MS;

export const deleteExpiredLiveDataJob = {
  name: 'delete_expired_live_data',
  payloadSchema: z.object({}),
  schedule: `*/${RUN_INTERVAL_MINUTES} * * * *`,
};

export async function deleteExpiredLiveData(database: Database, nowMs: number): Promise<void> {
  // This includes the fixes that would expire before the next run.
  const cutoff = getRetentionCutoff(nowMs + RUN_INTERVAL_MINUTES * MINUTE_MS);
  await deleteFixesBefore(database, cutoff);
  await database.delete(landingReports).where(lte(landingReports.reportedAt, cutoff));
  // Searchers need an active SOS's position for longer, but the OGN's terms allow only 24 h.
  await database
    .update(sosEvents)
    .set({ position: null })
    .where(sql`position ->> 'source' = 'ogn' and (position ->> 't')::timestamptz <= ${cutoff}`);
  await database
    .delete(sosEvents)
    .where(lte(sosEvents.cancelledAt, formatInstant(nowMs - CANCELLED_SOS_RETENTION_MS)));
  await deleteExpiredFollowLinks(database, nowMs);
}
