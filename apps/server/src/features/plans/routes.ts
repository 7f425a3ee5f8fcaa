import { routes } from '@flight-logger/contract';

import type { ServerContext, ServerFeature } from '../../context';
import { handleRoute } from '../../http/handler';
import { handleDelete, handlePatch, handlePut } from '../sync/writeHandlers';
import { getSharedRoute, listSharedRoutes } from './queries';
import { planRepository } from './repository';

export function createPlansFeature(context: ServerContext): ServerFeature {
  const { database } = context;
  return {
    routes: [
      handlePut(context, routes.putPlan, planRepository),
      handlePatch(context, routes.patchPlan, planRepository),
      handleDelete(context, routes.deletePlan, planRepository),

      handleRoute(routes.listSharedRoutes, ({ pilotId, query }) =>
        listSharedRoutes(database, pilotId, query),
      ),

      handleRoute(routes.getSharedRoute, ({ pilotId, params }) =>
        getSharedRoute(database, pilotId, params.id),
      ),
    ],
  };
}
