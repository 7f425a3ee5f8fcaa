import {
  routes,
  type PairedTracker,
  type TrackerList,
  type TrackerPairing,
} from '@flight-logger/contract';
import { SECOND_MS } from '@flight-logger/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Account } from '../../account';
import { UserFacingError } from '../../api/errorMessages';
import { hasErrorCode } from '../../api/errors';
import { useAccount } from '../../RuntimeContext';

/** A pilot who sets a tracker up watches the screen for its first message. */
export const TRACKER_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

const QUERY_KEY = ['trackers'];

export function useTrackerList(): UseQueryResult<TrackerList> {
  const { api } = useAccount();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => api.request(routes.listTrackers),
    refetchInterval: TRACKER_REFRESH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}

export async function pairTracker(account: Account, body: TrackerPairing): Promise<PairedTracker> {
  try {
    return await account.api.request(routes.pairTracker, { body });
  } catch (error) {
    if (hasErrorCode(error, 'conflict')) {
      throw new UserFacingError(
        'This tracker is already paired, with you or another pilot. If it is yours and they cannot unpair it, ask whoever runs this service.',
      );
    }
    throw error;
  } finally {
    void account.queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }
}

export async function unpairTracker(account: Account, id: string): Promise<void> {
  await account.api.request(routes.unpairTracker, { params: { id } });
  await account.queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}
