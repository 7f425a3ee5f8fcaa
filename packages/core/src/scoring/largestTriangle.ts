import type { LatLon } from '../geo';
import { PERFECT_CLOSING_SOURCE } from './closingFinder';
import { findConvexHull, HULL_TOLERANCE_M } from './convexHull';
import type { Positions } from './positions';
import { buildRangeTree } from './rangeTree';
import { getScore } from './rules';
import type { Steps } from './stepwiseSearch';
import { TriangleOptimizer } from './triangleOptimizer';

const PERIMETER_TOLERANCE_M = 0.5;
// Each of three corners adds its offset from the hull to two sides.
const HULL_PERIMETER_ERROR_M = 6 * HULL_TOLERANCE_M;
const MAX_WORK = 20_000;

interface LargestTriangle {
  cornerIndices: number[];
  /** No triangle of the track has a longer perimeter. */
  maxPerimeterM: number;
}

/**
 * Finds the triangle with the longest perimeter, whatever its shape and closing. Its corners are on
 * the convex hull, where a ridge or a lap appears once however often it was flown.
 */
export function* findLargestTriangle(
  points: readonly LatLon[],
  positions: Positions,
): Steps<LargestTriangle | undefined> {
  const hullIndices = yield* findConvexHull(positions);
  if (!hullIndices) {
    return undefined;
  }
  // Closing the ring gives the hull of a straight line its third corner.
  const ringIndices = [...hullIndices, hullIndices[0]];
  const root = yield* buildRangeTree(ringIndices.map((index) => points[index]));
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
  const cornerIndices = optimizer.best.turnpointIndices.map((index) => ringIndices[index]);
  return {
    cornerIndices: cornerIndices.sort((first, second) => first - second),
    maxPerimeterM: optimizer.best.distanceM + PERIMETER_TOLERANCE_M + HULL_PERIMETER_ERROR_M,
  };
}
