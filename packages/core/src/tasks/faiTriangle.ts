import { FAI_MIN_SIDE_RATIO } from '../scoring/rules';
import { getEarthModel, measureLeg } from './earthModel';
import { optimiseTask } from './optimiseTask';
import { hasTriangleTurnpointCount, TRIANGLE_CORNER_COUNT, type Task } from './task';

/** Tests the corners of the optimised route, because a pilot who follows it is scored on those. */
export function isFaiTriangleTask(task: Task): boolean {
  if (task.type !== 'triangle' || !hasTriangleTurnpointCount(task.turnpoints)) {
    return false;
  }
  const corners = optimiseTask(task)
    .touchPoints.slice(0, task.turnpoints.length)
    .slice(-TRIANGLE_CORNER_COUNT);
  const sidesM = corners.map((corner, index) => {
    const nextCorner = corners[(index + 1) % corners.length];
    return measureLeg(getEarthModel(task), corner, nextCorner).distanceM;
  });
  const perimeterM = sidesM[0] + sidesM[1] + sidesM[2];
  return perimeterM > 0 && Math.min(...sidesM) >= FAI_MIN_SIDE_RATIO * perimeterM;
}
