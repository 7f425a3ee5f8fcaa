import { findMaxFix } from './findMaxFix';
import type { FixRange } from './fixRange';
import { getChordM, type Fix, type Vector } from './positions';
import type { Steps } from './stepwiseSearch';

/** No fix is further than this outside an edge of the hull. */
export const HULL_TOLERANCE_M = 0.1;
// Convexity on the Earth's surface needs a region well within a hemisphere.
const MAX_TRACK_RADIUS_M = 1_500_000;

/** Returns the unit normal of the plane through two fixes and the Earth's centre. */
function getEdgeNormal(from: Fix, to: Fix): Vector {
  const x = from.y * (to.z - from.z) - from.z * (to.y - from.y);
  const y = from.z * (to.x - from.x) - from.x * (to.z - from.z);
  const z = from.x * (to.y - from.y) - from.y * (to.x - from.x);
  const length = Math.hypot(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}

/**
 * Returns the fixes around the track's convex hull, with the first repeated at the end. Returns
 * undefined if the track is a single position or too large to have a hull.
 */
export function* findConvexHull(root: FixRange): Steps<Fix[] | undefined> {
  if (root.radiusM > MAX_TRACK_RADIUS_M) {
    return undefined;
  }
  const first = yield* findMaxFix(root, (fix) => getChordM(fix, root.start), HULL_TOLERANCE_M);
  const second = first && (yield* findMaxFix(root, (fix) => getChordM(fix, first), 0));
  if (!first || !second) {
    return undefined;
  }

  // Quickhull: insert the fix that is furthest outside an edge, until no edge has one.
  const ring = [first, second, first];
  let edgeIndex = 0;
  while (edgeIndex < ring.length - 1) {
    const { x, y, z } = getEdgeNormal(ring[edgeIndex], ring[edgeIndex + 1]);
    const outsideFix = yield* findMaxFix(
      root,
      (fix) => x * fix.x + y * fix.y + z * fix.z,
      HULL_TOLERANCE_M,
    );
    if (outsideFix) {
      ring.splice(edgeIndex + 1, 0, outsideFix);
    } else {
      edgeIndex++;
    }
  }
  return ring;
}
