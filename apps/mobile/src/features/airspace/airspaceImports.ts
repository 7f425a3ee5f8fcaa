import type { AirspaceDataset, AirspaceSource } from '@flight-logger/contract';
import {
  getEnclosingBounds,
  hasBoundsOverlap,
  type Airspace,
  type AirspaceBounds,
} from '@flight-logger/core';

import type { RuntimeServices } from '../../services';
import { CachedRecords } from '../../storage/cachedRecords';
import { createPersistentStore, type PersistentStore } from '../../storage/storedValue';

// A flight then parses only the part of a large file that is near it.
const CHUNK_SIZE_DEG = 2;

interface ImportedFile extends AirspaceSource {
  airspaceCount: number;
  chunks: { key: string; bounds: AirspaceBounds }[];
}

function splitIntoChunks(airspaces: readonly Airspace[]): Airspace[][] {
  const chunkByKey = new Map<string, Airspace[]>();
  for (const airspace of airspaces) {
    const { south, west } = airspace.bounds;
    const key = `${Math.floor(south / CHUNK_SIZE_DEG)},${Math.floor(west / CHUNK_SIZE_DEG)}`;
    const chunk = chunkByKey.get(key) ?? [];
    chunk.push(airspace);
    chunkByKey.set(key, chunk);
  }
  return [...chunkByKey.values()];
}

function getChunkBounds(airspaces: readonly Airspace[]): AirspaceBounds {
  return getEnclosingBounds(
    airspaces.flatMap(({ bounds }) => [
      { lat: bounds.south, lon: bounds.west },
      { lat: bounds.north, lon: bounds.east },
    ]),
  );
}

/** The OpenAir files that were imported on this phone. They do not sync. */
export class AirspaceImports {
  readonly store: PersistentStore<{ files: ImportedFile[] }>;
  private readonly chunks: CachedRecords<Airspace[]>;

  constructor(private readonly services: RuntimeServices) {
    this.store = createPersistentStore<{ files: ImportedFile[] }>(
      services.keyValueStore,
      'airspaceFiles',
      { files: [] },
    );
    this.chunks = new CachedRecords(services.keyValueStore, 'airspaceChunks');
  }

  /** Replaces the file of the same name. If a write fails, that file stays as it was. */
  addFile({ name, date, airspaces }: AirspaceDataset): void {
    try {
      const chunks = splitIntoChunks(airspaces).map((chunk) => {
        const key = this.services.crypto.createId();
        this.chunks.set(key, chunk);
        return { key, bounds: getChunkBounds(chunk) };
      });
      const file = { name, date, airspaceCount: airspaces.length, chunks };
      this.store.setState({ files: [...this.getFilesExcept(name), file] });
    } finally {
      this.deleteUnusedChunks();
    }
  }

  deleteFile(name: string): void {
    this.store.setState({ files: this.getFilesExcept(name) });
    this.deleteUnusedChunks();
  }

  /** Returns the files that have airspace in bounds, each with only that airspace. */
  getDatasets(bounds: AirspaceBounds): AirspaceDataset[] {
    return this.store
      .getState()
      .files.map(({ name, date, chunks }) => ({
        name,
        date,
        airspaces: chunks
          .filter((chunk) => hasBoundsOverlap(chunk.bounds, bounds))
          .flatMap((chunk) => this.chunks.get(chunk.key) ?? [])
          .filter((airspace) => hasBoundsOverlap(airspace.bounds, bounds)),
      }))
      .filter(({ airspaces }) => airspaces.length > 0);
  }

  private getFilesExcept(name: string): ImportedFile[] {
    return this.store.getState().files.filter((file) => file.name !== name);
  }

  private deleteUnusedChunks(): void {
    const { files } = this.store.getState();
    const usedKeys = new Set(files.flatMap(({ chunks }) => chunks.map(({ key }) => key)));
    this.chunks
      .getKeys()
      .filter((key) => !usedKeys.has(key))
      .forEach((key) => this.chunks.delete(key));
  }
}
