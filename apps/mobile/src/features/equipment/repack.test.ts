import { expect, test } from 'vitest';

import { getNextRepackDate, isRepackOverdue } from './repack';

test.each([
  [{ repackDueAt: '2026-05-01' }, true],
  [{ repackDueAt: '2026-05-02' }, false],
  [{ repackDueAt: null }, false],
  [{ repackDueAt: '2026-05-01', retired: true }, false],
])('on 2026-05-02, a reserve with %j is overdue: %s', (fields, expected) => {
  expect(isRepackOverdue({ kind: 'reserve', retired: false, ...fields }, '2026-05-02')).toBe(
    expected,
  );
});

test.each([
  ['2026-05-02', 12, '2027-05-02'],
  ['2026-08-31', 6, '2027-02-28'],
])(
  'a repack on %s with an interval of %i months is next due on %s',
  (date, intervalMonths, expected) => {
    expect(getNextRepackDate(date, intervalMonths)).toBe(expected);
  },
);
