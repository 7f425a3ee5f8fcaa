import { expect, test } from 'vitest';

import { getForecastDays, getMatchingPeriods } from './forecastDays';

const forecast = {
  timeZone: 'Australia/Sydney',
  hours: ['02', '03', '04', '05', '06'].flatMap((day) =>
    ['03', '08', '09', '10', '23'].map((hour) => ({ time: `2026-05-${day} ${hour}:00` })),
  ),
};

test("today is the site's date, from the current hour to the evening", () => {
  const [today] = getForecastDays(forecast, Date.parse('2026-05-02T23:30:00Z'));

  expect(today).toEqual({
    date: '2026-05-03',
    dayOffset: 0,
    hours: [{ time: '2026-05-03 09:00' }, { time: '2026-05-03 10:00' }],
  });
});

test('late in the evening the days start with tomorrow', () => {
  const days = getForecastDays(forecast, Date.parse('2026-05-02T12:30:00Z'));

  expect(days.map((day) => day.dayOffset)).toEqual([1, 2, 3]);
});

test('another or an unknown wind direction ends a matching period', () => {
  const hours = ['W', 'NW', 'E', 'W', null].map((wind_dir, index) => ({
    time: `2026-05-03 1${index}:00`,
    wind_dir,
  }));

  expect(getMatchingPeriods(hours, ['W', 'NW'])).toEqual([
    { start: '10:00', end: '11:00' },
    { start: '13:00', end: '13:00' },
  ]);
});
