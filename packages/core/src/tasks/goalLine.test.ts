import { expect, test } from 'vitest';

import { getDistanceM } from '../geo';
import { getGoalLine } from './goalLine';
import { createPosition, createRaceSettings, createTurnpoint } from './testFactories';

const turnpoints = [
  createTurnpoint(0, 0),
  createTurnpoint(10_000, 0, { radiusM: 2000 }),
  createTurnpoint(10_000, 0, { radiusM: 100 }),
];

test('lays the line across the leg from the last turnpoint with another centre', () => {
  const race = createRaceSettings({ goalType: 'line' });

  const [southEnd, northEnd] = getGoalLine({ type: 'goal', turnpoints, race });

  expect(getDistanceM(southEnd, createPosition(10_000, -100))).toBeLessThan(0.1);
  expect(getDistanceM(northEnd, createPosition(10_000, 100))).toBeLessThan(0.1);
});

test('returns undefined for a goal cylinder', () => {
  expect(getGoalLine({ type: 'goal', turnpoints, race: createRaceSettings() })).toBeUndefined();
});
