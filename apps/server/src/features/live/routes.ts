import { routes } from '@flight-logger/contract';

import type { ServerContext, ServerFeature } from '../../context';
import { handleRoute } from '../../http/handler';
import { handleJob } from '../../jobs/job';
import { authorizeOwner } from '../../socket/channelHub';
import { raiseSos } from '../safety/sos';
import { forwardLiveEvents } from './events';
import { createLiveGrant } from './grant';
import { LivePilotReader } from './livePilotReader';
import { getOwnLiveView } from './ownStatus';
import { deleteFixes } from './queries';
import { refreshLiveViews } from './refresh';
import { deleteExpiredLiveData, deleteExpiredLiveDataJob } from './retention';

export function createLiveFeature(context: ServerContext): ServerFeature {
  const { database, clock, channels } = context;
  const reader = new LivePilotReader(database);
  channels.defineKind('refresh', authorizeOwner);
  channels.defineKind('live', async (viewerId, pilotId) => {
    const pilot = await reader.findPilot(viewerId, pilotId, clock.getTimeMs());
    return pilot && createLiveGrant(pilot);
  });
  forwardLiveEvents(context.events, channels);

  return {
    routes: [
      handleRoute(routes.publishPosition, async ({ pilotId, sessionId, body: fix }) => {
        const result = await context.positions.ingestPhoneFix({ pilotId, sessionId }, fix);
        if (result.sos && result.outcome === 'sharing_off') {
          await raiseSos(context, { ...result.sos, pilotId, fix, source: 'phone' });
        }
        return result;
      }),
      handleRoute(routes.deletePositions, ({ pilotId }) =>
        database.transaction(async (transaction) => {
          await deleteFixes(transaction, [pilotId]);
          await refreshLiveViews(transaction, pilotId);
        }),
      ),
      handleRoute(routes.listLivePilots, ({ pilotId }) =>
        reader.listPilots(pilotId, clock.getTimeMs()),
      ),
      handleRoute(routes.getOwnLiveView, ({ pilotId }) =>
        getOwnLiveView(database, pilotId, clock.getTimeMs()),
      ),
    ],
    jobs: [
      handleJob(deleteExpiredLiveDataJob, () => deleteExpiredLiveData(database, clock.getTimeMs())),
    ],
  };
}
