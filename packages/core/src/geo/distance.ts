import { computeDestinationPoint, getGreatCircleBearing, getPreciseDistance } from 'geolib';

import { MEAN_EARTH_RADIUS_M, RADIANS_PER_DEGREE, type LatLon } from './coordinates';

// geolib rounds to whole metres unless it is given a finer accuracy.
const DISTANCE_ACCURACY_M = 0.001;

/** Returns the geodesic distance on WGS84. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const distanceM = getPreciseDistance(from, to, DISTANCE_ACCURACY_M);
  // Vincenty's iteration does not converge for nearly antipodal points.
  return Number.isNaN(distanceM) ? getGreatCircleDistanceM(from, to) : distanceM;
}

/** Returns the unrounded haversine distance on the mean Earth radius; fast enough for every fix. */
export function getGreatCircleDistanceM(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosLatProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosLatProduct * sinHalfLon * sinHalfLon;
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing, in [0, 360). */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  return getGreatCircleBearing(from, to);
}

/** Returns the point distanceM from origin along a great circle on the mean Earth radius. */
export function getDestination(origin: LatLon, distanceM: number, bearingDeg: number): LatLon {
  const destination = computeDestinationPoint(origin, distanceM, bearingDeg, MEAN_EARTH_RADIUS_M);
  return { lat: destination.latitude, lon: destination.longitude };
}
