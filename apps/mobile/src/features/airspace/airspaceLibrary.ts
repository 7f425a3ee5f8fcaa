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
  /** Separate from warningCategories, so that tidying a map cannot turn a warning off. */
  mapCategories: readonly AirspaceCategory[];
  warningCategories: readonly AirspaceCategory[];
  isSpeechEnabled: boolean;
}

export interface AirspaceReader {
  /** Indexes what is stored for the cells, without using the network. */
  createRegion: (cells: readonly SiteCell[]) => AirspaceRegion;
}

/** All the airspace on this phone: the server's and the pilot's own files. */
export class AirspaceLibrary {
  readonly cells: AirspaceCells;
  readonly imports: AirspaceImports;
  readonly preferences: PersistentStore<AirspacePreferences>;
  /** Holds a new reader after each change to the data, which invalidates regions made earlier. */
  readonly store = createStore(() => this.createReader());

  constructor(runtime: BaseRuntime) {
    this.cells = new AirspaceCells(runtime);
    this.imports = new AirspaceImports(runtime.services);
    this.preferences = createPersistentStore<AirspacePreferences>(
      runtime.services.keyValueStore,
      'airspacePreferences',
      {
        mapCategories: DEFAULT_WARNING_CATEGORIES,
        warningCategories: DEFAULT_WARNING_CATEGORIES,
        isSpeechEnabled: true,
      },
    );
    const publishChange = (): void => this.store.setState(this.createReader());
    this.cells.records.changes.subscribe(publishChange);
    this.imports.store.subscribe(publishChange);
  }

  private createReader(): AirspaceReader {
    return {
      createRegion: (cells) =>
        new AirspaceRegion(cells.map((cell) => ({ cell, datasets: this.getDatasets(cell) }))),
    };
  }

  private getDatasets(cell: SiteCell): AirspaceDataset[] {
    return [
      ...(this.cells.getDatasets(cell) ?? []),
      ...this.imports.getDatasets(getCellBounds(cell)),
    ];
  }
}
