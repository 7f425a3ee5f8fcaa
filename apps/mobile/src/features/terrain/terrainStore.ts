import { routes } from '@flight-logger/contract';
import {
  getTerrainTile,
  getTerrainTileId,
  sampleTerrainTile,
  TERRAIN_TILE_BYTES,
  type TerrainLookup,
  type TerrainTile,
} from '@flight-logger/core';

import { hasErrorCode, NetworkError } from '../../api/errors';
import type { BaseRuntime } from '../../baseRuntime';
import { runIsolated } from '../recording/runIsolated';

const DIRECTORY = 'terrain';
// 12 MB, and more tiles than the longest flight crosses.
const MAX_LOADED_TILE_COUNT = 64;

/** samples is undefined until reading settles, and afterwards if the tile is not on the phone. */
interface LoadedTile {
  samples?: DataView;
  reading?: Promise<void>;
}

function getTilePath(tile: TerrainTile): string {
  return `${DIRECTORY}/${getTerrainTileId(tile)}`;
}

/** The ground altitudes on this phone. They are public data, shared by all of its accounts. */
export class TerrainStore {
  private readonly loadedTiles = new Map<number, LoadedTile>();

  constructor(private readonly runtime: BaseRuntime) {}

  /** Never uses the network. A stored tile gives undefined until this or loadTiles has read it. */
  readonly getElevationM: TerrainLookup = (position) => {
    const { samples } = this.getLoadedTile(getTerrainTile(position));
    return samples && sampleTerrainTile(samples, position);
  };

  /** Reads those of the tiles that are stored into memory. Never rejects. */
  async loadTiles(tiles: readonly TerrainTile[]): Promise<void> {
    for (const tile of tiles) {
      await this.getLoadedTile(tile).reading;
    }
  }

  hasTile(tile: TerrainTile): boolean {
    return this.runtime.services.fileStore.hasFile(getTilePath(tile));
  }

  /** Does nothing if the tile is stored already, or if the server has no terrain there. */
  async downloadTile(tile: TerrainTile, signal?: AbortSignal): Promise<void> {
    if (this.hasTile(tile)) {
      return;
    }
    try {
      const options = { params: tile, signal };
      const bytes = await this.runtime.publicApi.fetchBytes(routes.getElevationGrid, options);
      // A Wi-Fi login page also arrives with status 200.
      if (bytes.length !== TERRAIN_TILE_BYTES) {
        throw new NetworkError(`Expected ${TERRAIN_TILE_BYTES} bytes, received ${bytes.length}`);
      }
      this.writeTile(tile, bytes);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
  }

  writeTile(tile: TerrainTile, bytes: Uint8Array): void {
    this.runtime.services.fileStore.writeBytes(getTilePath(tile), bytes);
    const loadedTile = this.loadedTiles.get(getTerrainTileId(tile));
    if (loadedTile) {
      loadedTile.reading = this.readSamples(tile, loadedTile);
    }
  }

  /** Tiles in memory stay usable, so a running flight keeps the terrain around it. */
  deleteTiles(isUnused: (tileId: number) => boolean): void {
    const { fileStore } = this.runtime.services;
    fileStore
      .listFiles(DIRECTORY)
      .filter((fileName) => isUnused(Number(fileName)))
      .forEach((fileName) => fileStore.deleteFile(`${DIRECTORY}/${fileName}`));
  }

  private getLoadedTile(tile: TerrainTile): LoadedTile {
    const id = getTerrainTileId(tile);
    let loadedTile = this.loadedTiles.get(id);
    if (!loadedTile) {
      loadedTile = {};
      loadedTile.reading = this.readSamples(tile, loadedTile);
      this.loadedTiles.set(id, loadedTile);
      if (this.loadedTiles.size > MAX_LOADED_TILE_COUNT) {
        const [oldestId] = this.loadedTiles.keys();
        this.loadedTiles.delete(oldestId);
      }
    }
    return loadedTile;
  }

  private readSamples(tile: TerrainTile, loadedTile: LoadedTile): Promise<void> {
    return runIsolated(this.runtime.log, 'Read terrain', async () => {
      if (this.hasTile(tile)) {
        const bytes = await this.runtime.services.fileStore.readBytes(getTilePath(tile));
        loadedTile.samples = new DataView(bytes.buffer, bytes.byteOffset, TERRAIN_TILE_BYTES);
      }
    });
  }
}
