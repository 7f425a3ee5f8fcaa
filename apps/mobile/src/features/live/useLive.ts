import type { LivePilot, OwnLiveView } from '@flight-logger/contract';
import { useStore } from 'zustand';

import { useAccount, useRuntime } from '../../RuntimeContext';
import type { LiveSession } from './liveSession';

const NO_PILOTS: LivePilot[] = [];

export function useLive(): LiveSession {
  return useRuntime().live.getSession(useAccount());
}

/** Returns the status that the server last sent. Its fields are undefined before the first. */
export function useOwnStatus(): Partial<OwnLiveView> {
  return useStore(useLive().status.store);
}

export function useLivePilots(): LivePilot[] {
  return useStore(useLive().feed.store).pilots ?? NO_PILOTS;
}
