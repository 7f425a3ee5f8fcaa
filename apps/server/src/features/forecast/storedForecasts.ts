import { setTimeout as sleep } from 'node:timers/promises';

import {
  formatInstant,
  HOUR_MS,
  MINUTE_MS,
  type Forecast,
  type ForecastProvider,
  type LatLon,
} from '@flight-logger/core';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { HttpError } from '../../http/errors';
import { forecasts } from './tables';

const FORECAST_FRESH_MS = HOUR_MS;
// Keeps an outage or an exhausted quota from causing one upstream call per request.
const FAILURE_RETRY_DELAY_MS = MINUTE_MS;
// Longer than the upstream timeout, so that a lease expires only if its process has died.
const LEASE_MS = 10_000;
const POLL_INTERVAL_MS = 200;

type ForecastRow = typeof forecasts.$inferSelect;

function hasPosition({ lat, lon }: LatLon): SQL | undefined {
  return and(eq(forecasts.lat, lat), eq(forecasts.lon, lon));
}

/**
 * Serves forecasts from the table, which it fills from context.forecastSource. Of concurrent
 * requests in any process, one takes a lease on the row and the others poll it. Unlike a lock, a
 * lease holds no database connection, so a slow upstream cannot exhaust the pool.
 */
export class StoredForecastProvider implements ForecastProvider {
  constructor(private readonly context: ServerContext) {}

  async getForecast(lat: number, lon: number): Promise<Forecast> {
    const position = { lat, lon };
    let row = await this.findCurrentRow(position);
    if (!row && (await this.acquireLease(position))) {
      row = await this.fetchRow(position);
    }
    for (
      let waitMs = 0;
      (!row || row.isFetching) && waitMs < LEASE_MS;
      waitMs += POLL_INTERVAL_MS
    ) {
      await sleep(POLL_INTERVAL_MS);
      row = await this.findCurrentRow(position);
    }
    if (!row?.forecast) {
      throw new HttpError('service_unavailable', 'Forecast unavailable');
    }
    return row.forecast;
  }

  private getInstantAfter(durationMs: number): string {
    return formatInstant(this.context.clock.getTimeMs() + durationMs);
  }

  private async findCurrentRow(position: LatLon): Promise<ForecastRow | undefined> {
    const [row] = await this.context.database
      .select()
      .from(forecasts)
      .where(and(hasPosition(position), gt(forecasts.expiresAt, this.getInstantAfter(0))));
    return row;
  }

  private async acquireLease(position: LatLon): Promise<boolean> {
    const lease = { isFetching: true, forecast: null, expiresAt: this.getInstantAfter(LEASE_MS) };
    const { rowCount } = await this.context.database
      .insert(forecasts)
      .values({ ...position, ...lease })
      .onConflictDoUpdate({
        target: [forecasts.lat, forecasts.lon],
        set: lease,
        setWhere: lte(forecasts.expiresAt, this.getInstantAfter(0)),
      });
    return rowCount === 1;
  }

  private async fetchRow(position: LatLon): Promise<ForecastRow> {
    const { database, forecastSource, logger } = this.context;
    let forecast: Forecast | null = null;
    try {
      forecast = await forecastSource.getForecast(position.lat, position.lon);
    } catch (error) {
      logger.warn({ error }, 'Forecast request failed');
    }
    const expiresAt = this.getInstantAfter(forecast ? FORECAST_FRESH_MS : FAILURE_RETRY_DELAY_MS);
    const [row] = await database
      .update(forecasts)
      .set({ isFetching: false, forecast, expiresAt })
      .where(hasPosition(position))
      .returning();
    return row;
  }
}
