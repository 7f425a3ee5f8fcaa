import { routes, type SiteMap as SiteMapContent } from '@flight-logger/contract';
import { formatNumber, type LatLon } from '@flight-logger/core';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../RuntimeContext';
import type { MapBounds, MapCamera, MapRegion } from '../../services/mapView';
import { formatCount } from '../../ui/formatCount';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../ui/theme';
import { BaseMap } from '../maps/BaseMap';
import { useCachedSites } from './queries';
import { createSiteSources } from './siteSources';

const CLUSTER_SIZE_PT = 32;
const CLUSTER_ZOOM_STEP = 2;

/** Offline, returns the cached sites without clustering. */
function useSiteMapContent(bounds: MapBounds | undefined): SiteMapContent {
  const { api } = useAccount();
  const cachedSites = useCachedSites();
  const cachedContent = useMemo(() => ({ sites: [...cachedSites], clusters: [] }), [cachedSites]);
  const query = useQuery({
    queryKey: ['sites', 'map', bounds],
    queryFn: bounds
      ? ({ signal }) => api.request(routes.getSiteMap, { query: bounds, signal })
      : skipToken,
    placeholderData: keepPreviousData,
  });
  return query.isPaused || !query.data ? cachedContent : query.data;
}

function ClusterBadge({ siteCount }: { siteCount: number }): ReactNode {
  const { colors } = useTheme();
  const label = `Zoom in on ${formatCount(siteCount, 'takeoff')}`;
  return (
    <View accessible role="button" aria-label={label} style={styles.target}>
      <View style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.onFill }]}>
        <Text variant="captionBold" color="onFill" allowFontScaling={false}>
          {formatNumber(siteCount)}
        </Text>
      </View>
    </View>
  );
}

interface SiteMapProps extends Omit<ComponentProps<typeof BaseMap>, 'sources' | 'onRegionChange'> {
  /** Receives the camera that zooms in on a pressed cluster. */
  onCameraChange(camera: MapCamera): void;
}

/** A BaseMap with the takeoffs of its view. */
export function SiteMap(props: SiteMapProps): ReactNode {
  const { onCameraChange, markers = [], ...mapProps } = props;
  const { colors } = useTheme();
  const [region, setRegion] = useState<MapRegion>();
  const { sites, clusters } = useSiteMapContent(region?.bounds);
  const sources = useMemo(() => createSiteSources(sites, colors), [sites, colors]);

  function zoomToCluster(center: LatLon): void {
    onCameraChange({ center, zoom: (region?.zoom ?? 0) + CLUSTER_ZOOM_STEP, animationMs: 300 });
  }

  const clusterMarkers = clusters.map(({ siteCount, ...position }) => ({
    id: `${position.lat},${position.lon}`,
    position,
    element: <ClusterBadge siteCount={siteCount} />,
    onPress: () => zoomToCluster(position),
  }));
  return (
    <BaseMap
      {...mapProps}
      sources={sources}
      markers={[...clusterMarkers, ...markers]}
      onRegionChange={setRegion}
    />
  );
}

const styles = StyleSheet.create({
  target: { padding: (MIN_TOUCH_SIZE - CLUSTER_SIZE_PT) / 2 },
  badge: {
    minWidth: CLUSTER_SIZE_PT,
    height: CLUSTER_SIZE_PT,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CLUSTER_SIZE_PT / 2,
    borderWidth: 2,
  },
});
