import {
  MAX_AREA_SITE_COUNT,
  SITE_PAGE_SIZE,
  type Site,
  type SiteDetail,
  type SiteFilter,
} from '@flight-logger/contract';
import {
  getCircleBounds,
  getGreatCircleDistanceM,
  getSearchWords,
  selectTakeoffSite,
  TAKEOFF_SITE_RADIUS_M,
  type GeoBounds,
  type LatLon,
} from '@flight-logger/core';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { canViewFlight } from '../../access/flights';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/errors';
import { flights } from '../flights/tables';
import { getHaversine, getPlanarDistance, isInBounds } from './spatial';
import { siteConfirmations, sites } from './tables';

const ROUNDING_MARGIN_M = 1;

interface SiteQuery {
  condition: SQL | undefined;
  order?: (SQL | PgColumn)[];
  limit: number;
  offset?: number;
}

function findSites(database: Database, viewerId: string, query: SiteQuery): Promise<Site[]> {
  const isOwn = sql<boolean>`${sites.createdBy} is not distinct from ${viewerId}`;
  return database
    .select({ ...getTableColumns(sites), isOwn })
    .from(sites)
    .where(query.condition)
    .orderBy(...(query.order ?? []))
    .limit(query.limit)
    .offset(query.offset ?? 0);
}

/** The rule of the core's filterSitesByName. A search word holds no tsquery operator. */
function matchesSearch(searchText: string): SQL | undefined {
  const prefixes = getSearchWords(searchText).map((word) => `'${word}':*`);
  return prefixes.length > 0
    ? sql`${sites.searchWords} @@ ${prefixes.join(' & ')}::tsquery`
    : undefined;
}

/**
 * Returns a box that holds the siteCount sites nearest to origin. The index's planar order is
 * wrong away from the equator, but the farthest of its results bounds the true ones.
 */
async function getNearestBounds(
  database: Database,
  origin: LatLon,
  siteCount: number,
): Promise<GeoBounds> {
  const candidates = await database
    .select({ lat: sites.lat, lon: sites.lon })
    .from(sites)
    .orderBy(getPlanarDistance(origin))
    .limit(siteCount);
  const radiusM = Math.max(0, ...candidates.map((site) => getGreatCircleDistanceM(origin, site)));
  return getCircleBounds(origin, radiusM + ROUNDING_MARGIN_M);
}

export async function listSites(
  database: Database,
  viewerId: string,
  { search = '', lat, lon, offset = 0 }: SiteFilter,
): Promise<Site[]> {
  const page = { condition: matchesSearch(search), limit: SITE_PAGE_SIZE, offset };
  if (lat === undefined || lon === undefined) {
    return findSites(database, viewerId, { ...page, order: [sites.searchName, sites.id] });
  }
  const origin = { lat, lon };
  const condition =
    page.condition ?? isInBounds(await getNearestBounds(database, origin, offset + SITE_PAGE_SIZE));
  const order = [getHaversine(origin), sites.id];
  return findSites(database, viewerId, { ...page, condition, order });
}

export function listSitesInBounds(
  database: Database,
  viewerId: string,
  bounds: GeoBounds,
): Promise<Site[]> {
  return findSites(database, viewerId, {
    condition: isInBounds(bounds),
    limit: MAX_AREA_SITE_COUNT,
  });
}

export async function findTakeoffSite(
  database: Database,
  pilotId: string,
  takeoff: LatLon,
): Promise<Site | undefined> {
  const bounds = getCircleBounds(takeoff, TAKEOFF_SITE_RADIUS_M);
  return selectTakeoffSite(await listSitesInBounds(database, pilotId, bounds), takeoff);
}

export async function getSite(database: Database, viewerId: string, id: string): Promise<Site> {
  const [site] = await findSites(database, viewerId, { condition: eq(sites.id, id), limit: 1 });
  if (!site) {
    throw createNotFoundError('Site');
  }
  return site;
}

export async function getSiteDetail(
  database: Database,
  viewerId: string,
  id: string,
): Promise<SiteDetail> {
  const site = await getSite(database, viewerId, id);
  const ownConfirmationCount = await database.$count(
    siteConfirmations,
    and(eq(siteConfirmations.siteId, id), eq(siteConfirmations.pilotId, viewerId)),
  );
  const flightCount = await database.$count(
    flights,
    and(eq(flights.siteId, id), canViewFlight(viewerId)),
  );
  const canConfirm = site.status === 'pending' && !site.isOwn && ownConfirmationCount === 0;
  return { ...site, canConfirm, flightCount };
}
