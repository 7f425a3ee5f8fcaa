import {
  createMapData,
  openMapSources,
  type MapData,
} from '../../apps/server/src/features/maps/mapData';
import type { Environment } from '../../apps/server/src/config';
import type { MapSettings } from '../../apps/server/src/features/maps/settings';
import { findSamplePath } from '../sampleData';
import { GENERATED_COVERAGE, generatedTerrain } from './generatedTerrain';

// The western Alps and Tyrol. Around them, the sample's detailed tiles hold interpolated values.
const SAMPLE_TERRAIN_COVERAGE = '4.85,43.55,7.85,46.5;11,47,12,48';

/** Returns the settings for the map files that SAMPLE_DATA_DIRECTORY holds. */
export function findSampleMapSettings(): Environment {
  return {
    BASEMAP_ARCHIVE: findSamplePath('maps/basemap.pmtiles'),
    TERRAIN_ARCHIVE: findSamplePath('maps/terrain.pmtiles'),
    TERRAIN_COVERAGE: SAMPLE_TERRAIN_COVERAGE,
    MAP_ASSET_DIRECTORY: findSamplePath('maps'),
  };
}

/** Opens the configured map data, with generated terrain if settings name no terrain archive. */
export function createDevelopmentMapData(settings: MapSettings): MapData {
  const sources = openMapSources(settings);
  if (sources.terrain) {
    return createMapData(sources);
  }
  return createMapData({
    ...sources,
    terrain: generatedTerrain,
    terrainCoverage: [GENERATED_COVERAGE],
  });
}
