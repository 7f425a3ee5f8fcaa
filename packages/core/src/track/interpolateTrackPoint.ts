import { getBearingDeg, getDestination, getGreatCircleDistanceM } from '../geo';
import { interpolateNumber } from '../math';
import type { TrackPoint } from './trackPoint';

/** Returns the point at timeMs on the great circle between two fixes. */
export function interpolateTrackPoint(
  from: TrackPoint,
  to: TrackPoint,
  timeMs: number,
): TrackPoint {
  const fraction = (timeMs - from.timeMs) / (to.timeMs - from.timeMs);
  return {
    ...getDestination(from, getGreatCircleDistanceM(from, to) * fraction, getBearingDeg(from, to)),
    timeMs,
    gpsAltM: interpolateNumber(from.gpsAltM, to.gpsAltM, fraction),
    baroAltM:
      from.baroAltM === undefined || to.baroAltM === undefined
        ? undefined
        : interpolateNumber(from.baroAltM, to.baroAltM, fraction),
  };
}
