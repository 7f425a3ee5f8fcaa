import { expect, test } from 'vitest';

import { createTrackFromLegs } from '../../../../dev/simulator';
import { FlightDetector } from './flightDetector';

const START_MS = Date.parse('2026-05-02T10:00:00Z');
const GLIDE = { durationMs: 120_000, speedKmh: 36, climbMps: -1.2 };

function runDetector(...legs) {
  const detector = new FlightDetector();
  createTrackFromLegs(legs).forEach((point) => detector.addPoint(point));
  return detector;
}

test.each([
  [9_000, 11, 'ground'],
  [60_000, 9, 'ground'],
  [10_000, 11, 'flying'],
])('after %i ms at %i km/h the status is %s', (durationMs, speedKmh, expectedStatus) => {
  expect(runDetector({ durationMs, speedKmh }).state.status).toBe(expectedStatus);
});

test('backdates the takeoff to the start of the run', () => {
  const { state } = runDetector({ durationMs: 30_000, speedKmh: 0 }, GLIDE);

  expect(state.takeoff.timeMs).toBe(START_MS + 30_000);
});

test.each([
  [55_000, 'flying'],
  [65_000, 'landed'],
])('%i ms after touchdown the status is %s', (durationMs, expectedStatus) => {
  expect(runDetector(GLIDE, { durationMs, speedKmh: 0 }).state.status).toBe(expectedStatus);
});

test('reverses a landing when the wing moves on within two minutes', () => {
  const { state } = runDetector(GLIDE, { durationMs: 90_000, speedKmh: 0 }, GLIDE);

  expect(state).toMatchObject({ status: 'flying', takeoff: { timeMs: START_MS } });
});

test('finds flight evidence in a steep glide', () => {
  expect(runDetector(GLIDE).hasFlightEvidence).toBe(true);
});

test.each([
  [2, false],
  [5, true],
])('after %i level circles hasFlightEvidence is %s', (circleCount, expected) => {
  const legs = Array.from({ length: circleCount * 20 }, (_, index) => ({
    durationMs: 1000,
    speedKmh: 36,
    bearingDeg: index * 18,
  }));

  expect(runDetector(...legs).hasFlightEvidence).toBe(expected);
});

test('starts the drive after a landing without flight evidence', () => {
  const drive = { durationMs: 120_000, speedKmh: 60 };

  const detector = runDetector(GLIDE, { durationMs: 600_000, speedKmh: 0 }, drive);

  expect(detector).toMatchObject({ state: { status: 'flying' }, hasFlightEvidence: false });
});
