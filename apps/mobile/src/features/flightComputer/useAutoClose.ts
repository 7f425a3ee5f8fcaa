import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '../../RuntimeContext';
import { useRecording } from '../recording/useRecording';

const CLOSE_DELAY_MS = 20_000;

/**
 * In flight, closes a sheet after a delay, since a sleeve can open one over the instruments, and
 * at once when an airspace warning is announced.
 */
export function useAutoClose(onClose: () => void): void {
  const { flightAirspace } = useRuntime();
  const isFlying = useRecording()?.store.getState().flight.status === 'flying';
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (!isFlying) {
      return undefined;
    }
    const timer = setTimeout(() => closeSheet(), CLOSE_DELAY_MS);
    const unsubscribe = flightAirspace.store.subscribe(({ status }) => {
      if (status?.warnings.some((warning) => warning.isAnnouncementDue)) {
        closeSheet();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [flightAirspace, isFlying]);
}
