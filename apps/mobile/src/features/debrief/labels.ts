import type { Flight, SharedFlight } from '@flight-logger/contract';
import {
  createQuantity,
  formatDuration,
  formatLocalTime,
  formatNumber,
  getFlightTimeRange,
  type FlightSummary,
  type RouteType,
  type XcRoute,
} from '@flight-logger/core';

import type { Stat } from '../../ui/StatGrid';
import type { Format } from '../profile/useFormat';

type VerticalFigures = Pick<FlightSummary, 'maxAltM' | 'gainM' | 'maxClimbMs' | 'maxSinkMs'>;

export const LABEL_BY_ROUTE_TYPE: Record<RouteType, string> = {
  free_flight: 'Free flight',
  flat_triangle: 'Flat triangle',
  closed_flat_triangle: 'Closed flat triangle',
  fai_triangle: 'FAI triangle',
  closed_fai_triangle: 'Closed FAI triangle',
};

/** Formats "14:05–17:52", in the takeoff's local time. */
export function formatFlightTimes(flight: Flight | SharedFlight): string {
  const { startMs, endMs } = getFlightTimeRange(flight);
  return [startMs, endMs]
    .map((timeMs) => formatLocalTime(timeMs, flight.utcOffsetMinutes))
    .join('–');
}

/** Formats "49.2 km · 68.8 pts". */
export function formatRouteFigures({ distanceM, score }: XcRoute, format: Format): string {
  const distance = format.distance(distanceM).text;
  return `${distance} · ${formatNumber(score, 1)}\u00a0pts`;
}

/** Returns the figures that every flight has, with or without a track. */
export function getHeadlineStats(flight: FlightSummary, format: Format): Stat[] {
  return [
    { label: 'Airtime', quantity: createQuantity(formatDuration(flight.durationMs), '') },
    { label: 'Free distance', quantity: format.distance(flight.freeDistanceM) },
  ];
}

/** Returns no figures if all are 0, which is what a recorder without altitude writes. */
export function getVerticalFigures(flight: VerticalFigures): Partial<VerticalFigures> {
  const values = [flight.maxAltM, flight.gainM, flight.maxClimbMs, flight.maxSinkMs];
  return values.every((value) => value === 0) ? {} : flight;
}
