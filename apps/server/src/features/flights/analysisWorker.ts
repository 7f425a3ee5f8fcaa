import {
  filterTrack,
  formatIgc,
  IgcParseError,
  parseIgc,
  sliceTrack,
  summarizeFlight,
  type FlightSummary,
  type TimeRange,
  type TrackPoint,
} from '@flight-logger/core';

export interface TrackInput {
  bytes: Uint8Array;
  timeRange: TimeRange;
}

/** An error loses its class between threads, so an unusable track is returned, not thrown. */
export type TrackResult<Value> = { value: Value } | { errorMessage: string };

function processTrack<Value>(
  { bytes, timeRange }: TrackInput,
  processPoints: (flightPoints: TrackPoint[]) => Value,
): TrackResult<Value> {
  try {
    const { points } = parseIgc(new TextDecoder().decode(bytes));
    const flightPoints = sliceTrack(filterTrack(points), timeRange);
    return flightPoints.length > 0
      ? { value: processPoints(flightPoints) }
      : { errorMessage: 'The track has no fix between startAt and endAt' };
  } catch (error) {
    if (error instanceof IgcParseError) {
      return { errorMessage: error.message };
    }
    throw error;
  }
}

export function summarizeTrack(input: TrackInput): TrackResult<FlightSummary> {
  return processTrack(input, summarizeFlight);
}

export function trimTrack(input: TrackInput): TrackResult<string> {
  return processTrack(input, formatIgc);
}
