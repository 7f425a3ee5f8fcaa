import type { SiteMap } from '@flight-logger/contract';
import type { GeoBounds } from '@flight-logger/core';
import { and, between, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { listSitesInBounds } from './queries';
import { sitePosition } from './spatial';
import { siteClusters, sites } from './tables';

const MIN_LEVEL = 2;
// Squares of about 2 km. A closer view shows every site.
const MAX_LEVEL = 14;
const MIN_SQUARES_PER_VIEW = 4;
const ROUNDING_MARGIN_DEG = 1e-7;

/** Serializes writes to sites until the transaction ends, so that the clusters stay in step. */
export async function lockSites(transaction: Database): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('sites'))`);
}

async function updateClusters(transaction: Database, condition: SQL, sign: 1 | -1): Promise<void> {
  await transaction.execute(sql`
    insert into ${siteClusters} as stored (level, x, y, site_count, lat_sum, lon_sum)
    select level, floor(lon / 360 * 2 ^ level) as x, floor(lat / 360 * 2 ^ level) as y,
      count(*) * ${sign}, sum(lat) * ${sign}, sum(lon) * ${sign}
    from ${sites}, generate_series(${MIN_LEVEL}::int, ${MAX_LEVEL}::int) as level
    where ${condition}
    group by level, x, y
    on conflict (level, x, y) do update set
      site_count = stored.site_count + excluded.site_count,
      lat_sum = stored.lat_sum + excluded.lat_sum,
      lon_sum = stored.lon_sum + excluded.lon_sum`);
}

/** Call it after storing the site. */
export function addToClusters(transaction: Database, siteId: string): Promise<void> {
  return updateClusters(transaction, eq(sites.id, siteId), 1);
}

/** Call it before moving or deleting the site. */
export function removeFromClusters(transaction: Database, siteId: string): Promise<void> {
  return updateClusters(transaction, eq(sites.id, siteId), -1);
}

export async function rebuildClusters(transaction: Database): Promise<void> {
  await transaction.delete(siteClusters);
  await updateClusters(transaction, sql`true`, 1);
}

function isInView({ west, south, east, north }: GeoBounds, level: number): SQL | undefined {
  const getIndex = (angleDeg: number): number => Math.floor((angleDeg / 360) * 2 ** level);
  const columnIndices: number[] = [];
  for (let x = getIndex(west); x <= getIndex(east); x++) {
    // The second index is the same column on the other side of the antimeridian.
    columnIndices.push(x, x - 2 ** level);
  }
  return and(
    eq(siteClusters.level, level),
    inArray(siteClusters.x, columnIndices),
    between(siteClusters.y, getIndex(south), getIndex(north)),
  );
}

/** Reads at most 9 by 9 stored clusters, however many sites the view holds. */
export async function getSiteMap(
  database: Database,
  viewerId: string,
  bounds: GeoBounds,
): Promise<SiteMap> {
  const spanDeg = Math.max(bounds.east - bounds.west, bounds.north - bounds.south);
  const level = Math.ceil(Math.log2((MIN_SQUARES_PER_VIEW * 360) / spanDeg));
  if (level > MAX_LEVEL) {
    return { sites: await listSitesInBounds(database, viewerId, bounds), clusters: [] };
  }
  const { siteCount, latSum, lonSum } = siteClusters;
  const singleSite = database
    .select({ id: sites.id, name: sites.name, lat: sites.lat, lon: sites.lon })
    .from(sites)
    .where(
      sql`${siteCount} = 1
        and ${sitePosition} <@ circle(point(${lonSum}, ${latSum}), ${ROUNDING_MARGIN_DEG})`,
    )
    .limit(1)
    .as('site');
  const rows = await database
    .select()
    .from(siteClusters)
    .leftJoinLateral(singleSite, sql`true`)
    .where(and(isInView(bounds, level), gt(siteCount, 0)));
  return {
    sites: rows.flatMap(({ site }) => site ?? []),
    clusters: rows
      .filter(({ site }) => !site)
      .map(({ site_clusters: cluster }) => ({
        lat: cluster.latSum / cluster.siteCount,
        lon: cluster.lonSum / cluster.siteCount,
        siteCount: cluster.siteCount,
      })),
  };
}
