import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { RuntimeServices } from '../services';

export function createAppState(): RuntimeServices['appState'] {
  const store = createStore(() => ({ isForeground: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', (state) => {
    // iOS is 'inactive' behind a system dialog, where the app is still visible and running.
    const isForeground = state !== 'background';
    if (isForeground !== store.getState().isForeground) {
      store.setState({ isForeground });
    }
  });
  return store;
}
