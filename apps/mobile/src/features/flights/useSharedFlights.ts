import {
  FLIGHT_PAGE_SIZE,
  routes,
  type FlightFilter,
  type SharedFlight,
} from '@flight-logger/contract';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { loadNextPage } from '../../api/loadNextPage';
import { useAccount } from '../../RuntimeContext';

type PageCursor = Pick<FlightFilter, 'beforeStartAt' | 'beforeId'>;

const FIRST_PAGE: PageCursor = {};

interface SharedFlights {
  flights: SharedFlight[];
  query: UseInfiniteQueryResult<SharedFlight[]>;
  /** For a List's onEndReached. */
  loadNextPage(): void;
}

function getNextCursor(page: SharedFlight[]): PageCursor | undefined {
  const lastFlight: SharedFlight | undefined = page[FLIGHT_PAGE_SIZE - 1];
  return lastFlight && { beforeStartAt: lastFlight.startAt, beforeId: lastFlight.id };
}

/** Pages through the flights that match filter and that the pilot may see, newest first. */
export function useSharedFlights(filter: Omit<FlightFilter, keyof PageCursor>): SharedFlights {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: ['flights', 'list', filter],
    queryFn: ({ pageParam }) =>
      api.request(routes.listFlights, { query: { ...filter, ...pageParam } }),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: getNextCursor,
    select: ({ pages }) => pages.flat(),
    // Refetches when the pilot returns to the screen.
    subscribed: useIsFocused(),
  });
  return {
    flights: query.data ?? [],
    query,
    loadNextPage: () => loadNextPage(query),
  };
}
