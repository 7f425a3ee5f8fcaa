import type { PositionReport } from '@flight-logger/contract';
import {
  createStep,
  filterTrack,
  FlightDetector,
  getGreatCircleDistanceM,
  HOUR_MS,
  LandingDetector,
  MAX_PLAUSIBLE_SPEED_KMH,
  MINUTE_MS,
  sliceTrack,
  type TimeRange,
  type TrackPoint,
} from '@flight-logger/core';

import type { StoredFix } from './tables';

/** A tracker that is silent for this long has been switched off, which ends its track. */
export const TRACK_TIMEOUT_MS = 2 * HOUR_MS;
// Over a longer step, the straight line says nothing about the current speed.
const MAX_SPEED_STEP_MS = 15 * MINUTE_MS;
// A satellite tracker may send only two fixes between the landing and the drive home.
const STOP_MIN_DURATION_MS = 4 * MINUTE_MS;
const STOP_MAX_DISTANCE_M = 100;
const STOP_MAX_ALTITUDE_CHANGE_M = 30;
// GPS altitude and terrain data together can be this wrong on a mountainside.
const MAX_GROUND_HEIGHT_M = 100;
const EVIDENCE_MIN_HEIGHT_M = 2 * MAX_GROUND_HEIGHT_M;
const EVIDENCE_MIN_FIX_COUNT = 2;

type Fix = Pick<StoredFix, 't' | 'lat' | 'lon' | 'altM' | 'heightAboveGroundM'>;

/** The pilot's newest live position, from any source. */
export interface PilotState {
  t: string;
  state: PositionReport['state'];
  stateChangedAt: string;
  hasReportedLanding: boolean;
}

function getElapsedMs(from: { t: string }, to: { t: string }): number {
  return Date.parse(to.t) - Date.parse(from.t);
}

/** A fix with no altitude takes the last known one. */
export function convertToTrackPoints(fixes: Fix[]): TrackPoint[] {
  let gpsAltM = fixes.find(({ altM }) => altM !== null)?.altM ?? 0;
  return fixes.map(({ t, lat, lon, altM }) => {
    gpsAltM = altM ?? gpsAltM;
    return { timeMs: Date.parse(t), lat, lon, gpsAltM };
  });
}

/** Returns the speed over the last step of fixes, or null if it is unknown. */
export function deriveSpeedKmh(fixes: Fix[]): number | null {
  if (fixes.length < 2) {
    return null;
  }
  const [from, to] = convertToTrackPoints(fixes.slice(-2));
  const { durationMs, speedKmh } = createStep(from, to);
  return durationMs <= MAX_SPEED_STEP_MS && speedKmh <= MAX_PLAUSIBLE_SPEED_KMH ? speedKmh : null;
}

function isStop(from: Fix, to: Fix): boolean {
  const altitudeChangeM = from.altM === null || to.altM === null ? 0 : to.altM - from.altM;
  return (
    getElapsedMs(from, to) >= STOP_MIN_DURATION_MS &&
    getGreatCircleDistanceM(from, to) <= STOP_MAX_DISTANCE_M &&
    Math.abs(altitudeChangeM) <= STOP_MAX_ALTITUDE_CHANGE_M
  );
}

function isAtGroundLevel({ heightAboveGroundM }: Fix): boolean {
  return heightAboveGroundM !== null && Math.abs(heightAboveGroundM) <= MAX_GROUND_HEIGHT_M;
}

function sliceSinceLastStop(fixes: Fix[]): Fix[] {
  for (let index = fixes.length - 1; index > 0; index--) {
    const [from, to] = [fixes[index - 1], fixes[index]];
    if (isStop(from, to) || getElapsedMs(from, to) >= TRACK_TIMEOUT_MS) {
      return fixes.slice(index);
    }
  }
  return fixes;
}

/** Sparse fixes show no circles, and average climbs and glides into gentle slopes. */
function hasHeightEvidence(fixes: Fix[], range: TimeRange): boolean {
  const highFixes = fixes.filter((fix) => (fix.heightAboveGroundM ?? 0) > EVIDENCE_MIN_HEIGHT_M);
  return sliceTrack(convertToTrackPoints(highFixes), range).length >= EVIDENCE_MIN_FIX_COUNT;
}

/** Returns the last takeoff-to-landing segment of fixes, if it has flight evidence. */
export function findLastFlight(fixes: Fix[]): (TimeRange & { hasLanded: boolean }) | undefined {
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
  const hasLanded = state.status === 'landed';
  const lastPoint = hasLanded ? state.landing : points[points.length - 1];
  const range = { startMs: state.takeoff.timeMs, endMs: lastPoint.timeMs };
  const hasEvidence = detector.hasFlightEvidence || hasHeightEvidence(movingFixes, range);
  return hasEvidence ? { ...range, hasLanded } : undefined;
}

function hasStopped(fixes: Fix[]): boolean {
  // A pilot who soars a ridge can pass the same point twice, but hardly three times.
  const isAirborne = (fixes.at(-1)?.heightAboveGroundM ?? 0) > MAX_GROUND_HEIGHT_M;
  const stopFixCount = isAirborne ? 3 : 2;
  const [first, ...others] = fixes.slice(-stopFixCount);
  return fixes.length >= stopFixCount && others.every((fix) => isStop(first, fix));
}

function hasTouchedDown(fixes: Fix[]): boolean {
  // Without its altitude, a climb in a thermal looks like a walk.
  const points = convertToTrackPoints(fixes.filter(({ altM }) => altM !== null));
  const detector = new LandingDetector();
  let touchdown: TrackPoint | undefined;
  for (let index = 1; index < points.length; index++) {
    touchdown = detector.addStep(createStep(points[index - 1], points[index]));
  }
  return touchdown !== undefined;
}

/**
 * Returns the pilot's state at the last of a tracker's fixes. A flight that any source has seen
 * continues until the fixes show a landing; on the ground, only flight evidence starts one.
 */
export function deriveState(fixes: Fix[], pilot?: PilotState): PositionReport['state'] {
  const fixesInState = fixes.filter(({ t }) => !pilot || t >= pilot.stateChangedAt);
  if (pilot?.state === 'flying') {
    const hasEnded =
      pilot.hasReportedLanding ||
      getElapsedMs(pilot, fixes[fixes.length - 1]) >= TRACK_TIMEOUT_MS ||
      hasStopped(fixesInState) ||
      hasTouchedDown(fixesInState);
    return hasEnded ? 'landed' : 'flying';
  }
  const flight = findLastFlight(fixesInState);
  return flight && !flight.hasLanded ? 'flying' : 'landed';
}
