import type { CompassPoint } from '../geo';
import { DAY_MS, getLocalDate, HOUR_MS } from '../time';
import { formatForecastTime, type Forecast, type ForecastHour } from './forecast';

export const FORECAST_DAY_COUNT = 3;
const FIRST_TIME_OF_DAY = '06:00';
const LAST_TIME_OF_DAY = '21:00';

export interface ForecastDay {
  date: string;
  /** 0 is today at the site. */
  dayOffset: number;
  hours: ForecastHour[];
}

export function getTimeOfDay(hour: ForecastHour): string {
  return hour.time.slice(11);
}

/** Returns the next days' hours from 06:00 to 21:00, without those that are over. */
export function getForecastDays({ hours, timeZone }: Forecast, nowMs: number): ForecastDay[] {
  const todayMs = Date.parse(formatForecastTime(nowMs, timeZone).slice(0, 10));
  const expiredTime = formatForecastTime(nowMs - HOUR_MS, timeZone);
  const days: ForecastDay[] = [];
  for (let dayOffset = 0; dayOffset <= FORECAST_DAY_COUNT; dayOffset++) {
    const date = getLocalDate(todayMs + dayOffset * DAY_MS, 0);
    const dayHours = hours.filter(
      ({ time }) =>
        time > expiredTime &&
        time >= `${date} ${FIRST_TIME_OF_DAY}` &&
        time <= `${date} ${LAST_TIME_OF_DAY}`,
    );
    days.push({ date, dayOffset, hours: dayHours });
  }
  return days.filter((day) => day.hours.length > 0).slice(0, FORECAST_DAY_COUNT);
}

export function hasMatchingWind(hour: ForecastHour, windDirs: readonly CompassPoint[]): boolean {
  return hour.wind_dir !== null && windDirs.includes(hour.wind_dir);
}

/** Returns the first and last time of day of each run of hours whose wind direction matches. */
export function getMatchingPeriods(
  hours: readonly ForecastHour[],
  windDirs: readonly CompassPoint[],
): { start: string; end: string }[] {
  const periods: { start: string; end: string }[] = [];
  let isInPeriod = false;
  for (const hour of hours) {
    const isMatch = hasMatchingWind(hour, windDirs);
    if (isMatch && isInPeriod) {
      periods[periods.length - 1].end = getTimeOfDay(hour);
    } else if (isMatch) {
      periods.push({ start: getTimeOfDay(hour), end: getTimeOfDay(hour) });
    }
    isInPeriod = isMatch;
  }
  return periods;
}
