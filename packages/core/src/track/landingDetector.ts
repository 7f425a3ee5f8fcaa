import { MINUTE_MS } from '../time';
import { getBaroChangeM } from './pressureAltitude';
import type { TrackPoint } from './trackPoint';
import type { TrackStep } from './trackStep';

interface LandingRule {
  maxSpeedKmh: number;
  durationMs: number;
}

const STANDING_RULE: LandingRule = { maxSpeedKmh: 3, durationMs: MINUTE_MS };
// A pilot who carries the wing off the field never stands still.
const WALKING_RULE: LandingRule = { maxSpeedKmh: 12, durationMs: 5 * MINUTE_MS };
// A pilot may switch the recorder off before either rule is met.
const END_OF_TRACK_RULE: LandingRule = { ...WALKING_RULE, durationMs: MINUTE_MS };
// Tells standing on the ground from hovering in a headwind, where only the altitude varies.
const MAX_ALTITUDE_RANGE_M = 10;
// A gap in the fixes is one long step, which must not fill a window by itself.
const MIN_WINDOW_STEP_COUNT = 2;

/** Counts the final steps whose altitudes all lie within MAX_ALTITUDE_RANGE_M. */
function countLevelSteps(steps: TrackStep[], altitudeKey: 'gpsAltM' | 'baroAltM'): number {
  const lastAltM = steps[steps.length - 1].to[altitudeKey];
  if (lastAltM === undefined) {
    return 0;
  }
  let minAltM = lastAltM;
  let maxAltM = lastAltM;
  for (let stepCount = 0; stepCount < steps.length; stepCount++) {
    const altM = steps[steps.length - 1 - stepCount].from[altitudeKey];
    if (altM === undefined || Math.max(maxAltM - altM, altM - minAltM) > MAX_ALTITUDE_RANGE_M) {
      return stepCount;
    }
    minAltM = Math.min(minAltM, altM);
    maxAltM = Math.max(maxAltM, altM);
  }
  return steps.length;
}

/** Returns the index from which the final steps cover durationMs, or undefined if they do not. */
function findWindowStartIndex(steps: TrackStep[], durationMs: number): number | undefined {
  const maxStepShareMs = durationMs / MIN_WINDOW_STEP_COUNT;
  let coveredMs = 0;
  for (let index = steps.length - 1; index >= 0; index--) {
    coveredMs += Math.min(steps[index].durationMs, maxStepShareMs);
    if (coveredMs >= durationMs) {
      return index;
    }
  }
  return undefined;
}

/** Tests the first and the median speed, so that GPS noise does not restart the window. */
function isSlowWindow(steps: TrackStep[], maxSpeedKmh: number): boolean {
  const slowStepCount = steps.filter((step) => step.speedKmh < maxSpeedKmh).length;
  return steps[0].speedKmh < maxSpeedKmh && slowStepCount > steps.length / 2;
}

function findTouchdown(levelSteps: TrackStep[], rule: LandingRule): TrackPoint | undefined {
  let startIndex = findWindowStartIndex(levelSteps, rule.durationMs);
  if (startIndex === undefined || !isSlowWindow(levelSteps.slice(startIndex), rule.maxSpeedKmh)) {
    return undefined;
  }
  // The pilot may have walked from the touchdown to the start of the window.
  while (startIndex > 0 && levelSteps[startIndex - 1].speedKmh < WALKING_RULE.maxSpeedKmh) {
    startIndex--;
  }
  return levelSteps[startIndex].from;
}

/** Watches a flight for a window of low speed and steady altitude. */
export class LandingDetector {
  private readonly steps: TrackStep[] = [];
  private hasPressureChanged = false;

  /** Returns the touchdown point once the latest steps meet a landing rule. */
  addStep(step: TrackStep): TrackPoint | undefined {
    const { steps } = this;
    steps.push(step);
    const historyStartMs = step.to.timeMs - WALKING_RULE.durationMs;
    while (steps.length > MIN_WINDOW_STEP_COUNT && steps[0].to.timeMs <= historyStartMs) {
      steps.shift();
    }
    this.hasPressureChanged ||=
      Math.abs(getBaroChangeM(steps[0].from, step.to) ?? 0) > MAX_ALTITUDE_RANGE_M;
    if (step.speedKmh >= WALKING_RULE.maxSpeedKmh) {
      return undefined;
    }

    const levelSteps = this.getLevelSteps();
    return findTouchdown(levelSteps, STANDING_RULE) ?? findTouchdown(levelSteps, WALKING_RULE);
  }

  /** Returns the touchdown point if the track, which has no more steps, ends with a walk. */
  findFinalTouchdown(): TrackPoint | undefined {
    return this.steps.length > 0
      ? findTouchdown(this.getLevelSteps(), END_OF_TRACK_RULE)
      : undefined;
  }

  /**
   * GPS altitude can keep sinking for a minute after touchdown, so steady pressure counts too,
   * once the sensor has shown that it is not stuck.
   */
  private getLevelSteps(): TrackStep[] {
    const { steps } = this;
    const baroStepCount = this.hasPressureChanged ? countLevelSteps(steps, 'baroAltM') : 0;
    return steps.slice(steps.length - Math.max(baroStepCount, countLevelSteps(steps, 'gpsAltM')));
  }
}
