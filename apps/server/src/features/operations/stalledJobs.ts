import { formatInstant, MINUTE_MS } from '@flight-logger/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { URGENT_JOB_PRIORITY } from '../push/jobDefinitions';

const URGENT_JOB_TIMEOUT_MS = MINUTE_MS;
const JOB_TIMEOUT_MS = 10 * MINUTE_MS;

export const releaseStalledJobsJob = {
  name: 'release_stalled_jobs',
  payloadSchema: z.object({}),
  schedule: '* * * * *',
  priority: URGENT_JOB_PRIORITY,
};

/**
 * The queue by itself keeps a crashed process's jobs locked for 4 h. If the process was only slow,
 * its jobs run twice, as they may after any failure.
 */
export async function releaseStalledJobs(database: Database, nowMs: number): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < ${formatInstant(nowMs - JOB_TIMEOUT_MS)}
        or (priority <= ${URGENT_JOB_PRIORITY}
          and locked_at < ${formatInstant(nowMs - URGENT_JOB_TIMEOUT_MS)})
    ))`);
}
