import {
  decodeThumbnail,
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

export interface ColoredTrack {
  points: TrackPoint[];
  /** Has the indices of points. */
  climbRatesMps: number[];
}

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

/** Without track, trackSource draws the flight's thumbnail, which needs no download. */
export function useFlightSources(
  { thumbnail, xcRoute }: FlightSummary,
  track?: ColoredTrack,
): FlightSources {
  const { colors } = useTheme();
  const positions = useMemo(
    () => track?.points ?? decodeThumbnail(thumbnail ?? ''),
    [track, thumbnail],
  );
  const bounds = useMemo(() => getBounds(positions), [positions]);
  const trackSource = useMemo(
    () =>
      track
        ? createTrackSource(track.points, track.climbRatesMps)
        : createThumbnailSource(positions, colors.accent),
    [track, positions, colors.accent],
  );
  const routeSource = useMemo(
    () => createXcRouteSource(xcRoute, colors.task),
    [xcRoute, colors.task],
  );
  return { bounds, trackSource, routeSource };
}
