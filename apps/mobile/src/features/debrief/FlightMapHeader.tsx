import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Mountain from 'lucide-react-native/icons/mountain';
import Play from 'lucide-react-native/icons/play';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MapBounds, MapViewProps } from '../../services/mapView';
import { SPACING } from '../../ui/theme';
import { BaseMap } from '../maps/BaseMap';
import { MAP_CONTROLS_WIDTH_PT, MapButton, MapControls } from '../maps/MapControls';

const WINDOW_HEIGHT_SHARE = 0.3;
// The height of the three buttons and the attribution.
const MIN_HEIGHT_PT = 190;

interface FlightMapHeaderProps extends Pick<MapViewProps, 'sources' | 'markers'> {
  flightId: string;
  /** Memoize it: a new object brings back a map that the pilot has moved. */
  bounds: MapBounds;
}

/** The map at the top of a flight's screens, with buttons for the full-screen views. */
export function FlightMapHeader({
  flightId,
  bounds,
  ...mapProps
}: FlightMapHeaderProps): ReactNode {
  const { navigate } = useNavigation();
  const heightPt = Math.max(MIN_HEIGHT_PT, useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  const [boundsAtGesture, setBoundsAtGesture] = useState<MapBounds>();
  const isFitted = bounds !== boundsAtGesture;
  return (
    <BaseMap
      {...mapProps}
      accessibilityLabel="Map of the flight"
      camera={isFitted ? { bounds, rightPaddingPt: MAP_CONTROLS_WIDTH_PT } : undefined}
      onGestureStart={() => setBoundsAtGesture(bounds)}
      style={{ height: heightPt }}
    >
      {!isFitted && (
        <View style={styles.resetButton}>
          <MapButton label="Show all" icon={Scan} onPress={() => setBoundsAtGesture(undefined)} />
        </View>
      )}
      <MapControls>
        <MapButton label="Map" icon={MapIcon} onPress={() => navigate('FlightMap', { flightId })} />
        <MapButton label="3D" icon={Mountain} onPress={() => navigate('Flight3d', { flightId })} />
        <MapButton label="Replay" icon={Play} onPress={() => navigate('Replay', { flightId })} />
      </MapControls>
    </BaseMap>
  );
}

const styles = StyleSheet.create({
  resetButton: { position: 'absolute', top: SPACING.m, left: SPACING.m },
});
