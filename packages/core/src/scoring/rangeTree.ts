import type { LatLon } from '../geo';
import { measureDeviation } from './deviation';
import { FixRange } from './fixRange';
import { createPositions, getFix, setPosition } from './positions';
import type { Steps } from './stepwiseSearch';

// Only ranges up to this size are scanned fix by fix, which bounds the cost of any one split.
const BLOCK_FIX_COUNT = 256;

/** Returns the range that spans consecutive blocks, bounded from their end fixes and deviations. */
function joinBlocks(blocks: FixRange[]): FixRange {
  if (blocks.length === 1) {
    return blocks[0];
  }
  const { positions, start } = blocks[0];
  const { end } = blocks[blocks.length - 1];
  const joints = measureDeviation(positions, start.index, end.index, BLOCK_FIX_COUNT);
  const deviation = { ...joints };
  for (const block of blocks) {
    deviation.deviationM = Math.max(deviation.deviationM, joints.deviationM + block.deviationM);
    deviation.orderedDeviationM = Math.max(
      deviation.orderedDeviationM,
      joints.orderedDeviationM + block.orderedDeviationM,
    );
  }

  const leftCount = blocks.length >> 1;
  const left = joinBlocks(blocks.slice(0, leftCount));
  const right = joinBlocks(blocks.slice(leftCount));
  return new FixRange(positions, start, end, deviation, [left, right]);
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
    blocks.push(
      FixRange.scanFixes(positions, getFix(positions, startIndex), getFix(positions, endIndex)),
    );
    yield endIndex / points.length;
  }
  return joinBlocks(blocks);
}
