import { SECOND_MS, type AirspaceStatus, type AirspaceWarning } from '@flight-logger/core';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { useNowMs } from '../../ui/useNowMs';

// A wing covers 100 m or more in this time, so older distances would mislead.
const MAX_STATUS_AGE_MS = 10 * SECOND_MS;
const AGE_CHECK_INTERVAL_MS = 2 * SECOND_MS;

export function getUnmutedWarnings(status: AirspaceStatus | undefined): AirspaceWarning[] {
  return status?.warnings.filter(({ mutedUntilMs }) => mutedUntilMs === undefined) ?? [];
}

/** Returns the status of the latest fix; undefined if that is not current, and in the background. */
export function useAirspaceStatus(): AirspaceStatus | undefined {
  const { flightAirspace, services } = useRuntime();
  const { isForeground } = useStore(services.appState);
  // Runs the selector again when fixes stop arriving.
  useNowMs(AGE_CHECK_INTERVAL_MS);
  return useStore(flightAirspace.store, ({ status, receivedAtMs = -Infinity }) =>
    isForeground && services.clock.getTimeMs() - receivedAtMs <= MAX_STATUS_AGE_MS
      ? status
      : undefined,
  );
}
