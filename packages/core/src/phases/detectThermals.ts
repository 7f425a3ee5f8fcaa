import { CirclingDetector } from '../instruments/circlingDetector';
import { GroundVelocityEstimator, type GroundVelocity } from '../instruments/groundVelocity';
import { fitWind, type Wind } from '../instruments/windFit';
import type { TimeRange, TrackPoint } from '../track';

// A pilot who circles again this soon has recentred in the same thermal.
const MAX_RECENTRING_DURATION_MS = 30_000;
// A smaller gain is within the error of GPS altitude.
const MIN_THERMAL_GAIN_M = 10;

/** Indices of fixes; both ends are included. */
export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

interface Thermal extends IndexRange {
  wind: Wind | undefined;
}

function detectCirclingRanges(velocities: readonly (GroundVelocity | undefined)[]): TimeRange[] {
  const detector = new CirclingDetector();
  const ranges: TimeRange[] = [];
  for (const velocity of velocities) {
    if (velocity) {
      detector.addVelocity(velocity);
    }
    const { circlingRange } = detector;
    if (!circlingRange) {
      continue;
    }
    const lastRange = ranges.at(-1);
    if (lastRange && circlingRange.startMs - lastRange.endMs <= MAX_RECENTRING_DURATION_MS) {
      lastRange.endMs = circlingRange.endMs;
    } else {
      ranges.push({ ...circlingRange });
    }
  }
  return ranges;
}

/** Returns the circling phases with a net climb, in time order. */
export function detectThermals(points: readonly TrackPoint[]): Thermal[] {
  const velocityEstimator = new GroundVelocityEstimator();
  const velocities = points.map((point) => velocityEstimator.addFix(point));
  const thermals: Thermal[] = [];
  let endIndex = 0;
  for (const range of detectCirclingRanges(velocities)) {
    const startIndex = findIndexAtTime(points, range.startMs, endIndex);
    endIndex = findIndexAtTime(points, range.endMs, startIndex);
    if (points[endIndex].gpsAltM - points[startIndex].gpsAltM >= MIN_THERMAL_GAIN_M) {
      const circlingVelocities = velocities
        .slice(startIndex + 1, endIndex + 1)
        .filter((velocity) => velocity !== undefined);
      thermals.push({ startIndex, endIndex, wind: fitWind(circlingVelocities) });
    }
  }
  return thermals;
}

/** timeMs must be the time of a fix at or after fromIndex. */
function findIndexAtTime(points: readonly TrackPoint[], timeMs: number, fromIndex: number): number {
  let index = fromIndex;
  while (points[index].timeMs < timeMs) {
    index++;
  }
  return index;
}
