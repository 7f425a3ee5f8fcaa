import { HOUR_MS } from '../time';
import type { BestCategory } from './personalBests';

type CumulativeMetric =
  'flightCount' | 'totalAirtime' | 'totalDistance' | 'siteCount' | 'calendarMonthCount';

/** A sum over the logbook, or the value of a single flight. */
export type BadgeMetric =
  CumulativeMetric | Extract<BestCategory, 'freeDistance' | 'faiTriangle' | 'airtime' | 'gain'>;

export interface Badge {
  code: string;
  /** "{target}" stands for a distance or height, to be shown in the pilot's units. */
  name: string;
  metric: BadgeMetric;
  /** The value of metric that earns the badge: a count, metres or milliseconds. */
  target: number;
}

// No badge rewards speed, climb rate or absolute altitude, which would reward flying in strong
// conditions or near airspace.
export const BADGES: Badge[] = [
  { code: 'first_flight', name: 'First flight', metric: 'flightCount', target: 1 },
  { code: 'flights_25', name: '25 flights', metric: 'flightCount', target: 25 },
  { code: 'flights_250', name: '250 flights', metric: 'flightCount', target: 250 },
  { code: 'total_10_h', name: '10 h total', metric: 'totalAirtime', target: 10 * HOUR_MS },
  { code: 'total_100_h', name: '100 h total', metric: 'totalAirtime', target: 100 * HOUR_MS },
  { code: 'total_500_h', name: '500 h total', metric: 'totalAirtime', target: 500 * HOUR_MS },
  { code: 'flight_15_km', name: '{target} flight', metric: 'freeDistance', target: 15_000 },
  { code: 'flight_50_km', name: '{target} flight', metric: 'freeDistance', target: 50_000 },
  { code: 'flight_100_km', name: '{target} flight', metric: 'freeDistance', target: 100_000 },
  { code: 'flight_1_h', name: '1 h flight', metric: 'airtime', target: HOUR_MS },
  { code: 'flight_3_h', name: '3 h flight', metric: 'airtime', target: 3 * HOUR_MS },
  { code: 'flight_5_h', name: '5 h flight', metric: 'airtime', target: 5 * HOUR_MS },
  { code: 'sites_5', name: '5 sites', metric: 'siteCount', target: 5 },
  { code: 'sites_25', name: '25 sites', metric: 'siteCount', target: 25 },
  { code: 'all_months', name: 'All year round', metric: 'calendarMonthCount', target: 12 },
  { code: 'gain_500_m', name: '{target} gain', metric: 'gain', target: 500 },
  { code: 'gain_1000_m', name: '{target} gain', metric: 'gain', target: 1000 },
  { code: 'gain_2000_m', name: '{target} gain', metric: 'gain', target: 2000 },
  { code: 'fai_25_km', name: '{target} FAI', metric: 'faiTriangle', target: 25_000 },
  { code: 'fai_100_km', name: '{target} FAI', metric: 'faiTriangle', target: 100_000 },
  { code: 'total_1000_km', name: '{target} total', metric: 'totalDistance', target: 1_000_000 },
];
