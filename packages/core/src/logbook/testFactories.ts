import type { RouteType } from '../scoring';
import { formatInstant, MINUTE_MS } from '../time';
import { summarizeUntrackedFlight, type XcRoute } from './flightSummary';
import type { LogbookFlight } from './logbookFlight';

interface FlightOptions extends Partial<LogbookFlight> {
  /** YYYY-MM-DDTHH:MM in UTC. It is also the default id. */
  start?: string;
  durationMinutes?: number;
}

export function createLogbookFlight({
  start = '2026-05-02T12:00',
  durationMinutes = 30,
  ...overrides
}: FlightOptions = {}): LogbookFlight {
  const startMs = Date.parse(`${start}Z`);
  const times = {
    startAt: formatInstant(startMs),
    endAt: formatInstant(startMs + durationMinutes * MINUTE_MS),
  };
  const { utcOffsetMinutes = 0 } = overrides;
  return {
    ...times,
    ...summarizeUntrackedFlight({ ...times, utcOffsetMinutes, manualDistanceM: null }),
    id: start,
    source: 'igc',
    siteName: '',
    notes: '',
    equipmentId: null,
    harnessId: null,
    reserveId: null,
    motorId: null,
    ...overrides,
  };
}

export function createXcRoute(routeType: RouteType, distanceM: number, score = 1): XcRoute {
  return { routeType, distanceM, score, turnpoints: [], closingPoints: [] };
}

export function getIds(flights: readonly { id: string }[]): string[] {
  return flights.map(({ id }) => id);
}
