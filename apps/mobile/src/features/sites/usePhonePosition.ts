import { MINUTE_MS, type LatLon } from '@flight-logger/core';
import { useQuery } from '@tanstack/react-query';

import { UserFacingError } from '../../api/errorMessages';
import { useAccount, useRuntime } from '../../RuntimeContext';
import { useAction, type AsyncAction } from '../../ui/useAction';

const QUERY_KEY = ['phonePosition'];
const POSITION_FRESH_MS = 5 * MINUTE_MS;

/** Returns the phone's position if permission is already granted. It never requests permission. */
export function usePhonePosition(): LatLon | undefined {
  const { location } = useRuntime();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await location.getCurrentPosition()) ?? null,
    networkMode: 'always',
    staleTime: ({ state }) => (state.data ? POSITION_FRESH_MS : 0),
  });
  return query.data ?? undefined;
}

/** Returns the action of a "my position" button, which requests permission if necessary. */
export function usePositionRequest(onPosition?: (position: LatLon) => void): AsyncAction<[]> {
  const { location } = useRuntime();
  const { queryClient } = useAccount();
  return useAction(async () => {
    const position = await location.getCurrentPosition({ shouldRequestAccess: true });
    if (!position) {
      throw new UserFacingError(
        "Your position is not available. Allow location in the phone's settings.",
      );
    }
    queryClient.setQueryData(QUERY_KEY, position);
    onPosition?.(position);
  });
}
