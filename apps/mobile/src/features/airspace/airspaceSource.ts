import {
  getAirspaceCategory,
  getAirspaceRing,
  isSurfaceLimit,
  type Airspace,
  type AirspaceCategory,
} from '@flight-logger/core';
import type { Feature } from 'geojson';

import type { MapSource } from '../../services/mapView';
import type { ColorName, Colors } from '../../ui/theme';
import { createFeatureCollection } from '../maps/geometry';

// GeoJSON's minimum for a ring. MapLibre Native rejects a whole source that has a shorter one.
const MIN_RING_LENGTH = 4;

export const CATEGORY_COLORS: Record<AirspaceCategory, ColorName> = {
  prohibited: 'danger',
  restricted: 'danger',
  danger: 'warning',
  controlled: 'accent',
  radioOrTransponder: 'textSecondary',
  airSport: 'success',
  classEToG: 'success',
  other: 'textSecondary',
};

/** The outline is a line of its own, because renderers drop a polygon with no area, such as a cable. */
function createFeatures(airspace: Airspace, colors: Colors): Feature[] {
  const ring = getAirspaceRing(airspace);
  const color = colors[CATEGORY_COLORS[getAirspaceCategory(airspace)]];
  const outline: Feature = {
    type: 'Feature',
    properties: { airspaceId: airspace.id, color, part: 'outline' },
    geometry: { type: 'LineString', coordinates: ring },
  };
  // Filling the stacked layers of a terminal area would hide the map under them.
  if (!isSurfaceLimit(airspace.floor) || ring.length < MIN_RING_LENGTH) {
    return [outline];
  }
  const area: Feature = {
    type: 'Feature',
    properties: { color, part: 'area' },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
  return [area, outline];
}

/** Memoize the result. */
export function createAirspaceSource(airspaces: readonly Airspace[], colors: Colors): MapSource {
  return {
    id: 'airspace',
    data: createFeatureCollection(
      airspaces.flatMap((airspace) => createFeatures(airspace, colors)),
    ),
    layers: [
      {
        id: 'airspace-area',
        type: 'fill',
        filter: ['==', ['get', 'part'], 'area'],
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.12 },
      },
      {
        id: 'airspace-outline',
        type: 'line',
        filter: ['==', ['get', 'part'], 'outline'],
        paint: {
          'line-color': ['get', 'color'],
          'line-width': ['interpolate', ['linear'], ['zoom'], 8, 1, 13, 3],
        },
      },
    ],
  };
}
