import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';

import { getAngleDifferenceDeg, RADIANS_PER_DEGREE, type LatLon } from '../geo';

const MAX_POINT_COUNT = 80;
// A thumbnail is about 100 pixels wide, so finer input would not change its shape.
const MAX_SAMPLE_COUNT = 1000;
// The resolution of an encoded polyline, about 1 m.
const MIN_TOLERANCE_DEG = 1e-5;
const TOLERANCE_GROWTH_FACTOR = 1.5;

/** Encodes a track's outline, including both ends, as a polyline of at most 80 points. */
export function encodeThumbnail(points: LatLon[]): string {
  if (points.length === 0) {
    return '';
  }
  const origin = points[0];
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const stride = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  let outline = points
    .filter((_, index) => index % stride === 0 || index === points.length - 1)
    .map(({ lat, lon }) => ({ x: getAngleDifferenceDeg(origin.lon, lon) * lonScale, y: lat }));

  let toleranceDeg = MIN_TOLERANCE_DEG;
  while (outline.length > MAX_POINT_COUNT) {
    outline = simplify(outline, toleranceDeg);
    toleranceDeg *= TOLERANCE_GROWTH_FACTOR;
  }
  return polyline.encode(outline.map(({ x, y }) => [y, origin.lon + x / lonScale]));
}

/** Longitudes continue past ±180°, so that a track across the antimeridian draws as one line. */
export function decodeThumbnail(text: string): LatLon[] {
  return polyline.decode(text).map(([lat, lon]) => ({ lat, lon }));
}
