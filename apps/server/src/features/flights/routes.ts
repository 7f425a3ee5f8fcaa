import { IGC_CONTENT_TYPE, routes, type Flight } from '@flight-logger/contract';
import { getFlightTimeRange } from '@flight-logger/core';

import type { ServerContext, ServerFeature } from '../../context';
import { createNotFoundError } from '../../http/errors';
import { handleRoute } from '../../http/handler';
import { handleDelete, handlePatch, handlePut } from '../sync/writeHandlers';
import { createFlightJobs } from './jobs';
import { findOwnFlight, getVisibleFlight, listVisibleFlights } from './queries';
import { flightRepository } from './repository';
import { storeFlightFile } from './upload';

export function createFlightsFeature(context: ServerContext): ServerFeature {
  const { database, trackStorage, flightAnalyzer } = context;

  function readTrackFile(flight: Flight | undefined): Promise<Buffer> {
    if (!flight?.trackFileKey) {
      throw createNotFoundError('Track');
    }
    return trackStorage.readFile(flight.trackFileKey);
  }

  return {
    routes: [
      handlePut(context, routes.putFlight, flightRepository),
      handlePatch(context, routes.patchFlight, flightRepository),
      handleDelete(context, routes.deleteFlight, flightRepository),

      handleRoute(routes.listFlights, ({ pilotId, query }) =>
        listVisibleFlights(database, pilotId, query),
      ),

      handleRoute(routes.getFlight, ({ pilotId, params }) =>
        getVisibleFlight(database, pilotId, params.id),
      ),

      handleRoute(routes.getFlightTrack, async ({ pilotId, params, response }) => {
        const flight = await getVisibleFlight(database, pilotId, params.id);
        const bytes = await readTrackFile(flight);
        const igcText = await flightAnalyzer.trimTrack({
          bytes,
          timeRange: getFlightTimeRange(flight),
        });
        response.type('text').send(igcText);
      }),

      handleRoute(routes.uploadFlightFile, ({ pilotId, params, body }) =>
        storeFlightFile(context, { pilotId, id: params.id }, body),
      ),

      handleRoute(routes.downloadFlightFile, async ({ pilotId, params, response }) => {
        const bytes = await readTrackFile(
          await findOwnFlight(database, { pilotId, id: params.id }),
        );
        response.type(IGC_CONTENT_TYPE).send(bytes);
      }),
    ],
    jobs: createFlightJobs(context),
  };
}
