import { expect, test } from 'vitest';

import { createOpenMeteoProvider } from '../../apps/server/src/features/forecast/openMeteo';
import { readSampleText } from '../../dev/sampleData';
import { startForecastServer } from '../support/forecastServer';

const upstream = await startForecastServer();

function replayResponse(fileName, status = 200) {
  upstream.response = {
    status,
    body: readSampleText(`formats/weather/${fileName}`),
  };
  return createOpenMeteoProvider(upstream.url).getForecast(46, 7);
}

test('reads every variable of an hour', async () => {
  const { hours } = await replayResponse('forecast-all-variables.json');

  expect(hours[0]).toEqual({
    time: '2026-10-03 00:00',
    wind_kph: 9,
    wind_dir: 'SE',
    gust_kph: 14.8,
    cloud: 1,
    chance_of_rain: 0,
  });
});

test('skips the hour that daylight saving removes', async () => {
  const { hours } = await replayResponse('forecast-8-days-dst.json');

  const times = hours.map(({ time }) => time).filter((time) => time.startsWith('2026-03-08'));

  expect(times.slice(1, 3)).toEqual(['2026-03-08 01:00', '2026-03-08 03:00']);
});

test('converts miles per hour', async () => {
  const { hours } = await replayResponse('forecast-8-days-dst.json');

  expect(hours.at(-1)).toMatchObject({ wind_kph: 15.6, gust_kph: 36.7 });
});

test.each([
  ['error-400.json', 400, 'status 400'],
  ['error-429.json', 429, 'limit exceeded'],
  ['forecast-null-values.json', 200, 'no value for wind_speed_10m'],
  ['forecast-pressure-levels.json', 200, 'no value for wind_speed_10m'],
])('rejects %s', async (fileName, status, expectedMessage) => {
  await expect(replayResponse(fileName, status)).rejects.toThrow(expectedMessage);
});
