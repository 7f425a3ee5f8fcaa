import type { LatLon } from '../geo';
import type { AirspaceIndex } from './airspaceIndex';
import { getEnclosingBounds } from './planar';
import { subdivideRoute } from './routeCrossings';

/** The index must hold the airspace up to this far from each position that is checked. */
export const DATA_EDGE_RANGE_M = 30_000;
const QUADRANT_COUNT = 4;

/**
 * An OpenAir file does not state the area that it covers. Beyond its border all of its airspace
 * lies to one side, so a position counts as covered only with nearby airspace in every quadrant.
 */
export function isAtDataEdge(index: AirspaceIndex, position: LatLon): boolean {
  const quadrants = new Set<string>();
  for (const { bounds } of index.findInBounds(getEnclosingBounds([position], DATA_EDGE_RANGE_M))) {
    const northOrSouth = (bounds.south + bounds.north) / 2 > position.lat ? 'N' : 'S';
    const eastOrWest = (bounds.west + bounds.east) / 2 > position.lon ? 'E' : 'W';
    quadrants.add(northOrSouth + eastOrWest);
  }
  return quadrants.size < QUADRANT_COUNT;
}

export function reachesDataEdge(index: AirspaceIndex, route: readonly LatLon[]): boolean {
  return subdivideRoute(route).some((position) => isAtDataEdge(index, position));
}
