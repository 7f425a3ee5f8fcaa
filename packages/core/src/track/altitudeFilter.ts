import { SECOND_MS } from '../time';
import { getBaroChangeM } from './pressureAltitude';
import type { TrackPoint } from './trackPoint';
import { isAltitudeJump } from './trackStep';

// An altitude that lasts longer than this is a correction by the receiver, not a spike.
const MAX_SPIKE_DURATION_MS = 20 * SECOND_MS;
// Recorders write 0 for a missing altitude, so 0 is true only for a track near sea level.
const NEAR_SEA_LEVEL_M = 50;

/** Replaces spikes and dropouts in GPS altitude, at constant cost per fix. */
export class AltitudeFilter {
  private lastValidPoint?: TrackPoint;

  correctPoint(point: TrackPoint): TrackPoint {
    if (this.isDropout(point) || this.isSpike(point)) {
      return { ...point, gpsAltM: this.estimateAltitudeM(point) };
    }
    this.lastValidPoint = point;
    return point;
  }

  private isDropout(point: TrackPoint): boolean {
    return (
      point.gpsAltM === 0 &&
      (!this.lastValidPoint || Math.abs(this.estimateAltitudeM(point)) > NEAR_SEA_LEVEL_M)
    );
  }

  private isSpike(point: TrackPoint): boolean {
    const { lastValidPoint } = this;
    return (
      lastValidPoint !== undefined &&
      point.timeMs - lastValidPoint.timeMs <= MAX_SPIKE_DURATION_MS &&
      isAltitudeJump(lastValidPoint, point)
    );
  }

  /** Continues from the last valid altitude by the change in pressure altitude, if there is one. */
  private estimateAltitudeM(point: TrackPoint): number {
    const { lastValidPoint } = this;
    if (!lastValidPoint) {
      return point.baroAltM ?? 0;
    }
    return lastValidPoint.gpsAltM + (getBaroChangeM(lastValidPoint, point) ?? 0);
  }
}
