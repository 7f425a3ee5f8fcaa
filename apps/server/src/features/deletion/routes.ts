import { routes } from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';

import type { ServerContext, ServerFeature } from '../../context';
import { handleRoute } from '../../http/handler';
import { createDeletionJobs } from './jobs';
import { requestDeletion } from './requestDeletion';

export function createDeletionFeature(context: ServerContext): ServerFeature {
  return {
    routes: [
      handleRoute(routes.requestDeletion, ({ pilotId }) =>
        requestDeletion(context.database, pilotId, formatInstant(context.clock.getTimeMs())),
      ),
    ],
    jobs: createDeletionJobs(context),
  };
}
