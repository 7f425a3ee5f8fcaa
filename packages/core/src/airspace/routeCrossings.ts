import {
  getBearingDeg,
  getDestination,
  getDistanceM,
  getGreatCircleDistanceM,
  type LatLon,
} from '../geo';
import type { Airspace } from './airspace';
import type { AirspaceIndex } from './airspaceIndex';
import { crossesAntimeridian, getEnclosingBounds } from './planar';

/** One passage through, under or over an airspace. Distances are measured along the route. */
export interface AirspaceCrossing {
  airspace: Airspace;
  startDistanceM: number;
  endDistanceM: number;
}

// Over this length, a straight line in latitude and longitude is within 1 m of the great circle.
const MAX_SEGMENT_LENGTH_M = 5000;
// The resolution of a boundary.
const MAX_CROSSING_GAP_M = 1;

export function subdivideRoute(route: readonly LatLon[]): LatLon[] {
  const positions = route.slice(0, 1);
  for (let endIndex = 1; endIndex < route.length; endIndex++) {
    const from = route[endIndex - 1];
    const to = route[endIndex];
    const lengthM = getGreatCircleDistanceM(from, to);
    const bearingDeg = getBearingDeg(from, to);
    const segmentCount = Math.ceil(lengthM / MAX_SEGMENT_LENGTH_M);
    for (let segmentIndex = 1; segmentIndex < segmentCount; segmentIndex++) {
      positions.push(getDestination(from, (lengthM * segmentIndex) / segmentCount, bearingDeg));
    }
    positions.push(to);
  }
  return positions;
}

/** Returns the crossings in route order. A route has no altitudes or times, so neither is checked. */
export function findRouteCrossings(
  index: AirspaceIndex,
  route: readonly LatLon[],
): AirspaceCrossing[] {
  const crossings: AirspaceCrossing[] = [];
  const latestCrossings = new Map<Airspace, AirspaceCrossing>();
  const positions = subdivideRoute(route);
  let routeDistanceM = 0;
  for (let endIndex = 1; endIndex < positions.length; endIndex++) {
    const from = positions[endIndex - 1];
    const to = positions[endIndex];
    const lengthM = getDistanceM(from, to);
    const airspaces = crossesAntimeridian(from, to)
      ? []
      : index.findInBounds(getEnclosingBounds([from, to]));
    for (const airspace of airspaces) {
      for (const overlap of index.getPolygon(airspace).findOverlaps(from, to, 0)) {
        const startDistanceM = routeDistanceM + overlap.start * lengthM;
        const endDistanceM = routeDistanceM + overlap.end * lengthM;
        const latestCrossing = latestCrossings.get(airspace);
        if (latestCrossing && startDistanceM - latestCrossing.endDistanceM <= MAX_CROSSING_GAP_M) {
          latestCrossing.endDistanceM = endDistanceM;
        } else {
          const crossing = { airspace, startDistanceM, endDistanceM };
          crossings.push(crossing);
          latestCrossings.set(airspace, crossing);
        }
      }
    }
    routeDistanceM += lengthM;
  }
  return crossings.sort((first, second) => first.startDistanceM - second.startDistanceM);
}
