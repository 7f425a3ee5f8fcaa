import type { LatLon } from '@flight-logger/core';
import { useStore } from 'zustand';

import { useAccount, useRuntime } from '../../RuntimeContext';
import type { MapBounds } from '../../services/mapView';
import { getBounds, unwrapLon } from '../maps/geometry';
import type { OfflineArea } from './areaData';
import { formatMegabytes } from './areaSize';
import { NO_PROGRESS, type AreaProgress } from './offlineAreas';

// A place on the very edge of an area does not count as downloaded.
const MIN_COVERED_MARGIN_M = 5000;

function containsBounds(outer: MapBounds, inner: MapBounds): boolean {
  const west = unwrapLon(inner.west, outer.west);
  const east = unwrapLon(inner.east, outer.west);
  return (
    outer.west <= west &&
    east <= outer.east &&
    outer.south <= inner.south &&
    inner.north <= outer.north
  );
}

export function useOwnAreas(): OfflineArea[] {
  const { pilotId } = useAccount();
  const { areas } = useStore(useRuntime().offlineAreas.store);
  return areas.filter((area) => area.pilotId === pilotId);
}

/** Returns an area that holds all the positions, and a complete one if there is any. */
export function useCoveringArea(positions: readonly LatLon[]): OfflineArea | undefined {
  const requiredBounds = getBounds(positions, MIN_COVERED_MARGIN_M);
  const areas = useOwnAreas().filter(({ bounds }) => containsBounds(bounds, requiredBounds));
  return areas.find(({ content }) => content) ?? areas.at(0);
}

function formatStatus({ content, isPaused }: OfflineArea, progress: AreaProgress): string {
  if (content) {
    return `Downloaded · ${formatMegabytes(content.sizeBytes)}`;
  }
  if (progress.isRunning) {
    return `Downloading · ${Math.floor(progress.fraction * 100)}%`;
  }
  return isPaused ? 'Paused, not complete' : 'Interrupted, not complete';
}

export function useAreaProgress(area: OfflineArea): AreaProgress & { statusLabel: string } {
  const progress = useStore(
    useRuntime().offlineAreas.progress,
    (state) => state[area.id] ?? NO_PROGRESS,
  );
  return { ...progress, statusLabel: formatStatus(area, progress) };
}
