import { MINUTE_MS, SECOND_MS } from '@flight-logger/core';
import { useIsFocused } from '@react-navigation/native';

import { useServices } from '../../RuntimeContext';
import { useNowMs } from '../../ui/useNowMs';
import { getActivePilots, type ActivePilot } from './pilotStatus';
import { useLivePilots } from './useLive';

/** Renders every second while the screen shows a fix's age. */
export function useActivePilots(): { pilots: ActivePilot[]; nowMs: number } {
  const livePilots = useLivePilots();
  const isFocused = useIsFocused();
  const hasAges = livePilots.some(({ position, sos }) => position ?? sos);
  useNowMs(isFocused && hasAges ? SECOND_MS : MINUTE_MS);
  // The hook's own value can be a minute old when a first position arrives.
  const nowMs = useServices().clock.getTimeMs();
  return { pilots: getActivePilots(livePilots, nowMs), nowMs };
}
