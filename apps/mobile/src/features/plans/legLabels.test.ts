import { expect, test } from 'vitest';

import { layOutLegLabels } from './legLabels';

// At zoom 9, this leg of one degree is 728 pt long.
const ENDS = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 1 },
];
const ROUTE = { touchPoints: ENDS, legDistancesM: [111_195] };

test('labels a leg at its middle', () => {
  expect(layOutLegLabels(ROUTE, ENDS, 9)[0].position.lon).toBeCloseTo(0.5);
});

test('moves a label along its leg to avoid a pin', () => {
  const pins = [...ENDS, { lat: 0, lon: 0.52 }];

  expect(layOutLegLabels(ROUTE, pins, 9)[0].position.lon).toBeCloseTo(0.35);
});

test('omits the label of a leg that is too short on the screen', () => {
  expect(layOutLegLabels(ROUTE, ENDS, 5)).toEqual([]);
});
