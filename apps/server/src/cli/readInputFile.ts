import { readFileSync, statSync } from 'node:fs';

import { SetupError } from '../config';

/** Rejects an oversized file before reading it. */
export function readInputFile(filePath: string, maxSizeBytes: number): Buffer {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new SetupError(`${filePath} is not a file`);
  }
  if (stats.size > maxSizeBytes) {
    throw new SetupError(
      `${filePath}: expected at most ${maxSizeBytes} bytes, found ${stats.size}`,
    );
  }
  return readFileSync(filePath);
}
