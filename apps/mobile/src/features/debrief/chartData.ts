import { MINUTE_MS, type TimeRange } from '@flight-logger/core';

// Two values per bucket give about one value per point of a phone's width.
const BUCKET_COUNT = 180;
const MAX_INTERVAL_COUNT = 5;
const AXIS_PADDING_SHARE = 0.04;
// Gives a constant series an axis with a length and a tick.
const MIN_AXIS_PADDING = 0.5;
const TIME_INTERVALS_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720];

interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

export function getTrackTimeRange(timesMs: readonly number[]): TimeRange {
  return { startMs: timesMs[0], endMs: timesMs[timesMs.length - 1] };
}

/** Returns the position of a fix on the time axis, from 0 to 1. */
export function getTimeFraction(timesMs: readonly number[], fixIndex: number): number {
  const { startMs, endMs } = getTrackTimeRange(timesMs);
  return (timesMs[fixIndex] - startMs) / (endMs - startMs);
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

function getMultiples(interval: number, min: number, max: number): number[] {
  const firstFactor = Math.ceil(min / interval);
  const count = Math.floor(max / interval) - firstFactor + 1;
  return Array.from({ length: count }, (_, index) => (firstFactor + index) * interval);
}

/** Returns an axis that closely contains the values, with ticks at round whole numbers. */
export function createValueAxis(values: readonly number[]): ValueAxis {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const padding = Math.max(MIN_AXIS_PADDING, (maxValue - minValue) * AXIS_PADDING_SHARE);
  const min = minValue - padding;
  const max = maxValue + padding;
  const minInterval = Math.max(1, (maxValue - minValue) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const factor = [1, 2, 5].find((candidate) => candidate * magnitude >= minInterval) ?? 10;
  return { min, max, ticks: getMultiples(factor * magnitude, min, max) };
}

/** Returns the instants within timeRange that are round local times. */
export function getTimeTicksMs({ startMs, endMs }: TimeRange, utcOffsetMinutes: number): number[] {
  const minMinutes = (endMs - startMs) / MINUTE_MS / MAX_INTERVAL_COUNT;
  const intervalMinutes = TIME_INTERVALS_MINUTES.find((minutes) => minutes >= minMinutes);
  const intervalMs = (intervalMinutes ?? minMinutes) * MINUTE_MS;
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const localTicksMs = getMultiples(intervalMs, startMs + offsetMs, endMs + offsetMs);
  return localTicksMs.map((localTickMs) => localTickMs - offsetMs);
}
