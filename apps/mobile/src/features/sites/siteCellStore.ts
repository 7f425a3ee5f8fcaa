import type { Site } from '@flight-logger/contract';
import type { SiteCell } from '@flight-logger/core';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '../../services/keyValueStore';
import { createScopedStore } from '../../storage/scopedStore';
import { readJson, writeJson } from '../../storage/storedValue';

interface StoredCell {
  fetchedAtMs: number;
  sites: Site[];
}

export function getCellKey({ south, west }: SiteCell): string {
  return `${south},${west}`;
}

/** The downloaded sites, one record per cell. A record is parsed when it is first needed. */
export class SiteCellStore {
  readonly changes = createStore(() => ({ writeCount: 0 }));
  private readonly storage: KeyValueStore;
  private readonly cellByKey = new Map<string, StoredCell | undefined>();
  private snapshot?: Site[];

  constructor(pilotStorage: KeyValueStore) {
    this.storage = createScopedStore(pilotStorage, 'siteCells');
  }

  getKeys(): string[] {
    return this.storage.getKeys();
  }

  get(key: string): StoredCell | undefined {
    if (!this.cellByKey.has(key)) {
      this.cellByKey.set(key, readJson(this.storage, key));
    }
    return this.cellByKey.get(key);
  }

  /** Returns the same array until a cell changes. */
  getAllSites(): readonly Site[] {
    if (!this.snapshot) {
      // A site on the edge between two cells is in both.
      const sites = this.getKeys().flatMap((key) => this.get(key)?.sites ?? []);
      this.snapshot = [...new Map(sites.map((site) => [site.id, site])).values()];
    }
    return this.snapshot;
  }

  set(key: string, cell: StoredCell): void {
    writeJson(this.storage, key, cell);
    this.publishChange(key);
  }

  delete(key: string): void {
    this.storage.deleteItem(key);
    this.publishChange(key);
  }

  private publishChange(key: string): void {
    this.cellByKey.delete(key);
    this.snapshot = undefined;
    this.changes.setState(({ writeCount }) => ({ writeCount: writeCount + 1 }));
  }
}
