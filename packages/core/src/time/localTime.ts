import lookUpTimeZone from '@photostructure/tz-lookup';

import type { LatLon } from '../geo';
import { MINUTE_MS } from './durations';

// Hermes throws for a name that the phone's system does not list: iOS may list India only under its
// former name, and an older system lacks the names added since. Each fallback has the same time.
const FALLBACK_BY_TIME_ZONE = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Argentina/Rio_Gallegos'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Punta_Arenas', 'America/Argentina/Rio_Gallegos'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Qostanay', 'Asia/Almaty'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);
// The zones at sea, which iOS does not list. The number is in hours west of Greenwich.
const NAUTICAL_TIME_ZONE = /^Etc\/(?:GMT|UTC)([+-]\d+)?$/;
const MINUTES_PER_HOUR = 60;

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch (error) {
    const fallbackTimeZone = FALLBACK_BY_TIME_ZONE.get(timeZone);
    if (!fallbackTimeZone) {
      throw error;
    }
    return createFormatter(fallbackTimeZone);
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = formatterByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the IANA time zone of a position. The lookup is approximate near borders. */
export function getTimeZone(position: LatLon): string {
  return lookUpTimeZone(position.lat, position.lon);
}

export function getUtcOffsetMinutes(timeMs: number, timeZone: string): number {
  const nauticalMatch = NAUTICAL_TIME_ZONE.exec(timeZone);
  if (nauticalMatch) {
    const [, hoursWest] = nauticalMatch;
    return hoursWest ? -Number(hoursWest) * MINUTES_PER_HOUR : 0;
  }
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
