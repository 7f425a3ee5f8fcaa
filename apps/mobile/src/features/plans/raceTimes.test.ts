import { expect, test } from 'vitest';

import { shiftRaceTime } from './raceTimes';

test.each([
  ['11:00:00Z', '13:00', '13:20', '11:20:00Z'],
  ['23:50:00Z', '10:50', '11:10', '00:10:00Z'],
  ['00:10:00Z', '11:10', '10:50', '23:50:00Z'],
])('moves %s, as %s becomes %s, to %s', (utcTimeOfDay, fromTime, toTime, expectedTime) => {
  expect(shiftRaceTime(utcTimeOfDay, fromTime, toTime)).toBe(expectedTime);
});
