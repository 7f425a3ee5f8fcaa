import { expect, test } from 'vitest';

import { selectCountedFlights } from './countedFlights';
import { createLogbookFlight, getIds } from './testFactories';

function createFlight(id, time, durationMinutes, source = 'igc') {
  return createLogbookFlight({ id, start: `2026-05-02T${time}`, durationMinutes, source });
}

test('counts only the longest of overlapping flights', () => {
  const flights = [createFlight('phone', '12:00', 58), createFlight('vario', '12:01', 60)];

  expect(getIds(selectCountedFlights(flights, 'totals'))).toEqual(['vario']);
});

test('counts a flight that starts as another ends, oldest first', () => {
  const flights = [createFlight('second', '12:30', 60), createFlight('first', '12:00', 30)];

  expect(getIds(selectCountedFlights(flights, 'totals'))).toEqual(['first', 'second']);
});

test('counts a flight that overlaps only an uncounted one', () => {
  const flights = [
    createFlight('long', '12:00', 60),
    createFlight('bridge', '12:50', 30),
    createFlight('short', '13:10', 20),
  ];

  expect(getIds(selectCountedFlights(flights, 'totals'))).toEqual(['long', 'short']);
});

test('drops every fragment inside a longer flight', () => {
  const flights = [
    createFlight('whole', '12:00', 120),
    createFlight('first', '12:05', 20),
    createFlight('second', '13:00', 20),
  ];

  expect(getIds(selectCountedFlights(flights, 'totals'))).toEqual(['whole']);
});

test.each([[['a', 'b']], [['b', 'a']]])('breaks a tie by id when given %j', (ids) => {
  const flights = ids.map((id) => createFlight(id, '12:00', 30));

  expect(getIds(selectCountedFlights(flights, 'totals'))).toEqual(['a']);
});

test.each([
  ['totals', ['manual', 'four minutes', 'five minutes']],
  ['scores', ['four minutes', 'five minutes']],
  ['bests', ['five minutes']],
])('%s count %j', (purpose, expectedIds) => {
  const flights = [
    createFlight('manual', '10:00', 60, 'manual'),
    createFlight('four minutes', '12:00', 4),
    createFlight('five minutes', '13:00', 5),
  ];

  expect(getIds(selectCountedFlights(flights, purpose))).toEqual(expectedIds);
});

test('a longer manual flight does not displace a track from scores', () => {
  const flights = [
    createFlight('manual', '12:00', 90, 'manual'),
    createFlight('track', '12:00', 60),
  ];

  expect(getIds(selectCountedFlights(flights, 'scores'))).toEqual(['track']);
});
