import { RADIANS_PER_DEGREE, type LatLon } from '@flight-logger/core';
import { LRUCache } from 'lru-cache';

import { HttpError } from '../../http/errors';
import {
  decodeTerrariumTile,
  interpolateElevationM,
  type ElevationRaster,
} from './elevationRaster';
import type { CoverageBox } from './settings';
import type { TileArchive, TileIndex } from './tileArchive';

// At zoom 11 a sample spans about 30 m. Below zoom 8 (300 m), summits are hundreds of metres low.
const MAX_ZOOM = 11;
const MIN_ZOOM = 8;
// Enough for a square of 250 km in the Alps, or for the longest flights.
const MAX_TILE_COUNT = 400;
// A decoded tile takes 1 MB.
const CACHED_TILE_COUNT = 64;

const WORLD: CoverageBox = { west: -180, south: -85, east: 180, north: 85 };

function isInBox({ lat, lon }: LatLon, box: CoverageBox): boolean {
  return lon >= box.west && lon <= box.east && lat >= box.south && lat <= box.north;
}

/** Returns Web Mercator coordinates in tiles, with a fraction. */
function projectPosition({ lat, lon }: LatLon, zoom: number): { x: number; y: number } {
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: (((lon + 180) / 360) % 1) * 2 ** zoom,
    y: (0.5 - northing / (2 * Math.PI)) * 2 ** zoom,
  };
}

export function getTileIndex(position: LatLon, zoom: number): TileIndex {
  const { x, y } = projectPosition(position, zoom);
  return { z: zoom, x: Math.floor(x), y: Math.floor(y) };
}

function getTileKey({ z, x, y }: TileIndex): string {
  return `${z}/${x}/${y}`;
}

function sampleTile(raster: ElevationRaster, zoom: number, position: LatLon): number {
  const { x, y } = projectPosition(position, zoom);
  // A sample describes the centre of its pixel.
  return interpolateElevationM(raster, (x % 1) * raster.size - 0.5, (y % 1) * raster.size - 0.5);
}

/** Reads ground altitudes from a terrain archive, whose zoom levels can differ by region. */
export class ElevationReader {
  private readonly rasterCache = new LRUCache<string, ElevationRaster, TileIndex>({
    max: CACHED_TILE_COUNT,
    // Without this, a read that is evicted before it completes would be rejected.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleRaster, { context: tileIndex }) => {
      const image = await this.terrain.readTile(tileIndex);
      return image && decodeTerrariumTile(image);
    },
  });

  constructor(
    private readonly terrain: TileArchive,
    private readonly coverage: CoverageBox[] = [WORLD],
  ) {}

  async getElevationsM(positions: readonly LatLon[]): Promise<(number | null)[]> {
    const maxZoom = Math.min(MAX_ZOOM, (await this.terrain.readInfo()).maxZoom);
    const elevationsM: (number | null)[] = positions.map(() => null);
    for (const indices of this.groupByTile(positions, maxZoom)) {
      const tile = await this.findFinestTile(positions[indices[0]], maxZoom);
      if (!tile) {
        continue;
      }
      for (const index of indices) {
        elevationsM[index] = Math.round(sampleTile(tile.raster, tile.zoom, positions[index]));
      }
    }
    return elevationsM;
  }

  /** Returns the indices of the covered positions, one list per tile. */
  private groupByTile(positions: readonly LatLon[], zoom: number): number[][] {
    const indicesByTileKey = new Map<string, number[]>();
    for (const [index, position] of positions.entries()) {
      if (isInBox(position, WORLD) && this.coverage.some((box) => isInBox(position, box))) {
        const tileKey = getTileKey(getTileIndex(position, zoom));
        const indices = indicesByTileKey.get(tileKey) ?? [];
        indices.push(index);
        indicesByTileKey.set(tileKey, indices);
      }
    }
    if (indicesByTileKey.size > MAX_TILE_COUNT) {
      throw new HttpError(
        'limit_exceeded',
        `positions span ${indicesByTileKey.size} tiles; the limit is ${MAX_TILE_COUNT}`,
      );
    }
    return [...indicesByTileKey.values()];
  }

  private async findFinestTile(
    position: LatLon,
    maxZoom: number,
  ): Promise<{ raster: ElevationRaster; zoom: number } | undefined> {
    for (let zoom = maxZoom; zoom >= MIN_ZOOM; zoom--) {
      const tileIndex = getTileIndex(position, zoom);
      const raster = await this.rasterCache.fetch(getTileKey(tileIndex), { context: tileIndex });
      if (raster) {
        return { raster, zoom };
      }
    }
    return undefined;
  }
}
