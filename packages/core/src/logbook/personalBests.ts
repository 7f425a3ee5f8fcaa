import type { RouteType } from '../scoring';
import { selectCountedFlights } from './countedFlights';
import type { LogbookFlight } from './logbookFlight';

const BEST_CATEGORIES = [
  'freeDistance',
  'faiTriangle',
  'flatTriangle',
  'score',
  'airtime',
  'altitude',
  'gain',
  'climb',
  'speed',
] as const;

export type BestCategory = (typeof BEST_CATEGORIES)[number];

export interface PersonalBest {
  category: BestCategory;
  /** In the stored unit: metres, points, milliseconds, m/s or km/h. */
  value: number;
  flight: LogbookFlight;
}

const FAI_TRIANGLE_TYPES: RouteType[] = ['fai_triangle', 'closed_fai_triangle'];
const FLAT_TRIANGLE_TYPES: RouteType[] = ['flat_triangle', 'closed_flat_triangle'];

function getRouteDistanceM({ xcRoute }: LogbookFlight, routeTypes: RouteType[]): number {
  return xcRoute && routeTypes.includes(xcRoute.routeType) ? xcRoute.distanceM : 0;
}

/** Each getter returns 0 for a flight that has no value in its category. */
export const VALUE_GETTERS: Record<BestCategory, (flight: LogbookFlight) => number> = {
  freeDistance: (flight) => flight.freeDistanceM ?? 0,
  faiTriangle: (flight) => getRouteDistanceM(flight, FAI_TRIANGLE_TYPES),
  flatTriangle: (flight) => getRouteDistanceM(flight, FLAT_TRIANGLE_TYPES),
  score: (flight) => flight.xcRoute?.score ?? 0,
  airtime: (flight) => flight.durationMs,
  altitude: (flight) => flight.maxAltM ?? 0,
  gain: (flight) => flight.gainM ?? 0,
  climb: (flight) => flight.maxClimbMs ?? 0,
  speed: (flight) => flight.maxSpeedKmh ?? 0,
};

function findBest(oldestFirst: LogbookFlight[], category: BestCategory): PersonalBest | undefined {
  const getValue = VALUE_GETTERS[category];
  let best: PersonalBest | undefined;
  for (const flight of oldestFirst) {
    const value = getValue(flight);
    if (value > (best?.value ?? 0)) {
      best = { category, value, flight };
    }
  }
  return best;
}

/** Returns the best of each category that has one. In a tie, the earlier flight holds it. */
export function getPersonalBests(flights: readonly LogbookFlight[]): PersonalBest[] {
  const countedFlights = selectCountedFlights(flights, 'bests');
  return BEST_CATEGORIES.flatMap((category) => findBest(countedFlights, category) ?? []);
}
