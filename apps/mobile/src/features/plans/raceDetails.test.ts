import { METRIC_UNITS } from '@flight-logger/core';
import { expect, test } from 'vitest';

import { RACE_TASK } from '../../../../../test/support/plans';
import { getRaceDetails } from './raceDetails';

test.each([
  ['2026-07-01', '13:00'],
  ['2026-02-01', '12:00'],
])('shows an 11:00 UTC gate in France on %s as %s', (date, value) => {
  expect(getRaceDetails(RACE_TASK, date, METRIC_UNITS)).toContainEqual({
    title: 'Start gate',
    value,
  });
});

test('lists the finish height of an elevated goal', () => {
  const task = { ...RACE_TASK, race: { ...RACE_TASK.race, finishHeightM: 300 } };

  expect(getRaceDetails(task, '2026-07-01', METRIC_UNITS)).toContainEqual({
    title: 'Finish height',
    value: '300 m',
  });
});
