import { KMH_PER_MPS } from '../units';
import { getVectorBearingDeg, type GroundVelocity } from './groundVelocity';

// A short arc leaves the centre undetermined: headings must fall in six of eight sectors.
const SECTOR_WIDTH_DEG = 45;
const MIN_SECTOR_COUNT = 6;
// With more scatter about the circle than this share of its radius, the airspeed was not steady.
const MAX_RELATIVE_RESIDUAL = 0.3;
// Sparser fixes cut across the circle: at 8 to 10 s the fit is off by up to 20 km/h.
const MAX_FIX_INTERVAL_MS = 6000;

export interface Wind {
  speedKmh: number;
  /** The true bearing that the wind blows from. */
  fromDeg: number;
}

type Velocity = Pick<GroundVelocity, 'eastMps' | 'northMps'>;

/** Kåsa's least-squares circle fit. Returns undefined if the velocities are collinear. */
function fitCircleCentre(velocities: readonly Velocity[]): Velocity | undefined {
  let meanEastMps = 0;
  let meanNorthMps = 0;
  for (const { eastMps, northMps } of velocities) {
    meanEastMps += eastMps / velocities.length;
    meanNorthMps += northMps / velocities.length;
  }
  let sumEastEast = 0;
  let sumEastNorth = 0;
  let sumNorthNorth = 0;
  let eastMoment = 0;
  let northMoment = 0;
  for (const { eastMps, northMps } of velocities) {
    const east = eastMps - meanEastMps;
    const north = northMps - meanNorthMps;
    const halfSquaredLength = (east * east + north * north) / 2;
    sumEastEast += east * east;
    sumEastNorth += east * north;
    sumNorthNorth += north * north;
    eastMoment += east * halfSquaredLength;
    northMoment += north * halfSquaredLength;
  }
  const determinant = sumEastEast * sumNorthNorth - sumEastNorth * sumEastNorth;
  if (determinant <= 0) {
    return undefined;
  }
  return {
    eastMps: meanEastMps + (eastMoment * sumNorthNorth - northMoment * sumEastNorth) / determinant,
    northMps: meanNorthMps + (northMoment * sumEastEast - eastMoment * sumEastNorth) / determinant,
  };
}

function isReliableFit(velocities: readonly Velocity[], centre: Velocity): boolean {
  const sectorIndices = new Set<number>();
  let airspeedSum = 0;
  let squaredAirspeedSum = 0;
  for (const { eastMps, northMps } of velocities) {
    const east = eastMps - centre.eastMps;
    const north = northMps - centre.northMps;
    const squaredAirspeed = east * east + north * north;
    sectorIndices.add(Math.floor(getVectorBearingDeg(east, north) / SECTOR_WIDTH_DEG));
    airspeedSum += Math.sqrt(squaredAirspeed);
    squaredAirspeedSum += squaredAirspeed;
  }
  const meanAirspeedMps = airspeedSum / velocities.length;
  const airspeedVariance = squaredAirspeedSum / velocities.length - meanAirspeedMps ** 2;
  return (
    sectorIndices.size >= MIN_SECTOR_COUNT &&
    airspeedVariance <= (MAX_RELATIVE_RESIDUAL * meanAirspeedMps) ** 2
  );
}

/**
 * Ground velocity is air velocity plus wind, so a turn at constant airspeed traces a circle around
 * the wind vector. Returns undefined unless the velocities cover most of such a circle.
 */
export function fitWind(velocities: readonly GroundVelocity[]): Wind | undefined {
  const usableVelocities = velocities.filter(({ intervalMs }) => intervalMs <= MAX_FIX_INTERVAL_MS);
  const centre = fitCircleCentre(usableVelocities);
  if (!centre || !isReliableFit(usableVelocities, centre)) {
    return undefined;
  }
  return {
    speedKmh: Math.hypot(centre.eastMps, centre.northMps) * KMH_PER_MPS,
    fromDeg: getVectorBearingDeg(-centre.eastMps, -centre.northMps),
  };
}
