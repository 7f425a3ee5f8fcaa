import { getGreatCircleDistanceM } from '../geo';
import { findFreeDistance } from '../scoring';
import { getTrackDurationMs, sliceTrack } from './timeRange';
import type { TimeRange, TrackPoint } from './trackPoint';
import { getTrackSeries } from './trackSeries';
import { getSpeedKmh, isAltitudeJump, MAX_PLAUSIBLE_SPEED_KMH } from './trackStep';

/** Distances and altitudes are integers; speeds are rounded to 0.1. */
export interface FlightStats {
  distanceM: number;
  freeDistanceM: number;
  maxAltM: number;
  gainM: number;
  maxSpeedKmh: number;
  avgSpeedKmh: number;
  /** In metres per second, at least 0. */
  maxClimbMs: number;
  /** In metres per second, at most 0. */
  maxSinkMs: number;
}

function roundToTenth(value: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(value * 10) / 10 + 0;
}

// Math.max(...values) overflows the call stack on a long track.
function getMaximum(values: number[], lowerBound: number): number {
  return values.reduce((maximum, value) => (value > maximum ? value : maximum), lowerBound);
}

function getMinimum(values: number[], upperBound: number): number {
  return values.reduce((minimum, value) => (value < minimum ? value : minimum), upperBound);
}

/** Sums the steps, except for the jumps that remain where the filter re-anchored. */
function getTotalDistanceM(points: TrackPoint[]): number {
  let totalDistanceM = 0;
  for (let index = 1; index < points.length; index++) {
    const distanceM = getGreatCircleDistanceM(points[index - 1], points[index]);
    const durationMs = points[index].timeMs - points[index - 1].timeMs;
    if (getSpeedKmh(distanceM, durationMs) <= MAX_PLAUSIBLE_SPEED_KMH) {
      totalDistanceM += distanceM;
    }
  }
  return totalDistanceM;
}

/** Returns the greatest rise from any earlier low point. A jump in altitude is not a rise. */
function getGainM(points: TrackPoint[], altitudesM: number[]): number {
  let gainM = 0;
  let riseM = 0;
  for (let index = 1; index < points.length; index++) {
    if (!isAltitudeJump(points[index - 1], points[index])) {
      riseM = Math.max(0, riseM + altitudesM[index] - altitudesM[index - 1]);
      gainM = Math.max(gainM, riseM);
    }
  }
  return gainM;
}

/** Computes every statistic that needs no search, from the filtered points of one flight. */
export function measureTrack(flightPoints: TrackPoint[]): Omit<FlightStats, 'freeDistanceM'> {
  const { altitudesM, speedsKmh, climbRatesMps } = getTrackSeries(flightPoints);
  const distanceM = getTotalDistanceM(flightPoints);
  const avgSpeedKmh = getSpeedKmh(distanceM, getTrackDurationMs(flightPoints));
  return {
    distanceM: Math.round(distanceM),
    maxAltM: Math.round(getMaximum(altitudesM, altitudesM[0] ?? 0)),
    gainM: Math.round(getGainM(flightPoints, altitudesM)),
    maxSpeedKmh: roundToTenth(getMaximum(speedsKmh, avgSpeedKmh)),
    avgSpeedKmh: roundToTenth(avgSpeedKmh),
    maxClimbMs: roundToTenth(getMaximum(climbRatesMps, 0)),
    maxSinkMs: roundToTenth(getMinimum(climbRatesMps, 0)),
  };
}

/** Computes the statistics of a filtered track within timeRange; all 0 if it holds no point. */
export function analyzeFlight(points: TrackPoint[], timeRange: TimeRange): FlightStats {
  const flightPoints = sliceTrack(points, timeRange);
  return {
    ...measureTrack(flightPoints),
    freeDistanceM: Math.round(findFreeDistance(flightPoints).distanceM),
  };
}
