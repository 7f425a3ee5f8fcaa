import { HOUR_MS } from '../time';

export const SCORING_METHODS = ['distance', 'points', 'hours', 'flights'] as const;
export type ScoringMethod = (typeof SCORING_METHODS)[number];

export interface FlightMeasures {
  durationMs: number;
  freeDistanceM: number | null;
  xcScore: number | null;
}

interface Measure {
  /** Returns an integer, so that a sum is exact in any order and equal scores are a tie. */
  getUnitCount(flight: FlightMeasures): number;
  unitsPerScore: number;
}

const HUNDREDTHS_PER_POINT = 100;

const MEASURE_BY_METHOD: Record<ScoringMethod, Measure> = {
  distance: { getUnitCount: (flight) => flight.freeDistanceM ?? 0, unitsPerScore: 1 },
  points: {
    getUnitCount: (flight) => Math.round((flight.xcScore ?? 0) * HUNDREDTHS_PER_POINT),
    unitsPerScore: HUNDREDTHS_PER_POINT,
  },
  hours: { getUnitCount: (flight) => flight.durationMs, unitsPerScore: HOUR_MS },
  flights: { getUnitCount: () => 1, unitsPerScore: 1 },
};

/** Returns metres of free distance, XC points, hours or the number of flights. */
export function sumFlightScores(flights: readonly FlightMeasures[], method: ScoringMethod): number {
  const { getUnitCount, unitsPerScore } = MEASURE_BY_METHOD[method];
  return flights.reduce((sum, flight) => sum + getUnitCount(flight), 0) / unitsPerScore;
}
