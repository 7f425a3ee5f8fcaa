import type { LatLon } from '@flight-logger/core';
import { useMemo } from 'react';

import type { MapSource } from '../../services/mapView';
import { INSTRUMENT_COLORS } from '../../ui/theme';
import { createFeatureCollection, createLineFeature } from '../maps/geometry';
import { createCylinderSource, createLegSource } from '../plans/taskSource';
import { useLoadedTask } from './hooks';

const TASK_COLOR = INSTRUMENT_COLORS.task;

function createCurrentLegSource(position: LatLon, touchPoint: LatLon): MapSource {
  return {
    id: 'task-current-leg',
    data: createFeatureCollection([createLineFeature([position, touchPoint])]),
    layers: [
      {
        id: 'task-current-leg',
        type: 'line',
        paint: { 'line-color': TASK_COLOR, 'line-width': 4, 'line-dasharray': [2, 1.5] },
      },
    ],
  };
}

/** Returns the remaining cylinders and legs, with a dashed line from the pilot to the next one. */
export function useTaskSources(): MapSource[] {
  const { task, progress, guidance } = useLoadedTask() ?? {};
  const { nextIndex, lastFix } = progress ?? {};
  const cylinderSources = useMemo(
    () => (task ? [createCylinderSource(task, TASK_COLOR, nextIndex)] : []),
    [task, nextIndex],
  );
  return useMemo(() => {
    if (!guidance || !lastFix) {
      return cylinderSources;
    }
    return [
      ...cylinderSources,
      createLegSource(guidance.touchPoints, TASK_COLOR),
      createCurrentLegSource(lastFix, guidance.touchPoints[0]),
    ];
  }, [cylinderSources, guidance, lastFix]);
}
