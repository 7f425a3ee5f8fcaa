import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import type { Recording } from '../recording/recording';
import { getFlightReadings, type FlightReadings } from './flightReadings';

// Digits that change faster cannot be read, and each render costs battery.
const REFRESH_INTERVAL_MS = 500;

/** Renders at a fixed rate whatever the sensors' rates, and not at all in the background. */
export function useFlightReadings(recording: Recording): FlightReadings {
  const runtime = useRuntime();
  const { isForeground } = useStore(runtime.services.appState);
  const [, setRefreshCount] = useState(0);
  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const timer = setInterval(() => setRefreshCount((count) => count + 1), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground]);
  // Read while rendering, where an ErrorBoundary contains an error. In a timer it would be fatal.
  return getFlightReadings(runtime, recording);
}
