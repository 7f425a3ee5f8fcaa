import type { FixRange } from './fixRange';
import { getRouteLengthM, type Fix } from './positions';
import { SEARCH_TOLERANCE_M, type FreeDistance } from './results';
import { RouteBounds, type RangeBound } from './routeBounds';
import { improveRoute } from './routeImprovement';
import type { Steps } from './stepwiseSearch';

// The start, three turnpoints and the end.
const STAGE_COUNT = 5;
// A round is quadratic in the ranges of a stage. Only tracks full of near-equal routes have more.
const MAX_RANGES_PER_STAGE = 400;
// Beyond that limit optimality cannot be proved, and the search keeps only this many of the best.
const BEAM_WIDTH = 100;
// Splitting a range that deviates much less than the worst adds vertices but barely lowers a bound.
const SPLIT_DEVIATION_RATIO = 0.4;
const MAX_IMPROVEMENT_COUNT = 4;

function getMaxDeviationM(stages: FixRange[][]): number {
  let maxDeviationM = 0;
  for (const ranges of stages) {
    for (const range of ranges) {
      maxDeviationM = Math.max(maxDeviationM, range.orderedDeviationM);
    }
  }
  return maxDeviationM;
}

function splitRanges(ranges: FixRange[], thresholdM: number): FixRange[] {
  const nextRanges: FixRange[] = [];
  for (const range of ranges) {
    if (range.orderedDeviationM > thresholdM) {
      nextRanges.push(...range.getChildren());
    } else {
      nextRanges.push(range);
    }
  }
  return nextRanges;
}

function selectHighestBounds(bounds: RangeBound[]): RangeBound[] {
  return bounds
    .sort((first, second) => second.maxDistanceM - first.maxDistanceM)
    .slice(0, BEAM_WIDTH)
    .sort((first, second) => first.range.start.index - second.range.start.index);
}

/** Finds the free distance in rounds: bound the candidate ranges, prune them, split the rest. */
export class FreeDistanceOptimizer {
  hasReachedWorkLimit = false;
  private bestRoute: Fix[] = [];
  private bestDistanceM = 0;

  constructor(private readonly toleranceM = SEARCH_TOLERANCE_M) {}

  getBest(): FreeDistance {
    return {
      distanceM: this.bestDistanceM,
      turnpointIndices: this.bestRoute.map((fix) => fix.index),
    };
  }

  *searchTree(root: FixRange): Steps {
    let stages = Array.from({ length: STAGE_COUNT }, () => [root]);
    this.bestRoute = stages.map(() => root.start);

    while (stages.every((ranges) => ranges.length > 0)) {
      const prunedStages = yield* this.pruneStages(stages);
      const maxDeviationM = getMaxDeviationM(prunedStages);
      const thresholdM = maxDeviationM * SPLIT_DEVIATION_RATIO;
      stages = prunedStages.map((ranges) => splitRanges(ranges, thresholdM));
      // The deviation shrinks by a similar factor in each round.
      yield 1 - Math.log1p(maxDeviationM) / Math.log1p(root.orderedDeviationM + this.toleranceM);
    }

    for (let count = 0; this.hasReachedWorkLimit && count < MAX_IMPROVEMENT_COUNT; count++) {
      const previousDistanceM = this.bestDistanceM;
      this.considerRoute(yield* improveRoute(root, this.bestRoute));
      if (this.bestDistanceM < previousDistanceM + this.toleranceM) {
        return;
      }
    }
  }

  private *pruneStages(stages: FixRange[][]): Steps<FixRange[][]> {
    const routeBounds = new RouteBounds(stages);
    this.considerRoute(yield* routeBounds.findBestRoute());
    const viable = yield* routeBounds.findViableRanges(this.bestDistanceM + this.toleranceM);
    this.hasReachedWorkLimit ||= viable.some((bounds) => bounds.length > MAX_RANGES_PER_STAGE);
    const kept = this.hasReachedWorkLimit ? viable.map(selectHighestBounds) : viable;
    return kept.map((bounds) => bounds.map((bound) => bound.range));
  }

  private considerRoute(route: Fix[]): void {
    const distanceM = getRouteLengthM(route);
    if (distanceM > this.bestDistanceM) {
      this.bestRoute = route;
      this.bestDistanceM = distanceM;
    }
  }
}
