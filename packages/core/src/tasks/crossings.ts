import { interpolateNumber } from '../math';

// The minimum turnpoint tolerance of the FAI Sporting Code, section 7F.
const TOLERANCE_M = 5;

/** Metres from the centre of a turnpoint. For a goal line, x runs along it and y > 0 is before it. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** The straight path between two fixes. A fraction of 0 is `from`, and 1 is `to`. */
export interface PlaneSegment {
  from: PlanePoint;
  to: PlanePoint;
}

function interpolatePoint({ from, to }: PlaneSegment, fraction: number): PlanePoint {
  return {
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
  };
}

export function isWithinRadius(point: PlanePoint, radiusM: number): boolean {
  return Math.hypot(point.x, point.y) <= radiusM + TOLERANCE_M;
}

/** Returns the first fraction in [minFraction, 1] at which segment touches a cylinder's edge. */
export function findEdgeCrossing(
  segment: PlaneSegment,
  radiusM: number,
  minFraction: number,
): number | undefined {
  const start = interpolatePoint(segment, minFraction);
  const centreDistanceM = Math.hypot(start.x, start.y);
  if (Math.abs(centreDistanceM - radiusM) <= TOLERANCE_M) {
    return minFraction;
  }
  const deltaX = segment.to.x - segment.from.x;
  const deltaY = segment.to.y - segment.from.y;
  const lengthM = Math.hypot(deltaX, deltaY);
  if (lengthM === 0) {
    return undefined;
  }

  const isExit = centreDistanceM < radiusM;
  const edgeRadiusM = isExit ? radiusM - TOLERANCE_M : radiusM + TOLERANCE_M;
  const alongTrackM = -(start.x * deltaX + start.y * deltaY) / lengthM;
  const crossTrackM = Math.abs(start.x * deltaY - start.y * deltaX) / lengthM;
  if (crossTrackM > edgeRadiusM) {
    return undefined;
  }
  const halfChordM = Math.sqrt(edgeRadiusM ** 2 - crossTrackM ** 2);
  const edgeDistanceM = isExit ? alongTrackM + halfChordM : alongTrackM - halfChordM;
  const fraction = minFraction + edgeDistanceM / lengthM;
  return edgeDistanceM >= 0 && fraction <= 1 ? fraction : undefined;
}

/**
 * Returns the fraction in [minFraction, 1] at which segment crosses a goal line, or 1 if it ends in
 * the semicircle behind the line, which also counts as goal.
 */
export function findGoalLineCrossing(
  segment: PlaneSegment,
  halfLengthM: number,
  minFraction: number,
): number | undefined {
  const { from, to } = segment;
  if (from.y * to.y < 0) {
    const fraction = from.y / (from.y - to.y);
    const crossingPoint = interpolatePoint(segment, fraction);
    if (fraction >= minFraction && isWithinRadius(crossingPoint, halfLengthM)) {
      return fraction;
    }
  }
  return to.y <= TOLERANCE_M && isWithinRadius(to, halfLengthM) ? 1 : undefined;
}
