import type { TimeRange, TrackPoint } from './trackPoint';

/** Returns the points within timeRange, including both ends. */
export function sliceTrack(points: TrackPoint[], { startMs, endMs }: TimeRange): TrackPoint[] {
  return points.filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
}
