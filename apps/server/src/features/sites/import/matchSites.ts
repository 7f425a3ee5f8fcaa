import { DUPLICATE_SITE_RADIUS_M, getGreatCircleDistanceM, type LatLon } from '@flight-logger/core';

interface NamedPosition extends LatLon {
  searchName: string;
}

/** Rounds to about 10 m. */
function getPositionKey({ lat, lon }: LatLon): string {
  return `${lat.toFixed(4)},${lon.toFixed(4)}`;
}

function getNameKey(site: NamedPosition): string {
  return site.searchName;
}

export function getIdentityKey(site: NamedPosition): string {
  return `${getPositionKey(site)},${getNameKey(site)}`;
}

function groupByKey<Site>(sites: Set<Site>, getKey: (site: Site) => string): Map<string, Site[]> {
  const sitesByKey = new Map<string, Site[]>();
  for (const site of sites) {
    const group = sitesByKey.get(getKey(site)) ?? [];
    group.push(site);
    sitesByKey.set(getKey(site), group);
  }
  return sitesByKey;
}

/**
 * Pairs the sites of a file with stored ones: first the unchanged, then those moved by up to
 * DUPLICATE_SITE_RADIUS_M, then the renamed. Each stored site is used once, so two launches of
 * one hill that share a name stay apart.
 */
export function matchSites<Stored extends NamedPosition>(
  importedSites: NamedPosition[],
  storedSites: Stored[],
): Map<NamedPosition, Stored> {
  const storedByImported = new Map<NamedPosition, Stored>();
  const unmatchedSites = new Set(storedSites);
  for (const getKey of [getIdentityKey, getNameKey, getPositionKey]) {
    const candidatesByKey = groupByKey(unmatchedSites, getKey);
    for (const imported of importedSites.filter((site) => !storedByImported.has(site))) {
      const stored = candidatesByKey
        .get(getKey(imported))
        ?.find(
          (candidate) =>
            unmatchedSites.has(candidate) &&
            getGreatCircleDistanceM(candidate, imported) <= DUPLICATE_SITE_RADIUS_M,
        );
      if (stored) {
        storedByImported.set(imported, stored);
        unmatchedSites.delete(stored);
      }
    }
  }
  return storedByImported;
}
