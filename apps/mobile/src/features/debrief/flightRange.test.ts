import { expect, test } from 'vitest';

import { findFixRange, moveBoundary, stepFixIndex } from './flightRange';

// 10 min with a fix every 25 s.
const TIMES_MS = Array.from({ length: 25 }, (_, index) => index * 25_000);
const RANGE = { startIndex: 4, endIndex: 20 };

test('times between fixes give the fixes inside them', () => {
  expect(findFixRange(TIMES_MS, { startMs: 30_000, endMs: 120_000 })).toEqual({
    startIndex: 2,
    endIndex: 4,
  });
});

test('the takeoff stays at least 60 s before the landing', () => {
  expect(moveBoundary(TIMES_MS, RANGE, 'startIndex', 24)).toEqual({ startIndex: 17, endIndex: 20 });
});

test('the landing stays at least 60 s after the takeoff', () => {
  expect(moveBoundary(TIMES_MS, RANGE, 'endIndex', 0)).toEqual({ startIndex: 4, endIndex: 7 });
});

test.each([
  { fixIndex: 4, direction: 'earlier', expectedIndex: 3 },
  { fixIndex: 4, direction: 'later', expectedIndex: 5 },
  { fixIndex: 0, direction: 'earlier', expectedIndex: 0 },
  { fixIndex: 24, direction: 'later', expectedIndex: 24 },
])('a step $direction from fix $fixIndex gives fix $expectedIndex', (testCase) => {
  const { fixIndex, direction, expectedIndex } = testCase;

  expect(stepFixIndex(TIMES_MS, fixIndex, direction)).toBe(expectedIndex);
});
