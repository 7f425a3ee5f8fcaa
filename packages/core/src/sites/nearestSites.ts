import { getGreatCircleDistanceM, type LatLon } from '../geo';

export const TAKEOFF_SITE_RADIUS_M = 1000;
export const DUPLICATE_SITE_RADIUS_M = 500;

export function sortByDistance<Site extends LatLon>(
  sites: readonly Site[],
  origin: LatLon,
  maxDistanceM = Infinity,
): Site[] {
  return sites
    .map((site) => ({ site, distanceM: getGreatCircleDistanceM(origin, site) }))
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ site }) => site);
}

/** Returns a flight's automatic site. A pending site names only its creator's flights. */
export function selectTakeoffSite<Site extends LatLon & { status: string; isOwn: boolean }>(
  sites: readonly Site[],
  takeoff: LatLon,
): Site | undefined {
  return sortByDistance(sites, takeoff, TAKEOFF_SITE_RADIUS_M).find(
    (site) => site.status === 'confirmed' || site.isOwn,
  );
}

export interface FlightTakeoff {
  takeoffLat: number | null;
  takeoffLon: number | null;
}

/** Returns undefined for a flight that has no analysed track. */
export function getTakeoffPosition({ takeoffLat, takeoffLon }: FlightTakeoff): LatLon | undefined {
  return takeoffLat === null || takeoffLon === null
    ? undefined
    : { lat: takeoffLat, lon: takeoffLon };
}
