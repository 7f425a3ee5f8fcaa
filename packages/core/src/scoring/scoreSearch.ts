import type { LatLon } from '../geo';
import { ClosingFinder } from './closingFinder';
import { buildRangeTree } from './fixRange';
import { FreeDistanceOptimizer } from './freeDistanceOptimizer';
import { scoreFreeFlight, type FreeDistance, type XcScore } from './results';
import type { ScoringRules } from './rules';
import { scaleProgress, StepwiseSearch, type Steps } from './stepwiseSearch';
import { TriangleOptimizer } from './triangleOptimizer';

const PROGRESS_AFTER_TREE = 0.3;
const PROGRESS_AFTER_FREE_DISTANCE = 0.6;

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
    return this.triangleOptimizer?.best ?? scoreFreeFlight(this.getFreeDistance(), this.rules);
  }

  /** Returns the longest free route found so far; once done, the result of findFreeDistance. */
  getFreeDistance(): FreeDistance {
    return this.freeDistanceOptimizer.best;
  }

  private *searchPoints(points: readonly LatLon[]): Steps {
    if (points.length === 0) {
      return;
    }
    const root = yield* scaleProgress(buildRangeTree(points), 0, PROGRESS_AFTER_TREE);
    const freeDistanceSteps = this.freeDistanceOptimizer.searchTree(root);
    yield* scaleProgress(freeDistanceSteps, PROGRESS_AFTER_TREE, PROGRESS_AFTER_FREE_DISTANCE);

    const closingFinder = new ClosingFinder(root);
    const freeFlightScore = this.getScore().score;
    this.triangleOptimizer = new TriangleOptimizer(
      this.rules.triangles,
      closingFinder,
      freeFlightScore,
    );
    yield* scaleProgress(this.triangleOptimizer.searchTree(root), PROGRESS_AFTER_FREE_DISTANCE, 1);

    this.hasReachedWorkLimit =
      this.freeDistanceOptimizer.hasReachedWorkLimit ||
      this.triangleOptimizer.hasReachedWorkLimit ||
      closingFinder.hasReachedWorkLimit;
  }
}

/** Returns the free flight or triangle that scores most under rules, searched over every point. */
export function scoreTrack(points: readonly LatLon[], rules: ScoringRules): XcScore {
  const search = new ScoreSearch(points, rules);
  search.runIterations(Infinity);
  return search.getScore();
}
