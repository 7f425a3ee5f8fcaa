import type { PositionReport } from '@flight-logger/contract';
import {
  filterTrack,
  FlightDetector,
  SECOND_MS,
  sliceTrack,
  type TimeRange,
} from '@flight-logger/core';

import {
  convertToTrackPoints,
  findLastSparseStep,
  getElapsedMs,
  isAtGroundLevel,
  isSamePosition,
  MAX_GROUND_HEIGHT_M,
  STOP_MIN_DURATION_MS,
  TRACK_TIMEOUT_MS,
  type Fix,
} from './fixes';
import { hasLanded } from './landingRules';
import type { PilotState } from './pilotState';

const EVIDENCE_MIN_HEIGHT_M = 2 * MAX_GROUND_HEIGHT_M;
const EVIDENCE_MIN_FIX_COUNT = 2;
// These speeds are along the straight line between two sparse fixes.
const WALKING_MAX_SPEED_KMH = 7;
const WALKING_MAX_VERTICAL_SPEED_MPS = 0.3;
const GLIDING_MAX_SPEED_KMH = 45;

function sliceSinceLastStop(fixes: Fix[]): Fix[] {
  for (let index = fixes.length - 1; index > 0; index--) {
    const [from, to] = [fixes[index - 1], fixes[index]];
    const elapsedMs = getElapsedMs(from, to);
    const isStop = elapsedMs >= STOP_MIN_DURATION_MS && isSamePosition(from, to);
    if (isStop || elapsedMs >= TRACK_TIMEOUT_MS) {
      return fixes.slice(index);
    }
  }
  return fixes;
}

function isHighAboveTerrain({ heightAboveGroundM }: Fix): boolean {
  return heightAboveGroundM !== null && heightAboveGroundM > EVIDENCE_MIN_HEIGHT_M;
}

/** Sparse fixes show no circles, and average climbs and glides into gentle slopes. */
function hasHeightEvidence(fixes: Fix[], range: TimeRange): boolean {
  const highFixes = fixes.filter(isHighAboveTerrain);
  return sliceTrack(convertToTrackPoints(highFixes), range).length >= EVIDENCE_MIN_FIX_COUNT;
}

/** Returns the last takeoff-to-landing segment of fixes, if it has flight evidence. */
export function findLastFlight(fixes: Fix[]): (TimeRange & { isLanded: boolean }) | undefined {
  const movingFixes = sliceSinceLastStop(fixes);
  // Between sparse fixes, a road with hairpins is as steep as a glide.
  if (movingFixes.every(isAtGroundLevel)) {
    return undefined;
  }
  const points = filterTrack(convertToTrackPoints(movingFixes));
  const detector = new FlightDetector();
  points.forEach((point) => detector.addPoint(point));
  const { state } = detector;
  if (state.status === 'ground') {
    return undefined;
  }
  const isLanded = state.status === 'landed';
  const lastPoint = isLanded ? state.landing : points[points.length - 1];
  const range = { startMs: state.takeoff.timeMs, endMs: lastPoint.timeMs };
  const hasEvidence = detector.hasFlightEvidence || hasHeightEvidence(movingFixes, range);
  return hasEvidence ? { ...range, isLanded } : undefined;
}

/**
 * Whether the last step is too fast for a walk and slow enough for a wing, where no height above
 * the terrain is known. A slow drive passes too, so this is not flight evidence.
 */
export function isProbableTakeoff(fixes: Fix[]): boolean {
  const step = findLastSparseStep(sliceSinceLastStop(fixes));
  if (!step || fixes[fixes.length - 1].heightAboveGroundM !== null) {
    return false;
  }
  const { from, to, durationMs, speedKmh } = step;
  const verticalSpeedMps = Math.abs(to.gpsAltM - from.gpsAltM) / (durationMs / SECOND_MS);
  const isFasterThanWalking =
    speedKmh > WALKING_MAX_SPEED_KMH || verticalSpeedMps > WALKING_MAX_VERTICAL_SPEED_MPS;
  return isFasterThanWalking && speedKmh <= GLIDING_MAX_SPEED_KMH;
}

/**
 * Returns the pilot's state at the last of a tracker's fixes. A flight that any source has seen
 * continues until the fixes show a landing; on the ground, only flight evidence starts one.
 */
export function deriveState(fixes: Fix[], pilot?: PilotState): PositionReport['state'] {
  const lastFix = fixes[fixes.length - 1];
  const fixesInState = fixes.filter(({ t }) => !pilot || t >= pilot.stateChangedAt);
  if (pilot?.state === 'flying') {
    const hasEnded = getElapsedMs(pilot, lastFix) >= TRACK_TIMEOUT_MS || hasLanded(fixesInState);
    return hasEnded ? 'landed' : 'flying';
  }
  // Between sparse fixes, a pilot who soars near the launch is too slow for the takeoff rule.
  if (isHighAboveTerrain(lastFix) && findLastSparseStep(sliceSinceLastStop(fixesInState))) {
    return 'flying';
  }
  const flight = findLastFlight(fixesInState);
  return flight && !flight.isLanded ? 'flying' : 'landed';
}
