import { getGreatCircleDistanceM, type LatLon } from '../geo';
import type { Cylinder } from './cylinderEdge';
import type { EarthModel } from './earthModel';
import { optimiseRoute, type OptimisedRoute } from './optimiseTask';

// Optimising 20 turnpoints takes about 20 ms without a JIT, which is too slow for every fix. The
// pilot's position mostly moves the nearest touch points, so the others are updated less often.
const FULL_UPDATE_DISTANCE_M = 1000;
const PARTIAL_UPDATE_CYLINDER_COUNT = 2;
// The closer the touch point, the more a move changes the bearing to it.
const PARTIAL_UPDATE_LEG_FRACTION = 0.1;

/** The optimised route through the remaining cylinders, cached while the pilot moves. */
export class RemainingRouteCache {
  private readonly earthModel: EarthModel;
  private readonly cylinders: Cylinder[];
  private cached?: { route: OptimisedRoute; fullUpdatePosition: LatLon };

  constructor(earthModel: EarthModel, cylinders: Cylinder[]) {
    this.earthModel = earthModel;
    this.cylinders = cylinders;
  }

  /** Returns a route that starts at position, or at a nearby earlier position. */
  getRoute(position: LatLon): OptimisedRoute {
    if (
      !this.cached ||
      getGreatCircleDistanceM(this.cached.fullUpdatePosition, position) > FULL_UPDATE_DISTANCE_M
    ) {
      const route = optimiseRoute(this.earthModel, position, this.cylinders);
      this.cached = { route, fullUpdatePosition: position };
    }
    const { route } = this.cached;
    const updateDistanceM = PARTIAL_UPDATE_LEG_FRACTION * route.legDistancesM[0];
    if (getGreatCircleDistanceM(route.touchPoints[0], position) > updateDistanceM) {
      this.cached.route = this.optimiseFirstLegs(route, position);
    }
    return this.cached.route;
  }

  private optimiseFirstLegs(route: OptimisedRoute, position: LatLon): OptimisedRoute {
    if (this.cylinders.length <= PARTIAL_UPDATE_CYLINDER_COUNT) {
      return optimiseRoute(this.earthModel, position, this.cylinders);
    }
    const anchorIndex = PARTIAL_UPDATE_CYLINDER_COUNT + 1;
    const firstLegs = optimiseRoute(this.earthModel, position, [
      ...this.cylinders.slice(0, PARTIAL_UPDATE_CYLINDER_COUNT),
      { ...route.touchPoints[anchorIndex], radiusM: 0 },
    ]);
    const laterLegDistancesM = route.legDistancesM.slice(anchorIndex);
    return {
      distanceM: laterLegDistancesM.reduce((sumM, legM) => sumM + legM, firstLegs.distanceM),
      touchPoints: [...firstLegs.touchPoints, ...route.touchPoints.slice(anchorIndex + 1)],
      legDistancesM: [...firstLegs.legDistancesM, ...laterLegDistancesM],
    };
  }
}
