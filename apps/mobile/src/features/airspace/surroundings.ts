import {
  getCircleBounds,
  getSiteCells,
  getTerrainTileCenter,
  getTerrainTileId,
  getTerrainTiles,
  MINUTE_MS,
  SECOND_MS,
  type LatLon,
  type SiteCell,
  type TerrainTile,
} from '@flight-logger/core';

import type { BaseRuntime } from '../../baseRuntime';
import type { TerrainStore } from '../terrain/terrainStore';
import type { AirspaceLibrary } from './airspaceLibrary';

// From the centre of the pilot's tile, whose edge is up to 14 km away.
const AIRSPACE_RADIUS_M = 50_000;
const TERRAIN_RADIUS_M = 25_000;
// Circling on the edge of a tile must not reload the data on each turn.
const TILE_MARGIN_M = 2000;
const RETRY_DELAY_MS = 30 * SECOND_MS;
const ATTEMPT_TIMEOUT_MS = 3 * MINUTE_MS;

/** The data for a flight in one tile. It depends on nothing else, so requests reveal only the tile. */
export interface Surroundings {
  centerTile: TerrainTile;
  cells: SiteCell[];
  tiles: TerrainTile[];
}

export function getSurroundings(tile: TerrainTile): Surroundings {
  const center = getTerrainTileCenter(tile);
  return {
    centerTile: tile,
    // On a weak signal, the pilot's own cell and tile arrive first.
    cells: [
      ...getSiteCells(getCircleBounds(center, 0)),
      ...getSiteCells(getCircleBounds(center, AIRSPACE_RADIUS_M)),
    ],
    tiles: [tile, ...getTerrainTiles(getCircleBounds(center, TERRAIN_RADIUS_M))],
  };
}

export function isNearCenterTile({ centerTile }: Surroundings, position: LatLon): boolean {
  return getTerrainTiles(getCircleBounds(position, TILE_MARGIN_M))
    .map(getTerrainTileId)
    .includes(getTerrainTileId(centerTile));
}

/** Downloads the surroundings. Fixes drive its retries, since Android pauses timers in the background. */
export class SurroundingsDownload {
  private controller?: AbortController;
  private attemptStartMs = -Infinity;
  private retryDelayMs = 0;
  private isComplete = false;

  constructor(
    readonly surroundings: Surroundings,
    private readonly runtime: BaseRuntime,
    private readonly library: AirspaceLibrary,
    private readonly terrain: TerrainStore,
  ) {}

  startIfDue(timeMs: number): void {
    const isDue = !this.isComplete && Math.abs(timeMs - this.attemptStartMs) >= this.retryDelayMs;
    if (isDue && this.runtime.services.network.status.getState().isOnline) {
      this.abort();
      this.controller = new AbortController();
      this.attemptStartMs = timeMs;
      this.retryDelayMs = ATTEMPT_TIMEOUT_MS;
      void this.runAttempt(this.controller.signal);
    }
  }

  abort(): void {
    this.controller?.abort();
  }

  private async runAttempt(signal: AbortSignal): Promise<void> {
    try {
      await this.library.cells.downloadCells(this.surroundings.cells, signal);
      for (const tile of this.surroundings.tiles) {
        await this.terrain.downloadTile(tile, signal);
      }
      this.isComplete = true;
    } catch (error) {
      if (!signal.aborted) {
        this.retryDelayMs = RETRY_DELAY_MS;
        this.runtime.log.recordError('Download surroundings', error);
      }
    }
  }
}
