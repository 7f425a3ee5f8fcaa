import type { Site } from '@flight-logger/contract';
import type { SiteCell } from '@flight-logger/core';

import type { KeyValueStore } from '../../services/keyValueStore';
import { CachedRecords } from '../../storage/cachedRecords';

interface StoredCell {
  fetchedAtMs: number;
  sites: Site[];
}

export function getCellKey({ south, west }: SiteCell): string {
  return `${south},${west}`;
}

/** The downloaded sites, one record per cell. */
export class SiteCellStore extends CachedRecords<StoredCell> {
  private snapshot?: Site[];

  constructor(pilotStorage: KeyValueStore) {
    super(pilotStorage, 'siteCells');
    this.changes.subscribe(() => (this.snapshot = undefined));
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
}
