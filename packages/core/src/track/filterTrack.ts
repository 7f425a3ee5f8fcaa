import { AltitudeFilter } from './altitudeFilter';
import type { TrackPoint } from './trackPoint';
import { isAltitudeJump, isPositionJump } from './trackStep';

// A receiver's first fix is its least reliable, so the track starts once several fixes agree.
const MIN_ANCHOR_FIX_COUNT = 3;
// This many fixes that agree with each other outweigh any track that they jumped from.
const MAX_ANCHOR_FIX_COUNT = 30;

/** Removes position jumps and altitude spikes from a stream, at constant cost per fix. */
export class TrackFilter {
  private readonly altitudeFilter = new AltitudeFilter();
  private lastAcceptedPoint?: TrackPoint;
  private acceptedCount = 0;
  private lastTimeMs = -Infinity;
  private candidates: TrackPoint[] = [];

  /** Returns the points that this fix releases: itself, none, or a run that it confirms. */
  addPoint(point: TrackPoint): TrackPoint[] {
    if (point.timeMs <= this.lastTimeMs) {
      return [];
    }
    this.lastTimeMs = point.timeMs;
    if (this.lastAcceptedPoint && !isPositionJump(this.lastAcceptedPoint, point)) {
      return [this.acceptPoint(point)];
    }

    this.addCandidate(point);
    const trackWeight = Math.min(this.acceptedCount, MAX_ANCHOR_FIX_COUNT);
    if (this.candidates.length < Math.max(trackWeight, MIN_ANCHOR_FIX_COUNT)) {
      return [];
    }
    return this.candidates.map((candidate) => this.acceptPoint(candidate));
  }

  private addCandidate(point: TrackPoint): void {
    const previous = this.candidates.at(-1);
    if (previous && (isPositionJump(previous, point) || isAltitudeJump(previous, point))) {
      this.candidates = [];
    }
    this.candidates.push(point);
  }

  private acceptPoint(point: TrackPoint): TrackPoint {
    this.lastAcceptedPoint = point;
    this.acceptedCount++;
    this.candidates = [];
    return this.altitudeFilter.correctPoint(point);
  }
}

/** Returns the plausible points in strictly increasing time; none if no fixes agree. */
export function filterTrack(points: TrackPoint[]): TrackPoint[] {
  const filter = new TrackFilter();
  return points.flatMap((point) => filter.addPoint(point));
}
