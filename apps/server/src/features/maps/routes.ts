import { existsSync } from 'node:fs';
import path from 'node:path';

import { routes } from '@flight-logger/contract';
import { MINUTE_MS } from '@flight-logger/core';
import type { Response } from 'express';

import type { ServerContext, ServerFeature } from '../../context';
import { createNotFoundError, HttpError } from '../../http/errors';
import { handlePublicRoute, handleRoute } from '../../http/handler';
import { DATA_CACHE_CONTROL, sendCompressedData } from './sendData';
import { createMapStyle, readAttributions } from './style';
import type { TileArchive, TileIndex } from './tileArchive';

const ELEVATION_LIMIT = { name: 'elevations', maxCount: 120, windowMs: MINUTE_MS };
const ABSENT_DATA_CACHE_CONTROL = 'public, max-age=3600';
// The style repeats the request's host, so a shared cache must not give it to other clients.
const STYLE_CACHE_CONTROL = 'private, max-age=3600';

/** An absent tile is a 404, which makes the map use its parent. A 204 would flatten the terrain. */
async function readTile(
  archive: TileArchive | undefined,
  index: TileIndex,
): Promise<{ bytes: Buffer; fileExtension: string }> {
  const bytes = await archive?.readTile(index);
  if (!archive || !bytes) {
    throw new HttpError('not_found', 'Tile not found', {
      'Cache-Control': ABSENT_DATA_CACHE_CONTROL,
    });
  }
  return { bytes, fileExtension: (await archive.readInfo()).fileExtension };
}

function sendAsset(response: Response, directory: string, fileName: string): void {
  response.sendFile(fileName, {
    root: directory,
    headers: { 'Cache-Control': DATA_CACHE_CONTROL },
  });
}

export function createMapsFeature({ maps, rateLimiter }: ServerContext): ServerFeature {
  const { assetDirectory } = maps;
  return {
    routes: [
      handlePublicRoute(routes.getMapInfo, async () => ({
        attributions: await readAttributions(maps),
      })),

      handlePublicRoute(routes.getMapStyle, async ({ params, request, response }) => {
        const style = await createMapStyle(
          maps,
          params.theme,
          `${request.protocol}://${request.host}`,
        );
        response.set('Cache-Control', STYLE_CACHE_CONTROL).json(style);
      }),

      handlePublicRoute(routes.getBasemapTile, async ({ params, request, response }) => {
        const { bytes, fileExtension } = await readTile(maps.basemap, params);
        await sendCompressedData(request, response.type(fileExtension), bytes);
      }),

      handlePublicRoute(routes.getTerrainTile, async ({ params, response }) => {
        const { bytes, fileExtension } = await readTile(maps.terrain, params);
        response.type(fileExtension).set('Cache-Control', DATA_CACHE_CONTROL).send(bytes);
      }),

      handlePublicRoute(routes.getMapGlyphs, async ({ params, response }) => {
        const fileName = path.join('fonts', params.font, params.range);
        if (assetDirectory && existsSync(path.join(assetDirectory, fileName))) {
          sendAsset(response, assetDirectory, fileName);
        } else {
          // MapLibre Native draws no part of a tile whose glyphs fail, so this is an empty range.
          response
            .type('application/x-protobuf')
            .set('Cache-Control', ABSENT_DATA_CACHE_CONTROL)
            .end();
        }
      }),

      handlePublicRoute(routes.getMapSprite, async ({ params, response }) => {
        if (!assetDirectory) {
          throw createNotFoundError('Sprite');
        }
        sendAsset(response, assetDirectory, path.join('sprites', params.fileName));
      }),

      handleRoute(routes.getElevations, async ({ pilotId, body }) => {
        await rateLimiter.consume(ELEVATION_LIMIT, pilotId);
        return { elevationsM: await maps.getElevationsM(body.positions) };
      }),
    ],
  };
}
