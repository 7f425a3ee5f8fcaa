import { getGreatCircleDistanceM, RADIANS_PER_DEGREE, type LatLon } from '../geo';
import { MINUTE_MS } from '../time';
import { getCourseTurnpoints } from './course';
import {
  findEdgeCrossing,
  findGoalLineCrossing,
  isWithinRadius,
  type PlanePoint,
  type PlaneSegment,
} from './crossings';
import { getEarthModel, measureLeg } from './earthModel';
import { getGoalLineNormalDeg } from './goalLine';
import { getRaceSchedule } from './raceSchedule';
import type { Task, Turnpoint } from './task';

// Over a longer gap between fixes, the straight line is no evidence of the path that was flown.
const MAX_INTERPOLATION_GAP_MS = MINUTE_MS;
// These margins exceed the 0.6 % error of a great-circle distance and the turnpoint tolerance.
const PROXIMITY_MARGIN_FACTOR = 1.02;
const PROXIMITY_MARGIN_M = 50;

export interface NavigationFix extends LatLon {
  timeMs: number;
}

export interface ReachedTurnpoint {
  /** An index into getCourseTurnpoints(task). */
  index: number;
  turnpoint: Turnpoint;
  /** The time of the crossing, interpolated between the two fixes. */
  timeMs: number;
}

interface FixSegment {
  from: NavigationFix;
  to: NavigationFix;
}

/** Projects around centre, preserving the distance from it, with the y axis towards yAxisDeg. */
function projectSegment(
  task: Task,
  segment: FixSegment,
  centre: LatLon,
  yAxisDeg: number,
): PlaneSegment {
  function projectFix(fix: LatLon): PlanePoint {
    const { distanceM, bearingDeg } = measureLeg(getEarthModel(task), centre, fix);
    const angle = (bearingDeg - yAxisDeg) * RADIANS_PER_DEGREE;
    return { x: distanceM * Math.sin(angle), y: distanceM * Math.cos(angle) };
  }
  return { from: projectFix(segment.from), to: projectFix(segment.to) };
}

/** Returns the fraction of the segment from which the start is open; Infinity if it stays closed. */
function getStartOpenFraction(task: Task, { from, to }: FixSegment): number {
  const { gatesMs } = getRaceSchedule(task.race, to.timeMs);
  if (gatesMs.length === 0 || gatesMs[0] <= from.timeMs) {
    return 0;
  }
  return gatesMs[0] > to.timeMs ? Infinity : (gatesMs[0] - from.timeMs) / (to.timeMs - from.timeMs);
}

/** Excludes most segments without a geodesic, which is the main cost of a fix. */
function isNearCylinder({ from, to }: FixSegment, turnpoint: Turnpoint): boolean {
  const rangeM = turnpoint.radiusM + getGreatCircleDistanceM(from, to);
  return (
    getGreatCircleDistanceM(from, turnpoint) <=
    rangeM * PROXIMITY_MARGIN_FACTOR + PROXIMITY_MARGIN_M
  );
}

function findCrossing(
  task: Task,
  index: number,
  segment: FixSegment,
  minFraction: number,
): number | undefined {
  const turnpoints = getCourseTurnpoints(task);
  if (!isNearCylinder(segment, turnpoints[index])) {
    return undefined;
  }
  const { radiusM, role } = turnpoints[index];
  const lineNormalDeg = index === turnpoints.length - 1 ? getGoalLineNormalDeg(task) : undefined;
  const planeSegment = projectSegment(task, segment, turnpoints[index], lineNormalDeg ?? 0);
  const isFromInside = isWithinRadius(planeSegment.from, radiusM);
  const isToInside = isWithinRadius(planeSegment.to, radiusM);

  const isGap = segment.to.timeMs - segment.from.timeMs > MAX_INTERPOLATION_GAP_MS;
  if (isGap && !isFromInside && !isToInside) {
    return undefined;
  }
  // A plan usually begins at the takeoff, where the pilot is already inside the first cylinder.
  if (index === 0 && role !== 'start' && isFromInside) {
    return minFraction;
  }
  return lineNormalDeg === undefined
    ? findEdgeCrossing(planeSegment, radiusM, minFraction)
    : findGoalLineCrossing(planeSegment, radiusM, minFraction);
}

/** Returns the course turnpoints from nextIndex on that segment reaches, in order. */
export function findReachedTurnpoints(
  task: Task,
  nextIndex: number,
  segment: FixSegment,
): ReachedTurnpoint[] {
  const turnpoints = getCourseTurnpoints(task);
  const durationMs = segment.to.timeMs - segment.from.timeMs;
  const reachedTurnpoints: ReachedTurnpoint[] = [];
  let minFraction = 0;
  for (let index = nextIndex; index < turnpoints.length; index++) {
    const turnpoint = turnpoints[index];
    if (turnpoint.role === 'start') {
      minFraction = Math.max(minFraction, getStartOpenFraction(task, segment));
    }
    const fraction = minFraction <= 1 ? findCrossing(task, index, segment, minFraction) : undefined;
    if (fraction === undefined) {
      break;
    }
    const timeMs = Math.round(segment.from.timeMs + fraction * durationMs);
    reachedTurnpoints.push({ index, turnpoint, timeMs });
    minFraction = fraction;
  }
  return reachedTurnpoints;
}
