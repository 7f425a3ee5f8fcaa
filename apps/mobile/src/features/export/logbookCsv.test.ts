import { DEFAULT_FLIGHT_DETAILS } from '@flight-logger/contract';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { formatLogbookCsv } from './logbookCsv';

const WING = { id: 'wing', make: 'Ozone', model: 'Delta 4' };
const FLIGHT = {
  ...DEFAULT_FLIGHT_DETAILS,
  localDate: '2026-05-02',
  startAt: '2026-05-02T18:00:00.000Z',
  endAt: '2026-05-02T19:30:00.000Z',
  utcOffsetMinutes: -420,
  durationMs: 5_400_000,
  freeDistanceM: 12_345,
  equipmentId: 'wing',
};

function formatAndParseRow(overrides = {}) {
  const csv = formatLogbookCsv([{ ...FLIGHT, ...overrides }], [WING], new Map());
  return Papa.parse(csv, { header: true }).data[0];
}

test('writes local times, kilometres, equipment names and negative numbers', () => {
  expect(formatAndParseRow()).toMatchObject({
    Date: '2026-05-02',
    Takeoff: '11:00',
    Landing: '12:30',
    'UTC offset (h)': '-7',
    'Airtime (min)': '90',
    'Free distance (km)': '12.345',
    Wing: 'Ozone Delta 4',
  });
});

test('marks the shorter of two overlapping flights as not counted', () => {
  const shorterFlight = { ...FLIGHT, endAt: '2026-05-02T19:00:00.000Z', durationMs: 3_600_000 };

  const csv = formatLogbookCsv([shorterFlight, FLIGHT], [], new Map());

  const { data: rows } = Papa.parse(csv, { header: true });
  expect(rows.map((row) => row['Counts in totals'])).toEqual(['no', 'yes']);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+2 m/s', "'+2 m/s"],
  ['-cold\nwindy', "'-cold\nwindy"],
  ['@launch', "'@launch"],
  ['calm;=1+1', "calm;'=1+1"],
  ['calm\n=1+1', "calm\n'=1+1"],
  ['Saint-André, "epic"', 'Saint-André, "epic"'],
])('writes the notes %j as the text %j', (notes, expectedCell) => {
  expect(formatAndParseRow({ notes }).Notes).toBe(expectedCell);
});
