import { MINUTE_MS } from '@flight-logger/core';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { startForecastServer } from '../../../../../test/support/forecastServer';
import { mutateText } from '../../../../../test/support/mutations';
import { createPilot, signInPilot } from '../../../../../test/support/pilots';
import { createSite } from '../../../../../test/support/sites';
import { createTestServer } from '../../../../../test/support/testServer';
import { createOpenMeteoProvider } from './openMeteo';
import { StoredForecastProvider } from './storedForecasts';
import { forecasts } from './tables';

// The clocks in Paris go forward between these two hours.
const BODY = JSON.stringify({
  timezone: 'Europe/Paris',
  utc_offset_seconds: 3600,
  hourly_units: { wind_speed_10m: 'km/h', wind_gusts_10m: 'km/h' },
  hourly: {
    time: ['2026-03-28T12:00', '2026-03-29T12:00'],
    wind_speed_10m: [14, null],
    wind_direction_10m: [230, null],
    wind_gusts_10m: [22.3, null],
    cloud_cover: [40, null],
    precipitation_probability: [10, null],
  },
});

const upstream = await startForecastServer();
const settings = { FORECAST_URL: `${upstream.url}?apikey=key` };
const server = await createTestServer({ settings });
const peer = await createTestServer({ settings, peer: server });
const provider = new StoredForecastProvider(server.context);
const pilot = await createPilot(server);
const path = `${(await createSite(pilot)).path}/forecast`;

beforeEach(async () => {
  upstream.response = { status: 200, body: BODY };
  upstream.requestUrls = [];
  server.clock.setTime(Date.now());
  await server.database.delete(forecasts);
});

test("returns a site's hours", async () => {
  const { body } = await pilot.client.get(path);

  expect(body.hours[0]).toEqual({
    time: '2026-03-28 12:00',
    wind_kph: 14,
    wind_dir: 'SW',
    gust_kph: 22.3,
    cloud: 40,
    chance_of_rain: 10,
  });
});

test('corrects the hours after a daylight-saving change', async () => {
  expect((await pilot.client.get(path)).body.hours[1].time).toBe('2026-03-29 13:00');
});

test('a missing value stays null', async () => {
  const { body } = await pilot.client.get(path);

  expect(body.hours[1]).toMatchObject({ wind_kph: null, wind_dir: null, gust_kph: null });
});

test("sends the configured key and the site's position", async () => {
  await pilot.client.get(path);

  expect(upstream.requestUrls[0]).toContain('?apikey=key&latitude=45.8531&longitude=6.2229&');
});

test('concurrent requests to two servers cause one upstream call', async () => {
  const clients = [pilot.client, (await signInPilot(peer, pilot)).client];

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => clients[index % 2].get(path)),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(20).fill(200));
  expect(upstream.requestUrls).toHaveLength(1);
});

test.each([
  [59, 1],
  [61, 2],
])('two requests %d minutes apart cause %d upstream calls', async (minutes, expectedCount) => {
  await provider.getForecast(46, 7);
  server.clock.advanceTime(minutes * MINUTE_MS);

  await provider.getForecast(46, 7);

  expect(upstream.requestUrls).toHaveLength(expectedCount);
});

test.each([
  { status: 429, body: '{"error":true}' },
  { status: 200, body: '<html>' },
  { status: 200, body: '{}' },
])('returns 503 for the upstream response $status $body', async (response) => {
  upstream.response = response;

  expect((await pilot.client.get(path)).status).toBe(503);
});

test('returns a forecast or 503 for a mutated upstream response', async () => {
  const property = fc.asyncProperty(mutateText(BODY), async (body) => {
    upstream.response = { status: 200, body };
    await server.database.delete(forecasts);

    expect([200, 503]).toContain((await pilot.client.get(path)).status);
  });

  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test('a failure is not retried at once', async () => {
  upstream.response = { status: 500, body: '' };
  await pilot.client.get(path);

  await pilot.client.get(path);

  expect(upstream.requestUrls).toHaveLength(1);
});

test('recovers a minute after a failure', async () => {
  upstream.response = { status: 500, body: '' };
  await pilot.client.get(path);
  upstream.response = { status: 200, body: BODY };

  server.clock.advanceTime(MINUTE_MS);

  expect((await pilot.client.get(path)).status).toBe(200);
});

test('rejects a response over 1 MiB', async () => {
  upstream.response = { status: 200, body: BODY.padEnd(1_048_577) };

  const forecast = createOpenMeteoProvider(upstream.url).getForecast(46, 7);

  await expect(forecast).rejects.toThrow('exceeds 1048576 bytes');
});

test('a request with no response times out', async () => {
  upstream.response = undefined;

  const forecast = createOpenMeteoProvider(upstream.url, 50).getForecast(46, 7);

  await expect(forecast).rejects.toThrow('timeout');
});
