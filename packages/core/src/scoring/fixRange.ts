import type { LatLon } from '../geo';
import { measureDeviation } from './deviation';
import { createPositions, getChordM, setPosition, type Positions } from './positions';
import type { Steps } from './stepwiseSearch';

// Only ranges up to this many fixes are scanned, which bounds the cost of any one split.
const BLOCK_FIX_COUNT = 128;

/**
 * A node of a binary tree over the track: the fixes startIndex to endIndex, inclusive. They lie
 * within deviationM of the segment between the two end fixes, and within radiusM of its centre.
 */
export class FixRange {
  readonly radiusM: number;
  private readonly centreX: number;
  private readonly centreY: number;
  private readonly centreZ: number;

  private constructor(
    readonly positions: Positions,
    readonly startIndex: number,
    readonly endIndex: number,
    readonly deviationM: number,
    private readonly splitIndex: number,
    private children?: [FixRange, FixRange],
  ) {
    this.radiusM = getChordM(positions, startIndex, endIndex) / 2 + deviationM;
    this.centreX = (positions[3 * startIndex] + positions[3 * endIndex]) / 2;
    this.centreY = (positions[3 * startIndex + 1] + positions[3 * endIndex + 1]) / 2;
    this.centreZ = (positions[3 * startIndex + 2] + positions[3 * endIndex + 2]) / 2;
  }

  static scanFixes(positions: Positions, startIndex: number, endIndex: number): FixRange {
    const { deviationM, farthestIndex } = measureDeviation(positions, startIndex, endIndex);
    return new FixRange(positions, startIndex, endIndex, deviationM, farthestIndex);
  }

  /** Returns the parent of two ranges that share a fix, without scanning their fixes again. */
  static joinRanges(left: FixRange, right: FixRange): FixRange {
    const { positions, startIndex, endIndex: jointIndex } = left;
    const joint = measureDeviation(positions, startIndex, right.endIndex, jointIndex, jointIndex);
    const deviationM = joint.deviationM + Math.max(left.deviationM, right.deviationM);
    return new FixRange(positions, startIndex, right.endIndex, deviationM, jointIndex, [
      left,
      right,
    ]);
  }

  /**
   * Splits at the fix that deviates most, which both children contain. A range of two fixes splits
   * into single fixes. Requires radiusM > 0.
   */
  getChildren(): [FixRange, FixRange] {
    if (!this.children) {
      const { positions, startIndex, endIndex, splitIndex } = this;
      const isPair = endIndex - startIndex === 1;
      this.children = [
        FixRange.scanFixes(positions, startIndex, isPair ? startIndex : splitIndex),
        FixRange.scanFixes(positions, isPair ? endIndex : splitIndex, endIndex),
      ];
    }
    return this.children;
  }

  /** Returns a lower bound of the chord to any fix of other; negative if the spheres overlap. */
  getGapM(other: FixRange): number {
    const x = other.centreX - this.centreX;
    const y = other.centreY - this.centreY;
    const z = other.centreZ - this.centreZ;
    return Math.sqrt(x * x + y * y + z * z) - this.radiusM - other.radiusM;
  }
}

function joinBlocks(blocks: FixRange[], firstIndex: number, lastIndex: number): FixRange {
  if (firstIndex === lastIndex) {
    return blocks[firstIndex];
  }
  const middleIndex = (firstIndex + lastIndex) >> 1;
  return FixRange.joinRanges(
    joinBlocks(blocks, firstIndex, middleIndex),
    joinBlocks(blocks, middleIndex + 1, lastIndex),
  );
}

/** Projects one block of points per step and returns the root range. Requires at least 1 point. */
export function* buildRangeTree(points: readonly LatLon[]): Steps<FixRange> {
  const positions = createPositions(points.length);
  const blocks: FixRange[] = [];
  for (let startIndex = 0; startIndex < points.length; startIndex += BLOCK_FIX_COUNT) {
    const endIndex = Math.min(startIndex + BLOCK_FIX_COUNT, points.length - 1);
    for (let index = startIndex; index <= endIndex; index++) {
      setPosition(positions, index, points[index]);
    }
    blocks.push(FixRange.scanFixes(positions, startIndex, endIndex));
    yield endIndex / points.length;
  }
  return joinBlocks(blocks, 0, blocks.length - 1);
}
