import {
  clampNumber,
  getAngleDifferenceDeg,
  getBearingDeg,
  KMH_PER_MPS,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  SECOND_MS,
  type LatLon,
} from '@flight-logger/core';

import type { SimulatedPosition } from './defaults';

export interface SimulatedWind {
  /** The direction that the wind blows from. */
  fromDeg: number;
  speedKmh: number;
}

export interface TruePosition extends SimulatedPosition {
  timeMs: number;
}

export interface Environment {
  wind: SimulatedWind;
  getGroundAltitudeM: (position: LatLon) => number;
}

interface Controls {
  airspeedKmh: number;
  /** The heading change over this second; clockwise is positive. */
  turnDeg: number;
  climbMps: number;
}

const MAX_STEERING_TURN_DEG = 14;
// The share of a commanded change in climb rate that takes effect each second.
const CLIMB_RESPONSE = 0.4;
const TERRAIN_LOOKAHEAD_M = 80;
const MAX_SLOPE_LIFT_MPS = 4;

// A flat-Earth step is exact enough over one second, and many times faster than getDestination.
function offsetPosition(origin: LatLon, distanceM: number, bearingDeg: number): LatLon {
  const distanceDeg = distanceM / METRES_PER_DEGREE;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const eastDeg = (distanceDeg * Math.sin(bearingRad)) / Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + distanceDeg * Math.cos(bearingRad),
    lon: getAngleDifferenceDeg(0, origin.lon + eastDeg),
  };
}

/** A point mass that moves with the wind in one-second steps and logs its true positions. */
export class Aircraft {
  readonly positions: TruePosition[];
  private headingDeg: number;
  private climbMps = 0;

  constructor(
    start: TruePosition,
    readonly environment: Environment,
  ) {
    this.positions = [start];
    this.headingDeg = environment.wind.fromDeg;
  }

  get position(): TruePosition {
    return this.positions[this.positions.length - 1];
  }

  get heightAboveGroundM(): number {
    return this.position.altM - this.environment.getGroundAltitudeM(this.position);
  }

  getTurnToHeadingDeg(headingDeg: number): number {
    const errorDeg = getAngleDifferenceDeg(this.headingDeg, headingDeg);
    return clampNumber(errorDeg / 2, -MAX_STEERING_TURN_DEG, MAX_STEERING_TURN_DEG);
  }

  getTurnToTargetDeg(target: LatLon): number {
    return this.getTurnToHeadingDeg(getBearingDeg(this.position, target));
  }

  waitOnGround(durationMs: number): void {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SECOND_MS) {
      this.positions.push({ ...this.position, timeMs: this.position.timeMs + SECOND_MS });
    }
  }

  flyOneSecond({ airspeedKmh, turnDeg, climbMps }: Controls): void {
    const { wind, getGroundAltitudeM } = this.environment;
    const { altM, timeMs } = this.position;
    this.headingDeg += turnDeg;

    // Rising ground lifts the wing ahead of time, so that no profile has to steer around terrain.
    const positionAhead = offsetPosition(this.position, TERRAIN_LOOKAHEAD_M, this.headingDeg);
    const slopeLiftMps = Math.min(MAX_SLOPE_LIFT_MPS, getGroundAltitudeM(positionAhead) - altM);
    this.climbMps += (Math.max(climbMps, slopeLiftMps) - this.climbMps) * CLIMB_RESPONSE;

    const inStillAir = offsetPosition(this.position, airspeedKmh / KMH_PER_MPS, this.headingDeg);
    const next = offsetPosition(inStillAir, wind.speedKmh / KMH_PER_MPS, wind.fromDeg + 180);
    const minAltM = Math.min(getGroundAltitudeM(next), altM + MAX_SLOPE_LIFT_MPS);
    this.positions.push({
      timeMs: timeMs + SECOND_MS,
      lat: next.lat,
      lon: next.lon,
      altM: Math.max(altM + this.climbMps, minAltM),
    });
  }
}
