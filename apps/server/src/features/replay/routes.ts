import { routes } from '@flight-logger/contract';

import type { ServerContext, ServerFeature } from '../../context';
import { handleRoute } from '../../http/handler';
import { getVisibleFlight } from '../flights/queries';
import { listNearbyFlights } from './queries';

export function createReplayFeature({ database }: ServerContext): ServerFeature {
  return {
    routes: [
      handleRoute(routes.listNearbyFlights, async ({ pilotId, params }) =>
        listNearbyFlights(database, pilotId, await getVisibleFlight(database, pilotId, params.id)),
      ),
    ],
  };
}
