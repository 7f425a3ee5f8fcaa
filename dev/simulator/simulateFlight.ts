import {
  getGreatCircleDistanceM,
  MINUTE_MS,
  type LatLon,
  type TrackPoint,
} from '@flight-logger/core';

import { Aircraft, type Environment, type SimulatedWind } from './aircraft';
import { DEFAULT_START_MS, DEFAULT_TAKEOFF, type SimulatedPosition } from './defaults';
import { addGpsNoise } from './gpsNoise';
import { descendAndLand, type SimulatedThermal, type Simulation } from './manoeuvres';
import { FLIGHT_PROFILES, type FlightProfile } from './profiles';
import { createRandom } from './random';

export interface SimulationOptions extends Partial<Environment> {
  seed: number;
  takeoff?: SimulatedPosition;
  /** The time of the first fix. The track has two minutes on the ground at each end. */
  startMs?: number;
  /** The time from takeoff to landing. */
  durationMs?: number;
  profile?: FlightProfile;
}

interface SimulatedFlight {
  points: TrackPoint[];
  truth: {
    takeoffMs: number;
    landingMs: number;
    thermals: SimulatedThermal[];
    wind: SimulatedWind;
  };
}

const GROUND_TIME_MS = 2 * MINUTE_MS;
const HILL_GRADIENT = 0.5;

function createHill(summit: SimulatedPosition, heightM: number): (position: LatLon) => number {
  return (position) =>
    summit.altM - Math.min(heightM, HILL_GRADIENT * getGreatCircleDistanceM(summit, position));
}

/** Simulates a 1 Hz recording of one flight. The same options give the same flight. */
export function simulateFlight(options: SimulationOptions): SimulatedFlight {
  const random = createRandom(options.seed);
  const profile = FLIGHT_PROFILES[options.profile ?? 'local'];
  const {
    takeoff = DEFAULT_TAKEOFF,
    startMs = DEFAULT_START_MS,
    durationMs = profile.defaultDurationMs,
    wind = { fromDeg: random.getUniform(225, 345), speedKmh: random.getUniform(5, 11) },
    getGroundAltitudeM = createHill(takeoff, Math.min(profile.hillHeightM, takeoff.altM)),
  } = options;

  const start = { timeMs: startMs, lat: takeoff.lat, lon: takeoff.lon, altM: takeoff.altM };
  const aircraft = new Aircraft(start, { wind, getGroundAltitudeM });
  const takeoffMs = startMs + GROUND_TIME_MS;
  const landingMs = takeoffMs + durationMs;
  const simulation: Simulation = { aircraft, random, landingMs, thermals: [] };

  aircraft.waitOnGround(GROUND_TIME_MS);
  profile.fly(simulation);
  descendAndLand(simulation);
  aircraft.waitOnGround(GROUND_TIME_MS);

  return {
    points: addGpsNoise(aircraft.positions, random),
    truth: { takeoffMs, landingMs, thermals: simulation.thermals, wind },
  };
}
