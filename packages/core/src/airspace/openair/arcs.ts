import geographiclib from 'geographiclib-geodesic';

import { normalizeBearingDeg, RADIANS_PER_DEGREE, type LatLon } from '../../geo';
import { interpolateNumber } from '../../math';

export interface PolarPosition {
  radiusM: number;
  bearingDeg: number;
}

// Arcs are computed on WGS84: on a sphere, a radius of 10 NM is up to 100 m wrong.
const { WGS84 } = geographiclib.Geodesic;
const MAX_CHORD_ERROR_M = 5;
const MAX_STEP_DEG = 15;

export function getPolarPosition(center: LatLon, position: LatLon): PolarPosition {
  const { s12, azi1 } = WGS84.Inverse(center.lat, center.lon, position.lat, position.lon);
  return { radiusM: Number(s12), bearingDeg: Number(azi1) };
}

/**
 * Returns vertices from start to end, both included. Equal bearings give a full circle. Published
 * end points are rarely equidistant from the centre, so the radius is interpolated between them.
 */
export function createArcVertices(
  center: LatLon,
  start: PolarPosition,
  end: PolarPosition,
  direction: 'clockwise' | 'counterclockwise',
): LatLon[] {
  const sign = direction === 'clockwise' ? 1 : -1;
  const sweepDeg = normalizeBearingDeg(sign * (end.bearingDeg - start.bearingDeg)) || 360;
  const maxRadiusM = Math.max(start.radiusM, end.radiusM);
  const chordAngleDeg = Math.sqrt((8 * MAX_CHORD_ERROR_M) / maxRadiusM) / RADIANS_PER_DEGREE;
  const stepCount = Math.ceil(sweepDeg / Math.min(chordAngleDeg, MAX_STEP_DEG));

  const vertices: LatLon[] = [];
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex++) {
    const fraction = stepIndex / stepCount;
    const bearingDeg = start.bearingDeg + sign * sweepDeg * fraction;
    const radiusM = interpolateNumber(start.radiusM, end.radiusM, fraction);
    const { lat2, lon2 } = WGS84.Direct(center.lat, center.lon, bearingDeg, radiusM);
    vertices.push({ lat: Number(lat2), lon: Number(lon2) });
  }
  return vertices;
}
