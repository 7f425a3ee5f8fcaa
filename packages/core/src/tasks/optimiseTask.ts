import type { LatLon } from '../geo';
import { getCourseTurnpoints } from './course';
import type { Cylinder } from './cylinderEdge';
import { getEarthModel, measureLeg, type EarthModel } from './earthModel';
import { getGoalLineNormalDeg } from './goalLine';
import type { Task } from './task';
import { findTouchPoints } from './touchPointSearch';

export interface OptimisedRoute {
  distanceM: number;
  /** The origin of the route, then one point for each following turnpoint. */
  touchPoints: LatLon[];
  /** legDistancesM[index] is the distance from touchPoints[index] to touchPoints[index + 1]. */
  legDistancesM: number[];
}

/** Returns the cylinders that a route touches, in flying order. A goal line has radius 0. */
export function getCourseCylinders(task: Task): Cylinder[] {
  const turnpoints = getCourseTurnpoints(task);
  if (getGoalLineNormalDeg(task) === undefined) {
    return turnpoints;
  }
  return [...turnpoints.slice(0, -1), { ...turnpoints[turnpoints.length - 1], radiusM: 0 }];
}

/** Returns the shortest route from origin that touches the edge of each cylinder in order. */
export function optimiseRoute(
  earthModel: EarthModel,
  origin: LatLon,
  cylinders: Cylinder[],
): OptimisedRoute {
  const touchPoints = findTouchPoints(earthModel, [{ ...origin, radiusM: 0 }, ...cylinders]);
  const legDistancesM = touchPoints
    .slice(1)
    .map((touchPoint, index) => measureLeg(earthModel, touchPoints[index], touchPoint).distanceM);
  const distanceM = legDistancesM.reduce((sumM, legDistanceM) => sumM + legDistanceM, 0);
  return { distanceM, touchPoints, legDistancesM };
}

/**
 * Returns the shortest route from the centre of the first turnpoint that touches the edge of each
 * following cylinder in order; a goal line is touched at its centre. Accepts a task that is still
 * being edited, with any number of turnpoints.
 */
export function optimiseTask(task: Task): OptimisedRoute {
  if (task.turnpoints.length === 0) {
    return { distanceM: 0, touchPoints: [], legDistancesM: [] };
  }
  const [origin, ...cylinders] = getCourseCylinders(task);
  return optimiseRoute(getEarthModel(task), origin, cylinders);
}

/** Returns the optimised distance in whole metres, as a plan stores it. */
export function getTaskDistanceM(task: Task): number {
  return Math.round(optimiseTask(task).distanceM);
}
