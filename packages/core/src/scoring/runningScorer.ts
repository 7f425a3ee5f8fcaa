import type { LatLon } from '../geo';
import { ClosingFinder, PERFECT_CLOSING_SOURCE, type ClosingSource } from './closingFinder';
import { DecimatedTrack } from './decimatedTrack';
import type { FixRange } from './fixRange';
import { FreeDistanceOptimizer } from './freeDistanceOptimizer';
import { getFix, getRouteLengthM, type Fix } from './positions';
import { buildRangeTree } from './rangeTree';
import { scoreFreeFlight, SEARCH_TOLERANCE_M, type RouteScore, type XcScore } from './results';
import { getScore, type ScoringRules } from './rules';
import type { Steps } from './stepwiseSearch';
import { TriangleOptimizer } from './triangleOptimizer';
import { TriangleTracker, type TriangleProgress } from './triangleTracker';

// Decimation loses about this share of the distance, so a finer search would only be later.
const RELATIVE_TOLERANCE = 0.003;
const MAX_TRIANGLE_WORK = 1500;
// A query runs within one step, so this bounds the time that one fix can take.
const MAX_VISITS_PER_CLOSING_QUERY = 1500;
// A fix every 20 s of an 11-hour flight, which bounds the time that resuming takes.
const MAX_PAST_FIX_COUNT = 2000;

export interface RunningScore extends RouteScore {
  freeDistanceM: number;
  triangle: TriangleProgress | undefined;
}

/**
 * Scores a flight as it is flown, in constant time per fix and constant memory. It searches a
 * decimated track over and over, one step per fix, and extends the last results to each new fix.
 * The score never decreases, and always belongs to a route that was flown.
 */
export class RunningScorer {
  private readonly track = new DecimatedTrack();
  private readonly steps = this.searchRepeatedly();
  private best: RouteScore;
  private freeDistanceM = 0;
  private freeRoute: Fix[] = [];
  private triangleTracker: TriangleTracker | undefined;

  /** pastFixes resume a flight that is under way. They are sampled and searched at once. */
  constructor(
    private readonly rules: ScoringRules,
    pastFixes: readonly LatLon[] = [],
  ) {
    this.best = scoreFreeFlight(0, rules);
    if (pastFixes.length > 0) {
      this.addPastFixes(pastFixes);
    }
  }

  /** Takes the fixes from takeoff onwards, with position spikes already removed. */
  addFix(point: LatLon): void {
    const fix = this.track.addPoint(point);
    this.steps.next();
    this.extendFreeRoute(fix);
    this.triangleTracker?.addFix(point, fix);
    this.considerScore(this.triangleTracker?.getScore());
  }

  getScore(): RunningScore {
    const { routeType, distanceM, score } = this.best;
    const triangle = this.triangleTracker?.getProgress();
    return { routeType, distanceM, score, freeDistanceM: this.freeDistanceM, triangle };
  }

  private addPastFixes(points: readonly LatLon[]): void {
    const stride = Math.ceil(points.length / MAX_PAST_FIX_COUNT);
    for (let index = 0; index < points.length; index += stride) {
      this.track.addPoint(points[index]);
    }
    // Runs every step of one search.
    Array.from(this.searchTrack());
    this.addFix(points[points.length - 1]);
  }

  private getToleranceM(): number {
    return SEARCH_TOLERANCE_M + RELATIVE_TOLERANCE * this.freeDistanceM;
  }

  private considerScore(candidate: RouteScore | undefined): void {
    if (candidate && candidate.score > this.best.score) {
      this.best = candidate;
    }
  }

  private considerFreeRoute(route: Fix[]): void {
    const distanceM = getRouteLengthM(route);
    if (distanceM >= this.freeDistanceM) {
      this.freeRoute = route;
      this.freeDistanceM = distanceM;
      this.considerScore(scoreFreeFlight(distanceM, this.rules));
    }
  }

  /** Tries the routes that end at fix and leave out one fix of the best route. */
  private extendFreeRoute(fix: Fix): void {
    const { freeRoute } = this;
    for (let omittedIndex = 0; omittedIndex < freeRoute.length; omittedIndex++) {
      this.considerFreeRoute([...freeRoute.filter((_, index) => index !== omittedIndex), fix]);
    }
  }

  private *searchRepeatedly(): Steps {
    for (;;) {
      yield* this.searchTrack();
    }
  }

  private *searchTrack(): Steps {
    const points = [...this.track.points];
    const root = yield* buildRangeTree(points);
    const { positions } = root;

    const freeDistanceOptimizer = new FreeDistanceOptimizer(this.getToleranceM());
    yield* freeDistanceOptimizer.searchTree(root);
    const { turnpointIndices } = freeDistanceOptimizer.getBest();
    this.considerFreeRoute(turnpointIndices.map((index) => getFix(positions, index)));

    const closingFinder = new ClosingFinder(root, MAX_VISITS_PER_CLOSING_QUERY);
    this.considerScore(yield* this.searchTriangle(root, closingFinder, this.best.score));

    const trackedScore = this.triangleTracker?.getPotentialScore() ?? 0;
    const openTriangle = yield* this.searchTriangle(root, PERFECT_CLOSING_SOURCE, trackedScore);
    if (openTriangle) {
      const cornerIndices = openTriangle.turnpointIndices;
      const { closing } = closingFinder.findClosing(cornerIndices[0], cornerIndices[2], 0);
      const triangle = { points, positions, cornerIndices, closingM: closing.distanceM };
      this.triangleTracker = new TriangleTracker(this.rules.triangles, triangle);
    }
  }

  private *searchTriangle(
    root: FixRange,
    closingSource: ClosingSource,
    minScore: number,
  ): Steps<XcScore | undefined> {
    const scoreTolerance = getScore(this.getToleranceM(), 1);
    const options = { rules: this.rules.triangles, closingSource, minScore, scoreTolerance };
    const optimizer = new TriangleOptimizer(root, options);
    yield* optimizer.searchUntil(MAX_TRIANGLE_WORK);
    return optimizer.best;
  }
}
