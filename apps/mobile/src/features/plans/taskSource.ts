import {
  getCourseTurnpoints,
  getDestination,
  getGoalLine,
  type LatLon,
  type Task,
} from '@flight-logger/core';
import type { Feature } from 'geojson';

import type { MapBounds, MapSource } from '../../services/mapView';
import {
  createCircleFeature,
  createFeatureCollection,
  createLineFeature,
  getBounds,
} from '../maps/geometry';

const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];

/** Returns the box around every cylinder. */
export function getTaskBounds({ turnpoints }: Task): MapBounds {
  return getBounds(
    turnpoints.flatMap((turnpoint) =>
      CARDINAL_BEARINGS_DEG.map((bearingDeg) =>
        getDestination(turnpoint, turnpoint.radiusM, bearingDeg),
      ),
    ),
  );
}

function createCylinderFeatures(task: Task): Feature[] {
  const circles = getCourseTurnpoints(task).map((turnpoint) =>
    createCircleFeature(turnpoint, turnpoint.radiusM),
  );
  const goalLine = getGoalLine(task);
  return goalLine ? [...circles.slice(0, -1), createLineFeature(goalLine)] : circles;
}

/** Draws the cylinders and the goal line of the course from firstIndex on. Memoize the result. */
export function createCylinderSource(task: Task, color: string, firstIndex = 0): MapSource {
  return {
    id: 'task-cylinders',
    data: createFeatureCollection(createCylinderFeatures(task).slice(firstIndex)),
    layers: [
      {
        id: 'task-cylinder-fills',
        type: 'fill',
        filter: ['==', ['geometry-type'], 'Polygon'],
        paint: { 'fill-color': color, 'fill-opacity': 0.08 },
      },
      { id: 'task-cylinder-edges', type: 'line', paint: { 'line-color': color, 'line-width': 2 } },
    ],
  };
}

/** Draws the legs through touchPoints. Memoize the result. */
export function createLegSource(touchPoints: LatLon[], color: string): MapSource {
  return {
    id: 'task-legs',
    data: createFeatureCollection(touchPoints.length < 2 ? [] : [createLineFeature(touchPoints)]),
    layers: [
      {
        id: 'task-legs',
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': 3 },
      },
    ],
  };
}
