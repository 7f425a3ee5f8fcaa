import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { Network } from '../services/network';

export function createNetwork(): Network {
  const status = createStore(() => ({ isOnline: true }));
  function updateStatus({ isConnected = true }: NetworkState): void {
    if (isConnected !== status.getState().isOnline) {
      status.setState({ isOnline: isConnected });
    }
  }
  addNetworkStateListener(updateStatus);
  void getNetworkStateAsync().then(updateStatus);
  return {
    status,
    fetch: (url, init) => fetch(url, init),
    createSocket: (url) => new WebSocket(url),
  };
}
