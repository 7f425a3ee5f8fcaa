import type { Flight } from '@flight-logger/contract';
import { getTrackSeries, type TrackPoint, type TrackSeries } from '@flight-logger/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A track of at least two fixes, with the cursor that its charts and its map share. */
export interface ChartTrack extends TrackSeries {
  flightId: string;
  utcOffsetMinutes: number;
  points: TrackPoint[];
  timesMs: number[];
  /** A store, so that a drag renders only its subscribers and never redraws a chart. */
  cursor: StoreApi<{ fixIndex?: number }>;
}

export function createChartTrack(
  { id, utcOffsetMinutes }: Pick<Flight, 'id' | 'utcOffsetMinutes'>,
  points: TrackPoint[],
): ChartTrack {
  const timesMs = points.map(({ timeMs }) => timeMs);
  const cursor = createStore(() => ({}));
  return { ...getTrackSeries(points), flightId: id, utcOffsetMinutes, points, timesMs, cursor };
}
