import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { MINUTE_MS } from '@flight-logger/core';

import { createApp } from './app';
import type { ServerContext, ServerDependencies } from './context';
import { createPool, createPooledDatabase } from './db/database';
import { EventListener } from './db/events';
import { createFeatures } from './features';
import { PositionPipeline } from './features/live/positionPipeline';
import { createMetrics } from './features/operations/metrics';
import { RateLimiter } from './http/rateLimiter';
import { createCronItems, JobRunner } from './jobs/runner';
import { ChannelHub } from './socket/channelHub';
import { startSocketServer } from './socket/socketServer';
import { TrackStorage } from './storage/trackStorage';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// A long track takes many minutes to upload from a valley with 2G coverage.
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then releases every resource. */
  stop(): Promise<void>;
}

interface ServerOptions {
  /** With false, a periodic job runs only when it is enqueued. */
  shouldScheduleJobs?: boolean;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearTimeout(timer);
}

/** Starts HTTP, the socket endpoint and the job runner on a migrated database. */
export async function startServer(
  dependencies: ServerDependencies,
  { shouldScheduleJobs = true }: ServerOptions = {},
): Promise<RunningServer> {
  const { config, logger } = dependencies;
  const pool = createPool(config.DATABASE_URL, logger);
  const database = createPooledDatabase(pool);
  const trackStorage = new TrackStorage(config.DATA_DIRECTORY);
  const context: ServerContext = {
    ...dependencies,
    database,
    positions: new PositionPipeline(database, () => dependencies.clock.getTimeMs()),
    events: new EventListener(config.DATABASE_URL, logger),
    channels: new ChannelHub(),
    rateLimiter: new RateLimiter(pool, config.TOKEN_SECRET),
    trackStorage,
    metrics: createMetrics(database, trackStorage, logger),
  };
  await context.events.start();

  const features = createFeatures(context);
  const routeHandlers = features.flatMap((feature) => feature.routes);
  const jobHandlers = features.flatMap((feature) => feature.jobs ?? []);
  const cronItems = shouldScheduleJobs ? createCronItems(jobHandlers) : [];
  const jobRunner = new JobRunner(jobHandlers, cronItems, pool, logger);
  await jobRunner.start();
  const app = createApp(context, routeHandlers);
  const httpServer = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, app);
  await once(httpServer.listen(config.PORT, config.LISTEN_ADDRESS), 'listening');
  const stopSocketServer = startSocketServer(httpServer, context);

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async stop() {
      stopSocketServer();
      await Promise.all([closeHttpServer(httpServer), jobRunner.stop()]);
      await Promise.all(features.map((feature) => feature.stop?.()));
      await Promise.all([context.events.stop(), context.flightAnalyzer.stop(), pool.end()]);
    },
  };
}
