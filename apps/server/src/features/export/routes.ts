import { routes } from '@flight-logger/contract';

import type { ServerContext, ServerFeature } from '../../context';
import { handleRoute } from '../../http/handler';
import { getServerRecords } from './queries';

export function createExportFeature({ database }: ServerContext): ServerFeature {
  return {
    routes: [
      handleRoute(routes.exportServerRecords, ({ pilotId }) => getServerRecords(database, pilotId)),
    ],
  };
}
