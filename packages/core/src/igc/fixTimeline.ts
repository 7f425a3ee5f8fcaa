import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import type { TrackPoint } from '../track';
import type { FixRecord } from './fixRecord';
import { MIN_FIX_COUNT } from './limits';

const MIN_ROLLOVER_STEP_MS = 12 * HOUR_MS;
// Working recorders repeat a time or step back by a few seconds.
const MAX_CLOCK_JITTER_MS = MINUTE_MS;

/** Returns the instant of a time of day that was logged soon after referenceMs. */
function resolveTimeMs(timeOfDayMs: number, referenceMs: number): number {
  const stepMs = timeOfDayMs - (referenceMs % DAY_MS);
  if (stepMs < -MIN_ROLLOVER_STEP_MS) {
    return referenceMs + stepMs + DAY_MS;
  }
  const isJitterAcrossMidnight = stepMs > DAY_MS - MAX_CLOCK_JITTER_MS;
  return referenceMs + stepMs - (isJitterAcrossMidnight ? DAY_MS : 0);
}

/** Turns fixes, which carry only a time of day, into points in strictly increasing time. */
export class FixTimeline {
  readonly points: TrackPoint[] = [];

  /**
   * Adds a fix that follows the date header for dateMs. Returns the number of fixes, this one or
   * earlier ones, that were discarded because their time is wrong.
   */
  addFix({ timeOfDayMs, lat, lon, gpsAltM, baroAltM }: FixRecord, dateMs: number): number {
    const { points } = this;
    const point = { timeMs: dateMs + timeOfDayMs, lat, lon, gpsAltM, baroAltM };
    if (points.length === 0) {
      points.push(point);
      return 0;
    }

    // No later fix has confirmed the last one yet, and a corrupt time must not change the day.
    const lastPoint = points[points.length - 1];
    const confirmedPoint = points[points.length - 2] ?? lastPoint;
    point.timeMs = Math.max(point.timeMs, resolveTimeMs(timeOfDayMs, confirmedPoint.timeMs));
    if (point.timeMs < lastPoint.timeMs - MAX_CLOCK_JITTER_MS) {
      return this.resolveTimeConflict(point);
    }
    if (point.timeMs > lastPoint.timeMs) {
      points.push(point);
    }
    return 0;
  }

  /** Discards the points that are ahead of point if they are few, and otherwise point itself. */
  private resolveTimeConflict(point: TrackPoint): number {
    const recentPoints = this.points.slice(-MIN_FIX_COUNT);
    const conflictCount = recentPoints.filter(({ timeMs }) => timeMs >= point.timeMs).length;
    if (conflictCount === MIN_FIX_COUNT) {
      return 1;
    }
    this.points.splice(-conflictCount, conflictCount, point);
    return conflictCount;
  }
}
