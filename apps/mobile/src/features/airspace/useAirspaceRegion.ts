import { DATA_EDGE_RANGE_M, getSiteCells, reachesDataEdge, type LatLon } from '@flight-logger/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import type { MapBounds } from '../../services/mapView';
import { getBounds } from '../maps/geometry';
import type { AirspaceRegion } from './airspaceRegion';

// About 450 by 650 km in the Alps.
const MAX_CELL_COUNT = 36;

export interface LoadedRegion {
  region: AirspaceRegion;
  /**
   * tooLarge: nothing was loaded. missing: the server was not reached for some cell.
   * partial and none: the sources have no airspace in some or in all of the cells.
   * edge: a path reaches the edge of the data, as it does across a border.
   */
  coverage: 'tooLarge' | 'loading' | 'missing' | 'none' | 'partial' | 'edge' | 'full';
}

/** Returns bounds that select the same cells, and that change only when those do. */
export function snapToCells({ west, south, east, north }: MapBounds): MapBounds {
  const { floor } = Math;
  return { west: floor(west), south: floor(south), east: floor(east), north: floor(north) };
}

/** Returns the stored airspace of bounds at once, and downloads what is missing or stale. */
export function useAirspaceRegion(bounds: MapBounds): LoadedRegion {
  const { airspace: library } = useRuntime();
  const { createRegion } = useStore(library.store);
  const { west, south, east, north } = snapToCells(bounds);
  const isTooLarge = (east - west + 1) * (north - south + 1) > MAX_CELL_COUNT;
  const cells = useMemo(
    () => (isTooLarge ? [] : getSiteCells({ west, south, east, north })),
    [isTooLarge, west, south, east, north],
  );
  const region = useMemo(() => createRegion(cells), [createRegion, cells]);
  const download = useQuery({
    queryKey: ['airspaceCells', cells],
    queryFn: ({ signal }) => library.cells.downloadCells(cells, signal).then(() => null),
    // Offline, fresh cells succeed and the others fail at once.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });

  function getCoverage(): LoadedRegion['coverage'] {
    if (isTooLarge) {
      return 'tooLarge';
    }
    if (cells.some((cell) => library.cells.getDatasets(cell) === undefined)) {
      return download.isFetching ? 'loading' : 'missing';
    }
    if (region.emptyCells.length === 0) {
      return 'full';
    }
    return region.emptyCells.length === cells.length ? 'none' : 'partial';
  }

  return { region, coverage: getCoverage() };
}

/** Returns the airspace around a route, a track or an outline. Memoize path. */
export function usePathRegion(path: readonly LatLon[]): LoadedRegion {
  const { region, coverage } = useAirspaceRegion(getBounds(path, DATA_EDGE_RANGE_M));
  const hasData = coverage === 'partial' || coverage === 'full';
  const isAtEdge = useMemo(
    () => hasData && reachesDataEdge(region.index, path),
    [hasData, region, path],
  );
  if (!hasData) {
    return { region, coverage };
  }
  return { region, coverage: isAtEdge ? 'edge' : 'full' };
}
