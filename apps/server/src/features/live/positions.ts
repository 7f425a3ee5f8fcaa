import { POSITION_RETENTION_MS, type LiveFix, type LivePosition } from '@flight-logger/contract';
import { formatInstant, SECOND_MS } from '@flight-logger/core';

// A future-dated fix would hide every real one until its time has come.
export const MAX_CLOCK_SKEW_MS = 30 * SECOND_MS;

export function isFutureDated(fix: Pick<LiveFix, 't'>, nowMs: number): boolean {
  return Date.parse(fix.t) > nowMs + MAX_CLOCK_SKEW_MS;
}

/** Returns the time of the oldest fix or landing report that may still be shown. */
export function getRetentionCutoff(nowMs: number): string {
  return formatInstant(nowMs - POSITION_RETENTION_MS);
}

/** Gives a position the one form in which it is stored and sent. Its t then sorts as text. */
export function normalizePosition(position: LivePosition): LivePosition {
  const { t, lat, lon, altM, speedKmh, state, source } = position;
  return {
    t: formatInstant(Date.parse(t)),
    lat,
    lon,
    altM: altM === null ? null : Math.round(altM),
    speedKmh: speedKmh === null ? null : Math.round(speedKmh * 10) / 10,
    state,
    source,
  };
}
