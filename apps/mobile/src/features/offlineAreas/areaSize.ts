import {
  formatNumber,
  getTerrainTiles,
  RADIANS_PER_DEGREE,
  TERRAIN_TILE_BYTES,
} from '@flight-logger/core';

import type { MapBounds } from '../../services/mapView';
import { clampMercatorLat } from '../maps/geometry';

/** Shows villages and minor roads. The map enlarges these tiles when it is zoomed in further. */
export const MAX_OFFLINE_ZOOM = 12;
// About 330 km square in the Alps.
const MAX_TERRAIN_TILE_COUNT = 200;
// An allowance for one vector tile and one relief tile in mountains.
const MAP_TILE_BYTES = 200_000;
const FONT_AND_SPRITE_BYTES = 3_000_000;
const BYTES_PER_MEGABYTE = 1_000_000;

function getMapTileRow(lat: number, zoom: number): number {
  const northing = Math.asinh(Math.tan(clampMercatorLat(lat) * RADIANS_PER_DEGREE));
  return Math.floor((0.5 - northing / (2 * Math.PI)) * 2 ** zoom);
}

function getMapTileColumn(lon: number, zoom: number): number {
  return Math.floor(((lon + 180) / 360) * 2 ** zoom);
}

function countMapTiles({ west, south, east, north }: MapBounds): number {
  let tileCount = 0;
  for (let zoom = 0; zoom <= MAX_OFFLINE_ZOOM; zoom++) {
    const rowCount = getMapTileRow(south, zoom) - getMapTileRow(north, zoom) + 1;
    const columnCount = getMapTileColumn(east, zoom) - getMapTileColumn(west, zoom) + 1;
    tileCount += rowCount * columnCount;
  }
  return tileCount;
}

/** Leaves out airspace and takeoffs, which are small beside the map. */
export function estimateAreaBytes(bounds: MapBounds): number {
  return (
    FONT_AND_SPRITE_BYTES +
    countMapTiles(bounds) * MAP_TILE_BYTES +
    getTerrainTiles(bounds).length * TERRAIN_TILE_BYTES
  );
}

export function isAreaTooLarge(bounds: MapBounds): boolean {
  return getTerrainTiles(bounds).length > MAX_TERRAIN_TILE_COUNT;
}

export function formatMegabytes(sizeBytes: number): string {
  return `${formatNumber(Math.ceil(sizeBytes / BYTES_PER_MEGABYTE))} MB`;
}
