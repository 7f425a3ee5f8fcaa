import { useStore } from 'zustand';

import { useAccount, useRuntime } from '../../RuntimeContext';
import type { LoadedTask, PilotNavigation } from './pilotNavigation';

export function usePilotNavigation(): PilotNavigation {
  return useRuntime().taskNavigation.getPilotNavigation(useAccount().pilotId);
}

/** Does not subscribe: the flight computer renders at its own rate, and never in the background. */
export function useLoadedTask(): LoadedTask | undefined {
  return usePilotNavigation().store.getState().loadedTask;
}

export function useLoadedPlanId(): string | undefined {
  return useStore(usePilotNavigation().store, ({ loadedTask }) => loadedTask?.planId);
}
