import type { LatLon } from '../geo';
import type { Task, Turnpoint } from './task';

export function hasSameCentre(first: LatLon, second: LatLon): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

/** Returns the turnpoints in flying order: a closed task with turnpoints 1, 2, 3 gives 1, 2, 3, 1. */
export function getCourseTurnpoints({ type, turnpoints }: Task): Turnpoint[] {
  const isClosed = type === 'out_return' || type === 'triangle';
  if (!isClosed || turnpoints.length < 2) {
    return turnpoints;
  }
  return [...turnpoints, { ...turnpoints[0], role: undefined }];
}
