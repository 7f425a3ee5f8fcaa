import {
  SHARED_ROUTE_PAGE_SIZE,
  type SharedRoute,
  type SharedRouteFilter,
} from '@flight-logger/contract';
import type { LatLon } from '@flight-logger/core';
import { and, desc, eq, getTableColumns, gte, isNull, lt, or, sql, type SQL } from 'drizzle-orm';

import { canViewPilot, isActivePilot } from '../../access/pilots';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/errors';
import { profiles } from '../profile/tables';
import { plans, sharedRoutes } from './tables';

interface RouteSelection {
  condition?: SQL;
  order?: SQL;
  offset?: number;
}

/** A route whose author is being deleted, or has been, joins no profile and is visible to all. */
function findVisibleRoutes(
  database: Database,
  viewerId: string,
  { condition, order = desc(sharedRoutes.publishedAt), offset = 0 }: RouteSelection,
): Promise<SharedRoute[]> {
  return database
    .select({ ...getTableColumns(sharedRoutes), authorName: profiles.displayName })
    .from(sharedRoutes)
    .leftJoin(plans, eq(plans.id, sharedRoutes.planId))
    .leftJoin(profiles, and(eq(profiles.id, plans.ownerId), isActivePilot(profiles.id)))
    .where(and(condition, or(isNull(profiles.id), canViewPilot(viewerId, profiles.id))))
    .orderBy(order, sharedRoutes.id)
    .limit(SHARED_ROUTE_PAGE_SIZE)
    .offset(offset);
}

/** Orders by the cosine of the central angle, which falls as the distance grows. */
function orderByProximity({ lat, lon }: LatLon): SQL {
  const { startLat, startLon } = sharedRoutes;
  return desc(sql`sind(${startLat}) * sind(${lat})
    + cosd(${startLat}) * cosd(${lat}) * cosd(${startLon} - ${lon})`);
}

export function listSharedRoutes(
  database: Database,
  viewerId: string,
  { lat, lon, minDistanceM = 0, maxDistanceM, offset }: SharedRouteFilter,
): Promise<SharedRoute[]> {
  const { optimisedDistanceM } = sharedRoutes;
  return findVisibleRoutes(database, viewerId, {
    condition: and(
      gte(optimisedDistanceM, minDistanceM),
      maxDistanceM === undefined ? undefined : lt(optimisedDistanceM, maxDistanceM),
    ),
    order: lat === undefined || lon === undefined ? undefined : orderByProximity({ lat, lon }),
    offset,
  });
}

export async function getSharedRoute(
  database: Database,
  viewerId: string,
  routeId: string,
): Promise<SharedRoute> {
  const condition = eq(sharedRoutes.id, routeId);
  const [route] = await findVisibleRoutes(database, viewerId, { condition });
  if (!route) {
    throw createNotFoundError('Route');
  }
  return route;
}
