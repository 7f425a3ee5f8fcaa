import { createStep, LandingDetector, MINUTE_MS, type TrackPoint } from '@flight-logger/core';

import {
  convertToTrackPoints,
  findLastSparseStep,
  getElapsedMs,
  isAtGroundLevel,
  isSamePosition,
  MAX_GROUND_HEIGHT_M,
  STOP_MIN_DURATION_MS,
  type Fix,
} from './fixes';

// A pilot who soars along a slope is seldom this low for this long.
const GROUND_TRAVEL_WINDOW = { minDurationMs: 15 * MINUTE_MS, minFixCount: 3 };
const GROUND_TRAVEL_MAX_HEIGHT_M = 50;
// Without its altitudes, a climb in a windless thermal is a stop of several minutes.
const STOP_MIN_DURATION_WITHOUT_ALTITUDE_MS = 9 * MINUTE_MS;

/** Returns the fewest final fixes that meet both minimums. */
function findLastWindow(
  fixes: Fix[],
  { minDurationMs, minFixCount }: { minDurationMs: number; minFixCount: number },
): Fix[] | undefined {
  for (let index = fixes.length - minFixCount; index >= 0; index--) {
    if (getElapsedMs(fixes[index], fixes[fixes.length - 1]) >= minDurationMs) {
      return fixes.slice(index);
    }
  }
  return undefined;
}

function hasAltitude(fixes: Fix[]): boolean {
  return fixes.at(-1)?.altM !== null;
}

function hasStopped(fixes: Fix[]): boolean {
  // A pilot who soars a ridge can pass the same point twice, but hardly three times.
  const isAirborne = (fixes.at(-1)?.heightAboveGroundM ?? 0) > MAX_GROUND_HEIGHT_M;
  const stopFixes = findLastWindow(fixes, {
    minDurationMs: hasAltitude(fixes)
      ? STOP_MIN_DURATION_MS
      : STOP_MIN_DURATION_WITHOUT_ALTITUDE_MS,
    minFixCount: isAirborne ? 3 : 2,
  });
  return stopFixes !== undefined && stopFixes.every((fix) => isSamePosition(stopFixes[0], fix));
}

function isOnTerrain({ heightAboveGroundM }: Fix): boolean {
  return heightAboveGroundM !== null && Math.abs(heightAboveGroundM) <= GROUND_TRAVEL_MAX_HEIGHT_M;
}

/** A pilot who walks or is driven off soon after landing sends no two fixes from one position. */
function hasFollowedTerrain(fixes: Fix[]): boolean {
  return findLastWindow(fixes, GROUND_TRAVEL_WINDOW)?.every(isOnTerrain) ?? false;
}

function hasTouchedDown(fixes: Fix[]): boolean {
  const points = convertToTrackPoints(fixes.filter(({ altM }) => altM !== null));
  const detector = new LandingDetector();
  let touchdown: TrackPoint | undefined;
  for (let index = 1; index < points.length; index++) {
    touchdown = detector.addStep(createStep(points[index - 1], points[index]));
  }
  return touchdown !== undefined;
}

/** Whether the fixes of a flight end with a landing. */
export function hasLanded(fixes: Fix[]): boolean {
  // LandingDetector takes sparse fixes of soaring, or a thermal without altitudes, for a walk.
  const isDetailed = hasAltitude(fixes) && !findLastSparseStep(fixes);
  return isDetailed ? hasTouchedDown(fixes) : hasStopped(fixes) || hasFollowedTerrain(fixes);
}

/** fixes end with a landing, which shows only one or more fixes after it happened. */
export function findLastAirborneFix(fixes: Fix[]): Fix | undefined {
  const landedFix = fixes[fixes.length - 1];
  return fixes.findLast((fix) => !isAtGroundLevel(fix) && !isSamePosition(fix, landedFix));
}
