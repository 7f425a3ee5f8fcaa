import type { Flight } from '@flight-logger/contract';
import {
  formatInstant,
  getFlightTimeRange,
  isOverlapping,
  MINUTE_MS,
  type TimeRange,
} from '@flight-logger/core';

const MAX_START_DIFFERENCE_MS = MINUTE_MS;

/**
 * Returns the flight that a segment of a file repeats: one with the same start, or the same part of
 * the same file under corrected times. A tracker's sparse track never blocks a better one.
 */
export function findDuplicate(
  flights: readonly Flight[],
  timeRange: TimeRange,
  trackSha256: string | null,
): Flight | undefined {
  const earliestAt = formatInstant(timeRange.startMs - MAX_START_DIFFERENCE_MS);
  const latestAt = formatInstant(timeRange.startMs + MAX_START_DIFFERENCE_MS);
  return flights.find((flight) => {
    if (trackSha256 !== null && flight.trackSha256 === trackSha256) {
      return isOverlapping(getFlightTimeRange(flight), timeRange);
    }
    return (
      flight.source !== 'tracker' && flight.startAt >= earliestAt && flight.startAt <= latestAt
    );
  });
}
