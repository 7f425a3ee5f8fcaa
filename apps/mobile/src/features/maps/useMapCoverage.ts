import { routes, type MapCoverage } from '@flight-logger/contract';
import type { TerrainTile } from '@flight-logger/core';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useRuntime } from '../../RuntimeContext';

/** Returns what detail the server has for a tile; undefined without a tile and until loaded. */
export function useMapCoverage(tile: TerrainTile | undefined): MapCoverage | undefined {
  const { publicApi } = useRuntime();
  return useQuery({
    queryKey: ['mapCoverage', tile],
    queryFn: tile ? () => publicApi.request(routes.getMapCoverage, { params: tile }) : skipToken,
    staleTime: Infinity,
  }).data;
}
