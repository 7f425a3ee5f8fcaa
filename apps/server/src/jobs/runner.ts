import {
  Logger as QueueLogger,
  parseCronItems,
  run,
  type ParsedCronItem,
  type Runner,
  type Task,
} from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';

import type { JobHandler } from './job';

const CONCURRENT_JOB_COUNT = 8;
const RESTART_DELAY_MS = 1000;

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

export function createCronItems(handlers: JobHandler[]): ParsedCronItem[] {
  const cronItems = handlers.flatMap(({ job }) => {
    const options = { priority: job.priority, maxAttempts: job.maxAttemptCount, jobKey: job.name };
    return job.schedule ? [{ task: job.name, match: job.schedule, options }] : [];
  });
  return parseCronItems(cronItems);
}

function runQueue(
  handlers: JobHandler[],
  cronItems: ParsedCronItem[],
  pool: pg.Pool,
  logger: Logger,
): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    logger: new QueueLogger(() => (_level, message) => logger.debug(message)),
    taskList: Object.fromEntries(
      handlers.map((handler) => [handler.job.name, createTask(handler, logger)]),
    ),
    parsedCronItems: cronItems,
    // Without batching, a failure to store a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Runs the queue, and starts it again when it shuts itself down after losing the database. */
export class JobRunner {
  private runner?: Runner;
  private restartTimer?: ReturnType<typeof setTimeout>;
  private restartInProgress?: Promise<void>;
  private isStopped = false;

  constructor(
    private readonly handlers: JobHandler[],
    private readonly cronItems: ParsedCronItem[],
    private readonly pool: pg.Pool,
    private readonly logger: Logger,
  ) {}

  async start(): Promise<void> {
    this.runner = await runQueue(this.handlers, this.cronItems, this.pool, this.logger);
    this.runner.events.once('stop', () => this.scheduleRestart());
  }

  /** Waits for the jobs in progress. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.restartTimer);
    await this.restartInProgress;
    await this.runner?.stop();
  }

  private scheduleRestart(): void {
    this.runner = undefined;
    if (!this.isStopped) {
      this.restartTimer = setTimeout(() => this.restart(), RESTART_DELAY_MS);
    }
  }

  private restart(): void {
    this.restartInProgress = this.start().catch((error) => {
      this.logger.warn({ error }, 'Job runner restart failed');
      this.scheduleRestart();
    });
  }
}
