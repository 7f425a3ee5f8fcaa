import type { FixRange } from './fixRange';
import { getArcM, getChordM, getLegM, type Positions } from './positions';
import type { TriangleClosing, XcScore } from './results';
import { getScore, type TriangleRule } from './rules';

/** Upper bounds over a set of triangles; exact values for a single triangle. */
interface TriangleShape {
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
    const { positions } = from;
    const slackM = from.deviationM + to.deviationM;
    this.startToStartM = getArcM(getChordM(positions, from.startIndex, to.startIndex) + slackM);
    this.startToEndM = getArcM(getChordM(positions, from.startIndex, to.endIndex) + slackM);
    this.endToStartM = getArcM(getChordM(positions, from.endIndex, to.startIndex) + slackM);
    this.endToEndM = getArcM(getChordM(positions, from.endIndex, to.endIndex) + slackM);
    this.minM = getArcM(Math.max(0, from.getGapM(to)));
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

function measureShape(positions: Positions, cornerIndices: number[]): TriangleShape {
  const abM = getLegM(positions, cornerIndices[0], cornerIndices[1]);
  const bcM = getLegM(positions, cornerIndices[1], cornerIndices[2]);
  const acM = getLegM(positions, cornerIndices[0], cornerIndices[2]);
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
export function scoreTriangle(
  rules: readonly TriangleRule[],
  positions: Positions,
  turnpointIndices: number[],
  closing: TriangleClosing,
  minScore: number,
): XcScore | undefined {
  const shape = measureShape(positions, turnpointIndices);
  let best: XcScore | undefined;
  for (const rule of rules) {
    const score = boundRuleScore(rule, shape, closing.distanceM);
    if (score > (best?.score ?? minScore)) {
      const distanceM = shape.perimeterM - closing.distanceM;
      best = { routeType: rule.routeType, distanceM, score, turnpointIndices, closing };
    }
  }
  return best;
}
