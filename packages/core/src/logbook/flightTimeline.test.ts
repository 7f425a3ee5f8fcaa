import fc from 'fast-check';
import { expect, test } from 'vitest';

import { selectCountedFlights } from './countedFlights';
import { FlightTimeline, listFlightYears, selectPeriodFlights } from './flightTimeline';
import { createLogbookFlight, getIds } from './testFactories';

const flightAroundNewYear = fc
  .record({
    id: fc.constantFrom(...'abcdefghij'),
    start: fc
      .integer({ min: -72, max: 72 })
      .map((hour) => new Date(Date.UTC(2026, 0, 1, hour)).toISOString().slice(0, 16)),
    durationMinutes: fc.integer({ min: 1, max: 600 }),
    utcOffsetMinutes: fc.constantFrom(-480, 0, 660),
  })
  .map(createLogbookFlight);

function sortFlights(flights) {
  return new FlightTimeline(flights).getNewestFirst();
}

test('orders flights newest first', () => {
  const starts = ['2026-05-02T10:00', '2026-06-01T10:00', '2026-05-02T15:00'];

  const flights = sortFlights(starts.map((start) => createLogbookFlight({ start })));

  expect(getIds(flights)).toEqual(['2026-06-01T10:00', '2026-05-02T15:00', '2026-05-02T10:00']);
});

test('after any saves, edits and deletes, the order equals that of a new timeline', () => {
  const property = fc.property(
    fc.array(fc.tuple(flightAroundNewYear, fc.boolean()), { size: 'medium' }),
    (writes) => {
      const timeline = new FlightTimeline([]);
      const flightById = new Map();
      for (const [flight, isDeleted] of writes) {
        flightById.set(flight.id, isDeleted ? undefined : flight);
        timeline.setFlight(flight.id, flightById.get(flight.id));
        timeline.getNewestFirst();
      }

      expect(timeline.getNewestFirst()).toEqual(
        sortFlights([...flightById.values()].filter(Boolean)),
      );
    },
  );

  fc.assert(property, { seed: 1 });
});

test('the years together count the same flights as the whole logbook', () => {
  const logbook = fc
    .uniqueArray(flightAroundNewYear, { selector: ({ id }) => id })
    .map(sortFlights);
  const property = fc.property(logbook, (flights) => {
    const yearFlights = ['2025', '2026'].flatMap((year) => selectPeriodFlights(flights, year));

    expect(getIds(yearFlights).sort()).toEqual(
      getIds(selectCountedFlights(flights, 'totals')).sort(),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each([
  ['2025', 0],
  ['2026', 1],
  ['2026-01', 1],
  ['2026-01-01', 1],
  ['2026-02', 0],
])('period %s holds %i of a flight on New Year morning in Sydney', (period, expectedCount) => {
  const flight = createLogbookFlight({ start: '2025-12-31T23:00', utcOffsetMinutes: 660 });

  expect(selectPeriodFlights([flight], period)).toHaveLength(expectedCount);
});

test('lists each year that has a flight once', () => {
  const starts = ['2023-12-31T10:00', '2026-01-01T10:00', '2026-12-31T10:00'];

  const years = listFlightYears(sortFlights(starts.map((start) => createLogbookFlight({ start }))));

  expect(years).toEqual(['2026', '2023']);
});
