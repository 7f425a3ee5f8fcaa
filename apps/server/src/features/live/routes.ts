import { routes } from '@flight-logger/contract';

import type { ServerContext, ServerFeature } from '../../context';
import { handleRoute } from '../../http/handler';
import { handleJob } from '../../jobs/job';
import { authorizeOwner } from '../../socket/channelHub';
import { raiseSos } from '../safety/sos';
import { forwardLiveEvents } from './events';
import { createLiveGrant } from './grant';
import { findPilotSnapshot, listLivePilots } from './livePilots';
import { getOwnLiveView } from './ownStatus';
import { deletePositions } from './queries';
import { deleteExpiredLiveData, deleteExpiredLiveDataJob } from './retention';

export function createLiveFeature(context: ServerContext): ServerFeature {
  const { database, clock, channels } = context;
  channels.defineKind('refresh', authorizeOwner);
  channels.defineKind('live', async (viewerId, pilotId) => {
    const pilot = await findPilotSnapshot(database, viewerId, pilotId, clock.getTimeMs());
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
      handleRoute(routes.deletePositions, ({ pilotId }) => deletePositions(database, pilotId)),
      handleRoute(routes.listLivePilots, ({ pilotId }) =>
        listLivePilots(database, pilotId, clock.getTimeMs()),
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
