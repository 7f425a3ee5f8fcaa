import { SECOND_MS, type LatLon, type TimeRange } from '@flight-logger/core';

import type { Aircraft } from './aircraft';
import type { Random } from './random';

export interface SimulatedThermal extends TimeRange {
  /** The position at which circling starts. */
  entry: LatLon;
  averageClimbMps: number;
}

export interface Simulation {
  aircraft: Aircraft;
  random: Random;
  landingMs: number;
  thermals: SimulatedThermal[];
}

export const TRIM_AIRSPEED_KMH = 38;
export const GLIDE_SINK_MPS = 1.2;
const CIRCLING_AIRSPEED_KMH = 34;
const DESCENT_SINK_MPS = 1.6;
const FINAL_APPROACH_MS = 25 * SECOND_MS;
const DESCENT_TURN_DEG = 1.5;

/** Returns whether the remaining time is just enough to descend from the current height. */
export function isDescentDue({ aircraft, landingMs }: Simulation): boolean {
  const descentMs = (Math.max(0, aircraft.heightAboveGroundM) / DESCENT_SINK_MPS) * SECOND_MS;
  return aircraft.position.timeMs + descentMs >= landingMs;
}

export function climbInThermal(simulation: Simulation, topAltM: number): void {
  const { aircraft, random } = simulation;
  const entry = aircraft.position;
  const turnDeg = random.getUniform(14, 20) * (random.getUniform() < 0.5 ? -1 : 1);
  const meanClimbMps = random.getUniform(1, 3.2);

  let turnedDeg = 0;
  while (aircraft.position.altM < topAltM && !isDescentDue(simulation)) {
    turnedDeg += turnDeg;
    // The circle is never quite centred, so the climb peaks once per turn.
    const climbMps = meanClimbMps * (1 + 0.5 * Math.sin((turnedDeg / 180) * Math.PI));
    aircraft.flyOneSecond({
      airspeedKmh: CIRCLING_AIRSPEED_KMH,
      turnDeg: turnDeg + random.getGaussian(2),
      climbMps: climbMps + random.getGaussian(0.4),
    });
  }

  const exit = aircraft.position;
  if (exit.altM > entry.altM) {
    simulation.thermals.push({
      startMs: entry.timeMs,
      endMs: exit.timeMs,
      entry: { lat: entry.lat, lon: entry.lon },
      averageClimbMps: ((exit.altM - entry.altM) * SECOND_MS) / (exit.timeMs - entry.timeMs),
    });
  }
}

/** Descends in wide turns, then lands into wind at landingMs. */
export function descendAndLand({ aircraft, random, landingMs }: Simulation): void {
  while (aircraft.position.timeMs < landingMs) {
    const remainingMs = landingMs - aircraft.position.timeMs;
    aircraft.flyOneSecond({
      airspeedKmh: TRIM_AIRSPEED_KMH,
      turnDeg:
        remainingMs > FINAL_APPROACH_MS
          ? DESCENT_TURN_DEG + random.getGaussian(1)
          : aircraft.getTurnToHeadingDeg(aircraft.environment.wind.fromDeg),
      climbMps: (-aircraft.heightAboveGroundM * SECOND_MS) / remainingMs,
    });
  }
}
