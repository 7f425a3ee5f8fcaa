import { MINUTE_MS, SECOND_MS } from '../time';
import { getBaroChangeM } from './pressureAltitude';
import type { TrackPoint } from './trackPoint';
import { isAltitudeJump, MAX_PLAUSIBLE_SPEED_KMH, type TrackStep } from './trackStep';

export const TAKEOFF_MIN_SPEED_KMH = 10;
const TAKEOFF_MIN_DURATION_MS = 10 * SECOND_MS;
const TAKEOFF_MIN_ALTITUDE_CHANGE_M = 30;
// Nobody walks 30 m uphill within this time.
const ALTITUDE_WINDOW_MS = MINUTE_MS;
// Satellite trackers report every 10 min. A longer step is a recorder that was switched off.
const MAX_FIX_INTERVAL_MS = 15 * MINUTE_MS;

function isContinuous({ from, to, durationMs, speedKmh }: TrackStep): boolean {
  return (
    durationMs <= MAX_FIX_INTERVAL_MS &&
    speedKmh <= MAX_PLAUSIBLE_SPEED_KMH &&
    !isAltitudeJump(from, to)
  );
}

/** GPS altitude drifts by tens of metres on the ground, so pressure must confirm it if it can. */
function isTakeoffAltitudeChange(from: TrackPoint, to: TrackPoint): boolean {
  const gpsChangeM = to.gpsAltM - from.gpsAltM;
  return (
    Math.abs(gpsChangeM) > TAKEOFF_MIN_ALTITUDE_CHANGE_M &&
    Math.abs(getBaroChangeM(from, to) ?? gpsChangeM) > TAKEOFF_MIN_ALTITUDE_CHANGE_M
  );
}

/** Watches a pilot on the ground for sustained speed or a quick change in altitude. */
export class TakeoffDetector {
  private runStart?: TrackPoint;
  private recentPoints: TrackPoint[] = [];

  /** Returns the takeoff point, the start of the qualifying window, once there is one. */
  addStep(step: TrackStep): TrackPoint | undefined {
    if (!isContinuous(step)) {
      this.runStart = undefined;
      this.recentPoints = [];
      return undefined;
    }
    return this.detectBySpeed(step) ?? this.detectByAltitude(step);
  }

  private detectBySpeed({ from, to, speedKmh }: TrackStep): TrackPoint | undefined {
    if (speedKmh <= TAKEOFF_MIN_SPEED_KMH) {
      this.runStart = undefined;
      return undefined;
    }
    // One step is never enough, however long: it may end at a bad fix.
    if (!this.runStart) {
      this.runStart = from;
      return undefined;
    }
    return to.timeMs - this.runStart.timeMs >= TAKEOFF_MIN_DURATION_MS ? this.runStart : undefined;
  }

  private detectByAltitude({ from, to }: TrackStep): TrackPoint | undefined {
    const { recentPoints } = this;
    recentPoints.push(from);
    while (recentPoints.length > 0 && to.timeMs - recentPoints[0].timeMs > ALTITUDE_WINDOW_MS) {
      recentPoints.shift();
    }
    for (let index = recentPoints.length - 1; index >= 0; index--) {
      if (isTakeoffAltitudeChange(recentPoints[index], to)) {
        return recentPoints[index];
      }
    }
    return undefined;
  }
}
