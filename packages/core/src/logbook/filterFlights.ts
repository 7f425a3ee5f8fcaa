import { normalizeSearchText } from '../text';
import type { LogbookFlight } from './logbookFlight';

/** A null criterion matches every flight. */
export interface LogbookFilter {
  /** Every word must be the flight's year, or occur in its site, its notes or its wing's name. */
  text: string;
  year: string | null;
  /** Matches every spelling that differs only in case, accents or hyphens. */
  siteName: string | null;
  wingId: string | null;
}

// Normalising costs far more than matching, and would otherwise be repeated for each keystroke.
// An edit replaces the flight object, so an entry is never stale.
const searchTextByFlight = new WeakMap<LogbookFlight, string>();

function getSearchText(flight: LogbookFlight): string {
  let searchText = searchTextByFlight.get(flight);
  if (searchText === undefined) {
    searchText = normalizeSearchText(`${flight.siteName} ${flight.notes}`);
    searchTextByFlight.set(flight, searchText);
  }
  return searchText;
}

/** Returns the spellings that flights use for each site, by normalised name. */
function groupSiteNames(flights: readonly LogbookFlight[]): Map<string, string[]> {
  const spellingsByName = new Map<string, string[]>();
  for (const spelling of new Set(flights.map(({ siteName }) => siteName))) {
    const name = normalizeSearchText(spelling);
    spellingsByName.set(name, [...(spellingsByName.get(name) ?? []), spelling]);
  }
  spellingsByName.delete('');
  return spellingsByName;
}

/** Returns the first spelling of each site's name. */
export function listSiteNames(flights: readonly LogbookFlight[]): string[] {
  return Array.from(groupSiteNames(flights).values(), (spellings) => spellings[0]);
}

export function filterFlights<Flight extends LogbookFlight>(
  flights: readonly Flight[],
  { text, year, siteName, wingId }: LogbookFilter,
  wings: readonly { id: string; make: string; model: string }[],
): Flight[] {
  const words = normalizeSearchText(text).split(' ').filter(Boolean);
  const wingTextById = new Map<string | null, string>(
    wings.map(({ id, make, model }) => [id, normalizeSearchText(`${make} ${model}`)]),
  );
  const siteSpellings = groupSiteNames(flights).get(normalizeSearchText(siteName ?? '')) ?? [];
  const containsWord = (flight: Flight, word: string): boolean =>
    getSearchText(flight).includes(word) ||
    (wingTextById.get(flight.equipmentId) ?? '').includes(word) ||
    flight.localDate.startsWith(`${word}-`);
  return flights.filter(
    (flight) =>
      (year === null || flight.localDate.startsWith(year)) &&
      (siteName === null || siteSpellings.includes(flight.siteName)) &&
      (wingId === null || flight.equipmentId === wingId) &&
      words.every((word) => containsWord(flight, word)),
  );
}
