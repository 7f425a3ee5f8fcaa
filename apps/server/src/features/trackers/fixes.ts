import {
  createStep,
  getGreatCircleDistanceM,
  HOUR_MS,
  MAX_PLAUSIBLE_SPEED_KMH,
  MINUTE_MS,
  type TrackPoint,
  type TrackStep,
} from '@flight-logger/core';

import type { StoredFix } from './tables';

/** A tracker that is silent for this long has been switched off, which ends its track. */
export const TRACK_TIMEOUT_MS = 2 * HOUR_MS;
/** GPS altitude and terrain data together can be this wrong on a mountainside. */
export const MAX_GROUND_HEIGHT_M = 100;
/** A satellite tracker may send only two fixes between the landing and the drive home. */
export const STOP_MIN_DURATION_MS = 4 * MINUTE_MS;
const STOP_MAX_DISTANCE_M = 100;
const STOP_MAX_ALTITUDE_CHANGE_M = 30;
// Over a longer step, the straight line says nothing about the current speed.
const MAX_SPEED_STEP_MS = 15 * MINUTE_MS;
// Satellite trackers send a fix about every 2 min at best.
const SPARSE_STEP_MIN_DURATION_MS = 1.5 * MINUTE_MS;

export type Fix = Pick<StoredFix, 't' | 'lat' | 'lon' | 'altM' | 'heightAboveGroundM'>;

export function getElapsedMs(from: { t: string }, to: { t: string }): number {
  return Date.parse(to.t) - Date.parse(from.t);
}

/** A fix with no altitude takes the last known one. */
export function convertToTrackPoints(fixes: Fix[]): TrackPoint[] {
  let gpsAltM = fixes.find(({ altM }) => altM !== null)?.altM ?? 0;
  return fixes.map(({ t, lat, lon, altM }) => {
    gpsAltM = altM ?? gpsAltM;
    return { timeMs: Date.parse(t), lat, lon, gpsAltM };
  });
}

function findLastStep(fixes: Fix[]): TrackStep | undefined {
  const [from, to] = convertToTrackPoints(fixes.slice(-2));
  return fixes.length >= 2 ? createStep(from, to) : undefined;
}

/** Returns the last step of fixes, if it is as long as a satellite tracker's interval. */
export function findLastSparseStep(fixes: Fix[]): TrackStep | undefined {
  const step = findLastStep(fixes);
  return step && step.durationMs >= SPARSE_STEP_MIN_DURATION_MS ? step : undefined;
}

/** Returns the speed over the last step of fixes, or null if it is unknown. */
export function deriveSpeedKmh(fixes: Fix[]): number | null {
  const step = findLastStep(fixes);
  if (!step || step.durationMs > MAX_SPEED_STEP_MS || step.speedKmh > MAX_PLAUSIBLE_SPEED_KMH) {
    return null;
  }
  return step.speedKmh;
}

export function isAtGroundLevel({ heightAboveGroundM }: Fix): boolean {
  return heightAboveGroundM !== null && Math.abs(heightAboveGroundM) <= MAX_GROUND_HEIGHT_M;
}

/** Allows for GPS noise, and for packing up at the edge of the field. */
export function isSamePosition(from: Fix, to: Fix): boolean {
  const altitudeChangeM = from.altM === null || to.altM === null ? 0 : to.altM - from.altM;
  return (
    getGreatCircleDistanceM(from, to) <= STOP_MAX_DISTANCE_M &&
    Math.abs(altitudeChangeM) <= STOP_MAX_ALTITUDE_CHANGE_M
  );
}
