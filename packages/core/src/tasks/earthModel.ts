import geographicLib from 'geographiclib-geodesic';

import { normalizeBearingDeg, type LatLon } from '../geo';
import type { Task } from './task';

const { Geodesic } = geographicLib;

const FAI_SPHERE_RADIUS_M = 6_371_000;
const FAI_SPHERE = new Geodesic.Geodesic(FAI_SPHERE_RADIUS_M, 0);

/**
 * The ellipsoid or sphere on which a task is measured. The two differ by up to 0.5 %, which moves
 * the edge of a 20 km cylinder by 100 m.
 */
export type EarthModel = typeof Geodesic.WGS84;

interface Leg {
  distanceM: number;
  /** The initial bearing, in [0, 360). */
  bearingDeg: number;
}

export function getEarthModel(task: Task): EarthModel {
  return task.race?.earthModel === 'fai_sphere' ? FAI_SPHERE : Geodesic.WGS84;
}

export function measureLeg(earthModel: EarthModel, from: LatLon, to: LatLon): Leg {
  const { s12, azi1 } = earthModel.Inverse(from.lat, from.lon, to.lat, to.lon);
  if (s12 === undefined || azi1 === undefined) {
    throw new Error('Geodesic.Inverse returned no s12 or azi1');
  }
  return { distanceM: s12, bearingDeg: normalizeBearingDeg(azi1) };
}

export function getLegEnd(earthModel: EarthModel, from: LatLon, leg: Leg): LatLon {
  const { lat2, lon2 } = earthModel.Direct(from.lat, from.lon, leg.bearingDeg, leg.distanceM);
  if (lat2 === undefined || lon2 === undefined) {
    throw new Error('Geodesic.Direct returned no lat2 or lon2');
  }
  return { lat: lat2, lon: lon2 };
}
