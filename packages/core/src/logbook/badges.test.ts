import { expect, test } from 'vitest';

import { evaluateBadges } from './badges';
import { createLogbookFlight, createXcRoute } from './testFactories';

/** Evaluates one flight per entry of flightOptions, on 1 January, 1 February and so on. */
function evaluateBadge(code, flightOptions) {
  const flights = flightOptions.map((options, monthIndex) =>
    createLogbookFlight({
      start: `2026-${String(monthIndex + 1).padStart(2, '0')}-01T10:00`,
      ...options,
    }),
  );
  return evaluateBadges(flights.reverse()).find((badge) => badge.code === code);
}

test('an empty logbook earns nothing', () => {
  expect(evaluateBadges([]).filter(({ earningFlight }) => earningFlight)).toEqual([]);
});

test.each([
  ['first_flight', '2026-01-01', [{}, {}]],
  ['total_10_h', '2026-02-01', [{ durationMinutes: 599 }, { durationMinutes: 1 }, {}]],
  ['flight_50_km', '2026-02-01', [{ freeDistanceM: 49_999 }, { freeDistanceM: 50_000 }]],
  ['sites_5', '2026-06-01', [...'ABCDAE'].map((siteName) => ({ siteName }))],
  ['flight_1_h', '2026-02-01', [{ durationMinutes: 59 }, { durationMinutes: 60 }]],
  ['gain_1000_m', '2026-02-01', [{ gainM: 999 }, { gainM: 1000 }]],
  ['total_1000_km', '2026-04-01', Array(5).fill({ freeDistanceM: 250_000 })],
  ['all_months', '2026-12-01', Array(12).fill({})],
  [
    'fai_25_km',
    '2026-02-01',
    ['flat_triangle', 'fai_triangle'].map((type) => ({ xcRoute: createXcRoute(type, 25_000) })),
  ],
])('earns %s with the flight of %s', (code, expectedDate, flightOptions) => {
  expect(evaluateBadge(code, flightOptions).earningFlight.localDate).toBe(expectedDate);
});

test('reports the best flight so far as the progress of a single-flight badge', () => {
  const badge = evaluateBadge('flight_50_km', [
    { freeDistanceM: 30_000 },
    { freeDistanceM: 25_000 },
  ]);

  expect(badge.value).toBe(30_000);
});

test('counts spellings of one site once, and no site as none', () => {
  const flightOptions = ['Saint-André', 'saint andre', ''].map((siteName) => ({ siteName }));

  expect(evaluateBadge('sites_5', flightOptions).value).toBe(1);
});

test.each([
  ['total_1000_km', 60_000],
  ['flight_50_km', 0],
])('a manual flight of 60 km brings %s to %i m', (code, expectedValue) => {
  expect(evaluateBadge(code, [{ source: 'manual', freeDistanceM: 60_000 }]).value).toBe(
    expectedValue,
  );
});
