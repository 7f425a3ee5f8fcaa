import { setTimeout as sleep } from 'node:timers/promises';

import { HttpError } from '../../http/errors';

interface BatchOptions<Item, Result> {
  /** The shortest time between the starts of two batches. */
  intervalMs: number;
  maxBatchSize: number;
  maxItemCountPerKey: number;
  maxKeyCount: number;
  /** Returns one result for each item, in the same order. */
  processBatch(items: Item[]): Promise<Result[]>;
}

interface Entry<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Processes one batch at a time. A batch holds at most one item of each key, in arrival order. */
export class BatchQueue<Item, Result> {
  private readonly entriesByKey = new Map<string, Entry<Item, Result>[]>();
  private isRunning = false;

  constructor(private readonly options: BatchOptions<Item, Result>) {}

  addItem(key: string, item: Item): Promise<Result> {
    const { maxItemCountPerKey, maxKeyCount } = this.options;
    return new Promise((resolve, reject) => {
      const entries = this.entriesByKey.get(key) ?? [];
      if (entries.length >= maxItemCountPerKey) {
        throw new HttpError('rate_limited', `More than ${maxItemCountPerKey} concurrent writes`);
      }
      if (this.entriesByKey.size >= maxKeyCount) {
        throw new HttpError('service_unavailable', 'The write queue is full');
      }
      this.entriesByKey.set(key, [...entries, { item, resolve, reject }]);
      if (!this.isRunning) {
        void this.drainQueue();
      }
    });
  }

  private async drainQueue(): Promise<void> {
    this.isRunning = true;
    while (this.entriesByKey.size > 0) {
      await Promise.all([this.settleBatch(this.takeBatch()), sleep(this.options.intervalMs)]);
    }
    this.isRunning = false;
  }

  private takeBatch(): Entry<Item, Result>[] {
    const batch: Entry<Item, Result>[] = [];
    for (const [key, [entry, ...laterEntries]] of this.entriesByKey) {
      if (laterEntries.length > 0) {
        this.entriesByKey.set(key, laterEntries);
      } else {
        this.entriesByKey.delete(key);
      }
      batch.push(entry);
      if (batch.length === this.options.maxBatchSize) {
        break;
      }
    }
    return batch;
  }

  private async settleBatch(batch: Entry<Item, Result>[]): Promise<void> {
    try {
      const results = await this.options.processBatch(batch.map(({ item }) => item));
      batch.forEach((entry, index) => entry.resolve(results[index]));
    } catch (error) {
      batch.forEach((entry) => entry.reject(error));
    }
  }
}
