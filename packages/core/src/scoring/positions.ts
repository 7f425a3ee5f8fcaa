import { MEAN_EARTH_RADIUS_M, RADIANS_PER_DEGREE, type LatLon } from '../geo';

/** Earth-centred Cartesian coordinates on WGS84, in metres: x, y and z of each fix in turn. */
export type Positions = Float64Array;

export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** One entry of Positions. */
export interface Fix extends Vector {
  index: number;
}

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

export function getFix(positions: Positions, index: number): Fix {
  return {
    index,
    x: positions[3 * index],
    y: positions[3 * index + 1],
    z: positions[3 * index + 2],
  };
}

/** Returns the straight-line distance through the Earth between two fixes. */
export function getChordM(from: Fix, to: Fix): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const z = to.z - from.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** Returns the length of the geodesic over a chord: within 0.2 m at 200 km and 3 m at 600 km. */
export function getArcM(chordM: number): number {
  return chordM * (1 + chordM * chordM * ARC_CORRECTION_PER_M2);
}

/** Returns the geodesic distance between two fixes. */
export function getLegM(from: Fix, to: Fix): number {
  return getArcM(getChordM(from, to));
}

export function getRouteLengthM(route: readonly Fix[]): number {
  let lengthM = 0;
  for (let index = 1; index < route.length; index++) {
    lengthM += getLegM(route[index - 1], route[index]);
  }
  return lengthM;
}
