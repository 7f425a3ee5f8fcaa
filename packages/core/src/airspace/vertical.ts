import type { LatLon } from '../geo';
import type { TrackPoint } from '../track';
import { ALTITUDE_UNITS } from '../units';
import type { Airspace, AirspaceLimit } from './airspace';

export type Altitudes = Pick<TrackPoint, 'gpsAltM' | 'baroAltM'>;

/** Returns the terrain's height above mean sea level, or undefined where there is no data. */
export type TerrainLookup = (position: LatLon) => number | undefined;

/** The error allowed for in each way of comparing an altitude with a limit. */
export const VERTICAL_MARGINS_M = {
  gps: 30,
  pressure: 30,
  // A sea-level pressure 20 hPa from standard, plus air 12 °C from standard at 3,000 m.
  gpsForPressure: 300,
  // GPS error, plus the error of an elevation grid on a slope.
  terrain: 75,
} as const;

export type VerticalPosition =
  | {
      relation: 'below' | 'within' | 'above';
      /** The distance to the floor or the ceiling; 0 between them. */
      distanceM: number;
      /** How the deciding limit was compared; a key of VERTICAL_MARGINS_M. */
      method: keyof typeof VERTICAL_MARGINS_M;
      /** False when an error within the margin would change relation. */
      isCertain: boolean;
    }
  | { relation: 'unknownTerrain'; distanceM?: undefined; method?: undefined; isCertain: false };

interface LimitOffset {
  /** The altitude minus the limit. */
  offsetM: number;
  method: keyof typeof VERTICAL_MARGINS_M;
}

const ABOVE_SURFACE: LimitOffset = { offsetM: Infinity, method: 'gps' };
const BELOW_UNLIMITED: LimitOffset = { offsetM: -Infinity, method: 'gps' };

// Files also write the surface as "0", "0 ft AMSL" or "FL0".
export function isSurfaceLimit(floor: AirspaceLimit): boolean {
  return floor.reference !== 'unlimited' && floor.value === 0;
}

function getNominalHeightM(limit: AirspaceLimit): number {
  return limit.reference === 'unlimited' ? Infinity : limit.value * ALTITUDE_UNITS[limit.unit].size;
}

/** Orders a list for display, lowest first. It ignores the floors' different references. */
export function compareAirspaceFloors(first: Airspace, second: Airspace): number {
  return getNominalHeightM(first.floor) - getNominalHeightM(second.floor);
}

export function requiresTerrain({ floor, ceiling }: Airspace): boolean {
  return ceiling.reference === 'ground' || (floor.reference === 'ground' && !isSurfaceLimit(floor));
}

function getLimitOffset(
  limit: AirspaceLimit,
  { gpsAltM, baroAltM }: Altitudes,
  terrainM: number | undefined,
): LimitOffset | undefined {
  if (limit.reference === 'unlimited') {
    return BELOW_UNLIMITED;
  }
  const limitM = getNominalHeightM(limit);
  switch (limit.reference) {
    case 'seaLevel':
      return { offsetM: gpsAltM - limitM, method: 'gps' };
    case 'standard':
      return baroAltM === undefined
        ? { offsetM: gpsAltM - limitM, method: 'gpsForPressure' }
        : { offsetM: baroAltM - limitM, method: 'pressure' };
    case 'ground':
      return terrainM === undefined
        ? undefined
        : { offsetM: gpsAltM - terrainM - limitM, method: 'terrain' };
  }
}

function getFloorOffset(
  { floor }: Airspace,
  altitudes: Altitudes,
  terrainM: number | undefined,
): LimitOffset | undefined {
  return isSurfaceLimit(floor) ? ABOVE_SURFACE : getLimitOffset(floor, altitudes, terrainM);
}

/** Returns Infinity if the floor is the surface, or is above unknown terrain. */
export function getHeightAboveFloorM(
  airspace: Airspace,
  altitudes: Altitudes,
  terrainM: number | undefined,
): number {
  return getFloorOffset(airspace, altitudes, terrainM)?.offsetM ?? Infinity;
}

function getDistanceBeyondMarginM({ offsetM, method }: LimitOffset): number {
  return Math.abs(offsetM) - VERTICAL_MARGINS_M[method];
}

function createPosition(
  relation: 'below' | 'within' | 'above',
  offset: LimitOffset,
): VerticalPosition {
  return {
    relation,
    distanceM: relation === 'within' ? 0 : Math.abs(offset.offsetM),
    method: offset.method,
    isCertain: getDistanceBeyondMarginM(offset) > 0,
  };
}

export function getVerticalPosition(
  airspace: Airspace,
  altitudes: Altitudes,
  terrainM?: number,
): VerticalPosition {
  const floor = getFloorOffset(airspace, altitudes, terrainM);
  if (floor && floor.offsetM < 0) {
    return createPosition('below', floor);
  }
  const ceiling = getLimitOffset(airspace.ceiling, altitudes, terrainM);
  if (ceiling && ceiling.offsetM > 0) {
    return createPosition('above', ceiling);
  }
  if (!floor || !ceiling) {
    return { relation: 'unknownTerrain', isCertain: false };
  }
  const isFloorNearer = getDistanceBeyondMarginM(floor) < getDistanceBeyondMarginM(ceiling);
  return createPosition('within', isFloorNearer ? floor : ceiling);
}

/** Returns whether climbing up to climbM or sinking up to sinkM reaches a limit's margin. */
export function canReachVertically(vertical: VerticalPosition, climbM = 0, sinkM = 0): boolean {
  if (vertical.relation === 'unknownTerrain') {
    return true;
  }
  const reachM = vertical.relation === 'below' ? climbM : sinkM;
  return vertical.distanceM <= reachM + VERTICAL_MARGINS_M[vertical.method];
}
