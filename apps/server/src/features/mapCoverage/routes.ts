import { routes } from '@flight-logger/contract';
import { getTerrainTileCenter, MINUTE_MS, type LatLon } from '@flight-logger/core';

import type { ServerContext, ServerFeature } from '../../context';
import { getClientAddress } from '../../http/clientAddress';
import { handlePublicRoute } from '../../http/handler';
import { getTileIndex } from '../maps/elevationReader';
import type { TileArchive } from '../maps/tileArchive';

// The zoom at which a phone shows a cross-country flight.
const DETAIL_ZOOM = 9;
// A request can decode a terrain tile. This admits 150 pilots on one Wi-Fi, with four tiles each.
const COVERAGE_LIMIT = { name: 'map-coverage', maxCount: 600, windowMs: MINUTE_MS };

async function hasDetailedTile(archive: TileArchive, position: LatLon): Promise<boolean> {
  const { maxZoom } = await archive.readInfo();
  const index = getTileIndex(position, Math.min(DETAIL_ZOOM, maxZoom));
  const isInProjection = index.y >= 0 && index.y < 2 ** index.z;
  return isInProjection && (await archive.readTile(index)) !== undefined;
}

export function createMapCoverageFeature({ maps, rateLimiter }: ServerContext): ServerFeature {
  return {
    routes: [
      handlePublicRoute(routes.getMapCoverage, async ({ params: tile, request }) => {
        await rateLimiter.consume(COVERAGE_LIMIT, getClientAddress(request));
        const center = getTerrainTileCenter(tile);
        const [elevationM] = await maps.getElevationsM([center]);
        return {
          hasBasemap: maps.basemap !== undefined && (await hasDetailedTile(maps.basemap, center)),
          hasTerrain: elevationM !== null,
        };
      }),
    ],
  };
}
