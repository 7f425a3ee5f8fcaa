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
  private readonly sequence: PersistentStore<{ lastNumber: number }>;
  private readonly subscriptions: (() => void)[];
  private controller = new AbortController();

  constructor(
    private readonly data: PilotData,
    private readonly api: ApiClient,
    private readonly log: DiagnosticLog,
  ) {
    this.cursors = createPersistentStore<Cursors>(data.storage, 'syncCursors', {});
    this.sequence = createPersistentStore(data.storage, 'syncSequence', { lastNumber: 0 });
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

  /** Times out the request under way, for a caller that runs while timers are frozen. */
  abortRequest(): void {
    this.controller.abort();
    this.controller = new AbortController();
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
      if (this.task.isStopped || !hasErrorCode(error, 'unknown_cursor')) {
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
        await this.sendEntry(entry);
      } catch (error) {
        if (!hasErrorCode(error, 'internal_error') || faultByWrite.size === MAX_FAULTS_PER_RUN) {
          throw error;
        }
        faultByWrite.set(entry.write, error);
      }
      entry = this.findNextEntry(faultByWrite);
    }
    return [...faultByWrite.values()];
  }

  /** After stop(), the data belongs to the next engine or is erased, so a response is dropped. */
  private async sendEntry(entry: OutboxEntry): Promise<void> {
    try {
      const { change, latestCursor } = await this.sendWrite(entry);
      if (!this.task.isStopped) {
        this.cursors.setState({ latestCursor });
        entry.collection.acknowledgeWrite(entry.write, change);
      }
    } catch (error) {
      if (this.task.isStopped || !isRejection(error)) {
        throw error;
      }
      this.log.recordError('Rejected write', error);
      entry.collection.markRejected(entry.id, entry.record, error.code);
    }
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
      signal: this.controller.signal,
    };
    if (write.method === 'delete') {
      return this.api.request(writeRoutes.delete, options);
    }
    const body = {
      ...createWriteBody(record, write, collection.writableFieldNames),
      sequenceNumber: this.takeSequenceNumber(),
    };
    return this.api.request(writeRoutes[write.method], { ...options, body });
  }

  private takeSequenceNumber(): number {
    // The clock keeps the numbers increasing when a phone is restored from its own backup.
    const lastNumber = Math.max(
      this.sequence.getState().lastNumber + 1,
      Math.floor(this.data.clock.getTimeMs()),
    );
    this.sequence.setState({ lastNumber });
    return lastNumber;
  }

  private async pullChanges(): Promise<void> {
    const collections = this.data.getCollections();
    while (!this.task.isStopped) {
      const { changes, cursor, latestCursor } = await this.api.request(routes.pullChanges, {
        query: this.cursors.getState(),
        timeoutMs: PULL_TIMEOUT_MS,
        signal: this.controller.signal,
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
