import { routes } from '@flight-logger/contract';
import { HOUR_MS } from '@flight-logger/core';

import type { ServerContext, ServerFeature } from '../../context';
import { HttpError } from '../../http/errors';
import { handleRoute } from '../../http/handler';
import { createDeviceRoutes } from './deviceRoutes';
import { enqueueProviderJob } from './jobDefinitions';
import { createTrackerJobs } from './jobs';
import { OGN_TIMINGS, OgnReceiver } from './ogn/receiver';
import { listTrackers, pairTracker, unpairTracker } from './pairing';
import { getEnabledTypes } from './settings';

// Pairing a feed costs one of the requests that all pilots share.
const PAIRING_RATE_LIMIT = { name: 'tracker_pairings', maxCount: 30, windowMs: HOUR_MS };

export function createTrackersFeature(context: ServerContext): ServerFeature {
  const { config, database, rateLimiter } = context;
  const enabledTypes = getEnabledTypes(config);
  const ognReceiver =
    config.OGN_APRS_URL && enabledTypes.includes('ogn')
      ? new OgnReceiver(context, { url: config.OGN_APRS_URL, ...OGN_TIMINGS })
      : undefined;
  ognReceiver?.start();

  return {
    routes: [
      ...createDeviceRoutes(context),
      handleRoute(routes.listTrackers, async ({ pilotId }) => ({
        trackers: await listTrackers(context, pilotId),
        enabledTypes,
      })),
      handleRoute(routes.pairTracker, async ({ pilotId, body }) => {
        if (!enabledTypes.includes(body.type)) {
          throw new HttpError('invalid_request', `body.type: ${body.type} is not enabled`);
        }
        await rateLimiter.consume(PAIRING_RATE_LIMIT, pilotId);
        const tracker = await pairTracker(context, pilotId, body);
        if (tracker.type === 'inreach') {
          await enqueueProviderJob(database, tracker.type);
        }
        return tracker;
      }),
      handleRoute(routes.unpairTracker, ({ pilotId, params }) =>
        unpairTracker(database, pilotId, params.id),
      ),
    ],
    jobs: createTrackerJobs(context),
    stop: async () => ognReceiver?.stop(),
  };
}
