import { MAP_BACKGROUND_LAYER_ID, type MapTheme } from '@flight-logger/contract';
import { DARK, layers as createBasemapLayers, LIGHT, type Flavor } from '@protomaps/basemaps';

import type { MapData } from './mapData';
import type { TileArchive } from './tileArchive';

type StyleLayer = ReturnType<typeof createBasemapLayers>[number];

const BASEMAP_SOURCE_ID = 'basemap';
const TERRAIN_SOURCE_ID = 'terrain';

const FLAVORS: Record<MapTheme, Flavor> = {
  light: { ...LIGHT, earth: '#e9ebdf', water: '#a6cfea', city_label: '#2b3743' },
  dark: { ...DARK, earth: '#303b3d', water: '#173a57', city_label: '#c3ced9' },
};

const HILLSHADE_COLORS = {
  light: { shadow: '#4a5346', highlight: '#ffffff' },
  dark: { shadow: '#000000', highlight: '#8797a0' },
};

function createLayers({ basemap, terrain }: MapData, theme: MapTheme): StyleLayer[] {
  const flavor = FLAVORS[theme];
  const basemapLayers = basemap
    ? createBasemapLayers(BASEMAP_SOURCE_ID, flavor, { lang: 'en' })
    : [];
  const layers: StyleLayer[] = [
    {
      id: MAP_BACKGROUND_LAYER_ID,
      type: 'background',
      paint: { 'background-color': flavor.earth },
    },
    ...basemapLayers.filter((layer) => layer.type !== 'background'),
  ];
  if (!terrain) {
    return layers;
  }
  // Lakes, roads and labels stay above the relief.
  const waterIndex = layers.findIndex((layer) => layer.id === 'water');
  return layers.toSpliced(waterIndex === -1 ? layers.length : waterIndex, 0, {
    id: 'hillshade',
    type: 'hillshade',
    source: TERRAIN_SOURCE_ID,
    paint: {
      'hillshade-exaggeration': 0.45,
      'hillshade-shadow-color': HILLSHADE_COLORS[theme].shadow,
      'hillshade-accent-color': HILLSHADE_COLORS[theme].shadow,
      'hillshade-highlight-color': HILLSHADE_COLORS[theme].highlight,
    },
  });
}

async function describeTiles(archive: TileArchive, url: string): Promise<object> {
  const { maxZoom, attribution } = await archive.readInfo();
  return { tiles: [`${url}/{z}/{x}/{y}`], maxzoom: maxZoom, attribution };
}

/** Creates a MapLibre style from the configured data. MapLibre Native needs absolute URLs. */
export async function createMapStyle(
  maps: MapData,
  theme: MapTheme,
  serverUrl: string,
): Promise<object> {
  const { basemap, terrain, assetDirectory } = maps;
  const mapsUrl = `${serverUrl}/maps`;
  return {
    version: 8,
    glyphs: `${mapsUrl}/fonts/{fontstack}/{range}.pbf`,
    sprite: assetDirectory && `${mapsUrl}/sprites/${theme}`,
    sources: {
      [BASEMAP_SOURCE_ID]: basemap && {
        type: 'vector',
        ...(await describeTiles(basemap, `${mapsUrl}/basemap`)),
      },
      [TERRAIN_SOURCE_ID]: terrain && {
        type: 'raster-dem',
        encoding: 'terrarium',
        tileSize: 512,
        ...(await describeTiles(terrain, `${mapsUrl}/terrain`)),
      },
    },
    layers: createLayers(maps, theme),
  };
}

/** Returns the attribution of each archive without its markup. */
export async function readAttributions({ basemap, terrain }: MapData): Promise<string[]> {
  const infos = await Promise.all([basemap?.readInfo(), terrain?.readInfo()]);
  return infos
    .flatMap((info) => info?.attribution || [])
    .map((html) => html.replace(/<[^>]*>/g, '').replaceAll('&copy;', '©'));
}
