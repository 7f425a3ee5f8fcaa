import type { SharedRoute } from '@flight-logger/contract';
import {
  hasTriangleTurnpointCount,
  isFaiTriangleTask,
  type Task,
  type TaskType,
} from '@flight-logger/core';

import { isCompetitionTask } from './taskEdits';

export const LABEL_BY_TASK_TYPE: Record<TaskType, string> = {
  open: 'Open',
  out_return: 'Out & return',
  triangle: 'Triangle',
  goal: 'Goal',
};

/** Returns "FAI triangle" or "Flat triangle", or undefined if the task is not a complete triangle. */
export function getTriangleLabel(task: Task): string | undefined {
  if (task.type !== 'triangle' || !hasTriangleTurnpointCount(task.turnpoints)) {
    return undefined;
  }
  return isFaiTriangleTask(task) ? 'FAI triangle' : 'Flat triangle';
}

export function getDefaultPlanName(task: Task): string {
  return isCompetitionTask(task) ? 'Competition task' : `${LABEL_BY_TASK_TYPE[task.type]} task`;
}

export function getAuthorLabel({ authorName }: SharedRoute): string {
  return authorName || 'Anonymous';
}
