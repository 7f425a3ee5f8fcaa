import Maximize from 'lucide-react-native/icons/maximize';
import { memo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { MapSource } from '../../services/mapView';
import { useTheme, type Colors } from '../../ui/theme';
import { BaseMap } from '../maps/BaseMap';
import { createFeatureCollection, createLineFeature, getBounds } from '../maps/geometry';
import { MapButton, MapControls } from '../maps/MapControls';
import { createPilotMarkers } from './pilotMarkers';
import type { ActivePilot } from './pilotStatus';

const HEIGHT_SHARE = 0.34;
const MARGIN_M = 800;

function createTrailsSource(pilots: ActivePilot[], colors: Colors): MapSource {
  const lines = pilots
    .filter(({ trail }) => trail.length >= 2)
    .map(({ trail, color }) => createLineFeature(trail, { color: colors[color] }));
  return {
    id: 'live-trails',
    data: createFeatureCollection(lines),
    layers: [
      {
        id: 'live-trails',
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': ['get', 'color'], 'line-width': 2.5 },
      },
    ],
  };
}

interface LiveMapProps {
  pilots: ActivePilot[];
  /** A new function alone does not render the map again. */
  onPilotPress?: (pilotId: string) => void;
}

function PilotsMap({ pilots, onPilotPress }: LiveMapProps): ReactNode {
  const { colors } = useTheme();
  const height = useWindowDimensions().height * HEIGHT_SHARE;
  const [isFollowing, setIsFollowing] = useState(true);
  const positions = pilots.flatMap(({ position }) => position ?? []);
  if (positions.length === 0) {
    return null;
  }
  return (
    <BaseMap
      accessibilityLabel="Live map"
      style={{ height }}
      camera={isFollowing ? { bounds: getBounds(positions, MARGIN_M) } : undefined}
      sources={[createTrailsSource(pilots, colors)]}
      markers={createPilotMarkers(pilots, onPilotPress)}
      onGestureStart={() => setIsFollowing(false)}
    >
      {!isFollowing && (
        <MapControls>
          <MapButton label="Recentre" icon={Maximize} onPress={() => setIsFollowing(true)} />
        </MapControls>
      )}
    </BaseMap>
  );
}

function hasSamePilots(previous: LiveMapProps, next: LiveMapProps): boolean {
  return (
    previous.pilots.length === next.pilots.length &&
    previous.pilots.every((pilot, index) => shallow(pilot, next.pilots[index]))
  );
}

/** Pilots with their trails. Its parent renders every second, but it only when a pilot changes. */
export const LiveMap = memo(PilotsMap, hasSamePilots);
