import { useStore } from 'zustand';

import { useServices } from '../RuntimeContext';

export function useIsOnline(): boolean {
  return useStore(useServices().network.status, (status) => status.isOnline);
}
