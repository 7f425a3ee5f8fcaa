import { evaluateBadges, type BadgeStatus } from './badges';
import type { LogbookFlight } from './logbookFlight';
import { getPersonalBests, type PersonalBest } from './personalBests';

interface Achievements {
  badges: BadgeStatus[];
  bests: PersonalBest[];
}

/** Returns the badges and bests that the logbook would lack without the flights in newFlightIds. */
export function findNewAchievements(
  flights: readonly LogbookFlight[],
  newFlightIds: readonly string[],
): Achievements {
  const newIds = new Set(newFlightIds);
  const previousFlights = flights.filter(({ id }) => !newIds.has(id));
  const previousBadges = evaluateBadges(previousFlights);
  const previousValueByCategory = new Map(
    getPersonalBests(previousFlights).map(({ category, value }) => [category, value]),
  );
  const badges = evaluateBadges(flights).filter(
    (badge, badgeIndex) => badge.earningFlight && !previousBadges[badgeIndex].earningFlight,
  );
  const bests = getPersonalBests(flights).filter(
    ({ category, value }) => value > (previousValueByCategory.get(category) ?? 0),
  );
  // A logbook's only flight holds every best without having beaten anything.
  return { badges, bests: flights.length > 1 ? bests : [] };
}
