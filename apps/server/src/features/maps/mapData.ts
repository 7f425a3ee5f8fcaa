import type { LatLon } from '@flight-logger/core';

import { ElevationReader } from './elevationReader';
import type { CoverageBox, MapSettings } from './settings';
import { openTileArchive, type TileArchive } from './tileArchive';

interface MapSources {
  basemap?: TileArchive;
  terrain?: TileArchive;
  /** Where terrain holds measured data. The default is everywhere. */
  terrainCoverage?: CoverageBox[];
  /** Holds fonts/ and sprites/. */
  assetDirectory?: string;
}

export interface MapData extends MapSources {
  /**
   * Returns whole metres above sea level, or null where there is no detailed terrain data.
   * Throws limit_exceeded if the positions are spread over too many tiles.
   */
  getElevationsM(positions: readonly LatLon[]): Promise<(number | null)[]>;
}

export function openMapSources(settings: MapSettings): MapSources {
  return {
    basemap: settings.BASEMAP_ARCHIVE ? openTileArchive(settings.BASEMAP_ARCHIVE) : undefined,
    terrain: settings.TERRAIN_ARCHIVE ? openTileArchive(settings.TERRAIN_ARCHIVE) : undefined,
    terrainCoverage: settings.TERRAIN_COVERAGE,
    assetDirectory: settings.MAP_ASSET_DIRECTORY,
  };
}

export function createMapData(sources: MapSources): MapData {
  const reader = sources.terrain && new ElevationReader(sources.terrain, sources.terrainCoverage);
  return {
    ...sources,
    getElevationsM: async (positions) =>
      reader?.getElevationsM(positions) ?? positions.map(() => null),
  };
}
