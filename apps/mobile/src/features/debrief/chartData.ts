import { MINUTE_MS, type TimeRange, type TrackPoint } from '@flight-logger/core';

// Two values per bucket give about one value per point of a phone's width.
const BUCKET_COUNT = 180;
const MAX_VALUE_INTERVAL_COUNT = 4;
const MAX_TIME_INTERVAL_COUNT = 5;
const TIME_INTERVALS_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720];

export interface ValueAxis {
  min: number;
  max: number;
  interval: number;
}

export function getTrackTimeRange(points: readonly TrackPoint[]): TimeRange {
  return { startMs: points[0].timeMs, endMs: points[points.length - 1].timeMs };
}

/** Returns the position of a fix on the time axis, from 0 to 1. */
export function getTimeFraction(points: readonly TrackPoint[], fixIndex: number): number {
  const { startMs, endMs } = getTrackTimeRange(points);
  return (points[fixIndex].timeMs - startMs) / (endMs - startMs);
}

/** Returns the index of the last fix at or before timeMs, or 0 if there is none. */
export function findFixIndex(points: readonly TrackPoint[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (points[middleIndex].timeMs <= timeMs) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

/** Returns, in order, the indices of both ends and of each bucket's lowest and highest value. */
export function selectPeakIndices(values: readonly number[]): number[] {
  const bucketSize = Math.ceil(values.length / BUCKET_COUNT);
  const indices = new Set([0]);
  for (let startIndex = 0; startIndex < values.length; startIndex += bucketSize) {
    const endIndex = Math.min(values.length, startIndex + bucketSize);
    let minIndex = startIndex;
    let maxIndex = startIndex;
    for (let index = startIndex + 1; index < endIndex; index++) {
      minIndex = values[index] < values[minIndex] ? index : minIndex;
      maxIndex = values[index] > values[maxIndex] ? index : maxIndex;
    }
    indices.add(Math.min(minIndex, maxIndex)).add(Math.max(minIndex, maxIndex));
  }
  return [...indices.add(values.length - 1)];
}

/** Returns an axis that contains the values, with ticks at round whole numbers. */
export function createValueAxis(values: readonly number[]): ValueAxis {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const minInterval = Math.max(1, (maxValue - minValue) / MAX_VALUE_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const factor = [1, 2, 5].find((candidate) => candidate * magnitude >= minInterval) ?? 10;
  const interval = factor * magnitude;
  const min = Math.floor(minValue / interval) * interval;
  const max = Math.max(min + interval, Math.ceil(maxValue / interval) * interval);
  return { min, max, interval };
}

/** Returns the instants within timeRange that are round local times. */
export function getTimeTicksMs({ startMs, endMs }: TimeRange, utcOffsetMinutes: number): number[] {
  const minMinutes = (endMs - startMs) / MINUTE_MS / MAX_TIME_INTERVAL_COUNT;
  const intervalMinutes = TIME_INTERVALS_MINUTES.find((minutes) => minutes >= minMinutes);
  const intervalMs = (intervalMinutes ?? minMinutes) * MINUTE_MS;
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const firstTickMs = Math.ceil((startMs + offsetMs) / intervalMs) * intervalMs - offsetMs;
  const ticksMs: number[] = [];
  for (let tickMs = firstTickMs; tickMs <= endMs; tickMs += intervalMs) {
    ticksMs.push(tickMs);
  }
  return ticksMs;
}
