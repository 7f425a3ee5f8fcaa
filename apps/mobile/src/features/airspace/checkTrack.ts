import {
  findTrackEntries,
  getTerrainTile,
  getTerrainTileId,
  requiresTerrain,
  sliceTrack,
  type AirspaceEntry,
  type AirspaceIndex,
  type TerrainTile,
  type TrackPoint,
} from '@flight-logger/core';

import type { AppRuntime } from '../../runtime';
import { yieldToEventLoop } from '../../yieldToEventLoop';
import { runIsolated } from '../recording/runIsolated';

function getTrackTiles(points: readonly TrackPoint[]): TerrainTile[] {
  const tiles = points.map(getTerrainTile);
  return [...new Map(tiles.map((tile) => [getTerrainTileId(tile), tile])).values()];
}

/** Finds a track's entries. It downloads terrain only where the result depends on it. */
export async function checkTrack(
  { terrain, log }: AppRuntime,
  index: AirspaceIndex,
  points: TrackPoint[],
): Promise<AirspaceEntry[]> {
  const entries = await findTrackEntries(index, points, { yieldControl: yieldToEventLoop });
  const requiredTiles = getTrackTiles(
    entries
      .filter(({ airspace }) => requiresTerrain(airspace))
      .flatMap((entry) => sliceTrack(points, entry)),
  );
  if (requiredTiles.length === 0) {
    return entries;
  }
  // After a failure, the entries say that the terrain is unknown.
  await runIsolated(log, 'Download terrain', async () => {
    for (const tile of requiredTiles) {
      await terrain.downloadTile(tile);
    }
  });
  await terrain.loadTiles(requiredTiles);
  return findTrackEntries(index, points, {
    getTerrainM: terrain.getElevationM,
    yieldControl: yieldToEventLoop,
  });
}
