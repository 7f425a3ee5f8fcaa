import {
  isSampleStale,
  SECOND_MS,
  type AirspaceStatus,
  type AirspaceWarning,
} from '@flight-logger/core';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { useNowMs } from '../../ui/useNowMs';

const AGE_CHECK_INTERVAL_MS = SECOND_MS;

export function getUnmutedWarnings(status: AirspaceStatus | undefined): AirspaceWarning[] {
  return status?.warnings.filter(({ mutedUntilMs }) => mutedUntilMs === undefined) ?? [];
}

/** Returns the status of the latest fix; undefined if that is not current, and in the background. */
export function useAirspaceStatus(): AirspaceStatus | undefined {
  const { flightAirspace, location, services } = useRuntime();
  const { isForeground } = useStore(services.appState);
  // Runs the selector again when fixes stop arriving.
  useNowMs(AGE_CHECK_INTERVAL_MS);
  return useStore(flightAirspace.store, ({ status, fixTimeMs = -Infinity }) =>
    isForeground && !isSampleStale(fixTimeMs, location.getTimeMs()) ? status : undefined,
  );
}
