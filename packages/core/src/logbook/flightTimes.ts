import type { TimeRange } from '../track';

export function getFlightTimeRange(flight: { startAt: string; endAt: string }): TimeRange {
  return { startMs: Date.parse(flight.startAt), endMs: Date.parse(flight.endAt) };
}
