import type { OptimisedRoute, Task } from '@flight-logger/core';
import Info from 'lucide-react-native/icons/info';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapCamera, MapViewProps } from '../../services/mapView';
import { Button, IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { RouteAirspaceBar } from '../airspace/RouteAirspaceBar';
import { useAirspaceMap } from '../airspace/useAirspaceMap';
import { BaseMap } from '../maps/BaseMap';
import { useFormat } from '../profile/useFormat';
import { createLegMarkers, createTurnpointMarkers, type TurnpointSelection } from './taskMarkers';
import { createCylinderSource, createLegSource, getTaskBounds } from './taskSource';
import { getTriangleLabel } from './labels';

// The map gives up the rest of its height to the keyboard.
const MIN_HEIGHT_PT = 80;

interface TaskMapProps
  extends TurnpointSelection, Pick<MapViewProps, 'onPress' | 'onGestureStart'> {
  task: Task;
  route: OptimisedRoute;
  camera?: MapCamera;
}

/** A task's cylinders, optimised route, distances and airspace, filling the space that its siblings leave. */
export function TaskMap({
  task,
  route,
  selectedIndex,
  onSelect,
  onPress,
  ...mapProps
}: TaskMapProps): ReactNode {
  const { colors } = useTheme();
  const format = useFormat();
  const [zoom, setZoom] = useState(0);
  const [isInspecting, setIsInspecting] = useState(false);
  const airspace = useAirspaceMap(getTaskBounds(task));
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
  // In the planner a tap places a turnpoint, so details need a mode of their own.
  const inspectButton = isInspecting ? (
    <Button label="Done" variant="plain" onPress={() => setIsInspecting(false)} />
  ) : (
    <IconButton
      icon={Info}
      color="accent"
      accessibilityLabel="Inspect airspace"
      onPress={() => setIsInspecting(true)}
    />
  );
  return (
    <View style={styles.container}>
      <BaseMap
        {...mapProps}
        accessibilityLabel="Task map"
        sources={[airspace.source, ...sources]}
        markers={markers}
        onPress={onPress && !isInspecting ? onPress : airspace.onPress}
        onRegionChange={(region) => {
          setZoom(region.zoom);
          airspace.onRegionChange(region);
        }}
      >
        {isInspecting && (
          <View style={[styles.summary, { backgroundColor: colors.accent }]}>
            <Text variant="label" color="onFill" maxFontSizeMultiplier={1.3}>
              Tap an airspace for details
            </Text>
          </View>
        )}
        {!isInspecting && route.legDistancesM.length > 0 && (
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
      <RouteAirspaceBar
        route={route.touchPoints}
        view={airspace.view}
        trailing={onPress && inspectButton}
      />
      {airspace.detailsSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: MIN_HEIGHT_PT },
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
