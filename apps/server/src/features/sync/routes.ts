import { routes } from '@flight-logger/contract';

import type { ServerContext, ServerFeature } from '../../context';
import { handleRoute } from '../../http/handler';
import { authorizeOwner } from '../../socket/channelHub';
import { getSyncPage } from './changes';
import type { EntityRepository } from './repository';
import { pilotDataChangedEvent } from './revisions';

export function createSyncFeature(
  context: ServerContext,
  repositories: EntityRepository[],
): ServerFeature {
  context.channels.defineKind('sync', authorizeOwner);
  context.events.subscribe(pilotDataChangedEvent, ({ pilotId, latestCursor }) =>
    context.channels.broadcast(`sync:${pilotId}`, latestCursor),
  );

  return {
    routes: [
      handleRoute(routes.pullChanges, ({ pilotId, query }) =>
        getSyncPage(context.database, repositories, pilotId, query),
      ),
    ],
  };
}
