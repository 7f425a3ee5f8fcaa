import {
  MAX_NEARBY_FLIGHTS,
  NEARBY_TAKEOFF_RADIUS_M,
  type SharedFlight,
} from '@flight-logger/contract';
import { DAY_MS, formatInstant, MEAN_EARTH_RADIUS_M } from '@flight-logger/core';
import { and, between, desc, eq, getTableColumns, isNotNull, lte, ne, sql } from 'drizzle-orm';

import { canViewFlight } from '../../access/flights';
import { isFriend } from '../../access/pilots';
import type { Database } from '../../db/database';
import { flights } from '../flights/tables';
import { profiles } from '../profile/tables';

/** Orders the viewer's and their friends' flights first, then by the distance between takeoffs. */
export async function listNearbyFlights(
  database: Database,
  viewerId: string,
  { pilotId, startAt, localDate, takeoffLat, takeoffLon }: SharedFlight,
): Promise<SharedFlight[]> {
  if (takeoffLat === null || takeoffLon === null) {
    return [];
  }
  const distanceM = sql`${MEAN_EARTH_RADIUS_M} * acos(greatest(-1, least(1,
    sind(${flights.takeoffLat}) * sind(${takeoffLat})
    + cosd(${flights.takeoffLat}) * cosd(${takeoffLat}) * cosd(${flights.takeoffLon} - ${takeoffLon})
  )))`;
  const isOwnOrFriends = sql`(${flights.pilotId} = ${viewerId} or ${isFriend(viewerId, flights.pilotId)})`;
  const startMs = Date.parse(startAt);
  return database
    .select({ ...getTableColumns(flights), pilotName: profiles.displayName })
    .from(flights)
    .innerJoin(profiles, eq(profiles.id, flights.pilotId))
    .where(
      and(
        // localDate implies this range, which lets the query use the index on startAt.
        between(flights.startAt, formatInstant(startMs - DAY_MS), formatInstant(startMs + DAY_MS)),
        eq(flights.localDate, localDate),
        ne(flights.pilotId, pilotId),
        isNotNull(flights.takeoffLat),
        lte(distanceM, NEARBY_TAKEOFF_RADIUS_M),
        canViewFlight(viewerId),
      ),
    )
    .orderBy(desc(isOwnOrFriends), distanceM, flights.startAt)
    .limit(MAX_NEARBY_FLIGHTS);
}
