import {
  FORECAST_DAY_COUNT,
  formatForecastTime,
  getCompassPoint,
  KMH_PER_MPS,
  SECOND_MS,
  SPEED_UNITS,
  type Forecast,
  type ForecastHour,
  type ForecastProvider,
} from '@flight-logger/core';
import { z } from 'zod';

import { readResponseText } from '../../http/readResponseText';

const DEFAULT_TIMEOUT_MS = 6000;
const MAX_RESPONSE_BYTES = 1024 * 1024;
const ATTRIBUTION = { text: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' };

const speedUnitSchema = z.enum(['km/h', 'm/s', 'mp/h', 'kn']).default('km/h');
type SpeedUnit = z.infer<typeof speedUnitSchema>;
const KMH_BY_UNIT: Record<SpeedUnit, number> = {
  'km/h': 1,
  'm/s': KMH_PER_MPS,
  'mp/h': SPEED_UNITS.mph.size,
  kn: SPEED_UNITS.kt.size,
};

const valuesSchema = z.array(z.number().nullable()).default([]);
const variablesSchema = z.object({
  wind_speed_10m: valuesSchema,
  wind_direction_10m: valuesSchema,
  wind_gusts_10m: valuesSchema,
  cloud_cover: valuesSchema,
  precipitation_probability: valuesSchema,
});

const responseSchema = z.object({
  timezone: z.string(),
  utc_offset_seconds: z.number(),
  hourly_units: z.object({ wind_speed_10m: speedUnitSchema, wind_gusts_10m: speedUnitSchema }),
  hourly: variablesSchema.extend({ time: z.array(z.iso.datetime({ local: true })) }),
});

function convertToKmh(speed: number | null | undefined, unit: SpeedUnit): number | null {
  return typeof speed === 'number' ? Number((speed * KMH_BY_UNIT[unit]).toFixed(1)) : null;
}

function parseResponse(json: unknown): Forecast {
  const { timezone, utc_offset_seconds, hourly, hourly_units } = responseSchema.parse(json);
  const hours = hourly.time.map((label, index): ForecastHour => {
    // Every label uses the UTC offset of the request's time, even after daylight saving changes it.
    const timeMs = Date.parse(`${label}Z`) - utc_offset_seconds * SECOND_MS;
    const directionDeg = hourly.wind_direction_10m.at(index);
    return {
      time: formatForecastTime(timeMs, timezone),
      wind_kph: convertToKmh(hourly.wind_speed_10m.at(index), hourly_units.wind_speed_10m),
      wind_dir: typeof directionDeg === 'number' ? getCompassPoint(directionDeg) : null,
      gust_kph: convertToKmh(hourly.wind_gusts_10m.at(index), hourly_units.wind_gusts_10m),
      cloud: hourly.cloud_cover.at(index) ?? null,
      chance_of_rain: hourly.precipitation_probability.at(index) ?? null,
    };
  });
  if (hours.every((hour) => hour.wind_kph === null)) {
    throw new Error('The Open-Meteo response has no value for wind_speed_10m');
  }
  return { timeZone: timezone, attribution: ATTRIBUTION, hours };
}

/** forecastUrl is the /v1/forecast endpoint, with any apikey parameter. */
export function createOpenMeteoProvider(
  forecastUrl: string | undefined,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): ForecastProvider {
  return {
    async getForecast(lat, lon) {
      if (!forecastUrl) {
        throw new Error('FORECAST_URL is not set');
      }
      const url = new URL(forecastUrl);
      url.searchParams.set('latitude', lat.toFixed(4));
      url.searchParams.set('longitude', lon.toFixed(4));
      url.searchParams.set('hourly', Object.keys(variablesSchema.shape).join(','));
      url.searchParams.set('timezone', 'auto');
      // In the evening, the days shown start with tomorrow.
      url.searchParams.set('forecast_days', String(FORECAST_DAY_COUNT + 1));
      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      const body = await readResponseText(response, MAX_RESPONSE_BYTES);
      if (body === undefined) {
        throw new Error(`Open-Meteo's response exceeds ${MAX_RESPONSE_BYTES} bytes`);
      }
      if (!response.ok) {
        throw new Error(`Open-Meteo returned status ${response.status}: ${body.slice(0, 200)}`);
      }
      return parseResponse(JSON.parse(body));
    },
  };
}
