import { getAngleDifferenceDeg, getGreatCircleDistanceM, type LatLon } from '../geo';
import { SECOND_MS } from '../time';
import type { TrackPoint } from '../track';
import { getBaroChangeM } from '../track/pressureAltitude';

/** A straight path from the latest fix. */
export interface PredictedPath {
  end: LatLon;
  durationMs: number;
}

export interface PredictedMotion {
  fix: TrackPoint;
  paths: PredictedPath[];
  /** The fastest recent climb and sink. Both are at least MIN_VERTICAL_SPEED_MPS. */
  climbMps: number;
  sinkMps: number;
}

// The current course, which sweeps every direction while circling.
const COURSE_WINDOW_MS = 2 * SECOND_MS;
const COURSE_HORIZON_MS = 45 * SECOND_MS;
// The mean over about one circle, which is the drift while circling.
const DRIFT_WINDOW_MS = 25 * SECOND_MS;
const DRIFT_HORIZON_MS = 60 * SECOND_MS;
// Short enough to follow the entry into a thermal, and long enough to average altitude noise.
const CLIMB_WINDOW_MS = 6 * SECOND_MS;
// Lift can start or end at any time, so a weak climb and a normal sink are always assumed possible.
const MIN_VERTICAL_SPEED_MPS = 1;
// Anything faster is a jump of the GPS solution, which must not be extrapolated.
const MAX_GROUND_SPEED_MPS = 85;
const MAX_VERTICAL_SPEED_MPS = 30;

function isContinuous(from: TrackPoint, to: TrackPoint): boolean {
  const elapsedS = (to.timeMs - from.timeMs) / SECOND_MS;
  return (
    getGreatCircleDistanceM(from, to) <= MAX_GROUND_SPEED_MPS * elapsedS &&
    Math.abs(getVerticalSpeedMps(from, to)) <= MAX_VERTICAL_SPEED_MPS
  );
}

function getVerticalSpeedMps(from: TrackPoint, to: TrackPoint): number {
  const gainM = getBaroChangeM(from, to) ?? to.gpsAltM - from.gpsAltM;
  return to.timeMs > from.timeMs ? (gainM * SECOND_MS) / (to.timeMs - from.timeMs) : 0;
}

function extrapolatePath(from: TrackPoint, to: TrackPoint, durationMs: number): PredictedPath {
  const factor = to.timeMs > from.timeMs ? durationMs / (to.timeMs - from.timeMs) : 0;
  const end = {
    lat: to.lat + (to.lat - from.lat) * factor,
    lon: to.lon + getAngleDifferenceDeg(from.lon, to.lon) * factor,
  };
  return { end, durationMs };
}

/** Extrapolates the flight from the fixes of the last DRIFT_WINDOW_MS. */
export class MotionPredictor {
  private fixes: TrackPoint[] = [];

  addFix(fix: TrackPoint): PredictedMotion {
    const previousFix = this.fixes.at(-1);
    if (previousFix && !isContinuous(previousFix, fix)) {
      this.fixes = [];
    }
    this.fixes.push(fix);
    const driftStart = this.getFixAt(fix.timeMs - DRIFT_WINDOW_MS);
    this.fixes.splice(0, this.fixes.indexOf(driftStart));

    const meanClimbMps = getVerticalSpeedMps(driftStart, fix);
    const recentClimbMps = getVerticalSpeedMps(this.getFixAt(fix.timeMs - CLIMB_WINDOW_MS), fix);
    return {
      fix,
      paths: [
        extrapolatePath(this.getFixAt(fix.timeMs - COURSE_WINDOW_MS), fix, COURSE_HORIZON_MS),
        extrapolatePath(driftStart, fix, DRIFT_HORIZON_MS),
      ],
      climbMps: Math.max(MIN_VERTICAL_SPEED_MPS, meanClimbMps, recentClimbMps),
      sinkMps: Math.max(MIN_VERTICAL_SPEED_MPS, -meanClimbMps, -recentClimbMps),
    };
  }

  /** Returns the latest fix at or before timeMs, or else the oldest. */
  private getFixAt(timeMs: number): TrackPoint {
    let fixIndex = this.fixes.length - 1;
    while (fixIndex > 0 && this.fixes[fixIndex].timeMs > timeMs) {
      fixIndex--;
    }
    return this.fixes[fixIndex];
  }
}
