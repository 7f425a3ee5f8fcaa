import {
  Logger as QueueLogger,
  parseCronItems,
  run,
  type Runner,
  type Task,
} from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';

import type { JobHandler } from './job';

const CONCURRENT_JOB_COUNT = 8;

function createTask({ job, run: runJob }: JobHandler, logger: Logger): Task {
  return async (payload) => {
    try {
      await runJob(payload);
    } catch (error) {
      logger.error({ error, job: job.name }, 'Job failed');
      // The queue stores this message, and the original one may contain user data.
      throw new Error(`Job ${job.name} failed; see the server log`);
    }
  };
}

export function startJobRunner(
  handlers: JobHandler[],
  pool: pg.Pool,
  logger: Logger,
): Promise<Runner> {
  const cronItems = handlers.flatMap(({ job }) => {
    const options = { priority: job.priority, maxAttempts: job.maxAttemptCount, jobKey: job.name };
    return job.schedule ? [{ task: job.name, match: job.schedule, options }] : [];
  });
  return run({
    pgPool: pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: new QueueLogger(() => (_level, message) => logger.debug(message)),
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.job.name, createTask(handler, logger)]),
    ),
    parsedCronItems: parseCronItems(cronItems),
  });
}
