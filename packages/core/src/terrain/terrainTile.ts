import type { GeoBounds, LatLon } from '../geo';
import { interpolateNumber } from '../math';

/** A square of a quarter degree, counted from 90° S and 180° W: the unit of stored terrain. */
export interface TerrainTile {
  row: number;
  column: number;
}

const TILES_PER_DEG = 4;
export const TERRAIN_ROW_COUNT = 180 * TILES_PER_DEG;
export const TERRAIN_COLUMN_COUNT = 360 * TILES_PER_DEG;
// Samples are 3 arc seconds apart, at most 93 m. Adjacent tiles share the samples on their edge.
const INTERVAL_COUNT = 300;
const SAMPLES_PER_ROW = INTERVAL_COUNT + 1;
export const TERRAIN_TILE_BYTES = SAMPLES_PER_ROW ** 2 * Int16Array.BYTES_PER_ELEMENT;
const NO_DATA = -32_768;

function getFractionalRow(lat: number): number {
  return (lat + 90) * TILES_PER_DEG;
}

function getFractionalColumn(lon: number): number {
  return (lon + 180) * TILES_PER_DEG;
}

function getPosition(row: number, column: number): LatLon {
  return { lat: row / TILES_PER_DEG - 90, lon: column / TILES_PER_DEG - 180 };
}

export function getTerrainTile({ lat, lon }: LatLon): TerrainTile {
  return {
    row: Math.min(Math.floor(getFractionalRow(lat)), TERRAIN_ROW_COUNT - 1),
    column: Math.floor(getFractionalColumn(lon)) % TERRAIN_COLUMN_COUNT,
  };
}

export function getTerrainTileId({ row, column }: TerrainTile): number {
  return row * TERRAIN_COLUMN_COUNT + column;
}

export function getTerrainTileCenter({ row, column }: TerrainTile): LatLon {
  return getPosition(row + 0.5, column + 0.5);
}

export function getTerrainTiles({ west, south, east, north }: GeoBounds): TerrainTile[] {
  const tiles: TerrainTile[] = [];
  const first = getTerrainTile({ lat: south, lon: west });
  const lastRow = getTerrainTile({ lat: north, lon: west }).row;
  const columnCount =
    Math.floor(getFractionalColumn(east)) - Math.floor(getFractionalColumn(west)) + 1;
  for (let row = first.row; row <= lastRow; row++) {
    for (let offset = 0; offset < columnCount; offset++) {
      tiles.push({ row, column: (first.column + offset) % TERRAIN_COLUMN_COUNT });
    }
  }
  return tiles;
}

/** Returns the positions of a tile's samples, row by row from its south-west corner. */
export function getTerrainTilePositions({ row, column }: TerrainTile): LatLon[] {
  return Array.from({ length: SAMPLES_PER_ROW ** 2 }, (_, index) =>
    getPosition(
      row + Math.floor(index / SAMPLES_PER_ROW) / INTERVAL_COUNT,
      column + (index % SAMPLES_PER_ROW) / INTERVAL_COUNT,
    ),
  );
}

/** Encodes the elevations at getTerrainTilePositions as little-endian 16-bit whole metres. */
export function encodeTerrainTile(elevationsM: readonly (number | null)[]): Uint8Array {
  const samples = new DataView(new ArrayBuffer(TERRAIN_TILE_BYTES));
  elevationsM.forEach((elevationM, index) =>
    samples.setInt16(index * Int16Array.BYTES_PER_ELEMENT, Math.round(elevationM ?? NO_DATA), true),
  );
  return new Uint8Array(samples.buffer);
}

/** Returns NaN if either sample has no data. */
function interpolateRow(samples: DataView, westIndex: number, fraction: number): number {
  const westM = samples.getInt16(westIndex * Int16Array.BYTES_PER_ELEMENT, true);
  const eastM = samples.getInt16((westIndex + 1) * Int16Array.BYTES_PER_ELEMENT, true);
  return westM === NO_DATA || eastM === NO_DATA ? NaN : interpolateNumber(westM, eastM, fraction);
}

/** Interpolates the encoded tile that contains position. Returns undefined where it has no data. */
export function sampleTerrainTile(samples: DataView, { lat, lon }: LatLon): number | undefined {
  const row = (getFractionalRow(lat) % 1) * INTERVAL_COUNT;
  const column = (getFractionalColumn(lon) % 1) * INTERVAL_COUNT;
  const southWestIndex = Math.floor(row) * SAMPLES_PER_ROW + Math.floor(column);
  const southM = interpolateRow(samples, southWestIndex, column % 1);
  const northM = interpolateRow(samples, southWestIndex + SAMPLES_PER_ROW, column % 1);
  const elevationM = southM + (row % 1) * (northM - southM);
  return Number.isNaN(elevationM) ? undefined : elevationM;
}
