import type { LatLon } from '../geo';
import { ClosingFinder, NEGLIGIBLE_CLOSING_M } from './closingFinder';
import type { FixRange } from './fixRange';
import { FreeDistanceOptimizer } from './freeDistanceOptimizer';
import { findLargestTriangle } from './largestTriangle';
import { buildRangeTree } from './rangeTree';
import { scoreFreeFlight, SEARCH_TOLERANCE_M, type FreeDistance, type XcScore } from './results';
import { getScore, type ScoringRules } from './rules';
import { scaleProgress, StepwiseSearch, type Steps } from './stepwiseSearch';
import { TriangleOptimizer } from './triangleOptimizer';

// Most flights need less work than this, and would only be slowed by computing the convex hull.
const WORK_BEFORE_HULL = 6000;
const MAX_TRIANGLE_WORK = 100_000;

/** The progress reported at the end of each phase. */
const PROGRESS = { tree: 0.3, freeDistance: 0.6, firstTriangles: 0.8, hull: 0.85 };

/** The stepwise form of scoreTrack. points must not change until the search is done. */
export class ScoreSearch extends StepwiseSearch {
  /** True if the search was cut short, so that the result is a valid route but maybe not the best. */
  hasReachedWorkLimit = false;
  protected readonly steps: Steps;
  private readonly freeDistanceOptimizer = new FreeDistanceOptimizer();
  private triangleOptimizer: TriangleOptimizer | undefined;

  constructor(
    points: readonly LatLon[],
    private readonly rules: ScoringRules,
  ) {
    super();
    this.steps = this.searchPoints(points);
  }

  /** Returns the best route found so far. */
  getScore(): XcScore {
    const { distanceM, turnpointIndices } = this.getFreeDistance();
    const freeFlight = { ...scoreFreeFlight(distanceM, this.rules), turnpointIndices };
    return this.triangleOptimizer?.best ?? freeFlight;
  }

  /** Returns the longest free route found so far; once done, the result of findFreeDistance. */
  getFreeDistance(): FreeDistance {
    return this.freeDistanceOptimizer.getBest();
  }

  private *searchPoints(points: readonly LatLon[]): Steps {
    if (points.length === 0) {
      return;
    }
    const root = yield* scaleProgress(buildRangeTree(points), 0, PROGRESS.tree);
    const freeDistanceSteps = this.freeDistanceOptimizer.searchTree(root);
    yield* scaleProgress(freeDistanceSteps, PROGRESS.tree, PROGRESS.freeDistance);
    this.hasReachedWorkLimit = this.freeDistanceOptimizer.hasReachedWorkLimit;
    yield* this.searchTriangles(points, root);
  }

  private *searchTriangles(points: readonly LatLon[], root: FixRange): Steps {
    const closingFinder = new ClosingFinder(root);
    const optimizer = new TriangleOptimizer(root, {
      rules: this.rules.triangles,
      closingSource: closingFinder,
      minScore: this.getScore().score,
      scoreTolerance: getScore(SEARCH_TOLERANCE_M - NEGLIGIBLE_CLOSING_M, 1),
    });
    this.triangleOptimizer = optimizer;
    const firstSteps = optimizer.searchUntil(WORK_BEFORE_HULL);
    yield* scaleProgress(firstSteps, PROGRESS.freeDistance, PROGRESS.firstTriangles);

    if (!optimizer.isOptimal) {
      const hullSteps = findLargestTriangle(points, root);
      const largest = yield* scaleProgress(hullSteps, PROGRESS.firstTriangles, PROGRESS.hull);
      if (largest) {
        const [first, , last] = largest.corners;
        const { closing } = closingFinder.findClosing(first.index, last.index, 0);
        optimizer.considerTriangle(largest.corners, closing);
        optimizer.limitPerimeter(largest.maxPerimeterM);
      }
      yield* scaleProgress(optimizer.searchUntil(MAX_TRIANGLE_WORK), PROGRESS.hull, 1);
    }
    this.hasReachedWorkLimit ||= !optimizer.isOptimal || closingFinder.hasReachedWorkLimit;
  }
}

/** Returns the free flight or triangle that scores most under rules, searched over every point. */
export function scoreTrack(points: readonly LatLon[], rules: ScoringRules): XcScore {
  const search = new ScoreSearch(points, rules);
  search.runIterations(Infinity);
  return search.getScore();
}
