import { getGreatCircleDistanceM } from '../geo';
import { SECOND_MS } from '../time';
import { KMH_PER_MPS } from '../units';
import type { TrackPoint } from './trackPoint';

/** The straight movement between two fixes. */
export interface TrackStep {
  from: TrackPoint;
  to: TrackPoint;
  durationMs: number;
  speedKmh: number;
}

export const MAX_PLAUSIBLE_SPEED_KMH = 300;
// A spiral dive, the fastest way down, reaches about 25 m/s.
const MAX_PLAUSIBLE_VERTICAL_SPEED_MPS = 30;

export function getSpeedKmh(distanceM: number, durationMs: number): number {
  return durationMs > 0 ? (distanceM / durationMs) * SECOND_MS * KMH_PER_MPS : 0;
}

export function createStep(from: TrackPoint, to: TrackPoint): TrackStep {
  const durationMs = to.timeMs - from.timeMs;
  const speedKmh = getSpeedKmh(getGreatCircleDistanceM(from, to), durationMs);
  return { from, to, durationMs, speedKmh };
}

export function isPositionJump(from: TrackPoint, to: TrackPoint): boolean {
  return createStep(from, to).speedKmh > MAX_PLAUSIBLE_SPEED_KMH;
}

export function isAltitudeJump(from: TrackPoint, to: TrackPoint): boolean {
  const maxChangeM = (MAX_PLAUSIBLE_VERTICAL_SPEED_MPS * (to.timeMs - from.timeMs)) / SECOND_MS;
  return Math.abs(to.gpsAltM - from.gpsAltM) > maxChangeM;
}
