import { randomUUID } from 'node:crypto';
import {
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

const TRACK_DIRECTORY_KEY = 'tracks';

function getPilotDirectoryKey(pilotId: string): string {
  return `${TRACK_DIRECTORY_KEY}/${pilotId}`;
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

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return undefined;
}

/** Track files on a volume that all server processes share. */
export class TrackStorage {
  constructor(private readonly dataDirectory: string) {}

  getPath(fileKey: string): string {
    return path.resolve(this.dataDirectory, fileKey);
  }

  findFile(fileKey: string): Promise<Buffer | undefined> {
    return readFile(this.getPath(fileKey)).catch(ignoreMissingFile);
  }

  /** Never rejects: a volume that cannot be read has no files. */
  hasFile(fileKey: string): Promise<boolean> {
    return stat(this.getPath(fileKey)).then(
      (stats) => stats.isFile(),
      () => false,
    );
  }

  async listFileKeys(): Promise<string[]> {
    const entries = await readdir(this.getPath(TRACK_DIRECTORY_KEY), {
      recursive: true,
      withFileTypes: true,
    }).catch(ignoreMissingFile);
    return (entries ?? [])
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(this.dataDirectory, path.join(entry.parentPath, entry.name)));
  }

  async getFreeBytes(): Promise<number> {
    const { bavail, bsize } = await statfs(this.dataDirectory);
    return bavail * bsize;
  }

  /** Resolves once the file survives a power cut. A reader never sees a partial file. */
  async writeFile(fileKey: string, bytes: Uint8Array): Promise<void> {
    const filePath = this.getPath(fileKey);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    const createdDirectory = await mkdir(path.dirname(filePath), { recursive: true });
    if (createdDirectory) {
      await flushDirectory(path.dirname(createdDirectory));
    }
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
