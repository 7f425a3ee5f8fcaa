import type { Flight } from '@flight-logger/contract';
import {
  formatInstant,
  getFlightTimeRange,
  isOverlapping,
  MINUTE_MS,
  type TimeRange,
} from '@flight-logger/core';

const MAX_START_DIFFERENCE_MS = MINUTE_MS;
// Two complete recordings of one flight end closer together than this.
const MAX_END_DIFFERENCE_MS = 5 * MINUTE_MS;

/**
 * Returns the flights that a segment of a file repeats: those with the same start, or the same part
 * of the same file under corrected times. A tracker's sparse track never blocks a better one.
 */
export function findDuplicates(
  flights: readonly Flight[],
  timeRange: TimeRange,
  trackSha256: string | null,
): Flight[] {
  const earliestAt = formatInstant(timeRange.startMs - MAX_START_DIFFERENCE_MS);
  const latestAt = formatInstant(timeRange.startMs + MAX_START_DIFFERENCE_MS);
  return flights.filter((flight) => {
    if (trackSha256 !== null && flight.trackSha256 === trackSha256) {
      return isOverlapping(getFlightTimeRange(flight), timeRange);
    }
    return (
      flight.source !== 'tracker' && flight.startAt >= earliestAt && flight.startAt <= latestAt
    );
  });
}

/** Whether a segment has a track that its duplicate lacks, wholly or because its recording ended early. */
export function isMoreComplete(
  timeRange: TimeRange,
  trackSha256: string | null,
  duplicate: Flight,
): boolean {
  if (trackSha256 === null || trackSha256 === duplicate.trackSha256) {
    return false;
  }
  return (
    duplicate.trackSha256 === null ||
    timeRange.endMs - Date.parse(duplicate.endAt) > MAX_END_DIFFERENCE_MS
  );
}
