import { useMemo, useState, type ReactNode } from 'react';

import type { MapCamera, MapSource } from '../../services/mapView';
import type { Playback, ReplayFlight } from '../../services/terrainView';
import { BaseMap } from '../maps/BaseMap';
import { createFeatureCollection, createLineFeature, normalizePosition } from '../maps/geometry';
import { MAP_CONTROLS_WIDTH_PT } from '../maps/MapControls';
import { createTrackSource } from '../maps/trackSource';
import { PilotMarker } from './PilotMarker';
import { sampleTrack } from './playback';
import { getPositions, getReplayBounds } from './replayFlight';
import { useReplayTimeMs } from './usePlayer';

const FRAME_INTERVAL_MS = 33;
const FOLLOW_ZOOM = 13;

/** What positions the camera: all flights, the pilot's marker, or the viewer's gestures. */
export type CameraMode = 'overview' | 'follow' | 'manual';

function createSources([mainFlight, ...addedFlights]: ReplayFlight[]): MapSource[] {
  const lines = addedFlights.map(({ track, color }) =>
    createLineFeature(getPositions(track), { color }),
  );
  return [
    {
      id: 'added-tracks',
      data: createFeatureCollection(lines),
      layers: [
        {
          id: 'added-tracks',
          type: 'line',
          paint: { 'line-color': ['get', 'color'], 'line-width': 2 },
        },
      ],
    },
    createTrackSource(getPositions(mainFlight.track), mainFlight.track.climbRatesMps),
  ];
}

interface ReplayMapProps {
  /** The first is coloured by climb, and is the one that the camera follows. */
  flights: ReplayFlight[];
  playback: Playback;
  cameraMode: CameraMode;
  onGestureStart(): void;
}

export function ReplayMap({
  flights,
  playback,
  cameraMode,
  onGestureStart,
}: ReplayMapProps): ReactNode {
  const timeMs = useReplayTimeMs(playback, FRAME_INTERVAL_MS);
  const [followZoom, setFollowZoom] = useState(FOLLOW_ZOOM);
  const sources = useMemo(() => createSources(flights), [flights]);
  const bounds = useMemo(() => getReplayBounds(flights), [flights]);

  const markers = flights.map((flight) => {
    const { lat, lon } = sampleTrack(flight.track, timeMs);
    return {
      id: flight.id,
      position: normalizePosition([lon, lat]),
      element: <PilotMarker flight={flight} hasLabel={flights.length > 1} />,
    };
  });
  const cameraByMode: Record<CameraMode, MapCamera | undefined> = {
    overview: { bounds, rightPaddingPt: MAP_CONTROLS_WIDTH_PT },
    follow: { center: markers[0].position, zoom: followZoom },
    manual: undefined,
  };

  return (
    <BaseMap
      accessibilityLabel="Replay map"
      camera={cameraByMode[cameraMode]}
      sources={sources}
      markers={markers}
      onGestureStart={onGestureStart}
      onRegionChange={({ zoom, isGesture }) => {
        if (isGesture) {
          setFollowZoom(zoom);
        }
      }}
    />
  );
}
