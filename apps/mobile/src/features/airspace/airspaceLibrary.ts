import type { AirspaceDataset } from '@flight-logger/contract';
import {
  DEFAULT_WARNING_CATEGORIES,
  getCellBounds,
  type AirspaceCategory,
  type SiteCell,
} from '@flight-logger/core';
import { createStore } from 'zustand/vanilla';

import type { BaseRuntime } from '../../baseRuntime';
import { createPersistentStore, type PersistentStore } from '../../storage/storedValue';
import { AirspaceCells } from './airspaceCells';
import { AirspaceImports } from './airspaceImports';
import { AirspaceRegion } from './airspaceRegion';

/** They belong to the phone and do not sync. */
interface AirspacePreferences {
  /** Drawn on maps and warned of in flight. */
  categories: readonly AirspaceCategory[];
  isSpeechEnabled: boolean;
}

/** All the airspace on this phone: the server's and the pilot's own files. */
export class AirspaceLibrary {
  readonly cells: AirspaceCells;
  readonly imports: AirspaceImports;
  readonly preferences: PersistentStore<AirspacePreferences>;
  /** Changes whenever createRegion may give a different result. */
  readonly changes = createStore(() => ({ revision: 0 }));

  constructor(runtime: BaseRuntime) {
    this.cells = new AirspaceCells(runtime);
    this.imports = new AirspaceImports(runtime.services);
    this.preferences = createPersistentStore<AirspacePreferences>(
      runtime.services.keyValueStore,
      'airspacePreferences',
      { categories: DEFAULT_WARNING_CATEGORIES, isSpeechEnabled: true },
    );
    const publishChange = (): void =>
      this.changes.setState(({ revision }) => ({ revision: revision + 1 }));
    this.cells.records.changes.subscribe(publishChange);
    this.imports.store.subscribe(publishChange);
  }

  /** Indexes what is stored for the cells, without using the network. */
  createRegion(cells: readonly SiteCell[]): AirspaceRegion {
    return new AirspaceRegion(cells.map((cell) => ({ cell, datasets: this.getDatasets(cell) })));
  }

  private getDatasets(cell: SiteCell): AirspaceDataset[] {
    return [
      ...(this.cells.getDatasets(cell) ?? []),
      ...this.imports.getDatasets(getCellBounds(cell)),
    ];
  }
}
