import { clampNumber } from '../math';
import { SECOND_MS } from '../time';
import { getBaroChangeM, isPressureAltitudeReliable } from './pressureAltitude';
import { averageStepRates, removeSpikes, SMOOTHING_RADIUS_MS } from './smoothing';
import type { TrackPoint } from './trackPoint';
import { createStep } from './trackStep';

/** Smoothed values with the same indices as the points that they were computed from. */
export interface TrackSeries {
  /** Above mean sea level. */
  altitudesM: number[];
  speedsKmh: number[];
  climbRatesMps: number[];
}

// A wing's velocity rarely changes by more than these amounts from one fix to the next.
const MAX_SPEED_CHANGE_KMH = 25;
const MAX_CLIMB_CHANGE_MPS = 4;

function getStepRates(
  points: TrackPoint[],
  getRate: (from: TrackPoint, to: TrackPoint) => number,
): Float64Array {
  const stepRates = new Float64Array(Math.max(0, points.length - 1));
  for (let index = 1; index < points.length; index++) {
    stepRates[index - 1] = getRate(points[index - 1], points[index]);
  }
  return stepRates;
}

/** Takes the median of three close fixes, which removes noise without flattening a climb. */
function getAltitudesM(points: TrackPoint[]): number[] {
  return points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    const next = points[index + 1] ?? point;
    if (next.timeMs - previous.timeMs > 2 * SMOOTHING_RADIUS_MS) {
      return point.gpsAltM;
    }
    const lowerM = Math.min(previous.gpsAltM, next.gpsAltM);
    const upperM = Math.max(previous.gpsAltM, next.gpsAltM);
    return clampNumber(point.gpsAltM, lowerM, upperM);
  });
}

function getSpeedsKmh(points: TrackPoint[]): number[] {
  const stepSpeedsKmh = getStepRates(points, (from, to) => createStep(from, to).speedKmh);
  return averageStepRates(points, removeSpikes(stepSpeedsKmh, MAX_SPEED_CHANGE_KMH));
}

function getClimbRatesMps(points: TrackPoint[]): number[] {
  const canUsePressure = isPressureAltitudeReliable(points);
  const stepClimbRatesMps = getStepRates(points, (from, to) => {
    const baroChangeM = canUsePressure ? getBaroChangeM(from, to) : undefined;
    const changeM = baroChangeM ?? to.gpsAltM - from.gpsAltM;
    const durationMs = to.timeMs - from.timeMs;
    return durationMs > 0 ? (changeM * SECOND_MS) / durationMs : 0;
  });
  return averageStepRates(points, removeSpikes(stepClimbRatesMps, MAX_CLIMB_CHANGE_MPS));
}

/** Computes the values that statistics, charts, map colours and replay show for a filtered track. */
export function getTrackSeries(points: TrackPoint[]): TrackSeries {
  return {
    altitudesM: getAltitudesM(points),
    speedsKmh: getSpeedsKmh(points),
    climbRatesMps: getClimbRatesMps(points),
  };
}
