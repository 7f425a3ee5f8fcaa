import type { LiveFix } from '@flight-logger/contract';
import { SECOND_MS } from '@flight-logger/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { getCurrentFix } from './liveFixFilter';

const REFRESH_INTERVAL_MS = 20 * SECOND_MS;

/** Follows this phone's position while the screen is visible. It never requests permission. */
export function useCurrentFix({ isEnabled }: { isEnabled: boolean }): LiveFix | undefined {
  const runtime = useRuntime();
  const access = useStore(runtime.location.store, (state) => state.access);
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: ['currentFix', access],
    queryFn: () => getCurrentFix(runtime),
    enabled: isEnabled && isFocused,
    networkMode: 'always',
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return query.data ?? undefined;
}
