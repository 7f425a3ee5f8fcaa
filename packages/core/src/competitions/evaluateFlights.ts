import { selectCountedFlights, type CountableFlight } from '../logbook';
import { sumFlightScores, type FlightMeasures, type ScoringMethod } from './scoringMethods';

/** After 'counted' come the reasons for not counting, in the order in which they are checked. */
export const FLIGHT_RESULT_STATUSES = [
  'counted',
  'outside_dates',
  'manual',
  'excluded',
  'private',
  'wing_class',
  'not_analyzed',
  'duplicate_file',
  'overlapping',
  'not_among_best',
] as const;
export type FlightResultStatus = (typeof FLIGHT_RESULT_STATUSES)[number];

export interface CompetitionRules {
  scoring: ScoringMethod;
  startsAt: string;
  endsAt: string;
  bestFlightCount: number | null;
  wingClasses: readonly string[];
}

export interface CompetitionFlight extends CountableFlight, FlightMeasures {
  pilotId: string;
  localDate: string;
  visibility: string;
  wingClass: string;
  trackSha256: string | null;
  takeoffLat: number | null;
  takeoffLon: number | null;
  maxAltM: number | null;
  analysisVersion: number | null;
  exclusionReason: string | null;
}

export interface FlightResult<Flight> {
  flight: Flight;
  status: FlightResultStatus;
  score: number;
}

export interface EntryResult<Flight> {
  score: number;
  flightResults: FlightResult<Flight>[];
}

export function isCompetitionDate(date: string, { startsAt, endsAt }: CompetitionRules): boolean {
  return startsAt <= date && date <= endsAt;
}

/** Applies the rules that depend on no other flight. */
function checkEligibility(flight: CompetitionFlight, rules: CompetitionRules): FlightResultStatus {
  if (!isCompetitionDate(flight.localDate, rules)) {
    return 'outside_dates';
  }
  if (flight.source === 'manual') {
    return 'manual';
  }
  if (flight.exclusionReason !== null) {
    return 'excluded';
  }
  if (flight.visibility === 'private') {
    return 'private';
  }
  if (!rules.wingClasses.includes(flight.wingClass)) {
    return 'wing_class';
  }
  return flight.analysisVersion === null ? 'not_analyzed' : 'counted';
}

function isCounted({ status }: FlightResult<unknown>): boolean {
  return status === 'counted';
}

function getCountedFlights<Flight>(results: FlightResult<Flight>[]): Flight[] {
  return results.filter(isCounted).map(({ flight }) => flight);
}

/** A copy with edited headers, or one made by Share, has another hash but the same fixes. */
function getTrackKeys(flight: CompetitionFlight): (string | null)[] {
  const { trackSha256, startAt, takeoffLat, takeoffLon, maxAltM } = flight;
  return [trackSha256, [startAt, takeoffLat, takeoffLon, maxAltM].join()];
}

function rejectDuplicateFiles(results: FlightResult<CompetitionFlight>[]): void {
  const ownerIdByKey = new Map<string | null, string>();
  for (const result of results.filter(isCounted)) {
    const { pilotId } = result.flight;
    for (const key of getTrackKeys(result.flight)) {
      const ownerId = ownerIdByKey.get(key) ?? pilotId;
      ownerIdByKey.set(key, ownerId);
      if (ownerId !== pilotId) {
        result.status = 'duplicate_file';
      }
    }
  }
}

function rejectOverlappingFlights(pilotResults: FlightResult<CompetitionFlight>[]): void {
  const selectedFlights = new Set(selectCountedFlights(getCountedFlights(pilotResults), 'scores'));
  for (const result of pilotResults.filter(isCounted)) {
    if (!selectedFlights.has(result.flight)) {
      result.status = 'overlapping';
    }
  }
}

function keepBestFlights(pilotResults: FlightResult<unknown>[], bestFlightCount: number): void {
  const bestFirst = pilotResults
    .filter(isCounted)
    .sort((first, second) => second.score - first.score);
  for (const result of bestFirst.slice(bestFlightCount)) {
    result.status = 'not_among_best';
  }
}

/**
 * Returns each entrant's score and the status of each of their flights, by pilot id. flights must
 * be in the order in which they were saved: a file scores for the first pilot with an eligible copy.
 */
export function evaluateFlights<Flight extends CompetitionFlight>(
  flights: readonly Flight[],
  rules: CompetitionRules,
): Map<string, EntryResult<Flight>> {
  const results = flights.map((flight) => ({
    flight,
    status: checkEligibility(flight, rules),
    score: sumFlightScores([flight], rules.scoring),
  }));
  rejectDuplicateFiles(results);

  const entryByPilotId = new Map<string, EntryResult<Flight>>();
  for (const result of results) {
    const entry = entryByPilotId.get(result.flight.pilotId) ?? { score: 0, flightResults: [] };
    entry.flightResults.push(result);
    entryByPilotId.set(result.flight.pilotId, entry);
  }
  for (const entry of entryByPilotId.values()) {
    rejectOverlappingFlights(entry.flightResults);
    keepBestFlights(entry.flightResults, rules.bestFlightCount ?? Infinity);
    entry.score = sumFlightScores(getCountedFlights(entry.flightResults), rules.scoring);
  }
  return entryByPilotId;
}
