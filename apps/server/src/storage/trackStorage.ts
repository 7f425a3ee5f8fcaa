import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

function getPilotDirectoryKey(pilotId: string): string {
  return `tracks/${pilotId}`;
}

export function getTrackFileKey(pilotId: string, flightId: string): string {
  return `${getPilotDirectoryKey(pilotId)}/${flightId}.igc`;
}

async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Track files on a volume that all server processes share. */
export class TrackStorage {
  constructor(private readonly dataDirectory: string) {}

  getPath(fileKey: string): string {
    return path.resolve(this.dataDirectory, fileKey);
  }

  readFile(fileKey: string): Promise<Buffer> {
    return readFile(this.getPath(fileKey));
  }

  /** Resolves once the file survives a power cut. A reader never sees a partial file. */
  async writeFile(fileKey: string, bytes: Uint8Array): Promise<void> {
    const filePath = this.getPath(fileKey);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    await mkdir(path.dirname(filePath), { recursive: true });
    try {
      await writeFile(temporaryPath, bytes, { flush: true });
      await rename(temporaryPath, filePath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
    await flushDirectory(path.dirname(filePath));
  }

  deleteFile(fileKey: string): Promise<void> {
    return rm(this.getPath(fileKey), { force: true });
  }

  deletePilotFiles(pilotId: string): Promise<void> {
    return rm(this.getPath(getPilotDirectoryKey(pilotId)), { recursive: true, force: true });
  }
}
