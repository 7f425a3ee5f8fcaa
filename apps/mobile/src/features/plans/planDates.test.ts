import { expect, test } from 'vitest';

import { formatPlanDate, sortPlans } from './planDates';

const TODAY = '2026-05-02';

test('sorts upcoming plans soonest first, then undated ones, then past ones latest first', () => {
  const dates = ['2026-04-01', '2026-06-01', null, '2026-05-01', '2026-05-02'];

  const plans = sortPlans(
    dates.map((date) => ({ name: 'Plan', date })),
    TODAY,
  );

  expect(plans.map(({ date }) => date)).toEqual([
    '2026-05-02',
    '2026-06-01',
    null,
    '2026-05-01',
    '2026-04-01',
  ]);
});

test.each([
  ['2026-05-02', 'Today'],
  ['2026-05-03', 'Tomorrow'],
  ['2026-05-09', 'Sat 9 May'],
  ['2025-05-09', '9 May 2025'],
])('formats %s as %s', (date, expectedText) => {
  expect(formatPlanDate(date, TODAY)).toBe(expectedText);
});
