import { BASIC_TILES } from './basicTiles';
import { CROSS_COUNTRY_TILES } from './crossCountryTiles';
import type { TileDefinition } from './tileDefinition';

export type TileId = keyof typeof BASIC_TILES | keyof typeof CROSS_COUNTRY_TILES;

export const TILE_DEFINITIONS: Record<TileId, TileDefinition> = {
  ...BASIC_TILES,
  ...CROSS_COUNTRY_TILES,
};

const DEFAULT_TILE_IDS_BY_ROW = {
  main: ['vario', 'altitude'],
  upper: ['averageVario', 'groundSpeed', 'heightAboveGround'],
  // These two replace the map on the digits page.
  digitsUpper: ['wind', 'glideRatio'],
  digitsLower: ['thermalAverage', 'thermalGain', 'requiredGlideRatio'],
  // Beside the next turnpoint while a plan is loaded. Otherwise freeFlight takes the row.
  task: ['remainingDistance', 'arrivalHeight'],
  freeFlight: ['xcDistance', 'closingDistance'],
  lower: ['flightTime', 'heading', 'takeoffDistance'],
} satisfies Record<string, TileId[]>;

export type RowId = keyof typeof DEFAULT_TILE_IDS_BY_ROW;

/** A position in the layout, and the tile that it shows. */
export interface Slot {
  id: string;
  tileId: TileId;
}

function isTileId(value: string | undefined): value is TileId {
  return value !== undefined && value in TILE_DEFINITIONS;
}

export function getRowSlots(rowId: RowId, tileIdBySlot: Record<string, string>): Slot[] {
  return DEFAULT_TILE_IDS_BY_ROW[rowId].map((defaultTileId, slotIndex) => {
    const id = `${rowId}.${slotIndex}`;
    const selectedTileId = tileIdBySlot[id];
    return { id, tileId: isTileId(selectedTileId) ? selectedTileId : defaultTileId };
  });
}
