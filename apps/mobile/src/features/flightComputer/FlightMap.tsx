import { clampNumber } from '@flight-logger/core';
import Circle from 'lucide-react-native/icons/circle';
import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import type { MapCamera } from '../../services/mapView';
import { INSTRUMENT_COLORS, SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { useFlightAirspaceMap } from '../airspace/useFlightAirspaceMap';
import { useFriendMarkers } from '../live/pilotMarkers';
import { BaseMap } from '../maps/BaseMap';
import { useTaskSources } from '../taskNavigation/useTaskSources';
import type { FlightReadings } from './flightReadings';
import { MapButtons, type MapButton } from './MapButtons';
import { MapReadout } from './MapReadout';
import { createThermalSources, getThermalCamera, THERMAL_BACKGROUND_SOURCE } from './thermalView';
import type { TileId } from './tiles';
import { createTrailSource } from './trailSource';
import { useTimeout } from './useTimeout';

const MIN_ZOOM = 7;
const MAX_ZOOM = 16;
// A map that a sleeve has moved returns to the pilot with no further touch.
const RECENTRE_DELAY_MS = 15_000;
const READOUT_HEIGHT_PT = 49;
const CIRCLING_READOUTS: TileId[] = ['wind', 'thermalAverage', 'thermalGain'];
const GLIDING_READOUTS: TileId[] = ['wind', 'glideRatio'];

function PilotMarker({ headingDeg }: { headingDeg?: number }): ReactNode {
  const colors = { color: INSTRUMENT_COLORS.surface, fill: INSTRUMENT_COLORS.text };
  return (
    <View style={[styles.marker, { transform: [{ rotate: `${headingDeg ?? 0}deg` }] }]}>
      {headingDeg === undefined ? (
        <Circle size={20} {...colors} />
      ) : (
        <Navigation2 size={36} strokeWidth={1.2} {...colors} />
      )}
    </View>
  );
}

interface FlightMapProps {
  readings: FlightReadings;
  isLocked: boolean;
  onTaskPress(): void;
}

/** A north-up map that follows the pilot. While they circle, it becomes the thermal assistant. */
export function FlightMap({ readings, isLocked, onTaskPress }: FlightMapProps): ReactNode {
  const { trail, lastPoint, position, motion } = readings;
  const { preferences } = useRuntime().recorder;
  const { mapZoom } = useStore(preferences);
  const [size, setSize] = useState({ width: 320, height: 240 });
  const [isFollowing, setIsFollowing] = useState(true);
  const [dismissedThermalMs, setDismissedThermalMs] = useState<number>();
  const recentreTimeout = useTimeout(() => setIsFollowing(true), RECENTRE_DELAY_MS);
  const changeZoom = useAction((step: number) =>
    preferences.setState({ mapZoom: clampNumber(mapZoom + step, MIN_ZOOM, MAX_ZOOM) }),
  );
  const thermal = readings.thermal?.startMs === dismissedThermalMs ? undefined : readings.thermal;
  const backgroundSources = thermal ? [THERMAL_BACKGROUND_SOURCE] : [];
  const airspace = useFlightAirspaceMap();
  const friendMarkers = useFriendMarkers();
  const taskSources = useTaskSources();
  const trailSources = useMemo(
    () => (thermal ? createThermalSources(thermal) : [createTrailSource(trail)]),
    [thermal, trail],
  );
  const pilotMarkers = position
    ? [{ id: 'pilot', position, element: <PilotMarker headingDeg={motion?.headingDeg} /> }]
    : [];
  const readoutIds = readings.thermal ? CIRCLING_READOUTS : GLIDING_READOUTS;

  function getCamera(): MapCamera | undefined {
    if (thermal) {
      return getThermalCamera(thermal, Math.min(size.width, size.height));
    }
    return lastPoint && { center: lastPoint, zoom: mapZoom };
  }

  function getButtons(): MapButton[] {
    const taskButton = { label: 'Task', caption: 'Task', icon: Route, onPress: onTaskPress };
    if (!isFollowing) {
      return [{ label: 'Centre on me', icon: LocateFixed, onPress: () => setIsFollowing(true) }];
    }
    if (thermal) {
      const onPress = (): void => setDismissedThermalMs(thermal.startMs);
      return [{ label: 'Wide view', caption: 'Wide', icon: Maximize, onPress }, taskButton];
    }
    const zoomButtons = [
      { label: 'Zoom in', icon: Plus, onPress: () => changeZoom.run(1) },
      { label: 'Zoom out', icon: Minus, onPress: () => changeZoom.run(-1) },
    ];
    if (readings.thermal) {
      const onPress = (): void => setDismissedThermalMs(undefined);
      return [{ label: 'Core view', caption: 'Core', icon: Crosshair, onPress }, ...zoomButtons];
    }
    return [...zoomButtons, taskButton];
  }

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <BaseMap
        accessibilityLabel={thermal ? 'Thermal assistant' : 'Moving map'}
        theme="light"
        camera={isFollowing ? getCamera() : undefined}
        sources={[
          ...backgroundSources,
          airspace.source,
          airspace.warningSource,
          ...taskSources,
          ...trailSources,
        ]}
        markers={[...friendMarkers, ...pilotMarkers]}
        onPress={airspace.onPress}
        isInteractive={!isLocked}
        onGestureStart={() => {
          setIsFollowing(false);
          recentreTimeout.start();
        }}
      >
        <View style={styles.readouts}>
          {readoutIds.slice(0, Math.floor(size.height / READOUT_HEIGHT_PT)).map((tileId) => (
            <MapReadout key={tileId} tileId={tileId} readings={readings} />
          ))}
        </View>
        {!isLocked && <MapButtons buttons={getButtons()} mapHeightPt={size.height} />}
        {airspace.overlay}
      </BaseMap>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  marker: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  readouts: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    gap: SPACING.xs,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
});
