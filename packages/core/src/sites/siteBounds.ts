import {
  getAngleDifferenceDeg,
  MEAN_EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  type GeoBounds,
  type LatLon,
} from '../geo';

/** The square of one degree with this corner: the unit in which a phone downloads sites. */
export interface SiteCell {
  south: number;
  west: number;
}

/** Returns the smallest box that holds every position within radiusM on the mean Earth radius. */
export function getCircleBounds(center: LatLon, radiusM: number): GeoBounds {
  const radiusRad = radiusM / MEAN_EARTH_RADIUS_M;
  const south = center.lat - radiusRad / RADIANS_PER_DEGREE;
  const north = center.lat + radiusRad / RADIANS_PER_DEGREE;
  if (south <= -90 || north >= 90) {
    return { west: -180, south: Math.max(-90, south), east: 180, north: Math.min(90, north) };
  }
  const halfWidthDeg =
    Math.asin(Math.sin(radiusRad) / Math.cos(center.lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  const west = getAngleDifferenceDeg(0, center.lon - halfWidthDeg);
  return { west, south, east: west + 2 * halfWidthDeg, north };
}

export function getSiteCells(bounds: GeoBounds): SiteCell[] {
  const cells: SiteCell[] = [];
  for (let south = Math.floor(bounds.south); south <= bounds.north; south++) {
    for (let west = Math.floor(bounds.west); west <= bounds.east; west++) {
      cells.push({ south, west: getAngleDifferenceDeg(0, west) });
    }
  }
  return cells;
}
