import type { LatLon } from '@flight-logger/core';

import type { MapSource } from '../../services/mapView';
import { splitByClimb } from './climbColors';
import { createFeatureCollection, createLineFeature } from './geometry';

/**
 * Draws a track coloured by climb. climbRatesMps has the indices of positions, as getTrackSeries
 * returns it. Memoize the result.
 */
export function createTrackSource(
  positions: readonly LatLon[],
  climbRatesMps: readonly number[],
): MapSource {
  const features = splitByClimb(climbRatesMps).map(({ color, fixIndices }) =>
    createLineFeature(
      fixIndices.map((index) => positions[index]),
      { color },
    ),
  );
  return {
    id: 'track',
    data: createFeatureCollection(features),
    hasShortLines: true,
    layers: [
      {
        id: 'track-outline',
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': '#10202f', 'line-width': 4.5 },
      },
      {
        id: 'track-line',
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': ['get', 'color'], 'line-width': 3 },
      },
    ],
  };
}
