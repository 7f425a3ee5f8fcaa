import { expect, test } from 'vitest';

import { RACE_TASK } from '../../../../../test/support/plans';
import { getRaceDetails } from './raceDetails';

test.each([
  ['2026-07-01', '13:00'],
  ['2026-02-01', '12:00'],
])('shows an 11:00 UTC gate in France on %s as %s', (date, value) => {
  expect(getRaceDetails(RACE_TASK, date)).toContainEqual({ title: 'Start gate', value });
});
