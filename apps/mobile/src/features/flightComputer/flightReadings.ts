import {
  getDistanceM,
  isSampleStale,
  type AltimeterReading,
  type FlightState,
  type MotionReading,
  type TrackPoint,
} from '@flight-logger/core';

import type { Recording, RecordingState } from '../recording/recording';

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
}

function getFlightTimeMs(flight: FlightState, nowMs: number): number | undefined {
  if (flight.status === 'ground') {
    return undefined;
  }
  const endMs = flight.status === 'landed' ? flight.landing.timeMs : nowMs;
  return endMs - flight.takeoff.timeMs;
}

export function getFlightReadings(
  { store, instruments }: Recording,
  nowMs: number,
): FlightReadings {
  const state = store.getState();
  const { flight, lastPoint } = state;
  const position = lastPoint && !isSampleStale(lastPoint.timeMs, nowMs) ? lastPoint : undefined;
  const takeoff = flight.status === 'ground' ? undefined : flight.takeoff;
  return {
    ...state,
    nowMs,
    position,
    altimeter: instruments.getAltimeterReading(nowMs),
    motion: instruments.getMotionReading(nowMs),
    flightTimeMs: getFlightTimeMs(flight, nowMs),
    takeoffDistanceM: takeoff && position && getDistanceM(takeoff, position),
  };
}
