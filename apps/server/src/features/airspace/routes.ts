import { routes } from '@flight-logger/contract';
import { getCellBounds } from '@flight-logger/core';

import type { ServerContext, ServerFeature } from '../../context';
import { handlePublicRoute } from '../../http/handler';
import { listAirspaceInBounds } from './sources';

export function createAirspaceFeature({ database }: ServerContext): ServerFeature {
  return {
    routes: [
      handlePublicRoute(routes.listCellAirspace, ({ params }) =>
        listAirspaceInBounds(database, getCellBounds(params)),
      ),
    ],
  };
}
