import { routes } from '@flight-logger/contract';
import { DAY_MS } from '@flight-logger/core';

import type { ServerContext, ServerFeature } from '../../context';
import { handleRoute } from '../../http/handler';
import { getSiteMap } from './clusters';
import { getSiteDetail, listSites, listSitesInBounds } from './queries';
import { confirmSite, deleteSite, putSite } from './writes';

const SITE_WRITE_LIMIT = { name: 'site_writes', maxCount: 30, windowMs: DAY_MS };

export function createSitesFeature({ database, rateLimiter }: ServerContext): ServerFeature {
  return {
    routes: [
      handleRoute(routes.listSites, ({ pilotId, query }) => listSites(database, pilotId, query)),

      handleRoute(routes.getSiteMap, ({ pilotId, query }) => getSiteMap(database, pilotId, query)),

      handleRoute(routes.listCellSites, ({ pilotId, query: { south, west } }) =>
        listSitesInBounds(database, pilotId, { south, west, north: south + 1, east: west + 1 }),
      ),

      handleRoute(routes.getSite, ({ pilotId, params }) =>
        getSiteDetail(database, pilotId, params.id),
      ),

      handleRoute(routes.putSite, async ({ pilotId, params: { id }, body }) => {
        await rateLimiter.consume(SITE_WRITE_LIMIT, pilotId);
        await putSite(database, { pilotId, id }, body);
        return getSiteDetail(database, pilotId, id);
      }),

      handleRoute(routes.deleteSite, ({ pilotId, params: { id } }) =>
        deleteSite(database, { pilotId, id }),
      ),

      handleRoute(routes.confirmSite, async ({ pilotId, params: { id } }) => {
        await confirmSite(database, { pilotId, id });
        return getSiteDetail(database, pilotId, id);
      }),
    ],
  };
}
