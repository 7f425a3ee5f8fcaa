import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '../services/keyValueStore';
import { createScopedStore } from './scopedStore';
import { readJson, writeJson } from './storedValue';

/** Large JSON records under one scope. A record is parsed when it is first needed. */
export class CachedRecords<Value> {
  readonly changes = createStore(() => ({ writeCount: 0 }));
  private readonly storage: KeyValueStore;
  private readonly valueByKey = new Map<string, Value | undefined>();

  constructor(storage: KeyValueStore, scope: string) {
    this.storage = createScopedStore(storage, scope);
  }

  getKeys(): string[] {
    return this.storage.getKeys();
  }

  get(key: string): Value | undefined {
    if (!this.valueByKey.has(key)) {
      this.valueByKey.set(key, readJson(this.storage, key));
    }
    return this.valueByKey.get(key);
  }

  set(key: string, value: Value): void {
    writeJson(this.storage, key, value);
    this.publishChange(key);
  }

  delete(key: string): void {
    this.storage.deleteItem(key);
    this.publishChange(key);
  }

  private publishChange(key: string): void {
    this.valueByKey.delete(key);
    this.changes.setState(({ writeCount }) => ({ writeCount: writeCount + 1 }));
  }
}
