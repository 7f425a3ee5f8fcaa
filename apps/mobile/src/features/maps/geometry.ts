import {
  clampNumber,
  getDestination,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '@flight-logger/core';
import type {
  Feature,
  FeatureCollection,
  GeoJsonProperties,
  LineString,
  Point,
  Polygon,
} from 'geojson';

import type { MapBounds } from '../../services/mapView';

const MAX_MERCATOR_LAT_DEG = 85;
const CIRCLE_VERTEX_COUNT = 72;
// Keeps a single position or a very short flight from zooming in past the map's detail.
const DEFAULT_MARGIN_M = 400;

export function clampMercatorLat(lat: number): number {
  return clampNumber(lat, -MAX_MERCATOR_LAT_DEG, MAX_MERCATOR_LAT_DEG);
}

/** Returns the longitude equivalent to lon that is within 180 degrees of referenceLon. */
export function unwrapLon(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** Converts a renderer's coordinates, whose longitude grows as the map pans around the world. */
export function normalizePosition([lon, lat]: [number, number]): LatLon {
  return { lat, lon: unwrapLon(lon, 0) };
}

/** Converts a renderer's bounds, in which east can be below west or both can be out of range. */
export function normalizeBounds({ west, south, east, north }: MapBounds): MapBounds {
  const spanDeg = east < west ? east - west + 360 : east - west;
  if (spanDeg >= 360) {
    return { west: -180, south, east: 180, north };
  }
  const wrappedWest = unwrapLon(west, 0);
  return { west: wrappedWest, south, east: wrappedWest + spanDeg, north };
}

/** Returns [lon, lat] pairs that continue past 180 degrees instead of jumping across the world. */
export function getLineCoordinates(positions: readonly LatLon[]): [number, number][] {
  let previousLon = positions[0]?.lon;
  return positions.map(({ lat, lon }) => {
    previousLon = unwrapLon(lon, previousLon);
    return [previousLon, lat];
  });
}

/** Returns the box around the positions plus marginM, or the whole world if there are none. */
export function getBounds(positions: readonly LatLon[], marginM = DEFAULT_MARGIN_M): MapBounds {
  if (positions.length === 0) {
    return { west: -180, south: -MAX_MERCATOR_LAT_DEG, east: 180, north: MAX_MERCATOR_LAT_DEG };
  }
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const position of positions) {
    const lon = unwrapLon(position.lon, positions[0].lon);
    box.west = Math.min(box.west, lon);
    box.east = Math.max(box.east, lon);
    box.south = Math.min(box.south, position.lat);
    box.north = Math.max(box.north, position.lat);
  }
  const latMarginDeg = marginM / METRES_PER_DEGREE;
  const lonMarginDeg = latMarginDeg / Math.cos(((box.south + box.north) / 2) * RADIANS_PER_DEGREE);
  return normalizeBounds({
    west: box.west - lonMarginDeg,
    south: Math.max(-90, box.south - latMarginDeg),
    east: box.east + lonMarginDeg,
    north: Math.min(90, box.north + latMarginDeg),
  });
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function createPointFeature(
  { lat, lon }: LatLon,
  properties: GeoJsonProperties = {},
): Feature<Point> {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

/** Needs at least two positions: MapLibre Native rejects a whole source that has a shorter line. */
export function createLineFeature(
  positions: readonly LatLon[],
  properties: GeoJsonProperties = {},
): Feature<LineString> {
  const coordinates = getLineCoordinates(positions);
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

/** Closes the ring, so vertices need not repeat the first one. */
export function createPolygonFeature(
  vertices: readonly LatLon[],
  properties: GeoJsonProperties = {},
): Feature<Polygon> {
  const ring = getLineCoordinates([...vertices, vertices[0]]);
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [ring] } };
}

export function createCircleFeature(
  center: LatLon,
  radiusM: number,
  properties: GeoJsonProperties = {},
): Feature<Polygon> {
  const vertices = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
    getDestination(center, radiusM, (-360 * index) / CIRCLE_VERTEX_COUNT),
  );
  return createPolygonFeature(vertices, properties);
}
