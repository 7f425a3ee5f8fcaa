import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import express from 'express';
import { afterAll, describe, expect, test } from 'vitest';

import { openTileArchive } from './tileArchive';

/** Returns a PMTiles v3 archive that holds only the vector tile 1/0/0. */
function createArchive(tileText) {
  const tile = gzipSync(tileText);
  // Entry count, tile id, run length, tile length, offset + 1.
  const rootDirectory = Buffer.from([1, 1, 1, tile.length, 1]);
  const metadata = Buffer.from(JSON.stringify({ attribution: 'Example data' }));
  const sections = [rootDirectory, metadata, Buffer.alloc(0), tile];
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  let offset = header.length;
  for (const [index, section] of sections.entries()) {
    header.writeUInt32LE(offset, 8 + 16 * index);
    header.writeUInt32LE(section.length, 16 + 16 * index);
    offset += section.length;
  }
  // Uncompressed directories, gzip tiles, MVT, zoom 0 to 1.
  header.set([1, 2, 1, 0, 1], 97);
  return Buffer.concat([header, ...sections]);
}

const directory = await mkdtemp(path.join(tmpdir(), 'tile-archive-'));
await writeFile(path.join(directory, 'example.pmtiles'), createArchive('tile content'));
const fileServer = express().use(express.static(directory)).listen(0, '127.0.0.1');
await once(fileServer, 'listening');

afterAll(async () => {
  fileServer.close();
  await rm(directory, { recursive: true });
});

describe.each([
  ['a path', directory],
  ['a URL', `http://127.0.0.1:${fileServer.address().port}`],
])('an archive at %s', (_kind, baseLocation) => {
  const archive = openTileArchive(`${baseLocation}/example.pmtiles`);

  test('returns a tile uncompressed', async () => {
    expect(String(await archive.readTile({ z: 1, x: 0, y: 0 }))).toBe('tile content');
  });

  test('returns undefined for an absent tile', async () => {
    expect(await archive.readTile({ z: 1, x: 1, y: 0 })).toBeUndefined();
  });

  test('reports its zoom, format and attribution', async () => {
    expect(await archive.readInfo()).toEqual({
      maxZoom: 1,
      fileExtension: '.mvt',
      attribution: 'Example data',
    });
  });
});

test('recovers from a failed first read', async () => {
  const archivePath = path.join(directory, 'late.pmtiles');
  const archive = openTileArchive(archivePath);
  await expect(archive.readInfo()).rejects.toThrow('ENOENT');

  await writeFile(archivePath, createArchive('tile content'));

  expect((await archive.readInfo()).maxZoom).toBe(1);
});
