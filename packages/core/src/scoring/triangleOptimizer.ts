import FlatQueue from 'flatqueue';

import { isClosingWithin, NEGLIGIBLE_CLOSING_M, type ClosingFinder } from './closingFinder';
import type { FixRange } from './fixRange';
import { SEARCH_TOLERANCE_M, type TriangleClosing, type XcScore } from './results';
import { getScore, type TriangleRule } from './rules';
import type { Steps } from './stepwiseSearch';
import {
  boundScore,
  boundShape,
  boundSide,
  scoreTriangle,
  type SideBounds,
} from './triangleBounds';

const SPLITS_PER_STEP = 10;
const MAX_SPLIT_COUNT = 200_000;
const CLOSING_VISITS_PER_SPLIT = 10;
const DIVE_INTERVAL = 256;
const SCORE_TOLERANCE = getScore(SEARCH_TOLERANCE_M - NEGLIGIBLE_CLOSING_M, 1);

/** The triangles whose corners, in track order, are in the ranges a, b and c. */
interface Candidate {
  a: FixRange;
  b: FixRange;
  c: FixRange;
  ab: SideBounds;
  bc: SideBounds;
  ac: SideBounds;
  /** None of these triangles has a shorter closing. */
  closing: TriangleClosing;
  maxScore: number;
}

/** Finds the best triangle that scores over minScore, by best-first branch and bound. */
export class TriangleOptimizer {
  best: XcScore | undefined;
  hasReachedWorkLimit = false;
  splitCount = 0;
  private readonly queue = new FlatQueue<Candidate>();

  constructor(
    private readonly rules: readonly TriangleRule[],
    private readonly closingFinder: Pick<ClosingFinder, 'findClosing' | 'visitCount'>,
    private minScore: number,
  ) {}

  *searchTree(root: FixRange): Steps {
    const side = boundSide(root, root);
    const closing = this.closingFinder.findClosing(root.endIndex, root.startIndex);
    let candidate: Candidate | undefined = {
      a: root,
      b: root,
      c: root,
      ab: side,
      bc: side,
      ac: side,
      closing,
      maxScore: Infinity,
    };
    let nextYieldWork = SPLITS_PER_STEP;
    let popCount = 0;
    while (candidate) {
      const work = ++this.splitCount + this.closingFinder.visitCount / CLOSING_VISITS_PER_SPLIT;
      if (work > MAX_SPLIT_COUNT) {
        this.hasReachedWorkLimit = true;
        return;
      }
      if (work >= nextYieldWork) {
        nextYieldWork = work + SPLITS_PER_STEP;
        yield Math.log(work) / Math.log(MAX_SPLIT_COUNT);
      }
      this.scoreSample(candidate);
      const children = this.splitCandidate(candidate);
      candidate =
        popCount % DIVE_INTERVAL === DIVE_INTERVAL - 1
          ? children.sort((x, y) => x.maxScore - y.maxScore).pop()
          : undefined;
      for (const child of children) {
        this.queue.push(child, -child.maxScore);
      }
      if (!candidate) {
        popCount++;
        candidate = this.queue.pop();
        if (candidate && !this.canImprove(candidate.maxScore)) return;
      }
    }
  }

  private canImprove(maxScore: number): boolean {
    return maxScore > this.minScore + SCORE_TOLERANCE;
  }

  /** Scores one triangle of candidate that its closing applies to. */
  private scoreSample({ a, b, c, closing }: Candidate): void {
    if (a.endIndex > b.startIndex || b.startIndex > c.startIndex) {
      return;
    }
    const cornerIndices = [a.endIndex, b.startIndex, c.startIndex];
    const triangle = scoreTriangle(this.rules, a.positions, cornerIndices, closing, this.minScore);
    if (triangle) {
      this.best = triangle;
      this.minScore = triangle.score;
    }
  }

  /** Splits the largest range of parent and returns the halves that can improve the result. */
  private splitCandidate(parent: Candidate): Candidate[] {
    const { a, b, c } = parent;
    const maxRadiusM = Math.max(a.radiusM, b.radiusM, c.radiusM);
    if (maxRadiusM === 0) {
      return [];
    }
    let children: (Candidate | undefined)[];
    if (a.radiusM === maxRadiusM) {
      children = a.getChildren().map((half) => this.createChild(parent, half, b, c));
    } else if (c.radiusM === maxRadiusM) {
      children = c.getChildren().map((half) => this.createChild(parent, a, b, half));
    } else {
      children = b.getChildren().map((half) => this.createChild(parent, a, half, c));
    }
    return children.filter((child) => child !== undefined);
  }

  private createChild(
    parent: Candidate,
    a: FixRange,
    b: FixRange,
    c: FixRange,
  ): Candidate | undefined {
    if (a.startIndex >= b.endIndex || b.startIndex >= c.endIndex || a.startIndex >= c.endIndex) {
      return undefined;
    }
    const ab = a === parent.a && b === parent.b ? parent.ab : boundSide(a, b);
    const bc = b === parent.b && c === parent.c ? parent.bc : boundSide(b, c);
    const ac = a === parent.a && c === parent.c ? parent.ac : boundSide(a, c);
    const shape = boundShape(ab, bc, ac);

    // The parent's closing is a lower bound, which often prunes the child without a query.
    let { closing } = parent;
    let maxScore = boundScore(this.rules, shape, closing.distanceM);
    if (this.canImprove(maxScore) && !isClosingWithin(closing, a.endIndex, c.startIndex)) {
      closing = this.closingFinder.findClosing(a.endIndex, c.startIndex);
      maxScore = boundScore(this.rules, shape, closing.distanceM);
    }
    return this.canImprove(maxScore) ? { a, b, c, ab, bc, ac, closing, maxScore } : undefined;
  }
}
