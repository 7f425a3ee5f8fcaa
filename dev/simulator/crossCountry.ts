import {
  getBearingDeg,
  getDestination,
  getGreatCircleDistanceM,
  KMH_PER_MPS,
  MINUTE_MS,
  SECOND_MS,
  type LatLon,
} from '@flight-logger/core';

import {
  climbInThermal,
  GLIDE_SINK_MPS,
  isDescentDue,
  TRIM_AIRSPEED_KMH,
  type Simulation,
} from './manoeuvres';

/** A turnpoint relative to the takeoff, scaled by the distance that the flight's duration allows. */
interface RelativeTurnpoint {
  distanceShare: number;
  bearingDeg: number;
}

const CROSS_COUNTRY_SPEED_KMH = 19;
const CLOUD_BASE_ABOVE_TAKEOFF_M = 1500;
const TURNPOINT_RADIUS_M = 400;
const MIN_GLIDE_DURATION_MS = MINUTE_MS;
const MIN_HEIGHT_ABOVE_GROUND_M = 250;
const MIN_THERMAL_GAIN_M = 200;
const HEADING_CHANGE_INTERVAL_MS = 40 * SECOND_MS;

/** Glides along the route down to floorAltM, removing each turnpoint reached except the last. */
function glideAlongRoute(simulation: Simulation, route: LatLon[], floorAltM: number): void {
  const { aircraft, random } = simulation;
  const airspeedKmh = TRIM_AIRSPEED_KMH + random.getUniform(0, 8);
  let headingDeg = 0;
  let airmassClimbMps = 0;

  for (let elapsedMs = 0; !isDescentDue(simulation); elapsedMs += SECOND_MS) {
    const { position, heightAboveGroundM } = aircraft;
    const isLow = position.altM < floorAltM || heightAboveGroundM < MIN_HEIGHT_ABOVE_GROUND_M;
    if (isLow && elapsedMs >= MIN_GLIDE_DURATION_MS) {
      return;
    }
    if (route.length > 1 && getGreatCircleDistanceM(position, route[0]) < TURNPOINT_RADIUS_M) {
      route.shift();
    }
    if (elapsedMs % HEADING_CHANGE_INTERVAL_MS === 0) {
      headingDeg = getBearingDeg(position, route[0]) + random.getGaussian(20);
      airmassClimbMps = random.getGaussian(0.5);
    }
    aircraft.flyOneSecond({
      airspeedKmh,
      turnDeg: aircraft.getTurnToHeadingDeg(headingDeg) / 2 + random.getGaussian(1),
      climbMps: airmassClimbMps - GLIDE_SINK_MPS + random.getGaussian(0.3),
    });
  }
}

/** Alternates glides and thermals around the turnpoints until it is time to land. */
export function flyCrossCountry(simulation: Simulation, turnpoints: RelativeTurnpoint[]): void {
  const { aircraft, random, landingMs } = simulation;
  const takeoff = aircraft.position;
  const durationSeconds = (landingMs - takeoff.timeMs) / SECOND_MS;
  const routeLengthM = (CROSS_COUNTRY_SPEED_KMH / KMH_PER_MPS) * durationSeconds;
  const route = turnpoints.map(({ distanceShare, bearingDeg }) =>
    getDestination(takeoff, distanceShare * routeLengthM, bearingDeg),
  );
  const cloudBaseM = takeoff.altM + CLOUD_BASE_ABOVE_TAKEOFF_M * random.getUniform(0.75, 1.25);

  while (!isDescentDue(simulation)) {
    glideAlongRoute(simulation, route, cloudBaseM - random.getUniform(450, 1000));
    const topAltM = cloudBaseM - random.getUniform(0, 350);
    climbInThermal(simulation, Math.max(topAltM, aircraft.position.altM + MIN_THERMAL_GAIN_M));
  }
}
