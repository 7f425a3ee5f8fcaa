import {
  FLIGHT_PAGE_SIZE,
  type Flight,
  type FlightFilter,
  type SharedFlight,
} from '@flight-logger/contract';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { canViewFlight } from '../../access/flights';
import { isFriend } from '../../access/pilots';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/errors';
import { profiles } from '../profile/tables';
import type { EntityKey } from '../sync/repository';
import { flights } from './tables';

export async function findOwnFlight(
  database: Database,
  { pilotId, id }: EntityKey,
): Promise<Flight | undefined> {
  const [flight] = await database
    .select()
    .from(flights)
    .where(and(eq(flights.id, id), eq(flights.pilotId, pilotId)));
  return flight;
}

/** Returns the newest page of the flights that match condition and that the viewer may see. */
function findVisibleFlights(
  database: Database,
  viewerId: string,
  condition: SQL | undefined,
): Promise<(Flight & SharedFlight)[]> {
  return database
    .select({ ...getTableColumns(flights), pilotName: profiles.displayName })
    .from(flights)
    .innerJoin(profiles, eq(profiles.id, flights.pilotId))
    .where(and(condition, canViewFlight(viewerId)))
    .orderBy(desc(flights.startAt), desc(flights.id))
    .limit(FLIGHT_PAGE_SIZE);
}

export async function getVisibleFlight(
  database: Database,
  viewerId: string,
  flightId: string,
): Promise<Flight & SharedFlight> {
  const [flight] = await findVisibleFlights(database, viewerId, eq(flights.id, flightId));
  if (!flight) {
    throw createNotFoundError('Flight');
  }
  return flight;
}

export function listVisibleFlights(
  database: Database,
  viewerId: string,
  { pilotId, siteId, scope, beforeStartAt, beforeId }: FlightFilter,
): Promise<SharedFlight[]> {
  const isOnPage = sql`(${flights.startAt}, ${flights.id}) < (${beforeStartAt}, ${beforeId ?? null})`;
  const condition = and(
    pilotId ? eq(flights.pilotId, pilotId) : undefined,
    siteId ? eq(flights.siteId, siteId) : undefined,
    scope === 'friends' ? isFriend(viewerId, flights.pilotId) : undefined,
    beforeStartAt ? isOnPage : undefined,
  );
  return findVisibleFlights(database, viewerId, condition);
}
