import { getDestination, KMH_PER_MPS, SECOND_MS, type TrackPoint } from '@flight-logger/core';

import { DEFAULT_START_MS, DEFAULT_TAKEOFF, type SimulatedPosition } from './defaults';

interface StraightTrackOptions {
  start?: SimulatedPosition;
  startMs?: number;
  durationMs: number;
  speedKmh: number;
  bearingDeg?: number;
  climbMps?: number;
}

/** Creates a noise-free 1 Hz track at constant velocity, including both ends of the duration. */
export function createStraightTrack({
  start = DEFAULT_TAKEOFF,
  startMs = DEFAULT_START_MS,
  durationMs,
  speedKmh,
  bearingDeg = 0,
  climbMps = 0,
}: StraightTrackOptions): TrackPoint[] {
  return Array.from({ length: Math.floor(durationMs / SECOND_MS) + 1 }, (_, elapsedSeconds) => ({
    timeMs: startMs + elapsedSeconds * SECOND_MS,
    ...getDestination(start, (speedKmh / KMH_PER_MPS) * elapsedSeconds, bearingDeg),
    gpsAltM: start.altM + climbMps * elapsedSeconds,
  }));
}

/** Joins straight legs into one noise-free 1 Hz track; each starts where the previous one ends. */
export function createTrackFromLegs(
  legs: Omit<StraightTrackOptions, 'start' | 'startMs'>[],
): TrackPoint[] {
  let points = createStraightTrack({ durationMs: 0, speedKmh: 0 });
  for (const leg of legs) {
    const { timeMs, lat, lon, gpsAltM } = points[points.length - 1];
    const start = { lat, lon, altM: gpsAltM };
    points = points.concat(createStraightTrack({ ...leg, start, startMs: timeMs }).slice(1));
  }
  return points;
}
