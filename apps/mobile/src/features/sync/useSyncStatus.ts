import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../RuntimeContext';
import type { Collection } from '../../sync/collection';

export interface RejectedRecord {
  collection: Collection;
  id: string;
}

interface SyncStatus {
  /** The records with an edit or a file that the server does not have yet. */
  unsyncedCount: number;
  rejectedRecords: RejectedRecord[];
  error: unknown;
}

export function useSyncStatus(): SyncStatus {
  const { data, sync, tracks } = useAccount();
  const collections = data.getCollections();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = data.getCollections().map(({ records }) => records.subscribe(listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [data],
  );
  useSyncExternalStore(subscribe, () =>
    collections.reduce((sum, { records }) => sum + records.writeCount, 0),
  );
  const syncError = useStore(sync.task.status, (status) => status.error);
  const uploadError = useStore(tracks.uploadTask.status, (status) => status.error);

  const pendingWriteCount = collections.reduce(
    (sum, { records }) => sum + records.pendingIds.size,
    0,
  );
  const pendingUploadIds = [...data.flights.awaitingUploadIds].filter(
    (id) => !data.flights.records.pendingIds.has(id),
  );
  return {
    unsyncedCount: pendingWriteCount + pendingUploadIds.length,
    rejectedRecords: collections.flatMap((collection) =>
      Array.from(collection.records.rejectedIds, (id) => ({ collection, id })),
    ),
    error: syncError ?? uploadError,
  };
}
