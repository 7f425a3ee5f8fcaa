import { SECOND_MS } from '../time';
import type { TrackPoint } from './trackPoint';

// Long enough for real climb and sink to outweigh GPS noise and lag.
const COMPARISON_WINDOW_MS = 60 * SECOND_MS;
// A stuck sensor scores 1, and one that logs feet scores 2.3.
const MAX_RELATIVE_DISAGREEMENT = 0.5;

/** Returns the change in pressure altitude, or undefined if either fix lacks one. */
export function getBaroChangeM(from: TrackPoint, to: TrackPoint): number | undefined {
  if (from.baroAltM === undefined || to.baroAltM === undefined) {
    return undefined;
  }
  return to.baroAltM - from.baroAltM;
}

/** Returns whether pressure altitude rises and falls with GPS altitude. */
export function isPressureAltitudeReliable(points: TrackPoint[]): boolean {
  let gpsTravelM = 0;
  let disagreementM = 0;
  let windowStart = points[0];
  for (const point of points) {
    if (point.timeMs - windowStart.timeMs < COMPARISON_WINDOW_MS) {
      continue;
    }
    const baroChangeM = getBaroChangeM(windowStart, point);
    if (baroChangeM !== undefined) {
      const gpsChangeM = point.gpsAltM - windowStart.gpsAltM;
      gpsTravelM += Math.abs(gpsChangeM);
      disagreementM += Math.abs(baroChangeM - gpsChangeM);
    }
    windowStart = point;
  }
  return disagreementM < MAX_RELATIVE_DISAGREEMENT * gpsTravelM;
}
