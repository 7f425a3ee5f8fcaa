import { describe, expect, test } from 'vitest';

import { createStraightTrack, simulateFlight } from '../../../../dev/simulator';
import { getAngleDifferenceDeg } from '../geo';
import { detectPhases } from './detectPhases';

const FLIGHTS = [6, 12, 20, 30, 45].map((speedKmh, index) =>
  simulateFlight({ seed: index, profile: 'downwind', wind: { speedKmh, fromDeg: 89 * index } }),
);

function getThermals(points) {
  return detectPhases(points).phases.filter(({ kind }) => kind === 'thermal');
}

function getOverlapShare(first, second) {
  const overlapMs = Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
  const unionMs = Math.max(first.endMs, second.endMs) - Math.min(first.startMs, second.startMs);
  return overlapMs / unionMs;
}

function downsampleTrack(points, intervalS) {
  return points.filter((_, index) => index % intervalS === 0);
}

/** Pairs each detected thermal with the simulated one that it mostly overlaps, if there is one. */
function matchThermals(intervalS) {
  return FLIGHTS.flatMap(({ points, truth }) =>
    getThermals(downsampleTrack(points, intervalS)).map((actual) => ({
      actual,
      expected: truth.thermals.find((thermal) => getOverlapShare(thermal, actual) > 0.5),
      expectedWind: truth.wind,
    })),
  );
}

describe.each([1, 5, 10])('with a fix every %d s', (intervalS) => {
  test('finds at least 95 % of the thermals', () => {
    const thermalCount = FLIGHTS.flatMap(({ truth }) => truth.thermals).length;

    const foundCount = matchThermals(intervalS).filter(({ expected }) => expected).length;

    expect(foundCount / thermalCount).toBeGreaterThanOrEqual(0.95);
  });

  test('reports no thermal that was not flown', () => {
    expect(matchThermals(intervalS).filter(({ expected }) => !expected)).toEqual([]);
  });
});

describe.each([1, 3])('in every thermal, with a fix every %d s', (intervalS) => {
  test('measures the average climb within 0.5 m/s', () => {
    const errorsMps = matchThermals(intervalS).map(({ actual, expected }) =>
      Math.abs(actual.averageClimbMps - expected.averageClimbMps),
    );

    expect(Math.max(...errorsMps)).toBeLessThan(0.5);
  });

  test('measures the wind speed within 2 km/h', () => {
    const errorsKmh = matchThermals(intervalS).map(({ actual, expectedWind }) =>
      Math.abs(actual.wind.speedKmh - expectedWind.speedKmh),
    );

    expect(Math.max(...errorsKmh)).toBeLessThan(2);
  });

  test('measures the wind direction within 10°', () => {
    const errorsDeg = matchThermals(intervalS).map(({ actual, expectedWind }) =>
      Math.abs(getAngleDifferenceDeg(actual.wind.fromDeg, expectedWind.fromDeg)),
    );

    expect(Math.max(...errorsDeg)).toBeLessThan(10);
  });
});

test.each([
  { intervalS: 1, maxErrorMs: 10_000 },
  { intervalS: 5, maxErrorMs: 20_000 },
  { intervalS: 10, maxErrorMs: 50_000 },
])(
  'with a fix every $intervalS s, starts thermals within $maxErrorMs ms',
  ({ intervalS, maxErrorMs }) => {
    const errorsMs = matchThermals(intervalS).map(({ actual, expected }) =>
      Math.abs(actual.startMs - expected.startMs),
    );

    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(maxErrorMs);
  },
);

test('reports no wind with a fix every 10 s', () => {
  expect(matchThermals(10).filter(({ actual }) => actual.wind)).toEqual([]);
});

test('returns no phases with a fix every 30 s', () => {
  expect(detectPhases(downsampleTrack(FLIGHTS[0].points, 30)).phases).toEqual([]);
});

test('covers every fix with consecutive phases', () => {
  const { points } = FLIGHTS[0];

  const { phases } = detectPhases(points);

  expect([...phases.map(({ startIndex }) => startIndex), points.length - 1]).toEqual([
    0,
    ...phases.map(({ endIndex }) => endIndex),
  ]);
});

test('reports the share of time in each kind of phase', () => {
  const { points, truth } = FLIGHTS[0];
  const thermalMs = truth.thermals.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
  const expectedShare = thermalMs / (points.at(-1).timeMs - points[0].timeMs);

  expect(detectPhases(points)).toMatchObject({
    thermalTimeShare: expect.closeTo(expectedShare, 1),
    glideTimeShare: expect.closeTo(1 - expectedShare, 1),
  });
});

test('gives a glide the wind of the thermal before it', () => {
  const [, thermal, glide] = detectPhases(FLIGHTS[0].points).phases;

  expect(glide).toMatchObject({ kind: 'glide', wind: { speedKmh: thermal.wind.speedKmh } });
});

test('measures a straight glide', () => {
  const points = createStraightTrack({ durationMs: 200_000, speedKmh: 36, climbMps: -1.25 });

  expect(detectPhases(points).phases).toMatchObject([
    {
      kind: 'glide',
      gainM: -250,
      averageClimbMps: -1.25,
      distanceM: expect.closeTo(2000),
      glideRatio: expect.closeTo(8),
      wind: undefined,
    },
  ]);
});

test('reports no glide ratio across a two-minute gap in the fixes', () => {
  const points = createStraightTrack({ durationMs: 200_000, speedKmh: 36, climbMps: -1.25 });
  points.splice(40, 120);

  expect(detectPhases(points).phases[0].glideRatio).toBeUndefined();
});

test.each(['ridge', 'paramotor', 'winch'])('finds no thermal in a %s flight', (profile) => {
  expect(getThermals(simulateFlight({ seed: 1, profile }).points)).toEqual([]);
});

test('does not count descending circles as thermals', () => {
  const points = FLIGHTS[0].points.map((point) => ({ ...point, gpsAltM: 5000 - point.gpsAltM }));

  expect(getThermals(points)).toEqual([]);
});

test.each([0, 1])('returns no phases for %d fixes', (fixCount) => {
  expect(detectPhases(FLIGHTS[0].points.slice(0, fixCount))).toEqual({
    phases: [],
    thermalTimeShare: 0,
    glideTimeShare: 0,
  });
});
