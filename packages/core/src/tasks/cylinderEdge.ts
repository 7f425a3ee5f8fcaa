import { MEAN_EARTH_RADIUS_M, RADIANS_PER_DEGREE, type LatLon } from '../geo';
import type { EarthModel } from './earthModel';

export interface Cylinder extends LatLon {
  radiusM: number;
}

/** Earth-centred coordinates in metres, which have no special case at the antimeridian. */
export interface CartesianPoint {
  x: number;
  y: number;
  z: number;
}

export type EdgeProjection = (bearingDeg: number) => CartesianPoint;

/** Returns a function from a bearing at the cylinder's centre to that point of its edge. */
export function createEdgeProjection(earthModel: EarthModel, cylinder: Cylinder): EdgeProjection {
  const sinLat = Math.sin(cylinder.lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(cylinder.lat * RADIANS_PER_DEGREE);
  const sinLon = Math.sin(cylinder.lon * RADIANS_PER_DEGREE);
  const cosLon = Math.cos(cylinder.lon * RADIANS_PER_DEGREE);
  const eccentricitySquared = earthModel.f * (2 - earthModel.f);
  const normalRadiusM = earthModel.a / Math.sqrt(1 - eccentricitySquared * sinLat * sinLat);

  // The edge is a horizontal circle, depthM below the centre because the surface curves away.
  const centralAngle = cylinder.radiusM / MEAN_EARTH_RADIUS_M;
  const circleRadiusM = MEAN_EARTH_RADIUS_M * Math.sin(centralAngle);
  const depthM = MEAN_EARTH_RADIUS_M * (1 - Math.cos(centralAngle));
  const centreAxisDistanceM = (normalRadiusM - depthM) * cosLat;
  const centreZ = (normalRadiusM * (1 - eccentricitySquared) - depthM) * sinLat;

  return (bearingDeg) => {
    const northM = circleRadiusM * Math.cos(bearingDeg * RADIANS_PER_DEGREE);
    const eastM = circleRadiusM * Math.sin(bearingDeg * RADIANS_PER_DEGREE);
    const axisDistanceM = centreAxisDistanceM - northM * sinLat;
    return {
      x: axisDistanceM * cosLon - eastM * sinLon,
      y: axisDistanceM * sinLon + eastM * cosLon,
      z: centreZ + northM * cosLat,
    };
  };
}
