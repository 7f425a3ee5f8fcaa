import { getTerrainTile } from '@flight-logger/core';
import Mountain from 'lucide-react-native/icons/mountain';
import { useEffect, useMemo, useReducer, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../RuntimeContext';
import type { Playback, ReplayFlight, TerrainViewHandle } from '../../services/terrainView';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { Column } from '../../ui/Stack';
import { normalizePosition } from '../maps/geometry';
import { createGridSource, getGrid } from '../maps/grid';
import { MapFooter } from '../maps/MapFooter';
import { useMapCoverage } from '../maps/useMapCoverage';
import { useMapStyle } from '../maps/useMapStyle';
import { getReplayTimeMs } from './playback';
import { getReplayBounds } from './replayFlight';

// The track's shadow cannot be seen on the dark map.
const MAP_THEME = 'light';

interface TerrainMapProps {
  /** Sent to the view only when the array's identity changes, so memoize it. */
  flights: ReplayFlight[];
  /** Without it, no pilot is drawn. */
  playback?: Playback;
  isFollowing?: boolean;
}

/** Flights at their altitude over the terrain, or over a grid where that cannot be loaded. */
export function TerrainMap({ flights, playback, isFollowing = false }: TerrainMapProps): ReactNode {
  const { TerrainView, clock } = useServices();
  const viewRef = useRef<TerrainViewHandle>(null);
  const [startCount, countStart] = useReducer((count: number) => count + 1, 0);
  const [hasRendererError, setHasRendererError] = useState(false);
  const { isDegraded, ...styleProps } = useMapStyle(MAP_THEME, { isViewReady: startCount > 0 });
  const mainTrack = flights[0].track;
  const bounds = useMemo(() => getReplayBounds(flights), [flights]);
  const takeoff = normalizePosition([mainTrack.lons[0], mainTrack.lats[0]]);
  const coverage = useMapCoverage(getTerrainTile(takeoff));
  const isTerrainMissing = isDegraded || coverage?.hasTerrain === false;

  useEffect(() => {
    if (startCount > 0) {
      viewRef.current?.setFlights(flights);
    }
  }, [startCount, flights]);

  useEffect(() => {
    if (startCount > 0 && playback) {
      const timeMs = getReplayTimeMs(playback, clock.getTimeMs());
      viewRef.current?.setPlayback({ ...playback, timeMs, wallClockMs: Date.now() });
    }
  }, [startCount, playback, clock]);

  if (hasRendererError) {
    return (
      <Column isFlexible style={styles.centered}>
        <EmptyState
          icon={Mountain}
          title="3D is not available"
          message="This phone could not start 3D graphics. Use the 2D map instead."
        />
      </Column>
    );
  }
  return (
    <Column gap="none" isFlexible aria-label="3D view of the flight">
      {startCount === 0 && (
        <Column style={[StyleSheet.absoluteFill, styles.centered]}>
          <LoadingState />
        </Column>
      )}
      <TerrainView
        {...styleProps}
        ref={viewRef}
        bounds={bounds}
        sources={isTerrainMissing ? [createGridSource(getGrid(bounds), MAP_THEME)] : []}
        isFollowing={isFollowing}
        onReady={countStart}
        onRendererError={() => setHasRendererError(true)}
      />
      <MapFooter notice={isTerrainMissing ? 'Terrain unavailable' : undefined} />
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
