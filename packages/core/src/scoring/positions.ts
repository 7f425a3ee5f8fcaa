import { MEAN_EARTH_RADIUS_M, RADIANS_PER_DEGREE, type LatLon } from '../geo';

/** Earth-centred Cartesian coordinates on WGS84, in metres: x, y and z of each fix in turn. */
export type Positions = Float64Array;

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 6.694_379_990_14e-3;
export const ARC_CORRECTION_PER_M2 = 1 / (24 * MEAN_EARTH_RADIUS_M ** 2);

export function createPositions(fixCount: number): Positions {
  return new Float64Array(3 * fixCount);
}

export function setPosition(positions: Positions, index: number, point: LatLon): void {
  const sinLat = Math.sin(point.lat * RADIANS_PER_DEGREE);
  const cosLat = Math.sqrt(1 - sinLat * sinLat);
  const lonRad = point.lon * RADIANS_PER_DEGREE;
  const normalRadiusM =
    WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinLat * sinLat);
  positions[3 * index] = normalRadiusM * cosLat * Math.cos(lonRad);
  positions[3 * index + 1] = normalRadiusM * cosLat * Math.sin(lonRad);
  positions[3 * index + 2] = normalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED) * sinLat;
}

/** Returns the straight-line distance through the Earth between two fixes. */
export function getChordM(positions: Positions, fromIndex: number, toIndex: number): number {
  const from = 3 * fromIndex;
  const to = 3 * toIndex;
  const x = positions[to] - positions[from];
  const y = positions[to + 1] - positions[from + 1];
  const z = positions[to + 2] - positions[from + 2];
  return Math.sqrt(x * x + y * y + z * z);
}

/** Returns the length of the geodesic over a chord: within 0.2 m at 200 km and 3 m at 600 km. */
export function getArcM(chordM: number): number {
  return chordM * (1 + chordM * chordM * ARC_CORRECTION_PER_M2);
}

/** Returns the geodesic distance between two fixes. */
export function getLegM(positions: Positions, fromIndex: number, toIndex: number): number {
  return getArcM(getChordM(positions, fromIndex, toIndex));
}

export function getRouteLengthM(positions: Positions, indices: readonly number[]): number {
  let lengthM = 0;
  for (let legIndex = 1; legIndex < indices.length; legIndex++) {
    lengthM += getLegM(positions, indices[legIndex - 1], indices[legIndex]);
  }
  return lengthM;
}
