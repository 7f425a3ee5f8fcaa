import { getNetworkStateAsync } from 'expo-network';
import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createNetwork } from './network';

vi.mock('expo-network', () => ({
  addNetworkStateListener: vi.fn(),
  getNetworkStateAsync: vi.fn(),
}));

test('goes online in the foreground when the network returned without an event', async () => {
  const appState = createStore(() => ({ isForeground: false }));
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const { status } = createNetwork(appState);
  await vi.waitUntil(() => !status.getState().isOnline);
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });

  appState.setState({ isForeground: true });

  await expect.poll(() => status.getState().isOnline).toBe(true);
});
