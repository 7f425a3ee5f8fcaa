import { sql } from 'drizzle-orm';

import type { Database } from '../../apps/server/src/db/database';
import { releaseStalledJobs } from '../../apps/server/src/features/operations/stalledJobs';

/** Runs the stalled-job check as if every job in progress had started elapsedMinutes earlier. */
export async function releaseStalledJobsAfter(
  database: Database,
  elapsedMinutes: number,
): Promise<void> {
  await database.execute(sql`
    update graphile_worker._private_jobs
    set locked_at = locked_at - make_interval(mins => ${elapsedMinutes})`);
  await releaseStalledJobs(database);
}
