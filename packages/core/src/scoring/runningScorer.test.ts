import { expect, test } from 'vitest';

import { getDestination, getDistanceM } from '../geo';
import { XCONTEST_RULES } from './rules';
import { RunningScorer } from './runningScorer';
import { scoreTrack } from './scoreSearch';

const TAKEOFF = { lat: 46, lon: 7 };
const FIX_SPACING_M = 10;

/** Creates a track of legs given as [bearingDeg, lengthKm], optionally circling all the way. */
function createTrack(legs, circleRadiusM = 0) {
  const centres = [TAKEOFF];
  for (const [bearingDeg, lengthKm] of legs) {
    const start = centres.at(-1);
    for (let flownM = FIX_SPACING_M; flownM <= lengthKm * 1000; flownM += FIX_SPACING_M) {
      centres.push(getDestination(start, flownM, bearingDeg));
    }
  }
  return centres.map((centre, index) => getDestination(centre, circleRadiusM, 17 * index));
}

/** Flies two sides of an equilateral 30 km triangle, and lastSideKm of the third. */
function createTriangleTrack(lastSideKm, circleRadiusM = 0) {
  return createTrack(
    [
      [0, 10],
      [120, 10],
      [240, lastSideKm],
    ],
    circleRadiusM,
  );
}

function recordScores(points) {
  const scorer = new RunningScorer(XCONTEST_RULES);
  return points.map((point) => {
    scorer.addFix(point);
    return scorer.getScore();
  });
}

test('is 0 with no triangle before the first fix', () => {
  expect(new RunningScorer(XCONTEST_RULES).getScore()).toEqual({
    routeType: 'free_flight',
    distanceM: 0,
    score: 0,
    freeDistanceM: 0,
    triangle: undefined,
  });
});

test('stays 0 with no triangle at one position', () => {
  expect(recordScores(Array(500).fill(TAKEOFF)).at(-1)).toMatchObject({
    score: 0,
    triangle: undefined,
  });
});

test('grows with every fix of a straight glide', () => {
  const distancesM = recordScores(createTrack([[0, 10]])).map(({ distanceM }) => distanceM);

  expect(new Set(distancesM.slice(-900)).size).toBe(900);
});

test('gives the distance left to close an FAI triangle to 20 %', () => {
  const { triangle } = recordScores(createTriangleTrack(1)).at(-1);

  expect(triangle).toMatchObject({
    routeType: 'fai_triangle',
    distanceToCloseM: expect.closeTo(3000, -2),
    score: expect.closeTo(33.6, 0),
  });
});

test('points back to the takeoff to close the triangle', () => {
  const { triangle } = recordScores(createTriangleTrack(1)).at(-1);

  expect(getDistanceM(triangle.closingPoint, TAKEOFF)).toBeLessThan(100);
});

test('gives the distance left to 5 % once the triangle is within 20 %', () => {
  const { triangle } = recordScores(createTriangleTrack(6)).at(-1);

  expect(triangle).toMatchObject({
    routeType: 'closed_fai_triangle',
    distanceToCloseM: expect.closeTo(2500, -2),
  });
});

test('scores the closed triangle at the fix that closes it', () => {
  const scores = recordScores(createTriangleTrack(10));

  expect(scores.findIndex(({ routeType }) => routeType === 'closed_fai_triangle')).toBeCloseTo(
    2850,
    -1,
  );
});

test('keeps a triangle closed after the pilot flies on', () => {
  const points = createTrack([
    [0, 10],
    [120, 10],
    [240, 10],
    [30, 3],
  ]);

  const { triangle } = recordScores(points).at(-1);

  expect(triangle).toMatchObject({ routeType: 'closed_fai_triangle', distanceToCloseM: 0 });
});

test('never decreases', () => {
  const scores = recordScores(createTriangleTrack(10, 60)).map(({ score }) => score);

  expect(scores).toEqual([...scores].sort((a, b) => a - b));
});

test('ends within 1 % of the exact score', () => {
  const points = createTriangleTrack(10, 60);

  const ratio = recordScores(points).at(-1).score / scoreTrack(points, XCONTEST_RULES).score;

  expect(Math.abs(1 - ratio)).toBeLessThan(0.01);
});

test('scores the past fixes of a resumed flight at once', () => {
  const score = new RunningScorer(XCONTEST_RULES, createTriangleTrack(10)).getScore();

  expect(score.routeType).toBe('closed_fai_triangle');
  expect(score.distanceM / 1000).toBeCloseTo(30, 0);
});
