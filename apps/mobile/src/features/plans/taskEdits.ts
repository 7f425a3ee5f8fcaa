import {
  DEFAULT_TURNPOINT_RADIUS_M,
  PLANNER_LIMITS,
  taskSchema,
  type LatLon,
  type RaceSettings,
  type Task,
  type Turnpoint,
} from '@flight-logger/core';

export const EMPTY_TASK: Task = { type: 'open', turnpoints: [] };

// Letters, because a number in a name would contradict the order after reordering.
const DEFAULT_NAMES = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ', (letter) => `Point ${letter}`);

export type CompetitionTask = Task & { race: RaceSettings };
type TurnpointPosition = LatLon & Partial<Pick<Turnpoint, 'name' | 'altitudeM'>>;

function getUnusedName({ turnpoints }: Task): string {
  const usedNames = new Set(turnpoints.map(({ name }) => name));
  return DEFAULT_NAMES.find((name) => !usedNames.has(name)) ?? 'Point';
}

export function isCompetitionTask(task: Task): task is CompetitionTask {
  return task.turnpoints.length > 0 && task.race !== undefined && task.race.gateTimes.length > 0;
}

/** In a competition task, a turnpoint added by a stray tap would replace the goal. */
export function canAddTurnpoint(task: Task): boolean {
  return !isCompetitionTask(task) && task.turnpoints.length < PLANNER_LIMITS.maxTurnpointCount;
}

/** Returns the same task unless canAddTurnpoint(task). */
export function addTurnpoint(task: Task, position: TurnpointPosition): Task {
  if (!canAddTurnpoint(task)) {
    return task;
  }
  const { lat, lon, altitudeM, name = getUnusedName(task) } = position;
  const turnpoint = { lat, lon, altitudeM, name, radiusM: DEFAULT_TURNPOINT_RADIUS_M };
  return { ...task, turnpoints: [...task.turnpoints, turnpoint] };
}

export function updateTurnpoint(task: Task, index: number, changes: Partial<Turnpoint>): Task {
  const turnpoints = [...task.turnpoints];
  turnpoints[index] = { ...turnpoints[index], ...changes };
  return { ...task, turnpoints };
}

/** Drops the altitude and the description, which belong to the old position. */
export function moveTurnpoint(task: Task, index: number, { lat, lon }: LatLon): Task {
  return updateTurnpoint(task, index, { lat, lon, altitudeM: undefined, description: undefined });
}

export function removeTurnpoint(task: Task, index: number): Task {
  return { ...task, turnpoints: task.turnpoints.filter((_, otherIndex) => otherIndex !== index) };
}

export function reorderTurnpoint(task: Task, fromIndex: number, toIndex: number): Task {
  const { turnpoints } = removeTurnpoint(task, fromIndex);
  turnpoints.splice(toIndex, 0, task.turnpoints[fromIndex]);
  return { ...task, turnpoints };
}

/** Returns why the task cannot be saved, in the pilot's words, or undefined if it can. */
export function getTaskErrorMessage(task: Task): string | undefined {
  return taskSchema.safeParse(task).error?.issues[0].message;
}
