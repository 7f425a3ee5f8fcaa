import { expect, test } from 'vitest';

import { isFaiTriangleTask } from './faiTriangle';
import { createTurnpoint } from './testFactories';

function createRightTriangle(eastM, northM, northRadiusM = 100) {
  const turnpoints = [
    createTurnpoint(0, 0),
    createTurnpoint(eastM, 0, { radiusM: 100 }),
    createTurnpoint(0, northM, { radiusM: northRadiusM }),
  ];
  return { type: 'triangle', turnpoints };
}

test('accepts a shortest side of 29 % of the perimeter', () => {
  expect(isFaiTriangleTask(createRightTriangle(30_000, 30_000))).toBe(true);
});

test('rejects a shortest side of 25 % of the perimeter', () => {
  expect(isFaiTriangleTask(createRightTriangle(40_000, 30_000))).toBe(false);
});

test('rejects FAI centres when a large cylinder shortens the flown side', () => {
  expect(isFaiTriangleTask(createRightTriangle(30_000, 30_000, 10_000))).toBe(false);
});

test('does not count a start on a leg as a corner', () => {
  const corners = createRightTriangle(30_000, 30_000).turnpoints;
  const turnpoints = [createTurnpoint(0, 5000), ...corners];

  expect(isFaiTriangleTask({ type: 'triangle', turnpoints })).toBe(true);
});

test('rejects a task that does not close', () => {
  expect(isFaiTriangleTask({ ...createRightTriangle(30_000, 30_000), type: 'open' })).toBe(false);
});
