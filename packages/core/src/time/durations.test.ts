import { expect, test } from 'vitest';

import { formatAge, formatDuration, formatElapsedTime } from './durations';

test.each([
  ['47 min', formatDuration, 2_820_000],
  ['1 h 00', formatDuration, 3_590_000],
  ['3 h 47', formatDuration, 13_620_000],
  ['1:12:40', formatElapsedTime, 4_360_900],
  ['8 s ago', formatAge, 8_400],
  ['0 s ago', formatAge, -2_000],
  ['3 days ago', formatAge, 270_000_000],
])('formats %s', (expected, formatTime, durationMs) => {
  expect(formatTime(durationMs)).toBe(expected);
});
