import { createReadStream } from 'node:fs';
import { arrayBuffer } from 'node:stream/consumers';

import { FetchSource, PMTiles, ResolvedValueCache, tileTypeExt, type Source } from 'pmtiles';
import { z } from 'zod';

const FETCH_TIMEOUT_MS = 15_000;

const metadataSchema = z.object({ attribution: z.string().default('') });

export interface TileIndex {
  z: number;
  x: number;
  y: number;
}

interface ArchiveInfo {
  maxZoom: number;
  /** The format of the tiles, such as '.webp'. */
  fileExtension: string;
  /** HTML, or an empty string. */
  attribution: string;
}

export interface TileArchive {
  readInfo(): Promise<ArchiveInfo>;
  /** Resolves with the uncompressed tile, or undefined if the archive does not hold it. */
  readTile(index: TileIndex): Promise<Buffer | undefined>;
}

function createFileSource(filePath: string): Source {
  return {
    getKey: () => filePath,
    getBytes: async (offset, length) => ({
      data: await arrayBuffer(
        createReadStream(filePath, { start: offset, end: offset + length - 1 }),
      ),
    }),
  };
}

function createHttpSource(url: string): Source {
  const source = new FetchSource(url);
  return {
    getKey: () => url,
    getBytes: (offset, length, _signal, etag) =>
      source.getBytes(offset, length, AbortSignal.timeout(FETCH_TIMEOUT_MS), etag),
  };
}

/** Opens a PMTiles archive at a path or a URL. Nothing is read until the first call. */
export function openTileArchive(location: string): TileArchive {
  const source = /^https?:\/\//.test(location)
    ? createHttpSource(location)
    : createFileSource(location);
  // The default cache keeps a failed read for ever.
  const archive = new PMTiles(source, new ResolvedValueCache());
  let attribution: string | undefined;
  return {
    async readInfo() {
      const { maxZoom, tileType } = await archive.getHeader();
      attribution ??= metadataSchema.parse(await archive.getMetadata()).attribution;
      return { maxZoom, fileExtension: tileTypeExt(tileType), attribution };
    },
    async readTile(index) {
      const tile = await archive.getZxy(index.z, index.x, index.y);
      return tile && Buffer.from(tile.data);
    },
  };
}
