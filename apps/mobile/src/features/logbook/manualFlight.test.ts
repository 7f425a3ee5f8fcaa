import { METRIC_UNITS } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { createOfflinePilot } from '../../../../../test/support/logbook';
import {
  createManualEntrySchema,
  getManualEntryChanges,
  getManualEntryValues,
  updateManualFlight,
} from './manualFlight';

const units = { ...METRIC_UNITS, distance: 'mi' };
const VALUES = { date: '2026-01-01', time: '09:30', hours: '1', minutes: '15', distance: '10' };
const ENTRY = {
  startAt: '2025-12-31T22:30:00.000Z',
  endAt: '2025-12-31T23:45:00.000Z',
  utcOffsetMinutes: 660,
  manualDistanceM: 16_093,
};

function parseEntry(values) {
  const schema = createManualEntrySchema({
    units,
    latestDate: '2026-05-02',
    utcOffsetMinutes: 660,
  });
  return schema.safeParse({ ...VALUES, ...values });
}

test.each([{}, { hours: '1,25', minutes: '' }, { hours: '', minutes: '75' }])(
  'converts local time and miles to the stored units, given %j',
  (values) => {
    expect(parseEntry(values).data).toEqual(ENTRY);
  },
);

test.each([
  [{ hours: '', minutes: '' }, 'minutes'],
  [{ hours: '24', minutes: '1' }, 'minutes'],
  [{ date: '2026-05-03' }, 'date'],
  [{ date: '1899-05-03' }, 'date'],
  [{ distance: '-1' }, 'distance'],
])('rejects %j at the field %s', (values, fieldName) => {
  expect(parseEntry(values).error.issues).toMatchObject([{ path: [fieldName] }]);
});

test('shows a saved flight as it was typed', () => {
  const { data, addFlight } = createOfflinePilot();

  const flight = data.flights.get(addFlight('2026-01-01', ENTRY));

  expect(getManualEntryValues(flight, units)).toEqual(VALUES);
});

test.each([
  [{}, []],
  [{ distance: '' }, ['manualDistanceM']],
  [{ minutes: '20' }, ['startAt', 'endAt', 'utcOffsetMinutes']],
])('a change of %j writes %j', (changedValues, fieldNames) => {
  expect(Object.keys(getManualEntryChanges(ENTRY, changedValues))).toEqual(fieldNames);
});

test('an edit updates the summary without the server', () => {
  const { data, addFlight } = createOfflinePilot();
  const flightId = addFlight('2026-05-02');

  updateManualFlight(data, flightId, ENTRY);

  expect(data.flights.get(flightId)).toMatchObject({
    localDate: '2026-01-01',
    durationMs: 4_500_000,
    freeDistanceM: 16_093,
  });
});
