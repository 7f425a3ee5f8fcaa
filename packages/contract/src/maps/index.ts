import { z } from 'zod';

import { defineRoute } from '../route';
import { latLonSchema } from '../scalars';

export const MAX_ELEVATION_POSITIONS = 4096;
const MAX_TILE_ZOOM = 22;

/** The lowest layer of every map style. */
export const MAP_BACKGROUND_LAYER_ID = 'background';

const mapThemeSchema = z.enum(['light', 'dark']);
export type MapTheme = z.infer<typeof mapThemeSchema>;

const tileIndexSchema = z.coerce.number().int().min(0);
const tileParamsSchema = z
  .object({ z: tileIndexSchema.max(MAX_TILE_ZOOM), x: tileIndexSchema, y: tileIndexSchema })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be below 2 ** z');

export function getMapStyleUrl(serverUrl: string, theme: MapTheme): string {
  return `${serverUrl}/maps/styles/${theme}`;
}

export const mapRoutes = {
  getMapInfo: defineRoute({
    method: 'get',
    path: '/maps/info',
    summary: 'Get the attribution of the map data as plain text',
    access: 'public',
    response: z.object({ attributions: z.array(z.string()) }),
  }),
  getMapStyle: defineRoute({
    method: 'get',
    path: '/maps/styles/:theme',
    summary: 'Get a MapLibre style',
    access: 'public',
    params: z.object({ theme: mapThemeSchema }),
    responseContentType: 'application/json',
  }),
  getBasemapTile: defineRoute({
    method: 'get',
    path: '/maps/basemap/:z/:x/:y',
    summary: 'Get a vector tile',
    access: 'public',
    params: tileParamsSchema,
    responseContentType: 'application/vnd.mapbox-vector-tile',
  }),
  getTerrainTile: defineRoute({
    method: 'get',
    path: '/maps/terrain/:z/:x/:y',
    summary: 'Get an elevation tile in Terrarium encoding',
    access: 'public',
    params: tileParamsSchema,
    responseContentType: 'image/*',
  }),
  getMapGlyphs: defineRoute({
    method: 'get',
    path: '/maps/fonts/:font/:range',
    summary: 'Get a range of glyphs',
    access: 'public',
    params: z.object({
      font: z.string().regex(/^[\w ,-]{1,200}$/),
      range: z.string().regex(/^\d{1,5}-\d{1,5}\.pbf$/),
    }),
    responseContentType: 'application/x-protobuf',
  }),
  getMapSprite: defineRoute({
    method: 'get',
    path: '/maps/sprites/:fileName',
    summary: 'Get a sprite sheet or its index',
    access: 'public',
    params: z.object({ fileName: z.string().regex(/^(light|dark)(@2x)?\.(json|png)$/) }),
    responseContentType: '*/*',
  }),
  getElevations: defineRoute({
    method: 'post',
    path: '/elevations',
    summary: 'Get the ground altitude of positions; null where there is no detailed terrain data',
    access: 'session',
    body: z.object({ positions: z.array(latLonSchema).max(MAX_ELEVATION_POSITIONS) }),
    response: z.object({ elevationsM: z.array(z.number().nullable()) }),
  }),
};
