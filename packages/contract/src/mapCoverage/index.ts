import { z } from 'zod';

import { defineRoute } from '../route';
import { terrainRoutes } from '../terrain';

const mapCoverageSchema = z.object({ hasBasemap: z.boolean(), hasTerrain: z.boolean() });
export type MapCoverage = z.infer<typeof mapCoverageSchema>;

export const mapCoverageRoutes = {
  // MapLibre treats an absent tile as an empty one and reports nothing, so the app queries this.
  getMapCoverage: defineRoute({
    method: 'get',
    path: '/maps/coverage/:row/:column',
    summary: 'Get whether there is detailed map data at the centre of a quarter degree',
    access: 'public',
    params: terrainRoutes.getElevationGrid.params,
    response: mapCoverageSchema,
  }),
};
