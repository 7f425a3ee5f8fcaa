import {
  MEAN_EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  TAKEOFF_SITE_RADIUS_M,
} from '@flight-logger/core';
import { and, eq, exists, isNull, or, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { enqueueAnalysis } from '../flights/jobDefinitions';
import { flights } from '../flights/tables';
import { sitePosition } from './spatial';
import { sites } from './tables';

const TAKEOFF_SITE_RADIUS_DEG = TAKEOFF_SITE_RADIUS_M / MEAN_EARTH_RADIUS_M / RADIANS_PER_DEGREE;
// Avoids a division by zero at the poles.
const MIN_LATITUDE_COSINE = 0.01;

/**
 * Queues an analysis, which assigns the nearest takeoff, for each flight with no site that may be
 * in range of the site with siteId, or of any site if siteId is undefined.
 */
export async function enqueueSiteAssignments(
  transaction: Database,
  siteId?: string,
): Promise<void> {
  const { takeoffLat, takeoffLon } = flights;
  const radiusDeg = sql`${TAKEOFF_SITE_RADIUS_DEG} / greatest(cosd(${takeoffLat}), ${MIN_LATITUDE_COSINE})`;
  const nearbySites = transaction
    .select({ id: sites.id })
    .from(sites)
    .where(
      and(
        siteId === undefined ? undefined : eq(sites.id, siteId),
        or(eq(sites.status, 'confirmed'), eq(sites.createdBy, flights.pilotId)),
        sql`${sitePosition} <@ circle(point(${takeoffLon}, ${takeoffLat}), ${radiusDeg})`,
      ),
    );
  const keys = await transaction
    .select({ pilotId: flights.pilotId, id: flights.id })
    .from(flights)
    .where(and(isNull(flights.siteId), eq(flights.siteName, ''), exists(nearbySites)));
  for (const key of keys) {
    await enqueueAnalysis(transaction, key);
  }
}
