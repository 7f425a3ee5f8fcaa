import type { LatLon } from '../geo';
import { buildRangeTree } from './rangeTree';
import { FreeDistanceOptimizer } from './freeDistanceOptimizer';
import type { FreeDistance } from './results';
import { scaleProgress, StepwiseSearch, type Steps } from './stepwiseSearch';

const PROGRESS_AFTER_TREE = 0.5;

/** The stepwise form of findFreeDistance. points must not change until the search is done. */
export class FreeDistanceSearch extends StepwiseSearch {
  protected readonly steps: Steps;
  private readonly optimizer = new FreeDistanceOptimizer();

  constructor(points: readonly LatLon[]) {
    super();
    this.steps = this.searchPoints(points);
  }

  /** Returns the longest route found so far. */
  getFreeDistance(): FreeDistance {
    return this.optimizer.getBest();
  }

  private *searchPoints(points: readonly LatLon[]): Steps {
    if (points.length > 0) {
      const root = yield* scaleProgress(buildRangeTree(points), 0, PROGRESS_AFTER_TREE);
      yield* scaleProgress(this.optimizer.searchTree(root), PROGRESS_AFTER_TREE, 1);
    }
  }
}

/** Returns the longest route on WGS84 through a start, up to three turnpoints and an end. */
export function findFreeDistance(points: readonly LatLon[]): FreeDistance {
  const search = new FreeDistanceSearch(points);
  search.runIterations(Infinity);
  return search.getFreeDistance();
}
