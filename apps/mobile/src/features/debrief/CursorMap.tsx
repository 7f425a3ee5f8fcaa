import type { Flight, SharedFlight } from '@flight-logger/contract';
import type { IndexRange, TrackPoint } from '@flight-logger/core';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { MapMarker, MapSource } from '../../services/mapView';
import { useTheme } from '../../ui/theme';
import { createFeatureCollection, createLineFeature, getBounds } from '../maps/geometry';
import { MapPin } from '../maps/MapPin';
import { useFlightSources, type ColoredTrack } from '../replay/useFlightSources';
import type { ChartTrack } from './chartTrack';
import { FlightMapHeader } from './FlightMapHeader';

const SELECTION_MARGIN_M = 80;
const MAX_FAINT_FIX_COUNT = 10_000;
const EMPTY_CURSOR: ChartTrack['cursor'] = createStore(() => ({}));

interface CursorMapProps {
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

function sliceColoredTrack(
  track: ColoredTrack,
  { startIndex, endIndex }: IndexRange,
): ColoredTrack {
  return {
    points: track.points.slice(startIndex, endIndex + 1),
    climbRatesMps: track.climbRatesMps.slice(startIndex, endIndex + 1),
  };
}

/** The flight's map with a marker at the chart cursor. A selection alone keeps its colours. */
export function CursorMap({ flight, track, selection }: CursorMapProps): ReactNode {
  const { colors } = useTheme();
  const { fixIndex } = useStore(track?.cursor ?? EMPTY_CURSOR);
  const selectedTrack = useMemo(
    () => track && selection && sliceColoredTrack(track, selection),
    [track, selection],
  );
  const selectedBounds = useMemo(
    () => selectedTrack && getBounds(selectedTrack.points, SELECTION_MARGIN_M),
    [selectedTrack],
  );
  const { bounds, trackSource, routeSource } = useFlightSources(flight, selectedTrack ?? track);
  const hasSelection = selection !== undefined;
  const faintSources = useMemo(
    () => (track && hasSelection ? [createFaintTrackSource(track.points, colors.text)] : []),
    [track, hasSelection, colors.text],
  );
  const markers: MapMarker[] = [];
  if (track && fixIndex !== undefined) {
    const element = <MapPin accessibilityLabel="Position at the cursor" color="text" />;
    markers.push({ id: 'cursor', position: track.points[fixIndex], element });
  }
  return (
    <FlightMapHeader
      flightId={flight.id}
      bounds={selectedBounds ?? bounds}
      sources={[routeSource, ...faintSources, trackSource]}
      markers={markers}
    />
  );
}
