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
  classE: 'success',
  other: 'textSecondary',
};

interface AirspaceStyle {
  color: string;
  isFilled: boolean;
}

/** The outline is a line of its own, because renderers drop a polygon with no area, such as a cable. */
function createFeatures(airspace: Airspace, { color, isFilled }: AirspaceStyle): Feature[] {
  const ring = getAirspaceRing(airspace);
  const outline: Feature = {
    type: 'Feature',
    properties: { airspaceId: airspace.id, color, part: 'outline' },
    geometry: { type: 'LineString', coordinates: ring },
  };
  const area: Feature = {
    type: 'Feature',
    properties: { color, part: 'area' },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
  return isFilled && ring.length >= MIN_RING_LENGTH ? [area, outline] : [outline];
}

/** weight multiplies the opacity of the fill and the width of the outline. */
function createSource(id: string, features: Feature[], weight: number): MapSource {
  return {
    id,
    data: createFeatureCollection(features),
    layers: [
      {
        id: `${id}-area`,
        type: 'fill',
        filter: ['==', ['get', 'part'], 'area'],
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.12 * weight },
      },
      {
        id: `${id}-outline`,
        type: 'line',
        filter: ['==', ['get', 'part'], 'outline'],
        paint: {
          'line-color': ['get', 'color'],
          'line-width': ['interpolate', ['linear'], ['zoom'], 8, weight, 13, 3 * weight],
        },
      },
    ],
  };
}

/** Memoize the result. */
export function createAirspaceSource(airspaces: readonly Airspace[], colors: Colors): MapSource {
  const features = airspaces.flatMap((airspace) =>
    createFeatures(airspace, {
      color: colors[CATEGORY_COLORS[getAirspaceCategory(airspace)]],
      // Filling the stacked layers of a terminal area would hide the map under them.
      isFilled: isSurfaceLimit(airspace.floor),
    }),
  );
  return createSource('airspace', features, 1);
}

/** Shows which of the map's outlines a warning is about, and which side is inside. */
export function createWarningSource(airspaces: readonly Airspace[], color: string): MapSource {
  const features = airspaces.flatMap((airspace) =>
    createFeatures(airspace, { color, isFilled: true }),
  );
  return createSource('airspace-warning', features, 2);
}
