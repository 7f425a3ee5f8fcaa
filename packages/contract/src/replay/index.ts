import { z } from 'zod';

import { sharedFlightSchema } from '../flights';
import { defineRoute } from '../route';
import { idParamsSchema } from '../scalars';

/** The greatest distance between the takeoffs of flights that count as nearby. */
export const NEARBY_TAKEOFF_RADIUS_M = 30_000;
export const MAX_NEARBY_FLIGHTS = 50;

export const replayRoutes = {
  listNearbyFlights: defineRoute({
    method: 'get',
    path: '/flights/:id/nearby',
    summary: "List other pilots' visible flights that took off near a flight on the same day",
    access: 'session',
    params: idParamsSchema,
    response: z.array(sharedFlightSchema),
  }),
};
