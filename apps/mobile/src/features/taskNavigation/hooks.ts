import { useStore } from 'zustand';

import { useAccount, useRuntime } from '../../RuntimeContext';
import type { LoadedTask, PilotNavigation } from './pilotNavigation';

export function usePilotNavigation(): PilotNavigation {
  return useRuntime().taskNavigation.getPilotNavigation(useAccount().pilotId);
}

/** Renders again on every fix. */
export function useLoadedTask(): LoadedTask | undefined {
  return useStore(usePilotNavigation().store, ({ loadedTask }) => loadedTask);
}

export function useLoadedPlanId(): string | undefined {
  return useStore(usePilotNavigation().store, ({ loadedTask }) => loadedTask?.planId);
}
