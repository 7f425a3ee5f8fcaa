import { expect, test } from 'vitest';

import { getDestination } from '../geo';
import { computeFinalGlide } from './finalGlide';

const position = { lat: 46, lon: 7 };
const goal = getDestination(position, 8000, 0);
const input = {
  position,
  altitudeM: 1500,
  route: [goal],
  goalAltitudeM: 500,
  wing: { trimSpeedKmh: 36, sinkRateMps: 1 },
};

test('requires a glide ratio of 8 for 8 km from 1,000 m above the goal', () => {
  expect(computeFinalGlide(input).requiredGlideRatio).toBeCloseTo(8);
});

test.each([
  ['still air', undefined, 200],
  ['a headwind', { speedKmh: 18, fromDeg: 0 }, -600],
  ['a tailwind', { speedKmh: 36, fromDeg: 180 }, 600],
  ['a crosswind', { speedKmh: 21.6, fromDeg: 270 }, 0],
])('predicts the arrival height in %s', (_name, wind, expectedHeightM) => {
  expect(computeFinalGlide({ ...input, wind }).arrivalHeightM).toBeCloseTo(expectedHeightM);
});

test.each([0, 90])(
  'has no arrival height in a wind from %d° that exceeds trim speed',
  (fromDeg) => {
    const wind = { speedKmh: 40, fromDeg };

    expect(computeFinalGlide({ ...input, wind }).arrivalHeightM).toBeUndefined();
  },
);

test('has no required glide ratio from below the goal', () => {
  expect(computeFinalGlide({ ...input, altitudeM: 400 }).requiredGlideRatio).toBeUndefined();
});

test('applies the wind to each leg of the route', () => {
  const wind = { speedKmh: 21.6, fromDeg: 0 };

  const { arrivalHeightM } = computeFinalGlide({ ...input, route: [goal, position], wind });

  expect(arrivalHeightM).toBeCloseTo(-1500);
});

test('arrives at the current height when over the goal, in any wind', () => {
  const wind = { speedKmh: 50, fromDeg: 0 };

  expect(computeFinalGlide({ ...input, route: [position], wind }).arrivalHeightM).toBe(1000);
});
