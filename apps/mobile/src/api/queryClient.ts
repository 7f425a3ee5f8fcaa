import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import type { RuntimeServices } from '../services';
import { NetworkError } from './errors';

/** Caches other pilots' data for one account. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failureCount, error) => error instanceof NetworkError && failureCount < 1,
      },
      // A tap made offline must fail with a message, not wait unseen for a connection.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Makes queries refetch when the network or the app returns. Returns a function that undoes it. */
export function connectQueryManagers({ network, appState }: RuntimeServices): () => void {
  onlineManager.setOnline(network.status.getState().isOnline);
  const subscriptions = [
    network.status.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline)),
    appState.subscribe(({ isForeground }) => focusManager.setFocused(isForeground)),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
