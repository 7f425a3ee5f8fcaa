import {
  clampNumber,
  DAY_MS,
  FORECAST_DAY_COUNT,
  formatForecastTime,
  getLocalDate,
  getTimeZone,
  type CompassPoint,
  type ForecastHour,
  type ForecastProvider,
} from '@flight-logger/core';

// A thermic day from 10:00 to 16:00. Earlier and later hours repeat the first and the last.
const FIRST_HOUR = 10;
const WIND_DIRECTIONS: CompassPoint[] = ['E', 'SE', 'SW', 'W', 'W', 'W', 'NW'];
const WIND_SPEEDS_KMH = [4, 6, 9, 12, 14, 18, 22];
const GUST_SPEEDS_KMH = [8, 10, 15, 19, 22, 29, 36];
const CLOUD_PERCENTAGES = [10, 15, 30, 40, 45, 60, 75];
const RAIN_PERCENTAGES = [0, 0, 0, 5, 10, 20, 40];

function createDay(date: string): ForecastHour[] {
  return Array.from({ length: 24 }, (_, hour) => {
    const index = clampNumber(hour - FIRST_HOUR, 0, WIND_DIRECTIONS.length - 1);
    return {
      time: `${date} ${String(hour).padStart(2, '0')}:00`,
      wind_kph: WIND_SPEEDS_KMH[index],
      wind_dir: WIND_DIRECTIONS[index],
      gust_kph: GUST_SPEEDS_KMH[index],
      cloud: CLOUD_PERCENTAGES[index],
      chance_of_rain: RAIN_PERCENTAGES[index],
    };
  });
}

/** Returns the same weather for every place and day. */
export const fakeForecastProvider: ForecastProvider = {
  async getForecast(lat, lon) {
    const timeZone = getTimeZone({ lat, lon });
    const todayMs = Date.parse(formatForecastTime(Date.now(), timeZone).slice(0, 10));
    const dates = Array.from({ length: FORECAST_DAY_COUNT + 1 }, (_, dayOffset) =>
      getLocalDate(todayMs + dayOffset * DAY_MS, 0),
    );
    const attribution = { text: 'Sample data, not a real forecast' };
    return { timeZone, attribution, hours: dates.flatMap(createDay) };
  },
};
