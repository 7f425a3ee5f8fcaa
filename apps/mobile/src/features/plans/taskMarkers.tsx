import type { OptimisedRoute, Turnpoint } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapMarker } from '../../services/mapView';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { MapPin } from '../maps/MapPin';
import type { Format } from '../profile/useFormat';
import { layOutLegLabels } from './legLabels';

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

export function createLegMarkers(
  turnpoints: Turnpoint[],
  route: OptimisedRoute,
  zoom: number,
  format: Format,
): MapMarker[] {
  return layOutLegLabels(route, turnpoints, zoom).map(({ legIndex, position }) => ({
    id: `leg-${legIndex}`,
    position,
    element: <LegLabel text={format.distance(route.legDistancesM[legIndex]).text} />,
  }));
}

const styles = StyleSheet.create({
  legLabel: { paddingHorizontal: SPACING.xs, borderRadius: RADIUS.s },
});
