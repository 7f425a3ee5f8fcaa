import { MINUTE_MS } from '@flight-logger/core';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../RuntimeContext';

/** Polls, since Android reports only large changes, and reads again on return from the settings. */
export function useBattery(): { level?: number; isOptimised?: boolean } {
  const { battery } = useServices();
  const { data } = useQuery({
    queryKey: ['battery'],
    queryFn: async () => ({
      level: await battery.getLevel(),
      isOptimised: await battery.isOptimisationEnabled(),
    }),
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
    refetchInterval: MINUTE_MS,
  });
  return data ?? {};
}
