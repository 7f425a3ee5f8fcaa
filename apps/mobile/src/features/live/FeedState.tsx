import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '../../api/useIsOnline';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { useLive } from './useLive';

/** For a screen with no pilot to show. It renders children only if the server says there is none. */
export function FeedState({ children }: { children: ReactNode }): ReactNode {
  const live = useLive();
  const { pilots } = useStore(live.feed.store);
  const { error } = useStore(live.feed.refreshTask.status);
  const isPaused = !useIsOnline();
  const isPending = isPaused || (!pilots && !error);
  return (
    <QueryState query={{ isPending, isPaused, error, refetch: () => live.refreshViews() }}>
      {children}
    </QueryState>
  );
}

/** For a screen that shows pilots: says that their silence may be this phone's. */
export function FeedErrorNotice(): ReactNode {
  const { error } = useStore(useLive().feed.refreshTask.status);
  const isOnline = useIsOnline();
  if (isOnline && !error) {
    return null;
  }
  return <Notice tone="warning" message="You are not connected, so this may be out of date." />;
}
