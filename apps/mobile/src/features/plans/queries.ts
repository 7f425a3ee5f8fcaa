import {
  routes,
  SHARED_ROUTE_PAGE_SIZE,
  type Plan,
  type SharedRoute,
  type SharedRouteFilter,
} from '@flight-logger/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { getNextOffset, mergePages } from '../../api/offsetPages';
import { useAccount } from '../../RuntimeContext';
import { useEntities } from '../../sync/hooks';
import { sortPlans } from './planDates';

/** Returns the pilot's plans, upcoming ones first. */
export function useSortedPlans(today: string): Plan[] {
  const plans = useEntities(useAccount().data.plans);
  return useMemo(() => sortPlans(plans, today), [plans, today]);
}

export function useSharedRoutes(filter: SharedRouteFilter): UseInfiniteQueryResult<SharedRoute[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: ['sharedRoutes', 'list', filter],
    queryFn: ({ pageParam }) =>
      api.request(routes.listSharedRoutes, { query: { ...filter, offset: pageParam } }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => getNextOffset(page, offset, SHARED_ROUTE_PAGE_SIZE),
    select: ({ pages }) => mergePages(pages, (route) => route.id),
    // Refetches on return to the tab, where a route that the pilot has just published belongs.
    subscribed: useIsFocused(),
  });
}

export function useSharedRoute(routeId: string): UseQueryResult<SharedRoute> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['sharedRoutes', routeId],
    queryFn: () => api.request(routes.getSharedRoute, { params: { id: routeId } }),
  });
}
