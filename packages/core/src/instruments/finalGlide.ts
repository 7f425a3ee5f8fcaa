import { getBearingDeg, getGreatCircleDistanceM, RADIANS_PER_DEGREE, type LatLon } from '../geo';
import { KMH_PER_MPS } from '../units';
import { getGlideRatio } from './glideRatio';
import type { Wind } from './windFit';

export interface WingPerformance {
  trimSpeedKmh: number;
  /** Positive, at trim speed in still air. */
  sinkRateMps: number;
}

/** Intermediate wings of each class; the paramotor glides with its engine off. */
export const DEFAULT_WING_PERFORMANCE = {
  para: { trimSpeedKmh: 37, sinkRateMps: 1.2 },
  hang: { trimSpeedKmh: 45, sinkRateMps: 1.1 },
  paramotor: { trimSpeedKmh: 40, sinkRateMps: 1.7 },
} satisfies Record<string, WingPerformance>;

export interface FinalGlideInput {
  position: LatLon;
  altitudeM: number;
  /** The points that remain to be flown, ending with the goal. */
  route: readonly LatLon[];
  goalAltitudeM: number;
  wing: WingPerformance;
  /** Without it, the air is taken to be still. */
  wind?: Wind;
}

export interface FinalGlide {
  /** Undefined when the pilot is below the goal or about level with it. */
  requiredGlideRatio: number | undefined;
  /** Above the goal, with no safety margin; undefined when the wind prevents progress on a leg. */
  arrivalHeightM: number | undefined;
}

const STILL_AIR: Wind = { speedKmh: 0, fromDeg: 0 };

/** Solves the wind triangle. Returns 0 if the wing cannot advance along courseDeg. */
function getGroundSpeedKmh(courseDeg: number, airspeedKmh: number, wind: Wind): number {
  const windAngleRad = (wind.fromDeg - courseDeg) * RADIANS_PER_DEGREE;
  const headwindKmh = wind.speedKmh * Math.cos(windAngleRad);
  const crosswindKmh = wind.speedKmh * Math.sin(windAngleRad);
  if (Math.abs(crosswindKmh) > airspeedKmh) {
    return 0;
  }
  return Math.max(0, Math.sqrt(airspeedKmh ** 2 - crosswindKmh ** 2) - headwindKmh);
}

/** Predicts a glide at trim speed along the route. Terrain on the way is not considered. */
export function computeFinalGlide(input: FinalGlideInput): FinalGlide {
  const { wing, wind = STILL_AIR } = input;
  let distanceM = 0;
  let durationS = 0;
  let legStart = input.position;
  for (const legEnd of input.route) {
    const legDistanceM = getGreatCircleDistanceM(legStart, legEnd);
    if (legDistanceM > 0) {
      const speedKmh = getGroundSpeedKmh(getBearingDeg(legStart, legEnd), wing.trimSpeedKmh, wind);
      distanceM += legDistanceM;
      durationS += legDistanceM / (speedKmh / KMH_PER_MPS);
    }
    legStart = legEnd;
  }
  const heightM = input.altitudeM - input.goalAltitudeM;
  return {
    requiredGlideRatio: getGlideRatio(distanceM, heightM),
    arrivalHeightM: Number.isFinite(durationS) ? heightM - durationS * wing.sinkRateMps : undefined,
  };
}
