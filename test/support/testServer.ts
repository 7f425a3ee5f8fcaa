import { sql } from 'drizzle-orm';
import { afterAll } from 'vitest';

import type { Environment } from '../../apps/server/src/config';
import type { ServerContext, ServerDependencies } from '../../apps/server/src/context';
import type { Database } from '../../apps/server/src/db/database';
import { enqueueJob, type Job } from '../../apps/server/src/jobs/job';
import { startServer } from '../../apps/server/src/server';
import { FakeClock } from '../../dev/fakes/fakeClock';
import { createDevelopmentDependencies } from '../../dev/serverDependencies';
import { HttpClient } from './httpClient';
import {
  createTestEnvironment,
  TEST_SERVER_OPTIONS,
  type TestEnvironment,
} from './testEnvironment';
import { waitUntil } from './waitUntil';

export interface TestServer {
  url: string;
  environment: TestEnvironment;
  context: ServerContext;
  database: Database;
  clock: FakeClock;
  /** Sends requests with no access token. */
  client: HttpClient;
  /** Waits until no job is due or running. */
  waitForJobs(): Promise<void>;
  runJob<Payload>(job: Job<Payload>, payload: Payload): Promise<void>;
}

interface TestServerOptions {
  /** Another server whose environment and clock to share, as a second process would. */
  peer?: TestServer;
  settings?: Environment;
  dependencies?: Partial<ServerDependencies>;
}

/** Starts the real server inside the Vitest process. Call it at the top level of a test file. */
export async function createTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const environment = options.peer?.environment ?? (await createTestEnvironment());
  const clock = options.peer?.clock ?? new FakeClock();
  const dependencies = {
    ...createDevelopmentDependencies({ ...environment.settings, ...options.settings }),
    clock,
    ...options.dependencies,
  };
  const server = await startServer(dependencies, TEST_SERVER_OPTIONS);
  afterAll(async () => {
    await server.stop();
    if (!options.peer) {
      await environment.destroy();
    }
  });

  const { database } = server.context;
  async function waitForJobs(): Promise<void> {
    const dueJobs = sql`
      select from graphile_worker.jobs
      where locked_at is not null or (run_at <= now() and attempts < max_attempts)`;
    await waitUntil(async () => (await database.execute(dueJobs)).rowCount === 0);
  }

  const url = `http://127.0.0.1:${server.port}`;
  return {
    url,
    environment,
    context: server.context,
    database,
    clock,
    client: new HttpClient(url),
    waitForJobs,
    async runJob(job, payload) {
      await enqueueJob(database, job, payload);
      await waitForJobs();
    },
  };
}
