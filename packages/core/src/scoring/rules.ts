export const ROUTE_TYPES = [
  'free_flight',
  'flat_triangle',
  'closed_flat_triangle',
  'fai_triangle',
  'closed_fai_triangle',
] as const;

export type RouteType = (typeof ROUTE_TYPES)[number];

/** A triangle scores its perimeter minus its closing distance. Ratios refer to the perimeter. */
export interface TriangleRule {
  routeType: Exclude<RouteType, 'free_flight'>;
  pointsPerKm: number;
  minSideRatio: number;
  maxClosingRatio: number;
}

export interface ScoringRules {
  freeFlightPointsPerKm: number;
  triangles: readonly TriangleRule[];
}

export const FAI_MIN_SIDE_RATIO = 0.28;

export const XCONTEST_RULES: ScoringRules = {
  freeFlightPointsPerKm: 1,
  triangles: [
    { routeType: 'flat_triangle', pointsPerKm: 1.2, minSideRatio: 0, maxClosingRatio: 0.2 },
    { routeType: 'closed_flat_triangle', pointsPerKm: 1.4, minSideRatio: 0, maxClosingRatio: 0.05 },
    {
      routeType: 'fai_triangle',
      pointsPerKm: 1.4,
      minSideRatio: FAI_MIN_SIDE_RATIO,
      maxClosingRatio: 0.2,
    },
    {
      routeType: 'closed_fai_triangle',
      pointsPerKm: 1.6,
      minSideRatio: FAI_MIN_SIDE_RATIO,
      maxClosingRatio: 0.05,
    },
  ],
};

const KM_PER_M = 0.001;

export function getScore(distanceM: number, pointsPerKm: number): number {
  return distanceM * KM_PER_M * pointsPerKm;
}
