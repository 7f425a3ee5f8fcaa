import type { FixRange } from './fixRange';
import { getFix, type Fix } from './positions';
import type { Steps } from './stepwiseSearch';

// Scanning a range of this size costs less time and memory than splitting it further.
const MAX_SCAN_FIX_COUNT = 32;
const RANGES_PER_STEP = 30;

/**
 * Returns the fix of root with the greatest value, or undefined if none exceeds minValueM. measureM
 * must be convex, and change by no more than the distance that its argument moves.
 */
export function* findMaxFix(
  root: FixRange,
  measureM: (fix: Fix) => number,
  minValueM: number,
): Steps<Fix | undefined> {
  let maxFix: Fix | undefined;
  let maxValueM = minValueM;
  // Breadth-first order sees the whole track early, so that a high value prunes most of it.
  const queue = [root];
  for (let queueIndex = 0; queueIndex < queue.length; queueIndex++) {
    const range = queue[queueIndex];
    const { start, end } = range;
    const startValueM = measureM(start);
    const endFixValueM = Math.max(startValueM, measureM(end));
    if (endFixValueM > maxValueM) {
      maxValueM = endFixValueM;
      maxFix = endFixValueM === startValueM ? start : end;
    }
    const canExceed = endFixValueM + range.deviationM > maxValueM;
    if (canExceed && end.index - start.index > MAX_SCAN_FIX_COUNT) {
      queue.push(...range.getChildren());
    } else if (canExceed) {
      for (let index = start.index + 1; index < end.index; index++) {
        const fix = getFix(range.positions, index);
        const valueM = measureM(fix);
        if (valueM > maxValueM) {
          maxValueM = valueM;
          maxFix = fix;
        }
      }
    }
    if (queueIndex % RANGES_PER_STEP === 0) {
      yield 0;
    }
  }
  return maxFix;
}
