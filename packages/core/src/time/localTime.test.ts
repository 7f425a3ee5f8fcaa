import { afterEach, expect, test, vi } from 'vitest';

import { getLocalDate, getUtcOffsetMinutes } from './localTime';

const SystemDateTimeFormat = Intl.DateTimeFormat;

afterEach(() => vi.restoreAllMocks());

test.each([
  ['2026-07-01T12:00:30Z', 'Europe/Paris', 120],
  ['2026-01-01T23:15:00Z', 'Europe/Paris', 60],
  ['2026-01-01T02:00:00Z', 'America/Fortaleza', -180],
  ['2026-03-01T06:00:00Z', 'Asia/Kathmandu', 345],
])('at %s, %s is %d minutes from UTC', (instant, timeZone, expected) => {
  expect(getUtcOffsetMinutes(Date.parse(instant), timeZone)).toBe(expected);
});

test.each([
  ['Asia/Kolkata', 330],
  ['Europe/Kyiv', 180],
  ['America/Coyhaique', -180],
  ['Etc/GMT+1', -60],
  ['Etc/GMT-10', 600],
  ['Etc/GMT', 0],
])('on a system that does not list %s, it is %d minutes from UTC', (timeZone, expected) => {
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function createFormatter(locale, options) {
    if (options.timeZone === timeZone) {
      throw new RangeError('Unknown timeZone');
    }
    return new SystemDateTimeFormat(locale, options);
  });

  expect(getUtcOffsetMinutes(Date.parse('2026-07-01T12:00:00Z'), timeZone)).toBe(expected);
});

test('dates an Australian morning on the day after its UTC date', () => {
  expect(getLocalDate(Date.parse('2025-12-31T23:00:00Z'), 660)).toBe('2026-01-01');
});
