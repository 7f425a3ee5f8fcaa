import { expect, test } from 'vitest';

import { getPersonalBests } from './personalBests';
import { createLogbookFlight, createXcRoute } from './testFactories';

function getBestValues(flights) {
  return Object.fromEntries(
    getPersonalBests(flights).map(({ category, value }) => [category, value]),
  );
}

test('takes each category from the flight that is best in it', () => {
  const flights = [
    createLogbookFlight({
      freeDistanceM: 51_000,
      maxAltM: 2200,
      gainM: 1300,
      maxClimbMs: 3,
      maxSpeedKmh: 62,
      xcRoute: createXcRoute('flat_triangle', 49_000, 58.8),
    }),
    createLogbookFlight({
      start: '2026-05-03T12:00',
      durationMinutes: 60,
      freeDistanceM: 42_000,
      maxAltM: 3400,
      gainM: 900,
      maxClimbMs: 5.6,
      maxSpeedKmh: 50,
      xcRoute: createXcRoute('closed_fai_triangle', 40_000, 64),
    }),
  ];

  expect(getBestValues(flights)).toEqual({
    freeDistance: 51_000,
    faiTriangle: 40_000,
    flatTriangle: 49_000,
    score: 64,
    airtime: 3_600_000,
    altitude: 3400,
    gain: 1300,
    climb: 5.6,
    speed: 62,
  });
});

test('has no triangle best without a triangle', () => {
  const flight = createLogbookFlight({ xcRoute: createXcRoute('free_flight', 20_000, 20) });

  expect(Object.keys(getBestValues([flight]))).toEqual(['score', 'airtime']);
});

test('leaves an equalled best with the earlier flight', () => {
  const flights = [
    createLogbookFlight({ start: '2026-06-01T12:00' }),
    createLogbookFlight({ id: 'earlier' }),
  ];

  expect(getPersonalBests(flights)[0].flight.id).toBe('earlier');
});

test.each([{ source: 'manual' }, { durationMinutes: 4 }])(
  'gives no best to a flight with %j',
  (options) => {
    expect(getPersonalBests([createLogbookFlight({ ...options, freeDistanceM: 2000 })])).toEqual(
      [],
    );
  },
);
