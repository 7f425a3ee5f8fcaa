import type { OptimisedRoute, Task } from '@flight-logger/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapCamera, MapViewProps } from '../../services/mapView';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { BaseMap } from '../maps/BaseMap';
import { useFormat } from '../profile/useFormat';
import { createLegMarkers, createTurnpointMarkers, type TurnpointSelection } from './taskMarkers';
import { createCylinderSource, createLegSource } from './taskSource';
import { getTriangleLabel } from './labels';

// The map gives up the rest of its height to the keyboard.
const MIN_HEIGHT_PT = 80;

interface TaskMapProps
  extends TurnpointSelection, Pick<MapViewProps, 'onPress' | 'onGestureStart'> {
  task: Task;
  route: OptimisedRoute;
  camera?: MapCamera;
}

/** A task's cylinders, optimised route and distances, filling the space that its siblings leave. */
export function TaskMap({
  task,
  route,
  selectedIndex,
  onSelect,
  ...mapProps
}: TaskMapProps): ReactNode {
  const { colors } = useTheme();
  const format = useFormat();
  const [zoom, setZoom] = useState(0);
  const triangleLabel = useMemo(() => getTriangleLabel(task), [task]);
  const sources = useMemo(
    () => [
      createCylinderSource(task, colors.task),
      createLegSource(route.touchPoints, colors.task),
    ],
    [task, route, colors],
  );
  const markers = [
    ...createLegMarkers(task.turnpoints, route, zoom, format),
    ...createTurnpointMarkers(task.turnpoints, { selectedIndex, onSelect }),
  ];
  return (
    <BaseMap
      {...mapProps}
      accessibilityLabel="Task map"
      sources={sources}
      markers={markers}
      onRegionChange={(region) => setZoom(region.zoom)}
      style={styles.map}
    >
      {route.legDistancesM.length > 0 && (
        <View accessible style={[styles.summary, { backgroundColor: colors.surface }]}>
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {format.distance(route.distanceM).text} optimised
          </Text>
          {triangleLabel !== undefined && (
            <Text variant="captionBold" color="task" maxFontSizeMultiplier={1.3}>
              {triangleLabel}
            </Text>
          )}
        </View>
      )}
    </BaseMap>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: MIN_HEIGHT_PT },
  // One line, so that it stays within the camera's padding and covers no turnpoint.
  summary: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    maxWidth: '98%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.s,
    pointerEvents: 'none',
  },
});
