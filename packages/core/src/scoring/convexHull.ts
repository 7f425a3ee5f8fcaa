import { getChordM, type Positions } from './positions';
import type { Steps } from './stepwiseSearch';

/** No fix is further than this outside the hull. */
export const HULL_TOLERANCE_M = 0.1;
// Convexity on the Earth's surface needs a region well within a hemisphere.
const MAX_HULL_DIAMETER_M = 2_000_000;
const FIXES_PER_STEP = 1000;

function* findFarthestFix(positions: Positions, fromIndex: number): Steps<number> {
  let farthestIndex = fromIndex;
  let maxChordM = 0;
  for (let index = 0; 3 * index < positions.length; index++) {
    const chordM = getChordM(positions, fromIndex, index);
    if (chordM > maxChordM) {
      maxChordM = chordM;
      farthestIndex = index;
    }
    if (index % FIXES_PER_STEP === 0) {
      yield 0;
    }
  }
  return farthestIndex;
}

/** Returns the unit normal of the plane through two fixes and the Earth's centre. */
function getEdgeNormal(positions: Positions, fromIndex: number, toIndex: number): number[] {
  const [fromX, fromY, fromZ] = positions.subarray(3 * fromIndex);
  const [toX, toY, toZ] = positions.subarray(3 * toIndex);
  // The cross product of the two positions themselves would lose a short edge to rounding.
  const [x, y, z] = [toX - fromX, toY - fromY, toZ - fromZ];
  const normal = [fromY * z - fromZ * y, fromZ * x - fromX * z, fromX * y - fromY * x];
  const length = Math.hypot(...normal);
  return normal.map((component) => component / length);
}

/**
 * Quickhull: returns the hull's vertices from fromIndex up to but excluding toIndex. It considers
 * candidateIndices, or every fix if that is undefined.
 */
function* expandEdge(
  positions: Positions,
  fromIndex: number,
  toIndex: number,
  candidateIndices?: number[],
): Steps<number[]> {
  const [x, y, z] = getEdgeNormal(positions, fromIndex, toIndex);
  const candidateCount = candidateIndices?.length ?? positions.length / 3;
  const outsideIndices: number[] = [];
  let farthestIndex = fromIndex;
  let maxOffsetM = HULL_TOLERANCE_M;
  for (let count = 0; count < candidateCount; count++) {
    const index = candidateIndices?.[count] ?? count;
    const offsetM =
      x * positions[3 * index] + y * positions[3 * index + 1] + z * positions[3 * index + 2];
    if (offsetM > HULL_TOLERANCE_M) {
      outsideIndices.push(index);
    }
    if (offsetM > maxOffsetM) {
      maxOffsetM = offsetM;
      farthestIndex = index;
    }
    if (count % FIXES_PER_STEP === 0) {
      yield 0;
    }
  }
  if (outsideIndices.length === 0) {
    return [fromIndex];
  }
  const firstPart = yield* expandEdge(positions, fromIndex, farthestIndex, outsideIndices);
  const secondPart = yield* expandEdge(positions, farthestIndex, toIndex, outsideIndices);
  return firstPart.concat(secondPart);
}

/**
 * Returns the indices of the fixes on the track's convex hull, in order around it. Returns
 * undefined if the track is too small or too large to have one.
 */
export function* findConvexHull(positions: Positions): Steps<number[] | undefined> {
  const firstIndex = yield* findFarthestFix(positions, 0);
  const secondIndex = yield* findFarthestFix(positions, firstIndex);
  const diameterM = getChordM(positions, firstIndex, secondIndex);
  if (diameterM < HULL_TOLERANCE_M || diameterM > MAX_HULL_DIAMETER_M) {
    return undefined;
  }
  const firstPart = yield* expandEdge(positions, firstIndex, secondIndex);
  const secondPart = yield* expandEdge(positions, secondIndex, firstIndex);
  return firstPart.concat(secondPart);
}
