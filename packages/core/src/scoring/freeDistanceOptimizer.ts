import type { FixRange } from './fixRange';
import { getRouteLengthM } from './positions';
import { SEARCH_TOLERANCE_M, type FreeDistance } from './results';
import { boundRoutes, type RangeBound } from './routeBounds';
import type { Steps } from './stepwiseSearch';

// The start, three turnpoints and the end.
const STAGE_COUNT = 5;
// A round is quadratic in the ranges of a stage. Only tracks full of near-equal routes have more.
const MAX_RANGES_PER_STAGE = 128;
// Splitting a range that deviates much less than the worst adds vertices but barely lowers a bound.
const SPLIT_DEVIATION_RATIO = 0.4;

function getMaxDeviationM(stages: FixRange[][]): number {
  let maxDeviationM = 0;
  for (const ranges of stages) {
    for (const range of ranges) {
      maxDeviationM = Math.max(maxDeviationM, range.deviationM);
    }
  }
  return maxDeviationM;
}

function splitRanges(ranges: FixRange[], thresholdM: number): FixRange[] {
  const nextRanges: FixRange[] = [];
  for (const range of ranges) {
    if (range.deviationM > thresholdM) {
      nextRanges.push(...range.getChildren());
    } else {
      nextRanges.push(range);
    }
  }
  return nextRanges;
}

/** Finds the free distance in rounds: bound the candidate ranges, prune them, split the rest. */
export class FreeDistanceOptimizer {
  best: FreeDistance = { distanceM: 0, turnpointIndices: [] };
  hasReachedWorkLimit = false;

  *searchTree(root: FixRange): Steps {
    let stages = Array.from({ length: STAGE_COUNT }, () => [root]);
    this.best = { distanceM: 0, turnpointIndices: stages.map(() => root.startIndex) };

    while (stages.every((ranges) => ranges.length > 0)) {
      const { stageBounds, routeIndices } = yield* boundRoutes(root.positions, stages);
      const distanceM = getRouteLengthM(root.positions, routeIndices);
      if (distanceM > this.best.distanceM) {
        this.best = { distanceM, turnpointIndices: routeIndices };
      }
      const prunedStages = stageBounds.map((bounds) => this.pruneRanges(bounds));
      const maxDeviationM = getMaxDeviationM(prunedStages);
      stages = prunedStages.map((ranges) =>
        splitRanges(ranges, maxDeviationM * SPLIT_DEVIATION_RATIO),
      );
      // The deviation shrinks by a similar factor in each round.
      yield 1 - Math.log1p(maxDeviationM) / Math.log1p(root.deviationM + SEARCH_TOLERANCE_M);
    }
  }

  private pruneRanges(bounds: RangeBound[]): FixRange[] {
    const minDistanceM = this.best.distanceM + SEARCH_TOLERANCE_M;
    const candidates = bounds.filter((bound) => bound.maxDistanceM > minDistanceM);
    if (candidates.length > MAX_RANGES_PER_STAGE) {
      this.hasReachedWorkLimit = true;
      candidates.sort((first, second) => second.maxDistanceM - first.maxDistanceM);
      candidates.length = MAX_RANGES_PER_STAGE;
      candidates.sort((first, second) => first.range.startIndex - second.range.startIndex);
    }
    return candidates.map((bound) => bound.range);
  }
}
