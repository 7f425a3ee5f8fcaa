import { TERRAIN_COLUMN_COUNT, TERRAIN_ROW_COUNT } from '@flight-logger/core';
import { z } from 'zod';

import { defineRoute } from '../route';

const indexSchema = z.coerce.number().int().min(0);

export const terrainRoutes = {
  // Public, so that the request does not tie a place to an account.
  getElevationGrid: defineRoute({
    method: 'get',
    path: '/maps/elevation/:row/:column',
    summary: 'Get a quarter degree of ground altitudes as 301 by 301 little-endian 16-bit metres',
    access: 'public',
    params: z.object({
      row: indexSchema.lt(TERRAIN_ROW_COUNT),
      column: indexSchema.lt(TERRAIN_COLUMN_COUNT),
    }),
    responseContentType: 'application/octet-stream',
  }),
};
