import type { CompassPoint } from '../geo';
import { formatLocalTime, getLocalDate, getUtcOffsetMinutes } from '../time';

/** A value is null where the weather model has none. */
export interface ForecastHour {
  /** The site's local time, as YYYY-MM-DD HH:MM. */
  time: string;
  wind_kph: number | null;
  /** Where the wind comes from. */
  wind_dir: CompassPoint | null;
  /** The maximum of the preceding hour. */
  gust_kph: number | null;
  /** In percent. */
  cloud: number | null;
  /** In percent, for the preceding hour. */
  chance_of_rain: number | null;
}

export interface Forecast {
  /** The IANA time zone of the hours. */
  timeZone: string;
  attribution: { text: string; url?: string };
  hours: ForecastHour[];
}

export interface ForecastProvider {
  /** Rejects if no forecast is available. */
  getForecast(lat: number, lon: number): Promise<Forecast>;
}

/** Formats an instant as ForecastHour.time, with the UTC offset in force at that instant. */
export function formatForecastTime(timeMs: number, timeZone: string): string {
  const utcOffsetMinutes = getUtcOffsetMinutes(timeMs, timeZone);
  return `${getLocalDate(timeMs, utcOffsetMinutes)} ${formatLocalTime(timeMs, utcOffsetMinutes)}`;
}
