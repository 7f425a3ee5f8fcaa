import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../RuntimeContext';
import { QueryState } from '../../ui/QueryState';

/** Shows an empty state only after the first pull, before which the server may hold flights. */
export function FirstPullState({ children }: { children: ReactNode }): ReactNode {
  const { sync } = useAccount();
  const hasPulled = useStore(sync.cursors, ({ cursor }) => cursor !== undefined);
  const error = useStore(sync.task.status, (status) => status.error);
  if (hasPulled) {
    return children;
  }
  const query = { isPending: !error, isPaused: false, error, refetch: () => sync.task.run() };
  return <QueryState query={query} />;
}
