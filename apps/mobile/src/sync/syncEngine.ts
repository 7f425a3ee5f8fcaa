import { createWriteRoutes, routes, type WriteResult } from '@flight-logger/contract';
import { MINUTE_MS } from '@flight-logger/core';

import type { ApiClient } from '../api/apiClient';
import { hasErrorCode, isRejection } from '../api/errors';
import type { DiagnosticLog } from '../diagnostics/diagnosticLog';
import { createPersistentStore, type PersistentStore } from '../storage/storedValue';
import type { Collection } from './collection';
import { createWriteBody, type LocalRecord, type PendingWrite } from './localRecord';
import type { PilotData } from './pilotData';
import { RetryingTask } from './retryingTask';

interface Cursors {
  /** Every change up to this one has been applied. */
  cursor?: string;
  /** The newest change that the server has reported, in a pull or in response to a write. */
  latestCursor?: string;
}

interface OutboxEntry {
  collection: Collection;
  id: string;
  record: LocalRecord;
  write: PendingWrite;
}

const PULL_TIMEOUT_MS = MINUTE_MS;
// More faults than this in one run mean that the server is down, whatever the record.
const MAX_FAULTS_PER_RUN = 10;

/** Sends the outbox, then pulls. It has one request under way at a time, so responses are in order. */
export class SyncEngine {
  readonly task: RetryingTask;
  readonly cursors: PersistentStore<Cursors>;
  private readonly subscriptions: (() => void)[];

  constructor(
    private readonly data: PilotData,
    private readonly api: ApiClient,
    private readonly log: DiagnosticLog,
  ) {
    this.cursors = createPersistentStore<Cursors>(data.storage, 'syncCursors', {});
    this.task = new RetryingTask(
      () => this.synchronize(),
      (error) => log.recordError('Sync', error),
    );
    this.subscriptions = data.getCollections().map(({ records }) =>
      records.subscribe((id) => {
        if (records.pendingIds.has(id) && !records.rejectedIds.has(id)) {
          void this.task.run();
        }
      }),
    );
  }

  stop(): void {
    this.task.stop();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private async synchronize(): Promise<void> {
    try {
      const serverFaults = await this.sendOutbox();
      await this.pullChanges();
      if (serverFaults.length > 0) {
        throw serverFaults[0];
      }
    } catch (error) {
      if (!hasErrorCode(error, 'unknown_cursor')) {
        throw error;
      }
      // The server was restored from a backup. Each field carries its time, so the newest still wins.
      this.data.getCollections().forEach((collection) => collection.resendAll());
      this.cursors.setState({ cursor: undefined, latestCursor: undefined });
    }
  }

  /** Returns the errors of the writes that the server failed on; one does not block the others. */
  private async sendOutbox(): Promise<unknown[]> {
    const faultByWrite = new Map<PendingWrite, unknown>();
    let entry = this.findNextEntry(faultByWrite);
    while (entry && !this.task.isStopped) {
      try {
        const { change, latestCursor } = await this.sendWrite(entry);
        this.cursors.setState({ latestCursor });
        entry.collection.acknowledgeWrite(entry.write, change);
      } catch (error) {
        if (isRejection(error)) {
          this.log.recordError('Rejected write', error);
          this.markRejected(entry, error.code);
        } else if (
          hasErrorCode(error, 'internal_error') &&
          faultByWrite.size < MAX_FAULTS_PER_RUN
        ) {
          faultByWrite.set(entry.write, error);
        } else {
          throw error;
        }
      }
      entry = this.findNextEntry(faultByWrite);
    }
    return [...faultByWrite.values()];
  }

  private findNextEntry(skippedWrites: Map<PendingWrite, unknown>): OutboxEntry | undefined {
    for (const collection of this.data.getCollections()) {
      for (const id of collection.records.pendingIds) {
        const record = collection.records.get(id);
        if (record?.pending && !record.rejectionCode && !skippedWrites.has(record.pending)) {
          return { collection, id, record, write: record.pending };
        }
      }
    }
    return undefined;
  }

  private sendWrite({ collection, id, record, write }: OutboxEntry): Promise<WriteResult> {
    const writeRoutes = createWriteRoutes(collection.entityType);
    const options = {
      params: { id },
      query: { latestCursor: this.cursors.getState().latestCursor },
    };
    if (write.method === 'delete') {
      return this.api.request(writeRoutes.delete, options);
    }
    const body = createWriteBody(record, write, collection.writableFieldNames);
    return this.api.request(writeRoutes[write.method], { ...options, body });
  }

  private markRejected({ collection, id, record }: OutboxEntry, rejectionCode: string): void {
    // An edit made while the request was under way may have fixed the cause.
    if (collection.records.get(id) === record) {
      collection.records.set(id, { ...record, rejectionCode });
    }
  }

  private async pullChanges(): Promise<void> {
    const collections = this.data.getCollections();
    while (!this.task.isStopped) {
      const { changes, cursor, latestCursor } = await this.api.request(routes.pullChanges, {
        query: this.cursors.getState(),
        timeoutMs: PULL_TIMEOUT_MS,
      });
      if (this.task.isStopped) {
        return;
      }
      this.cursors.setState({ latestCursor });
      for (const change of changes) {
        collections
          .find(({ entityType }) => entityType.name === change.entityType)
          ?.applyPulledChange(change);
      }
      this.cursors.setState({ cursor });
      if (cursor === latestCursor) {
        return;
      }
    }
  }
}
