import type { Task } from '@flight-logger/core';
import { useState } from 'react';

import type { MapCamera } from '../../services/mapView';
import { getBounds } from '../maps/geometry';
import { useSearchOrigin } from '../sites/useSearchOrigin';
import { getTaskBounds } from './taskSource';

// Leaves room around a single position to tap the next turnpoint.
const PLANNING_MARGIN_M = 15_000;

interface PlannerCamera {
  camera?: MapCamera;
  showTask(task: Task): void;
  /** Leaves the map where the pilot puts it, even if the phone's position arrives later. */
  releaseCamera(): void;
}

function getTaskCamera(task: Task): MapCamera {
  const { turnpoints } = task;
  return {
    bounds: turnpoints.length > 1 ? getTaskBounds(task) : getBounds(turnpoints, PLANNING_MARGIN_M),
  };
}

/** Starts on initialTask, or near the pilot if that has no turnpoints. */
export function usePlannerCamera(initialTask: Task): PlannerCamera {
  const origin = useSearchOrigin();
  const [shownTask, setShownTask] = useState<Task | undefined>(initialTask);
  const isOnOrigin = origin !== undefined && shownTask?.turnpoints.length === 0;
  return {
    camera: isOnOrigin
      ? { bounds: getBounds([origin.position], PLANNING_MARGIN_M) }
      : shownTask && getTaskCamera(shownTask),
    showTask: setShownTask,
    releaseCamera: () => setShownTask(undefined),
  };
}
