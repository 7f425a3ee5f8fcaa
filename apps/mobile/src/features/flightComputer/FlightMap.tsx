import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import type { MapMarker, MapSource } from '../../services/mapView';
import { INSTRUMENT_COLORS, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAction } from '../../ui/useAction';
import { BaseMap } from '../maps/BaseMap';
import { MapControls } from '../maps/MapControls';
import type { FlightReadings } from './flightReadings';
import { createTrailSource } from './trailSource';
import { useTimeout } from './useTimeout';

const MIN_ZOOM = 7;
const MAX_ZOOM = 16;
// A map that a sleeve has moved returns to the pilot with no further touch.
const RECENTRE_DELAY_MS = 15_000;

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

interface MapIconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress(): void;
}

function MapIconButton({ label, icon: Icon, onPress }: MapIconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon size={26} color={INSTRUMENT_COLORS.text} />
    </Touchable>
  );
}

interface FlightMapProps {
  readings: FlightReadings;
  isLocked: boolean;
  /** Drawn under the trail. */
  sources?: MapSource[];
  markers?: MapMarker[];
  /** Overlays. The zoom buttons take the top right corner. */
  children?: ReactNode;
}

/** A north-up map that follows the pilot, with the recent trail coloured by climb. */
export function FlightMap({
  readings: { trail, lastPoint, position, motion },
  isLocked,
  sources = [],
  markers = [],
  children,
}: FlightMapProps): ReactNode {
  const { preferences } = useRuntime().recorder;
  const { mapZoom } = useStore(preferences);
  const [isFollowing, setIsFollowing] = useState(true);
  const recentreTimeout = useTimeout(() => setIsFollowing(true), RECENTRE_DELAY_MS);
  const changeZoom = useAction((step: number) =>
    preferences.setState({ mapZoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, mapZoom + step)) }),
  );
  const trailSource = useMemo(() => createTrailSource(trail), [trail]);
  const pilotMarkers = position
    ? [{ id: 'pilot', position, element: <PilotMarker headingDeg={motion?.headingDeg} /> }]
    : [];

  return (
    <BaseMap
      accessibilityLabel="Moving map"
      theme="light"
      camera={isFollowing && lastPoint ? { center: lastPoint, zoom: mapZoom } : undefined}
      sources={[...sources, trailSource]}
      markers={[...markers, ...pilotMarkers]}
      isInteractive={!isLocked}
      onGestureStart={() => {
        setIsFollowing(false);
        recentreTimeout.start();
      }}
    >
      {children}
      {!isLocked && (
        <MapControls>
          {isFollowing ? (
            <>
              <MapIconButton label="Zoom in" icon={Plus} onPress={() => changeZoom.run(1)} />
              <MapIconButton label="Zoom out" icon={Minus} onPress={() => changeZoom.run(-1)} />
            </>
          ) : (
            <MapIconButton
              label="Centre on me"
              icon={LocateFixed}
              onPress={() => setIsFollowing(true)}
            />
          )}
        </MapControls>
      )}
    </BaseMap>
  );
}

const styles = StyleSheet.create({
  marker: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  button: {
    width: 52,
    height: 52,
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.m,
    borderColor: INSTRUMENT_COLORS.border,
    backgroundColor: INSTRUMENT_COLORS.surface,
  },
});
