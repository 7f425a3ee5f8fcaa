import type { XcRoute } from '@flight-logger/core';
import type { Feature } from 'geojson';

import type { MapSource } from '../../services/mapView';
import { createFeatureCollection, createLineFeature, createPointFeature } from './geometry';

function createRouteFeatures({ turnpoints, closingPoints }: XcRoute): Feature[] {
  const points = turnpoints.map((turnpoint) =>
    createPointFeature(turnpoint, { part: 'turnpoint' }),
  );
  if (closingPoints.length === 0) {
    return turnpoints.length < 2
      ? points
      : [createLineFeature(turnpoints, { part: 'legs' }), ...points];
  }
  return [
    createLineFeature([...turnpoints, turnpoints[0]], { part: 'legs' }),
    createLineFeature(closingPoints, { part: 'closingGap' }),
    ...points,
  ];
}

/** Draws a scored route: its legs, its turnpoints and a triangle's closing gap. Memoize the result. */
export function createXcRouteSource(xcRoute: XcRoute | null, color: string): MapSource {
  return {
    id: 'xc-route',
    data: createFeatureCollection(xcRoute ? createRouteFeatures(xcRoute) : []),
    layers: [
      {
        id: 'xc-route-legs',
        type: 'line',
        filter: ['==', ['get', 'part'], 'legs'],
        paint: { 'line-color': color, 'line-width': 2 },
      },
      {
        id: 'xc-route-closing-gap',
        type: 'line',
        filter: ['==', ['get', 'part'], 'closingGap'],
        paint: { 'line-color': color, 'line-width': 2, 'line-dasharray': [1.5, 1.5] },
      },
      {
        id: 'xc-route-turnpoints',
        type: 'circle',
        filter: ['==', ['get', 'part'], 'turnpoint'],
        paint: {
          'circle-color': color,
          'circle-radius': 4,
          'circle-stroke-color': '#ffffff',
          'circle-stroke-width': 1.5,
        },
      },
    ],
  };
}
