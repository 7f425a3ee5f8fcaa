import { RunningScorer, ScoreSearch, XCONTEST_RULES } from '@flight-logger/core';
import { beforeAll, describe, expect, test } from 'vitest';

import { listReferenceFlights, readScoredPoints } from '../../bench/scoring/referenceFlights';

const ROUTE_TYPE_BY_REFERENCE_NAME = {
  freeFlight: 'free_flight',
  freeTriangle: 'flat_triangle',
  closedFreeTriangle: 'closed_flat_triangle',
  faiTriangle: 'fai_triangle',
  closedFaiTriangle: 'closed_fai_triangle',
};

describe.each(listReferenceFlights())('$file', (flight) => {
  const expected = flight.xcontest;
  const tolerance = Math.max(0.02, 0.0002 * expected.points);
  let points;
  let search;

  beforeAll(() => {
    points = readScoredPoints(flight);
    search = new ScoreSearch(points, XCONTEST_RULES);
    search.runIterations(Infinity);
  });

  test('scores within 0.02 points or 0.02 % of the reference', () => {
    const { score } = search.getScore();

    expect(score).toBeGreaterThanOrEqual(expected.points - tolerance);
    expect(score).toBeLessThanOrEqual(expected.pointsUpperBound ?? expected.points + tolerance);
  });

  test('has the reference route type', () => {
    expect(search.getScore().routeType).toBe(ROUTE_TYPE_BY_REFERENCE_NAME[expected.routeType]);
  });

  test('is proved optimal within the work limits', () => {
    expect(search.hasReachedWorkLimit).toBe(false);
  });

  test('has a final running score between 90 % and 100 % of the exact score', () => {
    const scorer = new RunningScorer(XCONTEST_RULES);

    points.forEach((point) => scorer.addFix(point));

    expect(scorer.getScore().score).toBeGreaterThan(0.9 * search.getScore().score);
    expect(scorer.getScore().score).toBeLessThan(search.getScore().score + 0.01);
  });
});
