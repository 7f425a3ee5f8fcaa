import type { LatLon } from '../geo';
import { PERFECT_CLOSING_SOURCE } from './closingFinder';
import { findConvexHull, HULL_TOLERANCE_M } from './convexHull';
import type { FixRange } from './fixRange';
import type { Fix } from './positions';
import { buildRangeTree } from './rangeTree';
import { getScore } from './rules';
import { limitSteps, type Steps } from './stepwiseSearch';
import { TriangleOptimizer } from './triangleOptimizer';

const PERIMETER_TOLERANCE_M = 0.5;
// Each of three corners adds its offset from the hull to two sides.
const HULL_PERIMETER_ERROR_M = 6 * HULL_TOLERANCE_M;
// Each edge of the hull can cost a scan of the whole track.
const MAX_HULL_STEP_COUNT = 12_000;
const MAX_WORK = 20_000;

interface LargestTriangle {
  corners: Fix[];
  /** No triangle of the track has a longer perimeter. */
  maxPerimeterM: number;
}

/**
 * Finds the triangle with the longest perimeter, whatever its shape and closing. Its corners are on
 * the convex hull, where a ridge or a lap appears once however often it was flown. Returns
 * undefined if there is no hull, or at a work limit.
 */
export function* findLargestTriangle(
  points: readonly LatLon[],
  trackRoot: FixRange,
): Steps<LargestTriangle | undefined> {
  const ring = yield* limitSteps(findConvexHull(trackRoot), MAX_HULL_STEP_COUNT);
  if (!ring) {
    return undefined;
  }
  const root = yield* buildRangeTree(ring.map((fix) => points[fix.index]));
  const optimizer = new TriangleOptimizer(root, {
    rules: [{ routeType: 'flat_triangle', pointsPerKm: 1, minSideRatio: 0, maxClosingRatio: 1 }],
    closingSource: PERFECT_CLOSING_SOURCE,
    minScore: 0,
    scoreTolerance: getScore(PERIMETER_TOLERANCE_M, 1),
  });
  yield* optimizer.searchUntil(MAX_WORK);
  if (!optimizer.best || !optimizer.isOptimal) {
    return undefined;
  }
  const corners = optimizer.best.turnpointIndices.map((index) => ring[index]);
  return {
    corners: corners.sort((first, second) => first.index - second.index),
    maxPerimeterM: optimizer.best.distanceM + PERIMETER_TOLERANCE_M + HULL_PERIMETER_ERROR_M,
  };
}
