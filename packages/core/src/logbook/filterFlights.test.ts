import { expect, test } from 'vitest';

import { filterFlights, listSiteNames } from './filterFlights';
import { createLogbookFlight, getIds } from './testFactories';

const EMPTY_FILTER = { text: '', year: null, siteName: null, wingId: null };
const WINGS = [{ id: 'wing', make: 'Ozone', model: 'Delta 4' }];
const FLIGHTS = [
  createLogbookFlight({ id: 'a', siteName: 'Saint-André', equipmentId: 'wing' }),
  createLogbookFlight({ id: 'b', siteName: 'Planfait', notes: 'Eagles over the lake' }),
  createLogbookFlight({ id: 'c', siteName: 'PLANFAIT', start: '2025-07-01T12:00' }),
];

test.each([
  [{}, ['a', 'b', 'c']],
  [{ text: ' saint ANDRE ' }, ['a']],
  [{ text: 'eagle planfait' }, ['b']],
  [{ text: 'delta' }, ['a']],
  [{ text: 'planfait 2025' }, ['c']],
  [{ text: '.*' }, []],
  [{ year: '2026' }, ['a', 'b']],
  [{ siteName: 'Planfait' }, ['b', 'c']],
  [{ wingId: 'wing' }, ['a']],
  [{ year: '2026', siteName: 'Planfait' }, ['b']],
])('%j matches %j', (criteria, expectedIds) => {
  expect(getIds(filterFlights(FLIGHTS, { ...EMPTY_FILTER, ...criteria }, WINGS))).toEqual(
    expectedIds,
  );
});

test('lists a site once however it is spelled', () => {
  expect(listSiteNames(FLIGHTS)).toEqual(['Saint-André', 'Planfait']);
});

test('lists no site for a flight without one', () => {
  expect(listSiteNames([createLogbookFlight()])).toEqual([]);
});
