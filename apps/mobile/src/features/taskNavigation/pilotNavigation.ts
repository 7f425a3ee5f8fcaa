import {
  createTask,
  getCourseTurnpoints,
  hasSameCentre,
  HOUR_MS,
  TaskNavigator,
  type Task,
  type TaskGuidance,
  type TaskProgress,
  type TrackPoint,
} from '@flight-logger/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BaseRuntime } from '../../baseRuntime';
import { readJson, writeJson } from '../../storage/storedValue';
import type { PilotData } from '../../sync/pilotData';
import type { Recording } from '../recording/recording';
import { runIsolated } from '../recording/runIsolated';

const STORAGE_KEY = 'taskNavigation';
// Longer than a top landing, and shorter than a night with the recorder left running.
const MAX_PROGRESS_AGE_MS = 6 * HOUR_MS;

interface StoredNavigation {
  planId?: string;
  /** The recording in which progress was made. */
  recordingId?: string;
  progress?: TaskProgress;
  /** The time of the fix at which the next turnpoint last changed. */
  advancedAtMs?: number;
}

export interface LoadedTask {
  planId: string;
  task: Task;
  progress: TaskProgress;
  /** Undefined before the first fix and in goal. */
  guidance?: TaskGuidance;
}

/** Returns how many turnpoints at the start of both courses have the same cylinder. */
function countUnchangedTurnpoints(previousTask: Task, task: Task): number {
  const previous = getCourseTurnpoints(previousTask);
  const turnpoints = getCourseTurnpoints(task).slice(0, previous.length);
  const changedIndex = turnpoints.findIndex(
    (turnpoint, index) =>
      !hasSameCentre(turnpoint, previous[index]) || turnpoint.radiusM !== previous[index].radiusM,
  );
  return changedIndex === -1 ? turnpoints.length : changedIndex;
}

/** The plan that one pilot has loaded into the flight computer, and their progress along it. */
export class PilotNavigation {
  readonly store: StoreApi<{ loadedTask?: LoadedTask }> = createStore(() => ({}));
  private loaded?: { planId: string; task: Task; taskNavigator: TaskNavigator };
  private recordingId?: string;
  private advancedAtMs?: number;

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly data: PilotData,
  ) {
    const stored = readJson<StoredNavigation>(data.storage, STORAGE_KEY) ?? {};
    this.recordingId = stored.recordingId;
    this.advancedAtMs = stored.advancedAtMs;
    this.openPlan(stored.planId, stored.progress);
    data.plans.records.subscribe((planId) => this.applyPlanChange(planId));
  }

  /** Keeps the progress if the plan is already loaded. */
  loadPlan(planId: string): void {
    if (planId !== this.loaded?.planId) {
      this.openPlan(planId);
    }
  }

  unloadPlan(): void {
    this.openPlan(undefined);
  }

  selectNextTurnpoint(): void {
    this.loaded?.taskNavigator.selectNextTurnpoint();
    this.publishAdvance();
  }

  selectPreviousTurnpoint(): void {
    this.loaded?.taskNavigator.selectPreviousTurnpoint();
    this.publishAdvance();
  }

  /** Progress belongs to one recording, so any other, or none, starts the task again. */
  setRecordingId(recordingId: string | undefined): void {
    if (recordingId !== this.recordingId) {
      this.recordingId = recordingId;
      this.resetProgress();
    }
  }

  addPoint(point: TrackPoint, recording: Recording): void {
    this.setRecordingId(recording.id);
    if (this.isProgressStale(point, recording)) {
      this.resetProgress();
    }
    if (!this.loaded) {
      return;
    }
    if (this.loaded.taskNavigator.addFix(point).length === 0) {
      this.publishState();
      return;
    }
    this.publishAdvance();
    this.runtime.services.varioAudio.playChime();
  }

  /** Progress ages only until takeoff, so a leg can take any time. */
  private isProgressStale(point: TrackPoint, recording: Recording): boolean {
    const { flight } = recording.store.getState();
    const groundTimeMs = flight.status === 'flying' ? flight.takeoff.timeMs : point.timeMs;
    return (
      this.advancedAtMs !== undefined && groundTimeMs - this.advancedAtMs > MAX_PROGRESS_AGE_MS
    );
  }

  private resetProgress(): void {
    this.advancedAtMs = undefined;
    this.openPlan(this.loaded?.planId);
  }

  private applyPlanChange(planId: string): void {
    const plan = this.data.plans.get(planId);
    if (planId !== this.loaded?.planId) {
      return;
    }
    const { nextIndex, lastFix } = this.loaded.taskNavigator.getProgress();
    const unchangedCount = plan ? countUnchangedTurnpoints(this.loaded.task, createTask(plan)) : 0;
    this.openPlan(planId, { nextIndex: Math.min(nextIndex, unchangedCount), lastFix });
  }

  /** Unloads if planId is undefined or its plan has been deleted. */
  private openPlan(planId: string | undefined, progress?: TaskProgress): void {
    const plan = planId === undefined ? undefined : this.data.plans.get(planId);
    this.loaded = undefined;
    if (plan) {
      const task = createTask(plan);
      this.loaded = { planId: plan.id, task, taskNavigator: new TaskNavigator(task, progress) };
    }
    this.publishState();
  }

  private publishAdvance(): void {
    this.advancedAtMs = this.loaded?.taskNavigator.getProgress().lastFix?.timeMs;
    this.publishState();
  }

  /** A failed write is logged and does not stop the guidance. */
  private publishState(): void {
    const { loaded, recordingId, advancedAtMs } = this;
    const loadedTask = loaded && {
      planId: loaded.planId,
      task: loaded.task,
      progress: loaded.taskNavigator.getProgress(),
      guidance: loaded.taskNavigator.getGuidance(),
    };
    this.store.setState({ loadedTask });
    const { storage } = this.data;
    const { planId, progress } = loadedTask ?? {};
    const stored: StoredNavigation = { planId, recordingId, progress, advancedAtMs };
    void runIsolated(this.runtime.log, 'Save task progress', () =>
      loaded ? writeJson(storage, STORAGE_KEY, stored) : storage.deleteItem(STORAGE_KEY),
    );
  }
}
