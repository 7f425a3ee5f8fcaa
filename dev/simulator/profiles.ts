import { getDestination, getGreatCircleDistanceM, HOUR_MS, MINUTE_MS } from '@flight-logger/core';

import { flyCrossCountry } from './crossCountry';
import { GLIDE_SINK_MPS, isDescentDue, TRIM_AIRSPEED_KMH, type Simulation } from './manoeuvres';

interface ProfileDefinition {
  defaultDurationMs: number;
  /** The height of the takeoff above the surrounding default terrain. */
  hillHeightM: number;
  /** Flies from the takeoff until the descent is due. */
  fly: (simulation: Simulation) => void;
}

const RIDGE_HALF_LENGTH_M = 600;
const RIDGE_TURN_RADIUS_M = 100;
const RIDGE_LIFT_HEIGHT_M = 120;
const PARAMOTOR_AIRSPEED_KMH = 45;
const PARAMOTOR_CRUISE_HEIGHT_M = 200;
const PARAMOTOR_CLIMB_MPS = 1.5;
const WINCH_CLIMB_MPS = 3.5;
const WINCH_TOW_TIME_SHARE = 0.265;
// The share of an altitude error that the pilot corrects each second.
const ALTITUDE_CORRECTION_RATE = 0.02;

function flyLocally(simulation: Simulation): void {
  const turnpoints = Array.from({ length: 7 }, () => ({
    distanceShare: simulation.random.getUniform(0.04, 0.1),
    bearingDeg: simulation.random.getUniform(0, 360),
  }));
  flyCrossCountry(simulation, [...turnpoints, { distanceShare: 0, bearingDeg: 0 }]);
}

function flyOutAndReturn(simulation: Simulation): void {
  flyCrossCountry(simulation, [
    { distanceShare: 0.42, bearingDeg: simulation.random.getUniform(0, 360) },
    { distanceShare: 0, bearingDeg: 0 },
  ]);
}

function flyTriangle(simulation: Simulation): void {
  const bearingDeg = simulation.random.getUniform(0, 360);
  flyCrossCountry(simulation, [
    { distanceShare: 0.28, bearingDeg },
    { distanceShare: 0.28, bearingDeg: bearingDeg + simulation.random.getUniform(50, 70) },
    { distanceShare: 0, bearingDeg: 0 },
  ]);
}

function flyDownwind(simulation: Simulation): void {
  const downwindDeg = simulation.aircraft.environment.wind.fromDeg + 180;
  const turnpoints = [0.4, 0.9, 4].map((distanceShare) => ({
    distanceShare,
    bearingDeg: downwindDeg + simulation.random.getUniform(-20, 20),
  }));
  flyCrossCountry(simulation, turnpoints);
}

function soarRidge(simulation: Simulation): void {
  const { aircraft, random } = simulation;
  const takeoff = aircraft.position;
  const ridgeEnds = [-80, 80].map((offsetDeg) =>
    getDestination(takeoff, RIDGE_HALF_LENGTH_M, aircraft.environment.wind.fromDeg + offsetDeg),
  );
  let liftTopM = takeoff.altM + RIDGE_LIFT_HEIGHT_M;

  while (!isDescentDue(simulation)) {
    if (getGreatCircleDistanceM(aircraft.position, ridgeEnds[0]) < RIDGE_TURN_RADIUS_M) {
      ridgeEnds.reverse();
      liftTopM = takeoff.altM + RIDGE_LIFT_HEIGHT_M * random.getUniform(0.5, 1.5);
    }
    const altitudeErrorM = liftTopM - aircraft.position.altM;
    aircraft.flyOneSecond({
      airspeedKmh: TRIM_AIRSPEED_KMH,
      turnDeg: aircraft.getTurnToTargetDeg(ridgeEnds[0]) + random.getGaussian(2),
      climbMps: altitudeErrorM * ALTITUDE_CORRECTION_RATE + random.getGaussian(0.6),
    });
  }
}

function cruiseUnderPower(simulation: Simulation): void {
  const { aircraft, landingMs } = simulation;
  const takeoff = aircraft.position;

  while (!isDescentDue(simulation)) {
    const { timeMs, altM } = aircraft.position;
    const legIndex = Math.floor((4 * (timeMs - takeoff.timeMs)) / (landingMs - takeoff.timeMs));
    const altitudeErrorM = takeoff.altM + PARAMOTOR_CRUISE_HEIGHT_M - altM;
    aircraft.flyOneSecond({
      airspeedKmh: PARAMOTOR_AIRSPEED_KMH,
      turnDeg: aircraft.getTurnToHeadingDeg(aircraft.environment.wind.fromDeg + 90 * legIndex),
      climbMps: Math.min(PARAMOTOR_CLIMB_MPS, altitudeErrorM * ALTITUDE_CORRECTION_RATE),
    });
  }
}

function flyWinchCircuit(simulation: Simulation): void {
  const { aircraft, landingMs } = simulation;
  const takeoff = aircraft.position;
  const releaseMs = takeoff.timeMs + WINCH_TOW_TIME_SHARE * (landingMs - takeoff.timeMs);

  while (!isDescentDue(simulation)) {
    const isOnTow = aircraft.position.timeMs < releaseMs;
    aircraft.flyOneSecond({
      airspeedKmh: TRIM_AIRSPEED_KMH,
      turnDeg: isOnTow ? 0 : aircraft.getTurnToTargetDeg(takeoff) / 2,
      climbMps: isOnTow ? WINCH_CLIMB_MPS : -GLIDE_SINK_MPS,
    });
  }
}

export const FLIGHT_PROFILES = {
  local: { defaultDurationMs: HOUR_MS, hillHeightM: 500, fly: flyLocally },
  outAndReturn: { defaultDurationMs: 2 * HOUR_MS, hillHeightM: 500, fly: flyOutAndReturn },
  triangle: { defaultDurationMs: 3 * HOUR_MS, hillHeightM: 500, fly: flyTriangle },
  downwind: { defaultDurationMs: 2 * HOUR_MS, hillHeightM: 500, fly: flyDownwind },
  ridge: { defaultDurationMs: 45 * MINUTE_MS, hillHeightM: 100, fly: soarRidge },
  paramotor: { defaultDurationMs: HOUR_MS, hillHeightM: 0, fly: cruiseUnderPower },
  winch: { defaultDurationMs: 5 * MINUTE_MS, hillHeightM: 0, fly: flyWinchCircuit },
} satisfies Record<string, ProfileDefinition>;

export type FlightProfile = keyof typeof FLIGHT_PROFILES;
