import {
  getAngleDifferenceDeg,
  METRES_PER_DEGREE,
  normalizeBearingDeg,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '../geo';
import { SECOND_MS } from '../time';
import { KMH_PER_MPS } from '../units';
import { isSampleStale, MAX_SAMPLE_GAP_MS } from './sampleAge';

// Over a shorter interval, position noise dominates the distance flown.
const MIN_FIX_INTERVAL_MS = 750;
// Below walking pace, the direction between two fixes is GPS noise.
const MIN_HEADING_SPEED_KMH = 3;

/** The mean velocity over the ground during the intervalMs that ends at timeMs. */
export interface GroundVelocity {
  timeMs: number;
  intervalMs: number;
  eastMps: number;
  northMps: number;
}

interface GroundMotion {
  groundSpeedKmh: number;
  headingDeg: number | undefined;
}

export function getVectorBearingDeg(east: number, north: number): number {
  return normalizeBearingDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

type TimedPosition = LatLon & { timeMs: number };

function getGroundVelocity(from: TimedPosition, to: TimedPosition): GroundVelocity {
  const intervalMs = to.timeMs - from.timeMs;
  const mpsPerDegree = (METRES_PER_DEGREE * SECOND_MS) / intervalMs;
  const eastDeg = getAngleDifferenceDeg(from.lon, to.lon) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return {
    timeMs: to.timeMs,
    intervalMs,
    eastMps: eastDeg * mpsPerDegree,
    northMps: (to.lat - from.lat) * mpsPerDegree,
  };
}

export class GroundVelocityEstimator {
  private previousFix: TimedPosition | undefined;
  private velocity: GroundVelocity | undefined;

  /** Returns the new velocity, or undefined if the previous fix is too recent or too old. */
  addFix(fix: TimedPosition): GroundVelocity | undefined {
    const { previousFix } = this;
    const isContinuous =
      previousFix !== undefined && Math.abs(fix.timeMs - previousFix.timeMs) <= MAX_SAMPLE_GAP_MS;
    if (isContinuous && fix.timeMs - previousFix.timeMs < MIN_FIX_INTERVAL_MS) {
      return undefined;
    }
    this.velocity = isContinuous ? getGroundVelocity(previousFix, fix) : undefined;
    this.previousFix = fix;
    return this.velocity;
  }

  getReading(nowMs: number): GroundMotion | undefined {
    if (!this.velocity || isSampleStale(this.velocity.timeMs, nowMs)) {
      return undefined;
    }
    const { eastMps, northMps } = this.velocity;
    const groundSpeedKmh = Math.hypot(eastMps, northMps) * KMH_PER_MPS;
    const hasHeading = groundSpeedKmh >= MIN_HEADING_SPEED_KMH;
    return {
      groundSpeedKmh,
      headingDeg: hasHeading ? getVectorBearingDeg(eastMps, northMps) : undefined,
    };
  }
}
