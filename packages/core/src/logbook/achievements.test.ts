import { expect, test } from 'vitest';

import { findNewAchievements } from './achievements';
import { createLogbookFlight, getIds } from './testFactories';

const oldFlight = createLogbookFlight({ freeDistanceM: 20_000 });

function listAnnouncements(oldFlights, newFlights) {
  const { badges, bests } = findNewAchievements([...oldFlights, ...newFlights], getIds(newFlights));
  return [...badges.map(({ code }) => code), ...bests.map(({ category }) => category)];
}

test('a first flight announces its badge and no bests', () => {
  expect(listAnnouncements([], [createLogbookFlight()])).toEqual(['first_flight']);
});

test('several new flights announce each new badge and best once', () => {
  const newFlights = [
    createLogbookFlight({ start: '2026-06-01T12:00', freeDistanceM: 55_000 }),
    createLogbookFlight({ start: '2026-06-02T12:00', freeDistanceM: 60_000 }),
  ];

  expect(listAnnouncements([oldFlight], newFlights)).toEqual(['flight_50_km', 'freeDistance']);
});

test('an older flight that only moves the date of a badge or equals a best announces nothing', () => {
  const olderFlight = createLogbookFlight({ start: '2020-06-01T12:00', freeDistanceM: 20_000 });

  expect(listAnnouncements([oldFlight], [olderFlight])).toEqual([]);
});
