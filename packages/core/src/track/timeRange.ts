import type { TimeRange, TrackPoint } from './trackPoint';

/** Returns the points within timeRange, including both ends. */
export function sliceTrack(points: TrackPoint[], { startMs, endMs }: TimeRange): TrackPoint[] {
  return points.filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
}

export function getTrackDurationMs(points: TrackPoint[]): number {
  return points.length > 0 ? points[points.length - 1].timeMs - points[0].timeMs : 0;
}
