import type { LatLon } from '../geo';
import { getChordM, getFix, getLegM, type Fix, type Positions } from './positions';
import type { RouteScore } from './results';
import { getScore, type RouteType, type TriangleRule } from './rules';
import { boundScore, measureShape, scoreShape, type TriangleShape } from './triangleBounds';

/** The triangle that would score most if the pilot flew back to close it. */
export interface TriangleProgress {
  turnpoints: LatLon[];
  perimeterM: number;
  /** Where to fly to: the nearest point of the track up to the first turnpoint. */
  closingPoint: LatLon;
  /** How far to fly towards closingPoint to reach routeType; 0 once no better type is left. */
  distanceToCloseM: number;
  /** The next route type that the triangle reaches, and what it then scores. */
  routeType: RouteType;
  score: number;
}

interface TrackedTriangle {
  points: readonly LatLon[];
  positions: Positions;
  cornerIndices: number[];
  /** The closest that the track has come to closing the triangle. */
  closingM: number;
}

/** Follows one triangle from fix to fix, until a search finds a better one. */
export class TriangleTracker {
  private readonly points: readonly LatLon[];
  private readonly closingFixes: Fix[];
  private corners: Fix[];
  private turnpoints: LatLon[];
  private shape: TriangleShape;
  private nearestFix: Fix;
  private currentClosingM: number;
  private minClosingM: number;

  constructor(
    private readonly rules: readonly TriangleRule[],
    { points, positions, cornerIndices, closingM }: TrackedTriangle,
  ) {
    this.points = points;
    this.closingFixes = Array.from({ length: cornerIndices[0] + 1 }, (_, index) =>
      getFix(positions, index),
    );
    this.corners = cornerIndices.map((index) => getFix(positions, index));
    this.turnpoints = cornerIndices.map((index) => points[index]);
    this.shape = measureShape(this.corners);
    this.nearestFix = this.corners[0];
    this.currentClosingM = closingM;
    this.minClosingM = closingM;
  }

  /** Moves the last corner to fix if that improves the triangle, and measures the closing from fix. */
  addFix(point: LatLon, fix: Fix): void {
    const corners = [this.corners[0], this.corners[1], fix];
    const shape = measureShape(corners);
    if (boundScore(this.rules, shape, 0) > this.getPotentialScore()) {
      this.corners = corners;
      this.turnpoints = [
        this.turnpoints[0],
        this.turnpoints[1],
        { lat: point.lat, lon: point.lon },
      ];
      this.shape = shape;
      this.minClosingM = Infinity;
    }

    let minChordM = Infinity;
    for (let index = 0; index < this.closingFixes.length; index++) {
      const chordM = getChordM(this.closingFixes[index], fix);
      if (chordM < minChordM) {
        minChordM = chordM;
        this.nearestFix = this.closingFixes[index];
      }
    }
    this.currentClosingM = getLegM(this.nearestFix, fix);
    this.minClosingM = Math.min(this.minClosingM, this.currentClosingM);
  }

  /** Returns what the triangle would score if it were perfectly closed. */
  getPotentialScore(): number {
    return boundScore(this.rules, this.shape, 0);
  }

  /** Returns what the triangle scores as flown so far, or undefined while it is open. */
  getScore(): RouteScore | undefined {
    return scoreShape(this.rules, this.shape, this.minClosingM, 0);
  }

  getProgress(): TriangleProgress | undefined {
    const { perimeterM } = this.shape;
    const triangle = {
      turnpoints: this.turnpoints,
      perimeterM,
      closingPoint: this.points[this.nearestFix.index],
    };
    const nextRule = this.findNextRule();
    if (!nextRule) {
      const reached = this.getScore();
      return (
        reached && {
          ...triangle,
          distanceToCloseM: 0,
          routeType: reached.routeType,
          score: reached.score,
        }
      );
    }
    const maxClosingM = nextRule.maxClosingRatio * perimeterM;
    return {
      ...triangle,
      distanceToCloseM: this.currentClosingM - maxClosingM,
      routeType: nextRule.routeType,
      score: getScore(perimeterM - maxClosingM, nextRule.pointsPerKm),
    };
  }

  /** Returns the first rule that the triangle newly meets as the pilot flies to close it. */
  private findNextRule(): TriangleRule | undefined {
    const { perimeterM, shortestSideRatio } = this.shape;
    return this.rules
      .filter((rule) => shortestSideRatio >= rule.minSideRatio)
      .filter((rule) => this.minClosingM > rule.maxClosingRatio * perimeterM)
      .sort(
        (first, second) =>
          second.maxClosingRatio - first.maxClosingRatio || second.pointsPerKm - first.pointsPerKm,
      )
      .at(0);
  }
}
