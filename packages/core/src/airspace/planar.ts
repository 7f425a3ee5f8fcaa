import { RADIANS_PER_DEGREE, type LatLon } from '../geo';
import { interpolateNumber } from '../math';
import type { SiteCell } from '../sites';
import type { AirspaceBounds } from './airspace';

/** The size of a degree on WGS84 at one latitude. Within 20 km, planar distances err by 0.1 %. */
export interface LocalScale {
  metresPerLatDeg: number;
  metresPerLonDeg: number;
}

const EQUATOR_METRES_PER_DEG = 6_378_137 * RADIANS_PER_DEGREE;
const ECCENTRICITY_SQUARED = 0.00669437999014;

export function getLocalScale(lat: number): LocalScale {
  const latRad = lat * RADIANS_PER_DEGREE;
  const radiusFactor = 1 / Math.sqrt(1 - ECCENTRICITY_SQUARED * Math.sin(latRad) ** 2);
  return {
    metresPerLatDeg: EQUATOR_METRES_PER_DEG * (1 - ECCENTRICITY_SQUARED) * radiusFactor ** 3,
    metresPerLonDeg: EQUATOR_METRES_PER_DEG * Math.cos(latRad) * radiusFactor,
  };
}

/** On the plane, such a segment would span the rest of the world. */
export function crossesAntimeridian(from: LatLon, to: LatLon): boolean {
  return Math.abs(to.lon - from.lon) > 180;
}

export function interpolatePosition(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: interpolateNumber(from.lat, to.lat, fraction),
    lon: interpolateNumber(from.lon, to.lon, fraction),
  };
}

/** Returns the bounds of positions, which must not be empty, extended by paddingM on every side. */
export function getEnclosingBounds(positions: readonly LatLon[], paddingM = 0): AirspaceBounds {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (const { lat, lon } of positions) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  const scale = getLocalScale(Math.max(north, -south));
  const latPaddingDeg = paddingM / scale.metresPerLatDeg;
  const lonPaddingDeg = paddingM / scale.metresPerLonDeg;
  return {
    west: west - lonPaddingDeg,
    south: south - latPaddingDeg,
    east: east + lonPaddingDeg,
    north: north + latPaddingDeg,
  };
}

export function getBoundsDistanceM(
  bounds: AirspaceBounds,
  position: LatLon,
  scale: LocalScale,
): number {
  return Math.hypot(
    Math.max(bounds.west - position.lon, 0, position.lon - bounds.east) * scale.metresPerLonDeg,
    Math.max(bounds.south - position.lat, 0, position.lat - bounds.north) * scale.metresPerLatDeg,
  );
}

export function hasBoundsOverlap(first: AirspaceBounds, second: AirspaceBounds): boolean {
  return (
    first.west <= second.east &&
    second.west <= first.east &&
    first.south <= second.north &&
    second.south <= first.north
  );
}

export function getCellBounds({ south, west }: SiteCell): AirspaceBounds {
  return { west, south, east: west + 1, north: south + 1 };
}
