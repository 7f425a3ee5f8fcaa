import { MINUTE_MS } from '../time';
import type { TimeRange } from '../track';
import { getFlightTimeRange } from './flightTimes';

const MIN_BEST_DURATION_MS = 5 * MINUTE_MS;

export interface CountableFlight {
  id: string;
  source: string;
  startAt: string;
  endAt: string;
  durationMs: number;
}

const ELIGIBILITY_BY_PURPOSE = {
  totals: () => true,
  bests: (flight) => flight.source !== 'manual' && flight.durationMs >= MIN_BEST_DURATION_MS,
  scores: (flight) => flight.source !== 'manual',
} satisfies Record<string, (flight: CountableFlight) => boolean>;

interface TimedFlight<Flight> {
  flight: Flight;
  range: TimeRange;
}

/** A flight that starts at the instant another ends does not overlap it. */
export function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

function selectLongest<Flight extends CountableFlight>(
  group: TimedFlight<Flight>[],
): TimedFlight<Flight>[] {
  if (group.length === 1) {
    return group;
  }
  // The id breaks a tie, so that every phone and the server select the same flight.
  const longestFirst = [...group].sort(
    ({ flight: first }, { flight: second }) =>
      second.durationMs - first.durationMs || (first.id < second.id ? -1 : 1),
  );
  const selected: TimedFlight<Flight>[] = [];
  for (const candidate of longestFirst) {
    if (!selected.some(({ range }) => isOverlapping(range, candidate.range))) {
      selected.push(candidate);
    }
  }
  return selected.sort(compareStartTimes);
}

function compareStartTimes(first: TimedFlight<unknown>, second: TimedFlight<unknown>): number {
  return first.range.startMs - second.range.startMs;
}

/** Splits flights sorted by start time into groups, so that no overlap crosses two groups. */
function groupOverlapping<Flight>(sortedFlights: TimedFlight<Flight>[]): TimedFlight<Flight>[][] {
  const groups: TimedFlight<Flight>[][] = [];
  let groupEndMs = -Infinity;
  for (const timedFlight of sortedFlights) {
    if (timedFlight.range.startMs >= groupEndMs) {
      groups.push([timedFlight]);
    } else {
      groups[groups.length - 1].push(timedFlight);
    }
    groupEndMs = Math.max(groupEndMs, timedFlight.range.endMs);
  }
  return groups;
}

/**
 * Returns the flights of one pilot that count for a purpose, oldest first. Of eligible flights that
 * overlap in time, only the one with the longest duration counts. Apply any other condition, such
 * as a competition's dates and visibility, before calling this.
 */
export function selectCountedFlights<Flight extends CountableFlight>(
  flights: readonly Flight[],
  purpose: keyof typeof ELIGIBILITY_BY_PURPOSE,
): Flight[] {
  const eligibleFlights = flights
    .filter(ELIGIBILITY_BY_PURPOSE[purpose])
    .map((flight) => ({ flight, range: getFlightTimeRange(flight) }))
    .sort(compareStartTimes);
  return groupOverlapping(eligibleFlights)
    .flatMap(selectLongest)
    .map(({ flight }) => flight);
}
