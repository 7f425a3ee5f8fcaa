import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import type { TrackPoint } from '../track';
import { MIN_FIX_COUNT } from './limits';

const MIN_ROLLOVER_STEP_MS = 12 * HOUR_MS;
// Working recorders repeat a time or step back by a few seconds.
const MAX_CLOCK_JITTER_MS = MINUTE_MS;

/** Returns the instant that has the time of day of timeMs and was logged soon after referenceMs. */
function resolveDay(timeMs: number, referenceMs: number): number {
  const stepMs = (timeMs % DAY_MS) - (referenceMs % DAY_MS);
  if (stepMs < -MIN_ROLLOVER_STEP_MS) {
    return referenceMs + stepMs + DAY_MS;
  }
  const isJitterAcrossMidnight = stepMs > DAY_MS - MAX_CLOCK_JITTER_MS;
  return referenceMs + stepMs - (isJitterAcrossMidnight ? DAY_MS : 0);
}

/** Collects points in strictly increasing time, moving those after UTC midnight to their day. */
export class FixTimeline {
  readonly points: TrackPoint[] = [];
  private lastTimeMs = -Infinity;

  /**
   * Takes ownership of a point dated by the latest date header. Returns the number of points,
   * this one or earlier ones, that were discarded because their time is wrong.
   */
  addPoint(point: TrackPoint): number {
    const { points, lastTimeMs } = this;
    let { timeMs } = point;
    if (timeMs < lastTimeMs) {
      // No later fix has confirmed the last one yet, and a corrupt time must not change the day.
      const confirmedTimeMs = points[points.length - 2]?.timeMs ?? lastTimeMs;
      timeMs = Math.max(timeMs, resolveDay(timeMs, confirmedTimeMs));
      point.timeMs = timeMs;
    }
    if (timeMs > lastTimeMs) {
      points.push(point);
      this.lastTimeMs = timeMs;
      return 0;
    }
    return lastTimeMs - timeMs > MAX_CLOCK_JITTER_MS ? this.resolveTimeConflict(point) : 0;
  }

  /** Discards the points that are ahead of point if they are few, and otherwise point itself. */
  private resolveTimeConflict(point: TrackPoint): number {
    const recentPoints = this.points.slice(-MIN_FIX_COUNT);
    const conflictCount = recentPoints.filter(({ timeMs }) => timeMs >= point.timeMs).length;
    if (conflictCount === MIN_FIX_COUNT) {
      return 1;
    }
    this.points.splice(-conflictCount, conflictCount, point);
    this.lastTimeMs = point.timeMs;
    return conflictCount;
  }
}
