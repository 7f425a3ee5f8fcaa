import {
  decodeThumbnail,
  getTrackSeries,
  type FlightSummary,
  type LatLon,
  type TrackPoint,
} from '@flight-logger/core';
import { useMemo } from 'react';

import type { MapBounds, MapSource } from '../../services/mapView';
import { useTheme } from '../../ui/theme';
import { createFeatureCollection, createLineFeature, getBounds } from '../maps/geometry';
import { createTrackSource } from '../maps/trackSource';
import { createXcRouteSource } from '../maps/xcRouteSource';

interface FlightSources {
  bounds: MapBounds;
  trackSource: MapSource;
  routeSource: MapSource;
}

function createThumbnailSource(positions: LatLon[], color: string): MapSource {
  return {
    id: 'thumbnail',
    data: createFeatureCollection(positions.length < 2 ? [] : [createLineFeature(positions)]),
    layers: [{ id: 'thumbnail', type: 'line', paint: { 'line-color': color, 'line-width': 2.5 } }],
  };
}

/** Without points, trackSource draws the flight's thumbnail, which needs no download. */
export function useFlightSources(
  { thumbnail, xcRoute }: FlightSummary,
  points?: TrackPoint[],
): FlightSources {
  const { colors } = useTheme();
  const positions = useMemo(() => points ?? decodeThumbnail(thumbnail ?? ''), [points, thumbnail]);
  const bounds = useMemo(() => getBounds(positions), [positions]);
  const trackSource = useMemo(
    () =>
      points
        ? createTrackSource(points, getTrackSeries(points).climbRatesMps)
        : createThumbnailSource(positions, colors.accent),
    [points, positions, colors.accent],
  );
  const routeSource = useMemo(
    () => createXcRouteSource(xcRoute, colors.task),
    [xcRoute, colors.task],
  );
  return { bounds, trackSource, routeSource };
}
