import { MINUTE_MS } from '../time';
import { getTrackDurationMs } from './timeRange';
import type { TrackPoint } from './trackPoint';

// The GPS altitude of some phones lags by a minute, so shorter windows would blame the barometer.
const MAX_WINDOW_MS = 5 * MINUTE_MS;
const MIN_WINDOW_COUNT = 4;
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
  const windowMs = Math.min(MAX_WINDOW_MS, getTrackDurationMs(points) / MIN_WINDOW_COUNT);
  let gpsTravelM = 0;
  let disagreementM = 0;
  let windowStart = points[0];
  for (const point of points) {
    if (point.timeMs - windowStart.timeMs < windowMs) {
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
