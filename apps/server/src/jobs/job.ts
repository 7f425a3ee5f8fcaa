import { sql } from 'drizzle-orm';
import type { ZodType } from 'zod';

import type { Database } from '../db/database';

/** Background work. A failed job is retried with backoff, so its handler must be idempotent. */
export interface Job<Payload> {
  name: string;
  payloadSchema: ZodType<Payload>;
  /** A crontab pattern in UTC, for a job that one process enqueues periodically with `{}`. */
  schedule?: string;
  /** Lower numbers run first. The default is 0. */
  priority?: number;
  /** The default is 25, which spans about four days. */
  maxAttemptCount?: number;
}

export interface JobHandler {
  job: Job<unknown>;
  run(payload: unknown): Promise<void>;
}

interface EnqueueOptions {
  runAt?: string;
  /** Replaces a waiting job that has the same key. */
  key?: string;
}

export function handleJob<Payload>(
  job: Job<Payload>,
  run: (payload: Payload) => Promise<void>,
): JobHandler {
  return { job, run: (payload) => run(job.payloadSchema.parse(payload)) };
}

/** Pass the transaction of the job's cause, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await database.execute(sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => ${options.runAt ?? null},
      job_key => ${options.key ?? null},
      priority => ${job.priority ?? null},
      max_attempts => ${job.maxAttemptCount ?? null}
    )`);
}
