import type { Flight } from '@flight-logger/contract';
import { formatLocalTime, getLocalDate } from '@flight-logger/core';

import { formatDate } from '../../ui/dates';

/** Formats "2 May 2026, 13:00", in the takeoff's time zone. */
export function formatFlightStart({
  startAt,
  utcOffsetMinutes,
}: Pick<Flight, 'startAt' | 'utcOffsetMinutes'>): string {
  const startMs = Date.parse(startAt);
  const date = formatDate(getLocalDate(startMs, utcOffsetMinutes), 'date');
  return `${date}, ${formatLocalTime(startMs, utcOffsetMinutes)}`;
}
