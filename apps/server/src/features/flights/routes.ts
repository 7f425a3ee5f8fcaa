import {
  BODY_LENGTH_HEADER,
  IGC_CONTENT_TYPE,
  routes,
  type Flight,
  type FlightFields,
} from '@flight-logger/contract';
import { getFlightTimeRange } from '@flight-logger/core';

import type { ServerContext, ServerFeature } from '../../context';
import { createNotFoundError } from '../../http/errors';
import { handleRoute } from '../../http/handler';
import { handleDelete, handlePatch, handlePut } from '../sync/writeHandlers';
import { createFlightJobs } from './jobs';
import { findOwnFlight, getVisibleFlight, listVisibleFlights } from './queries';
import { flightRepository } from './repository';
import { checkTrackFileExistence, findTrackFile } from './trackFiles';
import { storeFlightFile } from './upload';

export function createFlightsFeature(context: ServerContext): ServerFeature {
  const { database, flightAnalyzer } = context;

  async function readTrackFile(flight: Flight | undefined): Promise<Buffer> {
    const bytes = flight && (await findTrackFile(context, flight));
    if (!bytes) {
      throw createNotFoundError('Track');
    }
    return bytes;
  }

  return {
    routes: [
      handlePut(context, routes.putFlight, {
        ...flightRepository,
        // After a database restore, the volume may hold a file that the sending phone does not.
        async insert(transaction, key, fields: FlightFields) {
          await flightRepository.insert(transaction, key, fields);
          const stores = { database: transaction, trackStorage: context.trackStorage };
          await checkTrackFileExistence(stores, { ...key, trackFileKey: null });
        },
      }),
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
        response.set(BODY_LENGTH_HEADER, String(Buffer.byteLength(igcText)));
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
