import { findPrefixLength } from '../math';
import { DAY_MS, getLocalDate } from '../time';
import { selectCountedFlights } from './countedFlights';
import type { LogbookFlight } from './logbookFlight';

// Two records of one flight can have different dates, if they start either side of midnight.
const OVERLAP_MARGIN_MS = 2 * DAY_MS;

function compareNewestFirst(first: LogbookFlight, second: LogbookFlight): number {
  if (first.localDate !== second.localDate) {
    return first.localDate > second.localDate ? -1 : 1;
  }
  if (first.startAt !== second.startAt) {
    return first.startAt > second.startAt ? -1 : 1;
  }
  return Number(first.id > second.id) - Number(first.id < second.id);
}

/** Keeps a pilot's flights in date order as they change, so that no screen sorts the logbook. */
export class FlightTimeline<Flight extends LogbookFlight> {
  private readonly flightById: Map<string, Flight>;
  private readonly sortedFlights: Flight[];
  private snapshot?: readonly Flight[];

  constructor(flights: readonly Flight[]) {
    this.flightById = new Map(flights.map((flight) => [flight.id, flight]));
    this.sortedFlights = [...flights].sort(compareNewestFirst);
  }

  /** Returns the same array until a flight changes. */
  getNewestFirst(): readonly Flight[] {
    this.snapshot ??= this.sortedFlights.slice();
    return this.snapshot;
  }

  /** Adds or replaces a flight, or removes it if flight is undefined. */
  setFlight(id: string, flight: Flight | undefined): void {
    const previous = this.flightById.get(id);
    if (previous) {
      this.sortedFlights.splice(this.findIndex(previous), 1);
      this.flightById.delete(id);
    }
    if (flight) {
      this.sortedFlights.splice(this.findIndex(flight), 0, flight);
      this.flightById.set(id, flight);
    }
    this.snapshot = undefined;
  }

  private findIndex(flight: Flight): number {
    return findPrefixLength(this.sortedFlights, (other) => compareNewestFirst(other, flight) < 0);
  }
}

function sliceDates<Flight extends LogbookFlight>(
  newestFirst: readonly Flight[],
  firstDate: string,
  lastDate: string,
): Flight[] {
  return newestFirst.slice(
    findPrefixLength(
      newestFirst,
      ({ localDate }) => localDate.slice(0, lastDate.length) > lastDate,
    ),
    findPrefixLength(newestFirst, ({ localDate }) => localDate >= firstDate),
  );
}

/**
 * Returns the flights that count in the totals of a period (YYYY, YYYY-MM or YYYY-MM-DD) without
 * reading the rest of the logbook. newestFirst comes from a FlightTimeline.
 */
export function selectPeriodFlights<Flight extends LogbookFlight>(
  newestFirst: readonly Flight[],
  period: string,
): Flight[] {
  const periodFlights = sliceDates(newestFirst, period, period);
  if (periodFlights.length === 0) {
    return [];
  }
  const firstDayMs = Date.parse(periodFlights[periodFlights.length - 1].localDate);
  const lastDayMs = Date.parse(periodFlights[0].localDate);
  const candidates = sliceDates(
    newestFirst,
    getLocalDate(firstDayMs - OVERLAP_MARGIN_MS, 0),
    getLocalDate(lastDayMs + OVERLAP_MARGIN_MS, 0),
  );
  return selectCountedFlights(candidates, 'totals').filter(({ localDate }) =>
    localDate.startsWith(period),
  );
}

/** Returns the years, YYYY, that have a flight, newest first. */
export function listFlightYears(newestFirst: readonly LogbookFlight[]): string[] {
  const years: string[] = [];
  let flightIndex = 0;
  while (flightIndex < newestFirst.length) {
    const year = newestFirst[flightIndex].localDate.slice(0, 4);
    years.push(year);
    flightIndex = findPrefixLength(newestFirst, ({ localDate }) => localDate >= year);
  }
  return years;
}
