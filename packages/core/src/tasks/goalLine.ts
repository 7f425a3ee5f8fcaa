import type { LatLon } from '../geo';
import { getCourseTurnpoints, hasSameCentre } from './course';
import { getEarthModel, getLegEnd, measureLeg } from './earthModel';
import type { Task } from './task';

/**
 * Returns the bearing that a goal line faces: from the goal to the last turnpoint with another
 * centre. Returns undefined if the goal is a cylinder, or if no such turnpoint orients the line.
 */
export function getGoalLineNormalDeg(task: Task): number | undefined {
  if (task.race?.goalType !== 'line') {
    return undefined;
  }
  const [goal, ...earlierTurnpoints] = [...getCourseTurnpoints(task)].reverse();
  const approachTurnpoint = earlierTurnpoints.find((turnpoint) => !hasSameCentre(turnpoint, goal));
  return approachTurnpoint && measureLeg(getEarthModel(task), goal, approachTurnpoint).bearingDeg;
}

/** Returns the two ends of the goal line, or undefined if the goal is a cylinder. */
export function getGoalLine(task: Task): LatLon[] | undefined {
  const normalDeg = getGoalLineNormalDeg(task);
  if (normalDeg === undefined) {
    return undefined;
  }
  const turnpoints = getCourseTurnpoints(task);
  const goal = turnpoints[turnpoints.length - 1];
  return [normalDeg - 90, normalDeg + 90].map((bearingDeg) =>
    getLegEnd(getEarthModel(task), goal, { bearingDeg, distanceM: goal.radiusM }),
  );
}
