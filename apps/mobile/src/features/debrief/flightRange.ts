import {
  MIN_FLIGHT_DURATION_MS,
  SECOND_MS,
  type TimeRange,
  type TrackPoint,
} from '@flight-logger/core';

import { findFixIndex } from './chartData';
import type { FixRange } from './chartTrack';

const STEP_MS = 5 * SECOND_MS;

export type Boundary = keyof FixRange;

/** Returns the index of the first fix at or after timeMs, or the last index if there is none. */
function findNextFixIndex(points: TrackPoint[], timeMs: number): number {
  const index = findFixIndex(points, timeMs);
  return points[index].timeMs >= timeMs ? index : Math.min(points.length - 1, index + 1);
}

export function findFixRange(points: TrackPoint[], { startMs, endMs }: TimeRange): FixRange {
  return { startIndex: findNextFixIndex(points, startMs), endIndex: findFixIndex(points, endMs) };
}

export function findNearestBoundary(
  points: TrackPoint[],
  range: FixRange,
  fixIndex: number,
): Boundary {
  const middleMs = (points[range.startIndex].timeMs + points[range.endIndex].timeMs) / 2;
  return points[fixIndex].timeMs < middleMs ? 'startIndex' : 'endIndex';
}

/** Moves a boundary towards fixIndex, as far as leaves MIN_FLIGHT_DURATION_MS to the other one. */
export function moveBoundary(
  points: TrackPoint[],
  range: FixRange,
  boundary: Boundary,
  fixIndex: number,
): FixRange {
  if (boundary === 'startIndex') {
    const latestMs = points[range.endIndex].timeMs - MIN_FLIGHT_DURATION_MS;
    return { ...range, startIndex: Math.min(fixIndex, findFixIndex(points, latestMs)) };
  }
  const earliestMs = points[range.startIndex].timeMs + MIN_FLIGHT_DURATION_MS;
  return { ...range, endIndex: Math.max(fixIndex, findNextFixIndex(points, earliestMs)) };
}

/** Returns the nearest fix at least STEP_MS earlier or later, or else that end of the track. */
export function stepFixIndex(
  points: TrackPoint[],
  fixIndex: number,
  direction: 'earlier' | 'later',
): number {
  const { timeMs } = points[fixIndex];
  return direction === 'earlier'
    ? findFixIndex(points, timeMs - STEP_MS)
    : findNextFixIndex(points, timeMs + STEP_MS);
}
