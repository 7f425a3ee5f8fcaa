import { sql } from 'drizzle-orm';

import type { Database } from '../../db/database';

/** Deletes the waiting and the failed jobs whose payload holds value as one of its strings. */
export async function deleteJobsContaining(database: Database, value: string): Promise<void> {
  // The queue's public view omits payloads, so only its table can be searched.
  await database.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker._private_jobs
      where strpos(payload::text, ${JSON.stringify(value)}) > 0
    ))`);
}
