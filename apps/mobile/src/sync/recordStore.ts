import type { Entity } from '@flight-logger/contract';

import type { KeyValueStore } from '../services/keyValueStore';
import { readJson, writeJson } from '../storage/storedValue';
import type { LocalRecord } from './localRecord';

/** The stored records of one entity type, mirrored in memory. */
export class RecordStore<Value extends Entity> {
  /** The outbox: the ids of the records that have a pending write, oldest first. */
  readonly pendingIds = new Set<string>();
  readonly rejectedIds = new Set<string>();
  writeCount = 0;
  private readonly recordById = new Map<string, LocalRecord<Value>>();
  private readonly listeners = new Set<(id: string) => void>();

  constructor(private readonly storage: KeyValueStore) {
    for (const id of storage.getKeys()) {
      const record = readJson<LocalRecord<Value>>(storage, id);
      if (record) {
        this.indexRecord(id, record);
      }
    }
  }

  get(id: string): LocalRecord<Value> | undefined {
    return this.recordById.get(id);
  }

  getAll(): ReadonlyMap<string, LocalRecord<Value>> {
    return this.recordById;
  }

  /** Writes to storage first, so it throws and changes nothing if the disk is full. */
  set(id: string, record: LocalRecord<Value>): void {
    writeJson(this.storage, id, record);
    this.indexRecord(id, record);
    this.writeCount++;
    this.listeners.forEach((listener) => listener(id));
  }

  readonly subscribe = (listener: (id: string) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private indexRecord(id: string, record: LocalRecord<Value>): void {
    this.recordById.set(id, record);
    setMembership(this.pendingIds, id, record.pending !== undefined);
    setMembership(this.rejectedIds, id, record.rejectionCode !== undefined);
  }
}

export function setMembership(ids: Set<string>, id: string, isMember: boolean): void {
  if (isMember) {
    ids.add(id);
  } else {
    ids.delete(id);
  }
}
