import {
  computeFinalGlide,
  getCourseTurnpoints,
  type FinalGlide,
  type FinalGlideInput,
} from '@flight-logger/core';

import type { AppRuntime } from '../../runtime';
import { getLastUsedEquipment, getWingPerformance } from '../equipment/equipment';
import { getSelectedWingId } from '../recording/preferences';
import type { Recording } from '../recording/recording';
import type { LoadedTask } from './pilotNavigation';

/** Returns the wing chosen for recording, or else the one that its pilot flew last. */
export function getFinalGlideWingId(runtime: AppRuntime, recording: Recording): string | null {
  return (
    getSelectedWingId(runtime.recorder.preferences, recording.id) ??
    getLastUsedEquipment(runtime.getPilotData(recording.pilotId)).equipmentId
  );
}

/**
 * The goal is at a race's finish height, or else on the ground. Returns undefined if there is no
 * route ahead, or if the goal's elevation is unknown.
 */
export function getTaskFinalGlide(
  runtime: AppRuntime,
  recording: Recording,
  { task, guidance }: LoadedTask,
  aircraft: Pick<FinalGlideInput, 'position' | 'altitudeM' | 'wind'>,
): FinalGlide | undefined {
  const goal = getCourseTurnpoints(task).at(-1);
  const goalElevationM = goal && (goal.altitudeM ?? runtime.terrain.getElevationM(goal));
  if (!guidance || goalElevationM === undefined) {
    return undefined;
  }
  const goalAltitudeM = goalElevationM + (task.race?.finishHeightM ?? 0);
  const data = runtime.getPilotData(recording.pilotId);
  const wing = getWingPerformance(data, getFinalGlideWingId(runtime, recording));
  return computeFinalGlide({ ...aircraft, route: guidance.touchPoints, goalAltitudeM, wing });
}
