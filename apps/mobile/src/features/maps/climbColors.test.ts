import { expect, test } from 'vitest';

import { splitByClimb } from './climbColors';

test('a track changes from blue to yellow to red at shared fixes', () => {
  expect(splitByClimb([-1, -1, -1.5, 0.5, 4])).toEqual([
    { color: '#1e78e6', fixIndices: [0, 1, 2] },
    { color: '#ffd92e', fixIndices: [2, 3] },
    { color: '#d4151c', fixIndices: [3, 4] },
  ]);
});

test.each([[[]], [[1]]])('the climb rates %j give no line', (climbRatesMps) => {
  expect(splitByClimb(climbRatesMps)).toEqual([]);
});

test('a track of 40,000 fixes is thinned and keeps both ends', () => {
  const [{ fixIndices }] = splitByClimb(new Array(40_000).fill(1));

  expect([fixIndices.length, fixIndices[0], fixIndices.at(-1)]).toEqual([10_001, 0, 39_999]);
});
