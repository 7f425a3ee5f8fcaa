import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { MAX_ELEVATION_POSITIONS, routes } from '@flight-logger/contract';
import {
  encodeTerrainTile,
  getTerrainTileId,
  getTerrainTilePositions,
  HOUR_MS,
  type TerrainTile,
} from '@flight-logger/core';
import { LRUCache } from 'lru-cache';

import type { ServerContext, ServerFeature } from '../../context';
import { getClientAddress } from '../../http/clientAddress';
import { createNotFoundError } from '../../http/errors';
import { handlePublicRoute } from '../../http/handler';
import type { MapData } from '../maps/mapData';
import { sendCompressedData } from '../maps/sendData';

// 46 MB.
const CACHED_GRID_COUNT = 256;
// A grid takes 90,601 lookups. Only those that are not cached count, and the largest area has 200.
const GRID_BUILD_LIMIT = { name: 'elevation-grids', maxCount: 1000, windowMs: HOUR_MS };

/** Throws not_found if there is no detailed terrain data anywhere in the tile. */
async function buildGrid(maps: MapData, tile: TerrainTile): Promise<Buffer> {
  const positions = getTerrainTilePositions(tile);
  const elevationsM: (number | null)[] = [];
  for (let startIndex = 0; startIndex < positions.length; startIndex += MAX_ELEVATION_POSITIONS) {
    const batch = positions.slice(startIndex, startIndex + MAX_ELEVATION_POSITIONS);
    elevationsM.push(...(await maps.getElevationsM(batch)));
    // Live positions must not wait for a whole grid.
    await yieldToEventLoop();
  }
  if (elevationsM.every((elevationM) => elevationM === null)) {
    throw createNotFoundError('Elevation grid');
  }
  return Buffer.from(encodeTerrainTile(elevationsM));
}

export function createTerrainFeature({ maps, rateLimiter }: ServerContext): ServerFeature {
  const gridCache = new LRUCache<number, Buffer>({ max: CACHED_GRID_COUNT });
  return {
    routes: [
      handlePublicRoute(routes.getElevationGrid, async ({ params: tile, request, response }) => {
        let grid = gridCache.get(getTerrainTileId(tile));
        if (!grid) {
          await rateLimiter.consume(GRID_BUILD_LIMIT, getClientAddress(request));
          grid = await buildGrid(maps, tile);
          gridCache.set(getTerrainTileId(tile), grid);
        }
        await sendCompressedData(request, response.type('application/octet-stream'), grid);
      }),
    ],
  };
}
