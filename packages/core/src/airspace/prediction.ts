import { SECOND_MS } from '../time';
import { canBeActive, type Airspace } from './airspace';
import type { AirspaceIndex } from './airspaceIndex';
import type { PredictedMotion, PredictedPath } from './motion';
import { getEnclosingBounds, interpolatePosition } from './planar';
import {
  canReachVertically,
  getVerticalPosition,
  requiresTerrain,
  type TerrainLookup,
} from './vertical';

// The diameter of a thermalling circle, by which the wing strays from a predicted path.
const PATH_MARGIN_M = 100;
// The interval at which terrain, altitude and activation are checked along a path.
const STEP_MS = 3 * SECOND_MS;

function canReachLimits(
  airspace: Airspace,
  { fix, climbMps, sinkMps }: PredictedMotion,
  elapsedMs: number,
  terrainM?: number,
): boolean {
  const elapsedS = elapsedMs / SECOND_MS;
  const vertical = getVerticalPosition(airspace, fix, terrainM);
  return canReachVertically(vertical, climbMps * elapsedS, sinkMps * elapsedS);
}

/** Returns the airspaces whose margins a predicted path reaches while they can be active. */
export function findPredictedAirspaces(
  index: AirspaceIndex,
  motion: PredictedMotion,
  getTerrainM?: TerrainLookup,
): Airspace[] {
  const { fix, paths } = motion;

  function isReached(airspace: Airspace, { end, durationMs }: PredictedPath): boolean {
    if (!canReachLimits(airspace, motion, durationMs)) {
      return false;
    }
    for (const overlap of index.getPolygon(airspace).findOverlaps(fix, end, PATH_MARGIN_M)) {
      const exitMs = overlap.end * durationMs;
      for (let startMs = overlap.start * durationMs; startMs <= exitMs; startMs += STEP_MS) {
        const endMs = Math.min(startMs + STEP_MS, exitMs);
        const terrainM = requiresTerrain(airspace)
          ? getTerrainM?.(interpolatePosition(fix, end, startMs / durationMs))
          : undefined;
        if (
          canBeActive(airspace, fix.timeMs + startMs, fix.timeMs + endMs) &&
          canReachLimits(airspace, motion, endMs, terrainM)
        ) {
          return true;
        }
      }
    }
    return false;
  }

  const pathEnds = paths.map((path) => path.end);
  return index
    .findInBounds(getEnclosingBounds([fix, ...pathEnds], PATH_MARGIN_M * Math.SQRT2))
    .filter((airspace) => paths.some((path) => isReached(airspace, path)));
}
