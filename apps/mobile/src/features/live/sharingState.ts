import {
  FLYING_POSITION_INTERVAL_MS,
  LANDED_POSITION_INTERVAL_MS,
  LANDED_SHARING_DURATION_MS,
  POSITION_RETENTION_MS,
} from '@flight-logger/contract';

import type { RecordingState } from '../recording/recording';

interface Landing {
  /** On the phone's clock. */
  timeMs: number;
  /** Whether positions follow this landing. */
  isShared: boolean;
  isReported: boolean;
}

export interface SharingState {
  /** The recording that choice and takeoffMs belong to. */
  recordingId?: string;
  /** Undefined until auto-share or the pilot has decided. */
  choice?: 'started' | 'stopped';
  isFlying: boolean;
  /** Identifies the latest flight. While it is set, another takeoff needs flight evidence. */
  takeoffMs?: number;
  /** Kept after Stop, until the next flight. */
  landing?: Landing;
}

export function applyLanding(state: SharingState, timeMs: number): SharingState {
  const landing = { timeMs, isShared: state.choice === 'started', isReported: false };
  return { ...state, isFlying: false, landing };
}

/** Stop counts as a landing, and each recording starts with no choice. */
export function applyRecordingChange(
  state: SharingState,
  recordingId: string | undefined,
  nowMs: number,
): SharingState {
  if (recordingId === state.recordingId) {
    return state;
  }
  const { landing } = state.isFlying ? applyLanding(state, nowMs) : state;
  return { recordingId, isFlying: false, landing };
}

/** Follows the flight detector, except for a takeoff that may be a walk out or the drive home. */
export function applyFlightState(
  state: SharingState,
  { flight, hasFlightEvidence, lastPoint }: RecordingState,
  { hasLiftRequest }: { hasLiftRequest: boolean },
  nowMs: number,
): SharingState {
  // A recording is also 'ground' while it is restored after a restart.
  if (flight.status === 'ground' || !lastPoint) {
    return state;
  }
  const takeoffMs = flight.takeoff.timeMs;
  const needsEvidence = state.takeoffMs !== undefined || hasLiftRequest;
  // The same takeoff again means that the wing was hovering, unless the pilot has said otherwise.
  const isPlausible =
    takeoffMs === state.takeoffMs
      ? !state.landing?.isReported
      : hasFlightEvidence || !needsEvidence;
  if (flight.status === 'flying' && isPlausible) {
    const isUnchanged = state.isFlying && takeoffMs === state.takeoffMs;
    return isUnchanged ? state : { ...state, isFlying: true, takeoffMs, landing: undefined };
  }
  const touchdownMs = flight.status === 'landed' ? flight.landing.timeMs : takeoffMs;
  return state.isFlying ? applyLanding(state, nowMs - (lastPoint.timeMs - touchdownMs)) : state;
}

/** Returns undefined if no position is to be sent, whatever the audience. */
export function getPositionIntervalMs(
  { choice, isFlying, takeoffMs, landing }: SharingState,
  { hasLiftRequest, hasSos }: { hasLiftRequest: boolean; hasSos: boolean },
  nowMs: number,
): number | undefined {
  if (isFlying) {
    return choice === 'started' ? FLYING_POSITION_INTERVAL_MS : undefined;
  }
  const isStartedBeforeTakeoff = choice === 'started' && takeoffMs === undefined;
  const isLandingShared =
    landing?.isShared && (hasSos || nowMs - landing.timeMs < LANDED_SHARING_DURATION_MS);
  return isStartedBeforeTakeoff || isLandingShared || hasLiftRequest
    ? LANDED_POSITION_INTERVAL_MS
    : undefined;
}

/** Whether the pilot has landed and has not said how they are. */
export function isResponseDue({ landing }: SharingState, nowMs: number): boolean {
  return landing?.isReported === false && nowMs - landing.timeMs < POSITION_RETENTION_MS;
}
