import { routes, type Flight } from '@flight-logger/contract';
import { getTrackSeries, type TrackPoint, type TrackSeries } from '@flight-logger/core';
import { useQuery } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useAccount } from '../../RuntimeContext';
import { getTrackTimeRange, selectPeakIndices } from './chartData';

/** A track of at least two fixes, with the cursor that its charts and its map share. */
export interface ChartTrack extends TrackSeries {
  flightId: string;
  utcOffsetMinutes: number;
  points: TrackPoint[];
  timesMs: number[];
  /** A store, so that a drag renders only its subscribers and never redraws a chart. */
  cursor: StoreApi<{ fixIndex?: number }>;
}

export interface TerrainSample {
  timeMs: number;
  elevationM: number | null;
}

export function createChartTrack(
  { id, utcOffsetMinutes }: Pick<Flight, 'id' | 'utcOffsetMinutes'>,
  points: TrackPoint[],
): ChartTrack {
  const timesMs = points.map(({ timeMs }) => timeMs);
  const cursor = createStore(() => ({}));
  return { ...getTrackSeries(points), flightId: id, utcOffsetMinutes, points, timesMs, cursor };
}

/** Returns the ground under each fix that the altitude chart draws; undefined until loaded. */
export function useTerrain({
  flightId,
  points,
  timesMs,
  altitudesM,
}: ChartTrack): TerrainSample[] | undefined {
  const { api } = useAccount();

  async function fetchTerrain(): Promise<TerrainSample[]> {
    const fixes = selectPeakIndices(altitudesM).map((index) => points[index]);
    const positions = fixes.map(({ lat, lon }) => ({ lat, lon }));
    const { elevationsM } = await api.request(routes.getElevations, { body: { positions } });
    return fixes.map(({ timeMs }, index) => ({ timeMs, elevationM: elevationsM[index] }));
  }

  return useQuery({
    queryKey: ['trackTerrain', flightId, getTrackTimeRange(timesMs)],
    queryFn: fetchTerrain,
    staleTime: Infinity,
  }).data;
}
