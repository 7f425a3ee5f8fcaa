import type { LatLon, ThermalReading } from '@flight-logger/core';

import type { MapCamera, MapSource } from '../../services/mapView';
import { getClimbColor } from '../maps/climbColors';
import {
  createCircleFeature,
  createFeatureCollection,
  createPointFeature,
  getBounds,
  normalizePosition,
} from '../maps/geometry';

// About one circle.
const CENTRING_SAMPLE_COUNT = 22;
// At this zoom a map of this size spans about 170 m in the Alps: two circles side by side.
const REFERENCE_VIEW = { zoom: 16.5, sizePt: 280 };
const MIN_ZOOM = 15;
const MIN_DOT_RADIUS_PT = 2.5;
const MAX_DOT_RADIUS_PT = 9;
// Without this floor, an even climb would stretch the sensor's noise over every dot size.
const MIN_CLIMB_RANGE_MPS = 1;
const CORE_RADIUS_M = 15;
const WORLD_RING = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];

/** Centres the last circle rather than the pilot, so that the picture does not swing round. */
export function getThermalCamera({ trail }: ThermalReading, mapSizePt: number): MapCamera {
  const { west, south, east, north } = getBounds(trail.slice(-CENTRING_SAMPLE_COUNT));
  return {
    center: normalizePosition([(west + east) / 2, (south + north) / 2]),
    zoom: Math.max(MIN_ZOOM, REFERENCE_VIEW.zoom + Math.log2(mapSizePt / REFERENCE_VIEW.sizePt)),
  };
}

/** A dot's size shows its climb within this thermal, which stays legible where glare hides colour. */
function createDotSource({ trail }: ThermalReading): MapSource {
  const climbRatesMps = trail.map(({ varioMps }) => varioMps);
  const minClimbMps = Math.min(...climbRatesMps);
  const rangeMps = Math.max(MIN_CLIMB_RANGE_MPS, Math.max(...climbRatesMps) - minClimbMps);
  const features = trail.map((sample) => {
    const strength = (sample.varioMps - minClimbMps) / rangeMps;
    const radiusPt = MIN_DOT_RADIUS_PT + strength * (MAX_DOT_RADIUS_PT - MIN_DOT_RADIUS_PT);
    return createPointFeature(sample, { color: getClimbColor(sample.varioMps), radiusPt });
  });
  return {
    id: 'thermal-trail',
    data: createFeatureCollection(features),
    layers: [
      {
        id: 'thermal-trail',
        type: 'circle',
        paint: {
          'circle-color': ['get', 'color'],
          'circle-radius': ['get', 'radiusPt'],
          'circle-stroke-color': 'black',
          'circle-stroke-width': 1,
        },
      },
    ],
  };
}

function createCoreSource(core: LatLon): MapSource {
  return {
    id: 'thermal-core',
    data: createFeatureCollection([createCircleFeature(core, CORE_RADIUS_M)]),
    layers: [
      {
        id: 'thermal-core-outline',
        type: 'line',
        paint: { 'line-color': 'white', 'line-width': 8 },
      },
      { id: 'thermal-core', type: 'line', paint: { 'line-color': 'black', 'line-width': 4 } },
    ],
  };
}

/** Whitens the base map, where a shaded slope fills the view at this zoom and hides the dots. */
export const THERMAL_BACKGROUND_SOURCE: MapSource = {
  id: 'thermal-background',
  data: createFeatureCollection([
    { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates: [WORLD_RING] } },
  ]),
  layers: [
    {
      id: 'thermal-background',
      type: 'fill',
      paint: { 'fill-color': 'white', 'fill-opacity': 0.75 },
    },
  ],
};

export function createThermalSources(thermal: ThermalReading): MapSource[] {
  return [createDotSource(thermal), createCoreSource(thermal.core)];
}
