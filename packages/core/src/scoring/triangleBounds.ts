import type { FixRange } from './fixRange';
import { getArcM, getChordM, getLegM, type Fix } from './positions';
import type { RouteScore } from './results';
import { getScore, type TriangleRule } from './rules';

/** Upper bounds over a set of triangles; exact values for a single triangle. */
export interface TriangleShape {
  perimeterM: number;
  shortestSideM: number;
  shortestSideRatio: number;
}

/** Bounds of the distance between a fix of one range and a fix of another. */
class SideBounds {
  // The distances between the ranges' end fixes, each lengthened by both deviations.
  startToStartM = 0;
  startToEndM = 0;
  endToStartM = 0;
  endToEndM = 0;
  minM = 0;
  maxM = 0;
  private from: FixRange | undefined;
  private to: FixRange | undefined;

  setRanges(from: FixRange, to: FixRange): void {
    if (from === this.from && to === this.to) {
      return;
    }
    this.from = from;
    this.to = to;
    const slackM = from.deviationM + to.deviationM;
    this.startToStartM = getArcM(getChordM(from.start, to.start) + slackM);
    this.startToEndM = getArcM(getChordM(from.start, to.end) + slackM);
    this.endToStartM = getArcM(getChordM(from.end, to.start) + slackM);
    this.endToEndM = getArcM(getChordM(from.end, to.end) + slackM);
    this.minM = getArcM(from.getGapM(to));
    this.maxM = Math.max(this.startToStartM, this.startToEndM, this.endToStartM, this.endToEndM);
  }
}

/** Bounds sets of triangles. Consecutive sets mostly share a side, which it does not recompute. */
export class ShapeBounder {
  private readonly ab = new SideBounds();
  private readonly bc = new SideBounds();
  private readonly ac = new SideBounds();

  /** Bounds the triangles with a corner in each of the ranges a, b and c. */
  boundShape(a: FixRange, b: FixRange, c: FixRange): TriangleShape {
    const { ab, bc, ac } = this;
    ab.setRanges(a, b);
    bc.setRanges(b, c);
    ac.setRanges(a, c);
    return {
      // The perimeter is convex in each corner, so it peaks at one of the 8 choices of end fixes.
      perimeterM: Math.max(
        ab.startToStartM + bc.startToStartM + ac.startToStartM,
        ab.startToStartM + bc.startToEndM + ac.startToEndM,
        ab.startToEndM + bc.endToStartM + ac.startToStartM,
        ab.startToEndM + bc.endToEndM + ac.startToEndM,
        ab.endToStartM + bc.startToStartM + ac.endToStartM,
        ab.endToStartM + bc.startToEndM + ac.endToEndM,
        ab.endToEndM + bc.endToStartM + ac.endToStartM,
        ab.endToEndM + bc.endToEndM + ac.endToEndM,
      ),
      shortestSideM: Math.min(ab.maxM, bc.maxM, ac.maxM),
      shortestSideRatio: Math.min(
        ab.maxM / (ab.maxM + bc.minM + ac.minM),
        bc.maxM / (bc.maxM + ab.minM + ac.minM),
        ac.maxM / (ac.maxM + ab.minM + bc.minM),
      ),
    };
  }
}

export function measureShape(corners: Fix[]): TriangleShape {
  const abM = getLegM(corners[0], corners[1]);
  const bcM = getLegM(corners[1], corners[2]);
  const acM = getLegM(corners[0], corners[2]);
  const perimeterM = abM + bcM + acM;
  const shortestSideM = Math.min(abM, bcM, acM);
  return { perimeterM, shortestSideM, shortestSideRatio: shortestSideM / perimeterM };
}

/** Returns the most that a triangle within shape scores under rule; 0 if none qualifies. */
function boundRuleScore(rule: TriangleRule, shape: TriangleShape, closingM: number): number {
  if (shape.shortestSideRatio < rule.minSideRatio) {
    return 0;
  }
  const isLimitedBySide = shape.shortestSideM < rule.minSideRatio * shape.perimeterM;
  const perimeterM = isLimitedBySide ? shape.shortestSideM / rule.minSideRatio : shape.perimeterM;
  const isClosed = closingM <= rule.maxClosingRatio * perimeterM;
  return isClosed ? getScore(perimeterM - closingM, rule.pointsPerKm) : 0;
}

/** Returns the most that a triangle within shape scores if it closes to closingM or more. */
export function boundScore(
  rules: readonly TriangleRule[],
  shape: TriangleShape,
  closingM: number,
): number {
  let maxScore = 0;
  for (let index = 0; index < rules.length; index++) {
    maxScore = Math.max(maxScore, boundRuleScore(rules[index], shape, closingM));
  }
  return maxScore;
}

/** Scores one triangle under its best rule. Returns undefined unless it scores over minScore. */
export function scoreShape(
  rules: readonly TriangleRule[],
  shape: TriangleShape,
  closingM: number,
  minScore: number,
): RouteScore | undefined {
  let best: RouteScore | undefined;
  for (let index = 0; index < rules.length; index++) {
    const score = boundRuleScore(rules[index], shape, closingM);
    if (score > (best?.score ?? minScore)) {
      best = { routeType: rules[index].routeType, distanceM: shape.perimeterM - closingM, score };
    }
  }
  return best;
}
