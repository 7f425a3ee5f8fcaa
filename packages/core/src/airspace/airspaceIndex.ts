import Flatbush from 'flatbush';

import type { LatLon } from '../geo';
import { getAirspaceRing, type Airspace, type AirspaceBounds } from './airspace';
import { getContainment, HORIZONTAL_MARGIN_M, type AirspaceContainment } from './containment';
import { getBoundsDistanceM, getEnclosingBounds, getLocalScale } from './planar';
import { IndexedPolygon } from './polygon';
import {
  getHeightAboveFloorM,
  getVerticalPosition,
  requiresTerrain,
  type Altitudes,
  type TerrainLookup,
  type VerticalPosition,
} from './vertical';

export interface AirspaceProximity {
  airspace: Airspace;
  containment: AirspaceContainment;
  /** 0 when the position is inside, under or over the airspace. */
  horizontalDistanceM: number;
  /** The distance and bearing to the nearest boundary point; from inside, the shortest exit. */
  boundaryDistanceM: number;
  boundaryBearingDeg: number;
  /** Limits above ground use the terrain at the airspace's nearest point. */
  vertical: VerticalPosition;
  /** Set when inside, if descending through the floor is quicker than reaching the boundary. */
  exitDescentM: number | undefined;
}

interface NearestOptions {
  getTerrainM?: TerrainLookup;
  filter?: (airspace: Airspace) => boolean;
}

export const NEAREST_AIRSPACE_RANGE_M = 20_000;
// A wing glides about 5 m in the time that it climbs 1 m.
const VERTICAL_DISTANCE_WEIGHT = 5;

function getWeightedDistanceM(horizontalDistanceM: number, vertical: VerticalPosition): number {
  return Math.hypot(horizontalDistanceM, VERTICAL_DISTANCE_WEIGHT * (vertical.distanceM ?? 0));
}

/** An immutable spatial index. Each boundary is decoded when a query first needs it. */
export class AirspaceIndex {
  private readonly airspaces: Airspace[];
  private readonly tree: Flatbush | undefined;
  private readonly polygons = new Map<Airspace, IndexedPolygon>();

  /** Airspaces with the same id, as from overlapping offline areas, are indexed once. */
  constructor(airspaces: readonly Airspace[]) {
    this.airspaces = [...new Map(airspaces.map((airspace) => [airspace.id, airspace])).values()];
    // Flatbush rejects an item count of 0.
    if (this.airspaces.length > 0) {
      this.tree = new Flatbush(this.airspaces.length);
      for (const { bounds } of this.airspaces) {
        this.tree.add(bounds.west, bounds.south, bounds.east, bounds.north);
      }
      this.tree.finish();
    }
  }

  /** Returns the airspaces whose own bounds intersect the given bounds. */
  findInBounds({ west, south, east, north }: AirspaceBounds): Airspace[] {
    return this.tree?.search(west, south, east, north).map((index) => this.airspaces[index]) ?? [];
  }

  /** Returns the airspaces over position, at any altitude. */
  findAtPosition(position: LatLon): Airspace[] {
    return this.findInBounds(getEnclosingBounds([position])).filter((airspace) =>
      this.getPolygon(airspace).containsPosition(position),
    );
  }

  /** Returns the nearest airspace within NEAREST_AIRSPACE_RANGE_M, weighting vertical distance. */
  findNearest(
    fix: LatLon & Altitudes,
    { getTerrainM, filter }: NearestOptions = {},
  ): AirspaceProximity | undefined {
    const scale = getLocalScale(fix.lat);
    const candidates = this.findInBounds(getEnclosingBounds([fix], NEAREST_AIRSPACE_RANGE_M))
      .map((airspace) => {
        const boundsDistanceM = getBoundsDistanceM(airspace.bounds, fix, scale);
        const minDistanceM = requiresTerrain(airspace)
          ? boundsDistanceM
          : getWeightedDistanceM(boundsDistanceM, getVerticalPosition(airspace, fix));
        return { airspace, minDistanceM };
      })
      .sort((first, second) => first.minDistanceM - second.minDistanceM);

    let nearest: AirspaceProximity | undefined;
    let nearestDistanceM = Infinity;
    for (const { airspace, minDistanceM } of candidates) {
      if (minDistanceM >= nearestDistanceM) {
        break;
      }
      if (filter && !filter(airspace)) {
        continue;
      }
      const proximity = this.getProximity(airspace, fix, getTerrainM);
      const distanceM = getWeightedDistanceM(proximity.horizontalDistanceM, proximity.vertical);
      if (
        distanceM < nearestDistanceM &&
        proximity.horizontalDistanceM <= NEAREST_AIRSPACE_RANGE_M
      ) {
        nearest = proximity;
        nearestDistanceM = distanceM;
      }
    }
    return nearest;
  }

  getProximity(
    airspace: Airspace,
    fix: LatLon & Altitudes,
    getTerrainM?: TerrainLookup,
  ): AirspaceProximity {
    const polygon = this.getPolygon(airspace);
    const isInside = polygon.containsPosition(fix);
    const boundaryPoint = polygon.findNearestBoundaryPoint(fix);
    const isNearBoundary = boundaryPoint.distanceM <= HORIZONTAL_MARGIN_M;
    const nearestPosition = isInside ? fix : boundaryPoint.position;
    const terrainM = requiresTerrain(airspace) ? getTerrainM?.(nearestPosition) : undefined;
    const vertical = getVerticalPosition(airspace, fix, terrainM);
    const descentM = getHeightAboveFloorM(airspace, fix, terrainM);
    const isExitBelow =
      isInside &&
      vertical.relation === 'within' &&
      VERTICAL_DISTANCE_WEIGHT * descentM < boundaryPoint.distanceM;
    return {
      airspace,
      containment: getContainment({ isInside, isNearBoundary }, vertical),
      horizontalDistanceM: isInside ? 0 : boundaryPoint.distanceM,
      boundaryDistanceM: boundaryPoint.distanceM,
      boundaryBearingDeg: boundaryPoint.bearingDeg,
      vertical,
      exitDescentM: isExitBelow ? descentM : undefined,
    };
  }

  getPolygon(airspace: Airspace): IndexedPolygon {
    let polygon = this.polygons.get(airspace);
    if (!polygon) {
      polygon = new IndexedPolygon(getAirspaceRing(airspace));
      this.polygons.set(airspace, polygon);
    }
    return polygon;
  }
}
