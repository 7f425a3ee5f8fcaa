import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { URGENT_JOB_PRIORITY } from '../push/jobDefinitions';

const URGENT_JOB_TIMEOUT = sql`interval '1 minute'`;
const JOB_TIMEOUT = sql`interval '10 minutes'`;

export const releaseStalledJobsJob = {
  name: 'release_stalled_jobs',
  payloadSchema: z.object({}),
  schedule: '* * * * *',
  priority: URGENT_JOB_PRIORITY,
};

/**
 * The queue by itself keeps a crashed process's jobs locked for 4 h. If the process was only slow,
 * its jobs run twice, as they may after any failure. PostgreSQL writes locked_at, so its clock
 * measures the timeout: a server whose clock is ahead would release jobs that have just started.
 */
export async function releaseStalledJobs(database: Database): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - ${JOB_TIMEOUT}
        or (priority <= ${URGENT_JOB_PRIORITY} and locked_at < now() - ${URGENT_JOB_TIMEOUT})
    ))`);
}
