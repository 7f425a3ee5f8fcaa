import { routes, type AirspaceDataset } from '@flight-logger/contract';
import { HOUR_MS, type SiteCell } from '@flight-logger/core';

import type { BaseRuntime } from '../../baseRuntime';
import { CachedRecords } from '../../storage/cachedRecords';
import { getCellKey } from '../sites/siteCellStore';

// An operator's import of the morning reaches a phone that last downloaded the evening before.
const CELL_FRESH_MS = 6 * HOUR_MS;

interface StoredCell {
  fetchedAtMs: number;
  datasets: AirspaceDataset[];
}

/** The server's airspace on this phone, in squares of one degree. */
export class AirspaceCells {
  readonly records: CachedRecords<StoredCell>;

  constructor(private readonly runtime: BaseRuntime) {
    this.records = new CachedRecords(runtime.services.keyValueStore, 'airspaceCells');
  }

  /** Returns undefined if the cell has never been downloaded. */
  getDatasets(cell: SiteCell): AirspaceDataset[] | undefined {
    return this.records.get(getCellKey(cell))?.datasets;
  }

  /** Downloads the cells that are missing or stale. After an error, stale ones remain in use. */
  async downloadCells(cells: readonly SiteCell[], signal?: AbortSignal): Promise<void> {
    const { publicApi, services } = this.runtime;
    for (const cell of cells) {
      const key = getCellKey(cell);
      const fetchedAtMs = this.records.get(key)?.fetchedAtMs ?? -Infinity;
      if (Math.abs(services.clock.getTimeMs() - fetchedAtMs) >= CELL_FRESH_MS) {
        const datasets = await publicApi.request(routes.listCellAirspace, { params: cell, signal });
        this.records.set(key, { fetchedAtMs: services.clock.getTimeMs(), datasets });
      }
    }
  }

  deleteCellsExcept(keptCells: readonly SiteCell[]): void {
    const keptKeys = new Set(keptCells.map(getCellKey));
    this.records
      .getKeys()
      .filter((key) => !keptKeys.has(key))
      .forEach((key) => this.records.delete(key));
  }
}
