import { getMapStyleUrl, type MapTheme } from '@flight-logger/contract';
import { getTerrainTileId, getTerrainTiles, TERRAIN_TILE_BYTES } from '@flight-logger/core';

import type { Account } from '../../account';
import type { AppRuntime } from '../../runtime';
import type { MapBounds } from '../../services/mapView';
import type { MapPackProgress } from '../../services/offlineMaps';
import { getAirspaceCells } from './areaOutline';
import { MAX_OFFLINE_ZOOM } from './areaSize';

// The share of the progress bar that is filled when the map's download starts.
const TERRAIN_PROGRESS_SHARE = 0.2;

interface AreaContent {
  sizeBytes: number;
  /** True if the server had no terrain for some tile of the area. */
  hasTerrainGaps: boolean;
}

export interface OfflineArea {
  id: string;
  pilotId: string;
  name: string;
  bounds: MapBounds;
  /** Set by the pilot. Any other unfinished download continues by itself. */
  isPaused: boolean;
  /** Set once everything has been downloaded. */
  content?: AreaContent;
}

interface DownloadOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

function getPackId(area: OfflineArea, theme: MapTheme): string {
  return `${area.id}/${theme}`;
}

/** Resolves with the size of the map in bytes. */
async function downloadMap(
  { services }: AppRuntime,
  area: OfflineArea,
  { signal, onProgress }: DownloadOptions,
): Promise<number> {
  function downloadPack(
    theme: MapTheme,
    maxZoom: number,
    onPackProgress: (progress: MapPackProgress) => void,
  ): Promise<void> {
    const styleUrl = getMapStyleUrl(services.serverUrl, theme);
    return services.offlineMaps.downloadPack(
      { id: getPackId(area, theme), styleUrl, bounds: area.bounds, maxZoom },
      { signal, onProgress: onPackProgress },
    );
  }

  let sizeBytes = 0;
  await downloadPack('light', MAX_OFFLINE_ZOOM, (progress) => {
    sizeBytes = progress.sizeBytes;
    onProgress(TERRAIN_PROGRESS_SHARE + (1 - TERRAIN_PROGRESS_SHARE) * progress.fraction);
  });
  // The themes share their tiles, so this pack adds only a style and its icons.
  await downloadPack('dark', 0, () => onProgress(1));
  return sizeBytes;
}

/** Downloads what the phone lacks of an area, with what matters most to safety first. */
export async function downloadAreaData(
  runtime: AppRuntime,
  { sites }: Account,
  area: OfflineArea,
  options: DownloadOptions,
): Promise<AreaContent> {
  const { airspace, terrain } = runtime;
  await airspace.cells.downloadCells(getAirspaceCells(area.bounds), options.signal);

  const tiles = getTerrainTiles(area.bounds);
  for (const [tileIndex, tile] of tiles.entries()) {
    await terrain.downloadTile(tile, options.signal);
    options.onProgress((TERRAIN_PROGRESS_SHARE * (tileIndex + 1)) / tiles.length);
  }
  const storedTileCount = tiles.filter((tile) => terrain.hasTile(tile)).length;

  await sites.keepArea(area.id, area.bounds);
  const siteError = sites.refreshTask.status.getState().error;
  if (siteError) {
    throw siteError;
  }

  const mapBytes = await downloadMap(runtime, area, options);
  return {
    sizeBytes: mapBytes + storedTileCount * TERRAIN_TILE_BYTES,
    hasTerrainGaps: storedTileCount < tiles.length,
  };
}

function getTileIds(areas: readonly OfflineArea[]): Set<number> {
  return new Set(areas.flatMap(({ bounds }) => getTerrainTiles(bounds)).map(getTerrainTileId));
}

/** Keeps what keptAreas or a running recording need. Airspace is small, so it stays as a cache. */
export async function deleteAreaData(
  runtime: AppRuntime,
  area: OfflineArea,
  keptAreas: readonly OfflineArea[],
): Promise<void> {
  const areaTileIds = getTileIds([area]);
  const keptTileIds = getTileIds(keptAreas);
  runtime.flightAirspace
    .getSurroundings()
    ?.tiles.forEach((tile) => keptTileIds.add(getTerrainTileId(tile)));
  runtime.terrain.deleteTiles((tileId) => areaTileIds.has(tileId) && !keptTileIds.has(tileId));
  runtime.getAccount()?.sites.releaseArea(area.id);
  await runtime.services.offlineMaps.deletePack(getPackId(area, 'light'));
  await runtime.services.offlineMaps.deletePack(getPackId(area, 'dark'));
}

/** Deletes the terrain and airspace outside keptAreas, which show roughly where the phone has flown. */
export function deleteCachedData(
  { terrain, airspace }: AppRuntime,
  keptAreas: readonly OfflineArea[],
): void {
  const keptTileIds = getTileIds(keptAreas);
  terrain.deleteTiles((tileId) => !keptTileIds.has(tileId));
  airspace.cells.deleteCellsExcept(keptAreas.flatMap(({ bounds }) => getAirspaceCells(bounds)));
}
