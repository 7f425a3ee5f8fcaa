import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { RuntimeServices } from '../services';
import type { Network } from '../services/network';

export function createNetwork(appState: RuntimeServices['appState']): Network {
  const status = createStore(() => ({ isOnline: true }));
  function updateStatus({ isConnected = true }: NetworkState): void {
    if (isConnected !== status.getState().isOnline) {
      status.setState({ isOnline: isConnected });
    }
  }
  function refreshStatus(): void {
    void getNetworkStateAsync().then(updateStatus);
  }
  addNetworkStateListener(updateStatus);
  // Android reports no network while it blocks a background app, and expo-network sends no event
  // when the block ends.
  appState.subscribe(({ isForeground }) => isForeground && refreshStatus());
  refreshStatus();
  return {
    status,
    fetch: (url, init) => fetch(url, init),
    createSocket: (url) => new WebSocket(url),
  };
}
