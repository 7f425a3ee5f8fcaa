import {
  getBearingDeg,
  getDestination,
  type OptimisedRoute,
  type Turnpoint,
} from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapMarker } from '../../services/mapView';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { MapPin } from '../maps/MapPin';
import type { Format } from '../profile/useFormat';

// With the whole task in view, the label of a shorter leg would cover its turnpoints.
const MIN_LABELLED_LEG_FRACTION = 0.15;

export interface TurnpointSelection {
  selectedIndex?: number;
  onSelect?(index: number): void;
}

export function createTurnpointMarkers(
  turnpoints: Turnpoint[],
  { selectedIndex, onSelect }: TurnpointSelection,
): MapMarker[] {
  return turnpoints.map((turnpoint, index) => ({
    id: `turnpoint-${index}`,
    position: turnpoint,
    element: (
      <MapPin
        accessibilityLabel={`Turnpoint ${index + 1}: ${turnpoint.name}`}
        label={String(index + 1)}
        color={index === selectedIndex ? 'accent' : 'task'}
      />
    ),
    onPress: () => onSelect?.(index),
  }));
}

function LegLabel({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.legLabel, { backgroundColor: colors.surface }]}>
      <Text variant="captionBold" color="task" allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

export function createLegMarkers(route: OptimisedRoute, format: Format): MapMarker[] {
  return route.legDistancesM.flatMap((distanceM, index) => {
    if (distanceM <= route.distanceM * MIN_LABELLED_LEG_FRACTION) {
      return [];
    }
    const [from, to] = route.touchPoints.slice(index);
    return {
      id: `leg-${index}`,
      position: getDestination(from, distanceM / 2, getBearingDeg(from, to)),
      element: <LegLabel text={format.distance(distanceM).text} />,
    };
  });
}

const styles = StyleSheet.create({
  legLabel: { paddingHorizontal: SPACING.xs, borderRadius: RADIUS.s },
});
