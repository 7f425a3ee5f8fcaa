import type { Flight, SharedFlight } from '@flight-logger/contract';
import type { IndexRange, TrackPoint } from '@flight-logger/core';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { MapMarker, MapSource, MapViewProps } from '../../services/mapView';
import { useTheme } from '../../ui/theme';
import { createFeatureCollection, createLineFeature, getBounds } from '../maps/geometry';
import { MapPin } from '../maps/MapPin';
import { FlightMapHeader } from '../replay/FlightMapHeader';
import type { ChartTrack } from './chartTrack';

const WINDOW_HEIGHT_SHARE = 0.3;
// The height of the map's three buttons and its attribution.
const MIN_HEIGHT_PT = 190;
const SELECTION_MARGIN_M = 80;
const MAX_FAINT_FIX_COUNT = 10_000;
const EMPTY_CURSOR: ChartTrack['cursor'] = createStore(() => ({}));

interface CursorMapProps extends Pick<MapViewProps, 'isInteractive'> {
  flight: Flight | SharedFlight;
  /** Undefined until loaded. */
  track?: ChartTrack;
  selection?: IndexRange;
}

function createFaintTrackSource(points: TrackPoint[], color: string): MapSource {
  const stride = Math.ceil(points.length / MAX_FAINT_FIX_COUNT);
  const line = createLineFeature(points.filter((_, index) => index % stride === 0));
  return {
    id: 'faint-track',
    data: createFeatureCollection([line]),
    layers: [
      { id: 'faint-track', type: 'line', paint: { 'line-color': color, 'line-opacity': 0.25 } },
    ],
  };
}

/** The flight's map with a marker at the chart cursor. A selection alone keeps its colours. */
export function CursorMap({ track, selection, ...mapProps }: CursorMapProps): ReactNode {
  const { colors } = useTheme();
  const { fixIndex } = useStore(track?.cursor ?? EMPTY_CURSOR);
  const heightPt = Math.max(MIN_HEIGHT_PT, useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  const points = track?.points;
  const selectedPoints = useMemo(
    () => selection && points?.slice(selection.startIndex, selection.endIndex + 1),
    [points, selection],
  );
  const camera = useMemo(
    () => selectedPoints && { bounds: getBounds(selectedPoints, SELECTION_MARGIN_M) },
    [selectedPoints],
  );
  const hasSelection = selection !== undefined;
  const sources = useMemo(
    () => (points && hasSelection ? [createFaintTrackSource(points, colors.text)] : []),
    [points, hasSelection, colors.text],
  );
  const markers: MapMarker[] = [];
  if (points && fixIndex !== undefined) {
    const element = <MapPin accessibilityLabel="Position at the cursor" color="text" />;
    markers.push({ id: 'cursor', position: points[fixIndex], element });
  }
  return (
    <FlightMapHeader
      {...mapProps}
      camera={camera}
      sources={sources}
      points={selectedPoints ?? points}
      markers={markers}
      heightPt={heightPt}
    />
  );
}
