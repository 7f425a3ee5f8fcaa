import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { Database } from '../../db/database';
import type { TrackStorage } from '../../storage/trackStorage';

const JOBS = sql`graphile_worker.jobs`;
const IS_DUE = sql`locked_at is null and run_at <= now() and attempts < max_attempts`;
const HAS_FAILED = sql`last_error is not null`;

/** The Prometheus metrics of one process. No label identifies a pilot. */
export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  openSockets: Gauge;
}

export function createMetrics(
  database: Database,
  trackStorage: TrackStorage,
  logger: Logger,
): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  /** A value that cannot be read is NaN, so that an outage does not hide the other metrics. */
  function addSampledGauge(name: string, help: string, readValue: () => Promise<number>): void {
    new Gauge({
      name,
      help,
      registers,
      async collect(): Promise<void> {
        try {
          this.set(await readValue());
        } catch (error) {
          logger.warn({ error, metric: name }, 'Metric unavailable');
          this.set(NaN);
        }
      },
    });
  }

  addSampledGauge('jobs_due', 'Jobs that wait for a worker', () => database.$count(JOBS, IS_DUE));
  addSampledGauge('jobs_failed', 'Jobs whose last attempt failed', () =>
    database.$count(JOBS, HAS_FAILED),
  );
  addSampledGauge('track_storage_free_bytes', 'Free space in DATA_DIRECTORY', () =>
    trackStorage.getFreeBytes(),
  );

  return {
    registry,
    requestDuration: new Histogram({
      name: 'http_request_duration_seconds',
      help: 'Time to respond, by route pattern',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    openSockets: new Gauge({ name: 'sockets_open', help: 'Open WebSockets', registers }),
  };
}
