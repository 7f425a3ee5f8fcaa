import type { LatLon } from '../geo';
import { clampNumber } from '../math';
import { getCourseTurnpoints } from './course';
import type { Cylinder } from './cylinderEdge';
import { getEarthModel, measureLeg } from './earthModel';
import { getCourseCylinders } from './optimiseTask';
import { getRaceSchedule } from './raceSchedule';
import {
  findReachedTurnpoints,
  type NavigationFix,
  type ReachedTurnpoint,
} from './reachedTurnpoints';
import { RemainingRouteCache } from './remainingRouteCache';
import type { Task, Turnpoint } from './task';

export interface TaskProgress {
  /** An index into getCourseTurnpoints(task), or that array's length once the task is complete. */
  nextIndex: number;
  lastFix?: NavigationFix;
}

export interface TaskGuidance {
  nextIndex: number;
  nextTurnpoint: Turnpoint;
  /** To the nearest point of the cylinder's edge, from either side; to the centre of a goal line. */
  distanceToEdgeM: number;
  /** If true, the pilot reaches the turnpoint by leaving its cylinder. */
  isInsideCylinder: boolean;
  /** The true bearing to touchPoints[0]. */
  bearingDeg: number;
  /** The optimised route ahead: one point for each remaining turnpoint. */
  touchPoints: LatLon[];
  remainingDistanceM: number;
  /** False before the first start gate. */
  isStartOpen: boolean;
  /** Until the next gate; undefined after the last gate and once the pilot has started. */
  timeUntilGateMs?: number;
  /** Negative after the deadline. */
  timeUntilDeadlineMs?: number;
}

/** Follows a pilot along a task. All times come from the fixes. */
export class TaskNavigator {
  private readonly task: Task;
  private readonly turnpoints: Turnpoint[];
  private readonly cylinders: Cylinder[];
  private readonly firstIndex: number;
  private nextIndex = 0;
  private lastFix?: NavigationFix;
  private routeCache?: RemainingRouteCache;

  /** Pass a result of getProgress for the same task to resume after a restart. */
  constructor(task: Task, progress: TaskProgress = { nextIndex: 0 }) {
    this.task = task;
    this.turnpoints = getCourseTurnpoints(task);
    this.cylinders = getCourseCylinders(task);
    this.firstIndex = this.turnpoints[0].role === 'takeoff' ? 1 : 0;
    this.lastFix = progress.lastFix;
    this.setNextIndex(progress.nextIndex);
  }

  /** Returns the turnpoints reached since the previous fix. Ignores a fix that is out of order. */
  addFix({ lat, lon, timeMs }: NavigationFix): ReachedTurnpoint[] {
    if (this.lastFix && timeMs < this.lastFix.timeMs) {
      return [];
    }
    const fix = { lat, lon, timeMs };
    const segment = { from: this.lastFix ?? fix, to: fix };
    const reachedTurnpoints = findReachedTurnpoints(this.task, this.nextIndex, segment);
    if (reachedTurnpoints.length > 0) {
      this.setNextIndex(this.nextIndex + reachedTurnpoints.length);
    }
    this.lastFix = fix;
    return reachedTurnpoints;
  }

  selectNextTurnpoint(): void {
    this.setNextIndex(this.nextIndex + 1);
  }

  selectPreviousTurnpoint(): void {
    this.setNextIndex(this.nextIndex - 1);
  }

  isComplete(): boolean {
    return this.nextIndex === this.turnpoints.length;
  }

  getProgress(): TaskProgress {
    return { nextIndex: this.nextIndex, lastFix: this.lastFix };
  }

  /** Returns undefined before the first fix and once the task is complete. */
  getGuidance(): TaskGuidance | undefined {
    const { task, turnpoints, nextIndex, lastFix: fix } = this;
    if (!fix || this.isComplete()) {
      return undefined;
    }
    const earthModel = getEarthModel(task);
    const nextTurnpoint = turnpoints[nextIndex];
    const { radiusM } = this.cylinders[nextIndex];
    const centreDistanceM = measureLeg(earthModel, fix, nextTurnpoint).distanceM;

    this.routeCache ??= new RemainingRouteCache(earthModel, this.cylinders.slice(nextIndex));
    const route = this.routeCache.getRoute(fix);
    const touchPoints = route.touchPoints.slice(1);
    const currentLeg = measureLeg(earthModel, fix, touchPoints[0]);

    const { gatesMs, deadlineMs } = getRaceSchedule(task.race, fix.timeMs);
    const hasStarted = nextIndex > turnpoints.findIndex(({ role }) => role === 'start');
    const nextGateMs = hasStarted ? undefined : gatesMs.find((gateMs) => gateMs > fix.timeMs);

    return {
      nextIndex,
      nextTurnpoint,
      distanceToEdgeM: Math.abs(centreDistanceM - radiusM),
      isInsideCylinder: centreDistanceM < radiusM,
      bearingDeg: currentLeg.bearingDeg,
      touchPoints,
      remainingDistanceM: currentLeg.distanceM + route.distanceM - route.legDistancesM[0],
      isStartOpen: gatesMs.length === 0 || gatesMs[0] <= fix.timeMs,
      timeUntilGateMs: nextGateMs === undefined ? undefined : nextGateMs - fix.timeMs,
      timeUntilDeadlineMs: deadlineMs === undefined ? undefined : deadlineMs - fix.timeMs,
    };
  }

  private setNextIndex(nextIndex: number): void {
    this.nextIndex = clampNumber(nextIndex, this.firstIndex, this.turnpoints.length);
    this.routeCache = undefined;
  }
}
