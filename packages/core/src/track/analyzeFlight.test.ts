import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createTrackFromLegs } from '../../../../dev/simulator';
import { analyzeFlight, measureTrack } from './analyzeFlight';

// From 950 m: 1 km north down to 850 m, 1 km north up to 1,250 m, 1.5 km south down to 950 m.
const TRACK = createTrackFromLegs([
  { durationMs: 100_000, speedKmh: 36, climbMps: -1 },
  { durationMs: 200_000, speedKmh: 18, climbMps: 2 },
  { durationMs: 100_000, speedKmh: 54, climbMps: -3, bearingDeg: 180 },
]);

function createTimeRange(startSeconds, endSeconds) {
  const { timeMs } = TRACK[0];
  return { startMs: timeMs + startSeconds * 1000, endMs: timeMs + endSeconds * 1000 };
}

test('computes every statistic', () => {
  expect(analyzeFlight(TRACK, createTimeRange(0, 400))).toEqual({
    distanceM: 3500,
    freeDistanceM: expect.closeTo(3498, -1),
    maxAltM: expect.closeTo(1250, -1),
    gainM: expect.closeTo(400, -1),
    maxSpeedKmh: 54,
    avgSpeedKmh: 31.5,
    maxClimbMs: 2,
    maxSinkMs: -3,
  });
});

test('covers only the time range', () => {
  expect(analyzeFlight(TRACK, createTimeRange(0, 100))).toMatchObject({
    distanceM: 1000,
    maxAltM: 950,
    gainM: 0,
    maxClimbMs: 0,
  });
});

test('counts a lasting position jump as neither distance nor speed', () => {
  const points = TRACK.map((point, index) => (index <= 50 ? { ...point, lon: 7 } : point));

  expect(measureTrack(points)).toMatchObject({ distanceM: 3490, maxSpeedKmh: 54 });
});

test('counts a lasting altitude jump as neither gain nor climb', () => {
  const points = TRACK.slice(0, 100).map((point, index) =>
    index < 20 ? { ...point, gpsAltM: 0 } : point,
  );

  expect(measureTrack(points)).toMatchObject({ gainM: 0, maxClimbMs: 0 });
});

test('returns finite statistics for any time range', () => {
  const seconds = fc.integer({ min: -3, max: 403 });

  const property = fc.property(seconds, fc.integer({ min: -2, max: 12 }), (start, duration) => {
    const stats = analyzeFlight(TRACK, createTimeRange(start, start + duration));
    return Object.values(stats).every(Number.isFinite) && stats.maxSinkMs <= 0;
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
