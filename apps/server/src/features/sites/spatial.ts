import type { GeoBounds, LatLon } from '@flight-logger/core';
import { sql, type SQL } from 'drizzle-orm';

import { sites } from './tables';

/** The expression of sites_position_index. */
export const sitePosition = sql`point(${sites.lon}, ${sites.lat})`;

export function isInBounds({ west, south, east, north }: GeoBounds): SQL {
  const isInBox = (offsetDeg: number): SQL =>
    sql`${sitePosition} <@ box(point(${west + offsetDeg}, ${south}), point(${east + offsetDeg}, ${north}))`;
  return east > 180 ? sql`(${isInBox(0)} or ${isInBox(-360)})` : isInBox(0);
}

/** The distance in degrees on a flat map. It is the only one that the index can sort by. */
export function getPlanarDistance({ lat, lon }: LatLon): SQL {
  return sql`${sitePosition} <-> point(${lon}, ${lat})`;
}

/** Increases with the great-circle distance. */
export function getHaversine({ lat, lon }: LatLon): SQL {
  return sql`sind((${sites.lat} - ${lat}) / 2) ^ 2
    + cosd(${sites.lat}) * cosd(${lat}) * sind((${sites.lon} - ${lon}) / 2) ^ 2`;
}
