import { expect, test } from 'vitest';

import { RACE_TASK } from '../../../../../test/support/plans';
import {
  addTurnpoint,
  EMPTY_TASK,
  moveTurnpoint,
  removeTurnpoint,
  reorderTurnpoint,
} from './taskEdits';

const POSITION = { lat: 45, lon: 6 };

function createTask(turnpointCount) {
  return Array(turnpointCount)
    .fill(POSITION)
    .reduce((task, position) => addTurnpoint(task, position), EMPTY_TASK);
}

function getNames(task) {
  return task.turnpoints.map(({ name }) => name);
}

test('adds at most 20 turnpoints', () => {
  expect(createTask(21).turnpoints).toHaveLength(20);
});

test('adds no turnpoint after the goal of a competition task', () => {
  expect(addTurnpoint(RACE_TASK, POSITION)).toBe(RACE_TASK);
});

test('gives a new turnpoint a name that no other has', () => {
  const task = addTurnpoint(removeTurnpoint(createTask(3), 1), POSITION);

  expect(getNames(task)).toEqual(['Point A', 'Point C', 'Point B']);
});

test.each([
  [0, 2, ['Point B', 'Point C', 'Point A']],
  [2, 1, ['Point A', 'Point C', 'Point B']],
])('reorders from index %i to index %i', (fromIndex, toIndex, expectedNames) => {
  expect(getNames(reorderTurnpoint(createTask(3), fromIndex, toIndex))).toEqual(expectedNames);
});

test('drops the altitude of a moved turnpoint', () => {
  const task = addTurnpoint(EMPTY_TASK, { ...POSITION, name: 'Planfait', altitudeM: 956 });

  const { turnpoints } = moveTurnpoint(task, 0, { lat: 46, lon: 7 });

  expect(turnpoints).toEqual([{ lat: 46, lon: 7, name: 'Planfait', radiusM: 400 }]);
});
