import { routes, type Pilot } from '@flight-logger/contract';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Account } from '../../account';
import { hasErrorCode } from '../../api/errors';
import { useAccount } from '../../RuntimeContext';

export function useRelatedPilots(): UseQueryResult<Pilot[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['pilots', 'related'],
    queryFn: () => api.request(routes.listRelatedPilots),
    subscribed: useIsFocused(),
  });
}

export function useFriendRequestCount(): number {
  const pilots = useRelatedPilots().data ?? [];
  return pilots.filter(({ relationship }) => relationship === 'request_received').length;
}

export function usePilot(pilotId: string): UseQueryResult<Pilot> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['pilots', pilotId],
    queryFn: () => api.request(routes.getPilot, { params: { id: pilotId } }),
  });
}

export function usePilotSearch(search: string): UseQueryResult<Pilot[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['pilots', 'search', search],
    queryFn: ({ signal }) => api.request(routes.searchPilots, { query: { search }, signal }),
    enabled: search !== '',
    placeholderData: keepPreviousData,
  });
}

/** Awaits a request that changes a friendship, then refreshes what the two may see of each other. */
export async function applyFriendshipChange(
  { queryClient }: Account,
  request: Promise<void>,
): Promise<void> {
  const refreshPilots = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: ['pilots'] });
  try {
    await request;
  } catch (error) {
    // The other pilot has changed the friendship since this screen loaded it.
    if (hasErrorCode(error, 'not_found')) {
      void refreshPilots();
    }
    throw error;
  }
  void queryClient.invalidateQueries({ queryKey: ['flights'] });
  await refreshPilots();
}
