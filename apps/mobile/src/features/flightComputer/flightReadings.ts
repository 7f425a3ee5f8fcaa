import {
  getDistanceM,
  isSampleStale,
  type AltimeterReading,
  type FinalGlide,
  type FlightState,
  type MotionReading,
  type RunningScore,
  type TaskGuidance,
  type ThermalReading,
  type TrackPoint,
  type WindReading,
} from '@flight-logger/core';

import type { AppRuntime } from '../../runtime';
import type { Recording, RecordingState } from '../recording/recording';
import { getTaskFinalGlide } from '../taskNavigation/finalGlide';
import type { LoadedTask } from '../taskNavigation/pilotNavigation';

/** What the flight computer shows at one instant. A stale value is undefined. */
export interface FlightReadings extends RecordingState {
  /** On the clock of the fixes. */
  nowMs: number;
  /** lastPoint, unless it is stale. */
  position?: TrackPoint;
  altimeter?: AltimeterReading;
  motion?: MotionReading;
  flightTimeMs?: number;
  takeoffDistanceM?: number;
  heightAboveGroundM?: number;
  wind?: WindReading;
  thermal?: ThermalReading;
  score?: RunningScore;
  loadedTask?: LoadedTask;
  /** loadedTask's guidance, unless it is stale. */
  guidance?: TaskGuidance;
  finalGlide?: FinalGlide;
}

function getFlightTimeMs(flight: FlightState, nowMs: number): number | undefined {
  if (flight.status === 'ground') {
    return undefined;
  }
  const endMs = flight.status === 'landed' ? flight.landing.timeMs : nowMs;
  return endMs - flight.takeoff.timeMs;
}

/** Returns the readings that need both a position and an altitude. */
function getHeightReadings(
  runtime: AppRuntime,
  recording: Recording,
  { position, altimeter, wind, loadedTask }: FlightReadings,
): Pick<FlightReadings, 'heightAboveGroundM' | 'finalGlide'> {
  const altitudeM = altimeter?.altitudeM;
  if (!position || altitudeM === undefined) {
    return {};
  }
  const elevationM = runtime.terrain.getElevationM(position);
  return {
    // The errors of GPS and of the terrain grid can put a pilot on a slope underground.
    heightAboveGroundM: elevationM === undefined ? undefined : Math.max(0, altitudeM - elevationM),
    finalGlide:
      loadedTask &&
      getTaskFinalGlide(runtime, recording, loadedTask, { position, altitudeM, wind }),
  };
}

export function getFlightReadings(runtime: AppRuntime, recording: Recording): FlightReadings {
  const { store, instruments, scorer, pilotId } = recording;
  const nowMs = runtime.location.getTimeMs();
  const state = store.getState();
  const { flight, lastPoint } = state;
  const position = lastPoint && !isSampleStale(lastPoint.timeMs, nowMs) ? lastPoint : undefined;
  const takeoff = flight.status === 'ground' ? undefined : flight.takeoff;
  const { loadedTask } = runtime.taskNavigation.getPilotNavigation(pilotId).store.getState();
  const readings: FlightReadings = {
    ...state,
    nowMs,
    position,
    altimeter: instruments.getAltimeterReading(nowMs),
    motion: instruments.getMotionReading(nowMs),
    flightTimeMs: getFlightTimeMs(flight, nowMs),
    takeoffDistanceM: takeoff && position && getDistanceM(takeoff, position),
    wind: instruments.getWindReading(nowMs),
    thermal: flight.status === 'flying' ? instruments.getThermalReading(nowMs) : undefined,
    score: scorer.getScore(),
    loadedTask,
    guidance: position && loadedTask?.guidance,
  };
  return { ...readings, ...getHeightReadings(runtime, recording, readings) };
}
