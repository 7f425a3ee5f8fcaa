import { getScore, type RouteType, type ScoringRules } from './rules';

/** A search ends when no route can be longer than its result by more than this. */
export const SEARCH_TOLERANCE_M = 5;

export interface FreeDistance {
  distanceM: number;
  /**
   * Indices of the start, three turnpoints and the end, in track order. An unused turnpoint
   * repeats an index. Empty for an empty track.
   */
  turnpointIndices: number[];
}

/** The closest pair of fixes with one up to the first turnpoint and one from the last onwards. */
export interface TriangleClosing {
  startIndex: number;
  endIndex: number;
  distanceM: number;
}

export interface RouteScore {
  routeType: RouteType;
  /** For a triangle, the perimeter minus the closing distance. */
  distanceM: number;
  /** Contest points, unrounded. */
  score: number;
}

export interface XcScore extends RouteScore {
  /** The three corners of a triangle, or the five indices of FreeDistance for a free flight. */
  turnpointIndices: number[];
  /** Present for triangles only. */
  closing?: TriangleClosing;
}

export function scoreFreeFlight(distanceM: number, rules: ScoringRules): RouteScore {
  return {
    routeType: 'free_flight',
    distanceM,
    score: getScore(distanceM, rules.freeFlightPointsPerKm),
  };
}
