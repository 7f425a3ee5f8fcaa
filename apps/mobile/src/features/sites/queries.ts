import {
  MAX_SITE_OFFSET,
  routes,
  SITE_PAGE_SIZE,
  type Site,
  type SiteDetail,
} from '@flight-logger/contract';
import { filterSitesByName, sortByDistance, type LatLon } from '@flight-logger/core';
import {
  useInfiniteQuery,
  useQuery,
  skipToken,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Account } from '../../account';
import { hasErrorCode } from '../../api/errors';
import { getNextOffset, mergePages } from '../../api/offsetPages';
import { useAccount } from '../../RuntimeContext';

export function useCachedSites(): readonly Site[] {
  const { cells } = useAccount().sites;
  return useStore(cells.changes, () => cells.getAllSites());
}

interface SiteLookup {
  /** From the offline cache until the server has responded. */
  site?: Site;
  query: UseQueryResult<SiteDetail>;
}

export function useSite(siteId: string | null): SiteLookup {
  const { api } = useAccount();
  const cachedSite = useCachedSites().find((site) => site.id === siteId);
  const query = useQuery({
    queryKey: ['sites', siteId],
    queryFn: siteId ? () => api.request(routes.getSite, { params: { id: siteId } }) : skipToken,
  });
  const isDeleted = hasErrorCode(query.error, 'not_found');
  return { site: isDeleted ? undefined : (query.data ?? cachedSite), query };
}

/** Rounds to about 1 km, which is all that the server needs to know of a pilot's position. */
export function roundPosition({ lat, lon }: LatLon): LatLon {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

interface SiteSearch {
  /** From the offline cache until the server has responded. */
  sites: Site[];
  query: UseInfiniteQueryResult<InfiniteData<Site[]>>;
}

/** Searches by name. The results are nearest to origin first, or else in alphabetical order. */
export function useSiteSearch(searchText: string, origin: LatLon | undefined): SiteSearch {
  const { api } = useAccount();
  const cachedSites = useCachedSites();
  const filter = { search: searchText.trim(), ...(origin && roundPosition(origin)) };
  const query = useInfiniteQuery({
    queryKey: ['sites', 'search', filter],
    queryFn: ({ pageParam: offset, signal }) =>
      api.request(routes.listSites, { query: { ...filter, offset }, signal }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      offset < MAX_SITE_OFFSET ? getNextOffset(page, offset, SITE_PAGE_SIZE) : undefined,
  });
  const sites = useMemo(() => {
    const matches = query.data
      ? mergePages(query.data.pages, (site) => site.id)
      : filterSitesByName(cachedSites, searchText);
    return origin ? sortByDistance(matches, origin) : matches;
  }, [query.data, cachedSites, searchText, origin]);
  return { sites, query };
}

/** Updates every screen and the offline cache after the pilot has changed the site at position. */
export function refreshSites({ queryClient, sites }: Account, position: LatLon): Promise<void> {
  void sites.reloadNear(position);
  return queryClient.invalidateQueries({ queryKey: ['sites'] });
}
