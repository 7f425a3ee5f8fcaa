import {
  getBearingDeg,
  getDistanceM,
  scoreTrack,
  sliceTrack,
  XCONTEST_RULES,
} from '@flight-logger/core';
import { expect, test } from 'vitest';

import { simulateFlight } from '.';

test('gives the same flight for the same seed', () => {
  const options = { seed: 7, profile: 'winch' };

  expect(simulateFlight(options)).toEqual(simulateFlight(options));
});

test('gives another flight for another seed', () => {
  expect(simulateFlight({ seed: 7 }).truth).not.toEqual(simulateFlight({ seed: 8 }).truth);
});

test('drifts downwind in a thermal', () => {
  const { points, truth } = simulateFlight({ seed: 1, wind: { fromDeg: 270, speedKmh: 15 } });

  const thermalPoints = sliceTrack(points, truth.thermals[0]);

  expect(getBearingDeg(thermalPoints[0], thermalPoints.at(-1))).toBeCloseTo(90, -1);
});

test('lands on the given terrain', () => {
  const { points } = simulateFlight({ seed: 1, getGroundAltitudeM: () => 300 });

  expect(Math.abs(points.at(-1).gpsAltM - 300)).toBeLessThan(10);
});

test('flies a route that scores as a triangle', () => {
  const { points } = simulateFlight({ seed: 1, profile: 'triangle' });

  expect(scoreTrack(points, XCONTEST_RULES).routeType).toContain('triangle');
});

test('lands far from the takeoff after a downwind flight', () => {
  const { points } = simulateFlight({ seed: 1, profile: 'downwind' });

  expect(getDistanceM(points[0], points.at(-1))).toBeGreaterThan(30_000);
});
