import type { ForecastProvider } from '@flight-logger/core';
import type { Logger } from 'pino';

import type { Config } from './config';
import type { Database } from './db/database';
import type { EventListener } from './db/events';
import type { PositionPipeline } from './features/live/positionPipeline';
import type { Metrics } from './features/operations/metrics';
import type { PushSender } from './features/push/pushSender';
import type { RouteHandler } from './http/handler';
import type { RateLimiter } from './http/rateLimiter';
import type { JobHandler } from './jobs/job';
import type { Mailer } from './mail/mailer';
import type { ChannelHub } from './socket/channelHub';
import type { TrackStorage } from './storage/trackStorage';
import type { FlightAnalyzer } from './features/flights/analyzer';
import type { MapData } from './features/maps/mapData';

export interface Clock {
  getTimeMs(): number;
}

/** What an entry point constructs and passes in. */
export interface ServerDependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  flightAnalyzer: FlightAnalyzer;
  maps: MapData;
  /** Fills the forecast table. */
  forecastSource: ForecastProvider;
}

/** What features receive: the dependencies, and the infrastructure built on the configuration. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  events: EventListener;
  channels: ChannelHub;
  metrics: Metrics;
  positions: PositionPipeline;
  rateLimiter: RateLimiter;
  trackStorage: TrackStorage;
}

export interface ServerFeature {
  routes: RouteHandler[];
  jobs?: JobHandler[];
  /** Ends the feature's background work. The database is still open. */
  stop?(): Promise<void>;
}
