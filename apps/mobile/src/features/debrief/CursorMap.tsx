import type { Flight, SharedFlight } from '@flight-logger/contract';
import type { TrackPoint } from '@flight-logger/core';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { MapMarker, MapSource, MapViewProps } from '../../services/mapView';
import { useTheme } from '../../ui/theme';
import { createFeatureCollection, createLineFeature, getBounds } from '../maps/geometry';
import { MapPin } from '../maps/MapPin';
import { FlightMapHeader } from '../replay/FlightMapHeader';
import type { ChartTrack, FixRange } from './chartTrack';

const WINDOW_HEIGHT_SHARE = 0.3;
// The height of the map's three buttons and its attribution.
const MIN_HEIGHT_PT = 190;
const SELECTION_MARGIN_M = 80;
const EMPTY_CURSOR: ChartTrack['cursor'] = createStore(() => ({}));

interface CursorMapProps extends Pick<MapViewProps, 'isInteractive'> {
  flight: Flight | SharedFlight;
  /** Undefined until loaded. */
  track?: ChartTrack;
  selection?: FixRange;
}

function createSelectionProps(
  points: TrackPoint[],
  color: string,
): Pick<MapViewProps, 'sources' | 'camera'> {
  const source: MapSource = {
    id: 'selection',
    data: createFeatureCollection([createLineFeature(points)]),
    layers: [
      {
        id: 'selection',
        type: 'line',
        layout: { 'line-join': 'round' },
        // The gap leaves the track's climb colours visible between two lines.
        paint: { 'line-color': color, 'line-width': 2, 'line-gap-width': 4 },
      },
    ],
  };
  return { sources: [source], camera: { bounds: getBounds(points, SELECTION_MARGIN_M) } };
}

/** The flight's map with a marker at the chart cursor. It outlines and zooms to the selection. */
export function CursorMap({ track, selection, ...mapProps }: CursorMapProps): ReactNode {
  const { colors } = useTheme();
  const { fixIndex } = useStore(track?.cursor ?? EMPTY_CURSOR);
  const heightPt = Math.max(MIN_HEIGHT_PT, useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  const points = track?.points;
  const selectionProps = useMemo(
    () =>
      points &&
      selection &&
      createSelectionProps(
        points.slice(selection.startIndex, selection.endIndex + 1),
        colors.success,
      ),
    [points, selection, colors.success],
  );
  const markers: MapMarker[] = [];
  if (points && fixIndex !== undefined) {
    const element = <MapPin accessibilityLabel="Position at the cursor" color="text" />;
    markers.push({ id: 'cursor', position: points[fixIndex], element });
  }
  return (
    <FlightMapHeader
      {...mapProps}
      {...selectionProps}
      points={points}
      markers={markers}
      heightPt={heightPt}
    />
  );
}
