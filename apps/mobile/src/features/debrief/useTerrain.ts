import { routes } from '@flight-logger/contract';
import { getTerrainTile, type TrackPoint } from '@flight-logger/core';
import { useQuery } from '@tanstack/react-query';

import type { Account } from '../../account';
import { useAccount, useRuntime } from '../../RuntimeContext';
import type { TerrainStore } from '../terrain/terrainStore';
import { getTrackTimeRange, selectPeakIndices } from './chartData';
import type { ChartTrack } from './chartTrack';

export interface TerrainSample {
  timeMs: number;
  elevationM: number | null;
}

function getDrawnFixes({ points, altitudesM }: ChartTrack): TrackPoint[] {
  return selectPeakIndices(altitudesM).map((index) => points[index]);
}

async function fetchTerrain({ api }: Account, fixes: TrackPoint[]): Promise<TerrainSample[]> {
  const positions = fixes.map(({ lat, lon }) => ({ lat, lon }));
  const { elevationsM } = await api.request(routes.getElevations, { body: { positions } });
  return fixes.map(({ timeMs }, index) => ({ timeMs, elevationM: elevationsM[index] }));
}

async function readTerrain(store: TerrainStore, fixes: TrackPoint[]): Promise<TerrainSample[]> {
  await store.loadTiles(fixes.map(getTerrainTile));
  return fixes.map((fix) => ({ timeMs: fix.timeMs, elevationM: store.getElevationM(fix) ?? null }));
}

/**
 * Returns the ground under each fix that the altitude chart draws: the server's, and until that
 * arrives, the coarser terrain that is stored on the phone.
 */
export function useTerrain(track: ChartTrack): TerrainSample[] | undefined {
  const account = useAccount();
  const { terrain } = useRuntime();
  const trackKey = [track.flightId, getTrackTimeRange(track.timesMs)];
  const serverQuery = useQuery({
    queryKey: ['trackTerrain', 'server', trackKey],
    queryFn: () => fetchTerrain(account, getDrawnFixes(track)),
    staleTime: Infinity,
  });
  const storedQuery = useQuery({
    queryKey: ['trackTerrain', 'stored', trackKey],
    queryFn: () => readTerrain(terrain, getDrawnFixes(track)),
    enabled: serverQuery.data === undefined,
    networkMode: 'always',
  });
  const hasStoredTerrain = storedQuery.data?.some(({ elevationM }) => elevationM !== null);
  return serverQuery.data ?? (hasStoredTerrain ? storedQuery.data : undefined);
}
