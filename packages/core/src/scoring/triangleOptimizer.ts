import FlatQueue from 'flatqueue';

import {
  getMinClosingM,
  isClosingWithin,
  type ClosingQuery,
  type ClosingSource,
} from './closingFinder';
import type { FixRange } from './fixRange';
import type { Fix } from './positions';
import type { TriangleClosing, XcScore } from './results';
import type { TriangleRule } from './rules';
import type { Steps } from './stepwiseSearch';
import { boundScore, measureShape, scoreShape, ShapeBounder } from './triangleBounds';

// Work is counted in splits. A split costs about as much as this many visits of a closing query.
const VISITS_PER_SPLIT = 10;
const WORK_PER_STEP = 10;
// Large ranges have loose bounds anyway, so an exact closing would be wasted on them.
const CLOSING_TOLERANCE_PER_RADIUS = 0.25;

interface TriangleSearchOptions {
  rules: readonly TriangleRule[];
  closingSource: ClosingSource;
  /** Only a triangle that scores more is a result. */
  minScore: number;
  scoreTolerance: number;
}

/** The triangles whose corners, in track order, are in the ranges a, b and c. */
interface Candidate {
  a: FixRange;
  b: FixRange;
  c: FixRange;
  /** Its limits admit the closing of each of these triangles. */
  closingQuery: ClosingQuery;
  maxScore: number;
}

/** Finds the triangle that scores most, by best-first branch and bound over triples of ranges. */
export class TriangleOptimizer {
  best: XcScore | undefined;
  private bestScore: number;
  private maxPerimeterM = Infinity;
  private maxScore = Infinity;
  private splitCount = 0;
  private readonly shapeBounder = new ShapeBounder();
  private readonly queue = new FlatQueue<Candidate>();

  constructor(
    root: FixRange,
    private readonly options: TriangleSearchOptions,
  ) {
    this.bestScore = options.minScore;
    const closingQuery = options.closingSource.findClosing(root.end.index, root.start.index, 0);
    this.enqueueCandidate({ a: root, b: root, c: root, closingQuery, maxScore: Infinity });
  }

  /** True once no triangle can beat the result by more than scoreTolerance. */
  get isOptimal(): boolean {
    return !this.canImprove(Math.min(this.queue.peek()?.maxScore ?? 0, this.maxScore));
  }

  /** Searches until the result is optimal or the total work reaches maxWork. Can be resumed. */
  *searchUntil(maxWork: number): Steps {
    let stepEndWork = this.getWork() + WORK_PER_STEP;
    while (!this.isOptimal && this.getWork() < maxWork) {
      // Following the better child until it is pruned finds good triangles early.
      let candidate = this.queue.pop();
      while (candidate) {
        candidate = this.splitCandidate(candidate);
        if (this.getWork() >= stepEndWork) {
          stepEndWork = this.getWork() + WORK_PER_STEP;
          yield Math.min(1, this.getWork() / maxWork);
        }
      }
    }
  }

  /** Tightens every bound, given that no triangle of the track exceeds maxPerimeterM. */
  limitPerimeter(maxPerimeterM: number): void {
    const shape = { perimeterM: maxPerimeterM, shortestSideM: Infinity, shortestSideRatio: 1 };
    this.maxPerimeterM = maxPerimeterM;
    this.maxScore = boundScore(this.options.rules, shape, 0);
  }

  /** Makes the triangle the result if it is the best so far. */
  considerTriangle(corners: Fix[], closing: TriangleClosing): void {
    const { rules } = this.options;
    const triangle = scoreShape(rules, measureShape(corners), closing.distanceM, this.bestScore);
    if (triangle) {
      this.best = { ...triangle, turnpointIndices: corners.map((fix) => fix.index), closing };
      this.bestScore = triangle.score;
    }
  }

  private getWork(): number {
    return this.splitCount + this.options.closingSource.visitCount / VISITS_PER_SPLIT;
  }

  private canImprove(maxScore: number): boolean {
    return maxScore > this.bestScore + this.options.scoreTolerance;
  }

  private enqueueCandidate(candidate: Candidate | undefined): void {
    if (candidate) {
      this.queue.push(candidate, -candidate.maxScore);
    }
  }

  /** Splits the largest range of parent. Returns the better child, and enqueues the other. */
  private splitCandidate(parent: Candidate): Candidate | undefined {
    this.splitCount++;
    const { a, b, c } = parent;
    // The query's pair of fixes is a valid closing for these corners.
    if (a.end.index <= b.start.index && b.start.index <= c.start.index) {
      this.considerTriangle([a.end, b.start, c.start], parent.closingQuery.closing);
    }

    const maxRadiusM = Math.max(a.radiusM, b.radiusM, c.radiusM);
    if (maxRadiusM === 0) {
      return undefined;
    }
    if (a.radiusM === maxRadiusM) {
      const halves = a.getChildren();
      return this.selectChild(
        this.createChild(parent, halves[0], b, c),
        this.createChild(parent, halves[1], b, c),
      );
    }
    if (c.radiusM === maxRadiusM) {
      const halves = c.getChildren();
      return this.selectChild(
        this.createChild(parent, a, b, halves[0]),
        this.createChild(parent, a, b, halves[1]),
      );
    }
    const halves = b.getChildren();
    return this.selectChild(
      this.createChild(parent, a, halves[0], c),
      this.createChild(parent, a, halves[1], c),
    );
  }

  private selectChild(first?: Candidate, second?: Candidate): Candidate | undefined {
    const isFirstBetter = (first?.maxScore ?? 0) > (second?.maxScore ?? 0);
    this.enqueueCandidate(isFirstBetter ? second : first);
    return isFirstBetter ? first : second;
  }

  /** Returns undefined if the ranges hold no triangle that can improve the result. */
  private createChild(
    parent: Candidate,
    a: FixRange,
    b: FixRange,
    c: FixRange,
  ): Candidate | undefined {
    if (
      a.start.index >= b.end.index ||
      b.start.index >= c.end.index ||
      a.start.index >= c.end.index
    ) {
      return undefined;
    }
    const { rules, closingSource } = this.options;
    const shape = this.shapeBounder.boundShape(a, b, c);
    shape.perimeterM = Math.min(shape.perimeterM, this.maxPerimeterM);

    // The parent's closing is a lower bound, which often prunes the child without a query.
    let { closingQuery } = parent;
    let maxScore = boundScore(rules, shape, getMinClosingM(closingQuery));
    const toleranceM = CLOSING_TOLERANCE_PER_RADIUS * Math.max(a.radiusM, b.radiusM, c.radiusM);
    const isQueryStale =
      closingQuery.toleranceM > toleranceM ||
      !isClosingWithin(closingQuery, a.end.index, c.start.index);
    if (isQueryStale && this.canImprove(maxScore)) {
      closingQuery = closingSource.findClosing(a.end.index, c.start.index, toleranceM);
      maxScore = boundScore(rules, shape, getMinClosingM(closingQuery));
    }
    return this.canImprove(maxScore) ? { a, b, c, closingQuery, maxScore } : undefined;
  }
}
