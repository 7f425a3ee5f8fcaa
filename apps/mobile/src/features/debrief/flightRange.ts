import {
  MIN_FLIGHT_DURATION_MS,
  SECOND_MS,
  type IndexRange,
  type TimeRange,
} from '@flight-logger/core';

import { findFixIndex } from '../replay/playback';

const STEP_MS = 5 * SECOND_MS;

export type Boundary = keyof IndexRange;

/** Returns the index of the first fix at or after timeMs, or the last index if there is none. */
function findNextFixIndex(timesMs: number[], timeMs: number): number {
  const index = findFixIndex(timesMs, timeMs);
  return timesMs[index] >= timeMs ? index : Math.min(timesMs.length - 1, index + 1);
}

export function findFixRange(timesMs: number[], { startMs, endMs }: TimeRange): IndexRange {
  return { startIndex: findNextFixIndex(timesMs, startMs), endIndex: findFixIndex(timesMs, endMs) };
}

export function findNearestBoundary(
  timesMs: number[],
  range: IndexRange,
  fixIndex: number,
): Boundary {
  const middleMs = (timesMs[range.startIndex] + timesMs[range.endIndex]) / 2;
  return timesMs[fixIndex] < middleMs ? 'startIndex' : 'endIndex';
}

/** Moves a boundary towards fixIndex, as far as leaves MIN_FLIGHT_DURATION_MS to the other one. */
export function moveBoundary(
  timesMs: number[],
  range: IndexRange,
  boundary: Boundary,
  fixIndex: number,
): IndexRange {
  if (boundary === 'startIndex') {
    const latestMs = timesMs[range.endIndex] - MIN_FLIGHT_DURATION_MS;
    return { ...range, startIndex: Math.min(fixIndex, findFixIndex(timesMs, latestMs)) };
  }
  const earliestMs = timesMs[range.startIndex] + MIN_FLIGHT_DURATION_MS;
  return { ...range, endIndex: Math.max(fixIndex, findNextFixIndex(timesMs, earliestMs)) };
}

/** Returns the nearest fix at least STEP_MS earlier or later, or else that end of the track. */
export function stepFixIndex(
  timesMs: number[],
  fixIndex: number,
  direction: 'earlier' | 'later',
): number {
  const timeMs = timesMs[fixIndex];
  return direction === 'earlier'
    ? findFixIndex(timesMs, timeMs - STEP_MS)
    : findNextFixIndex(timesMs, timeMs + STEP_MS);
}
