import { getCourseTurnpoints, SECOND_MS, type Task } from '@flight-logger/core';

import type { LoadedTask } from './pilotNavigation';

/** Returns "Parmelan (2 of 4)", or undefined if index is outside the course. */
export function getTurnpointLabel(task: Task, index: number): string | undefined {
  const turnpoints = getCourseTurnpoints(task);
  if (index < 0 || index >= turnpoints.length) {
    return undefined;
  }
  return `${turnpoints[index].name} (${index + 1} of ${turnpoints.length})`;
}

/**
 * Counts down between fixes too. Rounds up to whole seconds, because a pilot who crosses at zero
 * must not be early. Returns undefined if no gate is ahead.
 */
export function getTimeUntilGateMs(
  { guidance, progress }: LoadedTask,
  nowMs: number,
): number | undefined {
  if (guidance?.timeUntilGateMs === undefined || !progress.lastFix) {
    return undefined;
  }
  const remainingMs = progress.lastFix.timeMs + guidance.timeUntilGateMs - nowMs;
  return remainingMs > 0 ? Math.ceil(remainingMs / SECOND_MS) * SECOND_MS : undefined;
}
