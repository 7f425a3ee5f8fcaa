import lookUpTimeZone from '@photostructure/tz-lookup';

import type { LatLon } from '../geo';
import { MINUTE_MS } from './durations';

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatterByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Returns the IANA time zone of a position. The lookup is approximate near borders. */
export function getTimeZone(position: LatLon): string {
  return lookUpTimeZone(position.lat, position.lon);
}

export function getUtcOffsetMinutes(timeMs: number, timeZone: string): number {
  const localText = getFormatter(timeZone).format(timeMs);
  const [month, day, year, hour, minute] = localText.split(/\D+/).filter(Boolean).map(Number);
  // With hour12 off, en-US writes the hour after midnight as 24.
  const localTimeMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return localTimeMs / MINUTE_MS - Math.floor(timeMs / MINUTE_MS);
}

/** Formats an instant as ISO 8601 in UTC, the form in which entities and messages carry it. */
export function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Returns the calendar date, YYYY-MM-DD, of an instant at a UTC offset. */
export function getLocalDate(timeMs: number, utcOffsetMinutes: number): string {
  return formatInstant(timeMs + utcOffsetMinutes * MINUTE_MS).slice(0, 10);
}

/** Formats the time of day, HH:MM, of an instant at a UTC offset. */
export function formatLocalTime(timeMs: number, utcOffsetMinutes: number): string {
  return formatInstant(timeMs + utcOffsetMinutes * MINUTE_MS).slice(11, 16);
}
