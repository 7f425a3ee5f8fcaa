import { expect, test } from 'vitest';

import { createStraightTrack, createTrackFromLegs } from '../../../../dev/simulator';
import { getTrackSeries } from './trackSeries';

const TRACK = createStraightTrack({ durationMs: 600_000, speedKmh: 36, climbMps: 2 });

test.each([1, 30])('gives one value per fix at %i s intervals', (intervalSeconds) => {
  const points = TRACK.filter((_, index) => index % intervalSeconds === 0);

  expect(getTrackSeries(points)).toEqual({
    altitudesM: points.map((point) => point.gpsAltM),
    speedsKmh: points.map(() => expect.closeTo(36)),
    climbRatesMps: points.map(() => 2),
  });
});

test.each([
  ['agrees with GPS', (index) => 900 + 1.9 * index, 1.9],
  ['is stuck', () => 900, 2],
  ['is in feet', (index) => 3000 + 6.56 * index, 2],
  ['stops early in the flight', (index) => (index < 200 ? 900 + 1.9 * index : undefined), 2],
])('chooses the source of climb when pressure altitude %s', (_, getBaroAltM, expectedClimbMps) => {
  const points = TRACK.map((point, index) => ({ ...point, baroAltM: getBaroAltM(index) }));

  expect(getTrackSeries(points).climbRatesMps[300]).toBeCloseTo(expectedClimbMps);
});

test('removes a step in altitude from the climb rate', () => {
  const points = TRACK.map((point, index) =>
    index < 300 ? point : { ...point, gpsAltM: point.gpsAltM + 25 },
  );

  expect(Math.max(...getTrackSeries(points).climbRatesMps)).toBe(2);
});

test('removes a 50 m position error from the speed', () => {
  const points = TRACK.with(300, { ...TRACK[300], lon: TRACK[300].lon + 0.00065 });

  expect(Math.max(...getTrackSeries(points).speedsKmh)).toBeCloseTo(36);
});

test('keeps the sink of a spiral dive', () => {
  const points = createTrackFromLegs(
    [-1, -14, -1].map((climbMps) => ({ durationMs: 15_000, speedKmh: 36, climbMps })),
  );

  expect(Math.min(...getTrackSeries(points).climbRatesMps)).toBe(-14);
});
