import { formatNumber } from '../units';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats to the nearest minute: "47 min", "3 h 47". */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  if (minuteCount < 60) {
    return `${minuteCount} min`;
  }
  return `${formatNumber(Math.floor(minuteCount / 60))} h ${padTwoDigits(minuteCount % 60)}`;
}

/** Formats whole elapsed seconds: "1:12:40". */
export function formatElapsedTime(durationMs: number): string {
  const secondCount = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const minuteCount = Math.floor(secondCount / 60);
  const hourCount = Math.floor(minuteCount / 60);
  return `${hourCount}:${padTwoDigits(minuteCount % 60)}:${padTwoDigits(secondCount % 60)}`;
}

/** Formats "8 s ago", "14 min ago", "3 h 05 ago" or "2 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) {
    return `${Math.max(0, Math.floor(ageMs / SECOND_MS))} s ago`;
  }
  if (ageMs < 2 * DAY_MS) {
    return `${formatDuration(ageMs)} ago`;
  }
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}
