import type { MapCoverage, MapTheme } from '@flight-logger/contract';
import { getTerrainTile, type TerrainTile } from '@flight-logger/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useServices } from '../../RuntimeContext';
import type { MapRegion, MapViewProps } from '../../services/mapView';
import { useTheme } from '../../ui/theme';
import { createGridSource, getGrid, type Grid } from './grid';
import { MapFooter } from './MapFooter';
import { useMapCoverage } from './useMapCoverage';
import { useMapStyle } from './useMapStyle';

// Regional archives hold the whole world at lower zooms.
const MIN_DETAIL_ZOOM = 7;

interface BaseMapProps extends Omit<MapViewProps, 'mapStyle' | 'onStyleLoad' | 'onLoadError'> {
  /** The default follows the app's theme. */
  theme?: MapTheme;
  /** The default fills the parent. */
  style?: StyleProp<ViewStyle>;
  /** Controls drawn over the map. The attribution takes the bottom edge. */
  children?: ReactNode;
}

function getNotice(isDegraded: boolean, coverage: MapCoverage | undefined): string | undefined {
  if (isDegraded) {
    return 'Map unavailable: saved areas only';
  }
  return coverage && !coverage.hasBasemap && !coverage.hasTerrain
    ? 'No map of this area'
    : undefined;
}

/** The server's map under the given sources and markers. A grid shows where tiles are missing. */
export function BaseMap(props: BaseMapProps): ReactNode {
  const {
    theme,
    style = styles.fill,
    children,
    sources = [],
    onRegionChange,
    ...viewProps
  } = props;
  const { MapView } = useServices();
  const appTheme = useTheme().isDark ? 'dark' : 'light';
  const mapTheme = theme ?? appTheme;
  const { isDegraded, ...styleProps } = useMapStyle(mapTheme);
  const [grid, setGrid] = useState<Grid>();
  const [centerTile, setCenterTile] = useState<TerrainTile>();
  const notice = getNotice(isDegraded, useMapCoverage(centerTile));
  const gridSources = useMemo(
    () => (notice && grid ? [createGridSource(grid, mapTheme)] : []),
    [notice, grid, mapTheme],
  );

  function handleRegionChange(region: MapRegion): void {
    const nextGrid = getGrid(region.bounds);
    setGrid((previousGrid) => (shallow(previousGrid, nextGrid) ? previousGrid : nextGrid));
    const nextTile = region.zoom >= MIN_DETAIL_ZOOM ? getTerrainTile(region.center) : undefined;
    setCenterTile((previousTile) => (shallow(previousTile, nextTile) ? previousTile : nextTile));
    onRegionChange?.(region);
  }

  return (
    <View style={[styles.map, style]}>
      <MapView
        {...viewProps}
        {...styleProps}
        sources={[...gridSources, ...sources]}
        onRegionChange={handleRegionChange}
      />
      <MapFooter notice={notice} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  fill: { flex: 1 },
});
