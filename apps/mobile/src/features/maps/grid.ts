import { MAP_BACKGROUND_LAYER_ID, type MapTheme } from '@flight-logger/contract';
import type { LatLon } from '@flight-logger/core';

import type { BlankMapStyle, MapBounds, MapSource } from '../../services/mapView';
import { clampMercatorLat, createFeatureCollection } from './geometry';

const GRID_COLORS = {
  light: { background: '#eef1f4', line: '#c2cbd5' },
  dark: { background: '#18222c', line: '#4d5d6c' },
};
const MIN_CELLS_ACROSS = 4;
// Reaches well past the view, so that panning shows no edge.
const RADIUS_CELLS = 16;
// A view reports empty bounds before its first layout.
const MIN_SPAN_DEG = 1e-4;

/** Meridians and parallels, stepDeg apart, around a position. */
export interface Grid extends LatLon {
  stepDeg: number;
}

/** A style that loads with no network. */
export function createBlankStyle(theme: MapTheme): BlankMapStyle {
  const paint = { 'background-color': GRID_COLORS[theme].background };
  return {
    version: 8,
    sources: {},
    layers: [{ id: MAP_BACKGROUND_LAYER_ID, type: 'background', paint }],
  };
}

/** Returns the grid for a view. It changes only when the view moves by a cell or zooms. */
export function getGrid({ west, south, east, north }: MapBounds): Grid {
  const spanDeg = Math.max(east - west, north - south, MIN_SPAN_DEG);
  // With a power of two, the lines of one zoom level stay in position at the next.
  const stepDeg = 2 ** Math.floor(Math.log2(spanDeg / MIN_CELLS_ACROSS));
  const roundToStep = (valueDeg: number): number => Math.round(valueDeg / stepDeg) * stepDeg;
  return { lat: roundToStep((south + north) / 2), lon: roundToStep((west + east) / 2), stepDeg };
}

export function createGridSource({ lat, lon, stepDeg }: Grid, theme: MapTheme): MapSource {
  const getVertex = (column: number, row: number): number[] => [
    lon + column * stepDeg,
    clampMercatorLat(lat + row * stepDeg),
  ];
  const coordinates = [];
  for (let index = -RADIUS_CELLS; index <= RADIUS_CELLS; index++) {
    coordinates.push([getVertex(index, -RADIUS_CELLS), getVertex(index, RADIUS_CELLS)]);
    coordinates.push([getVertex(-RADIUS_CELLS, index), getVertex(RADIUS_CELLS, index)]);
  }
  return {
    id: 'grid',
    isBelowTiles: true,
    data: createFeatureCollection([
      { type: 'Feature', properties: {}, geometry: { type: 'MultiLineString', coordinates } },
    ]),
    layers: [{ id: 'grid-lines', type: 'line', paint: { 'line-color': GRID_COLORS[theme].line } }],
  };
}
