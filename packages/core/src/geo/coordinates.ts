/** A WGS84 position in degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** In degrees. west is in [-180, 180]; east exceeds 180 if the box crosses the antimeridian. */
export interface GeoBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const MEAN_EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
/** Along a great circle of the mean Earth radius. */
export const METRES_PER_DEGREE = MEAN_EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the equivalent angle in [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest rotation from fromDeg to toDeg, in [-180, 180); clockwise is positive. */
export function getAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  return normalizeBearingDeg(toDeg - fromDeg + 180) - 180;
}

/** Formats a position to about 1 m, as "45.85310, 6.22290". */
export function formatCoordinates({ lat, lon }: LatLon, separator = ', '): string {
  return `${lat.toFixed(5)}${separator}${lon.toFixed(5)}`;
}
