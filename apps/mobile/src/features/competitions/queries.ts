import {
  COMPETITION_PAGE_SIZE,
  routes,
  type Competition,
  type EntryFlight,
  type LeaderboardRow,
} from '@flight-logger/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Account } from '../../account';
import { getNextOffset, mergePages } from '../../api/offsetPages';
import { useAccount } from '../../RuntimeContext';

interface PagedResource<Item> {
  key: string[];
  fetchPage(offset: number): Promise<Item[]>;
  getId(item: Item): string;
}

export function refreshCompetitions({ queryClient }: Account): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['competitions'] });
}

/** The server recounts in the transaction that changes a flight, so a new cursor follows each recount. */
export function useRefreshOnSync(): void {
  const account = useAccount();
  const isFocused = useIsFocused();
  useEffect(
    () =>
      account.sync.cursors.subscribe(({ cursor }, previous) => {
        if (isFocused && cursor !== previous.cursor) {
          void refreshCompetitions(account);
        }
      }),
    [account, isFocused],
  );
}

function usePages<Item>({
  key,
  fetchPage,
  getId,
}: PagedResource<Item>): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey: ['competitions', ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => getNextOffset(page, offset, COMPETITION_PAGE_SIZE),
    select: ({ pages }) => mergePages(pages, getId),
    subscribed: useIsFocused(),
  });
}

export function useCompetitions(today: string): UseInfiniteQueryResult<Competition[]> {
  const { api } = useAccount();
  return usePages<Competition>({
    key: ['list', today],
    fetchPage: (offset) => api.request(routes.listCompetitions, { query: { today, offset } }),
    getId: ({ id }) => id,
  });
}

export function useCompetition(id: string): UseQueryResult<Competition> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['competitions', id],
    queryFn: () => api.request(routes.getCompetition, { params: { id } }),
    subscribed: useIsFocused(),
  });
}

export function useLeaderboard(id: string): UseInfiniteQueryResult<LeaderboardRow[]> {
  const { api } = useAccount();
  return usePages<LeaderboardRow>({
    key: [id, 'leaderboard'],
    fetchPage: (offset) =>
      api.request(routes.getLeaderboard, { params: { id }, query: { offset } }),
    getId: ({ pilotId }) => pilotId,
  });
}

export function useEntryFlights(
  id: string,
  pilotId: string,
): UseInfiniteQueryResult<EntryFlight[]> {
  const { api } = useAccount();
  return usePages<EntryFlight>({
    key: [id, 'entries', pilotId],
    fetchPage: (offset) =>
      api.request(routes.listEntryFlights, { params: { id, pilotId }, query: { offset } }),
    getId: ({ flight }) => flight.id,
  });
}
