import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import dotenv from 'dotenv';

function getSampleDataDirectory(): string {
  dotenv.config({ quiet: true });
  return path.resolve(process.env.SAMPLE_DATA_DIRECTORY || '../shared/data');
}

/** Returns the path of an optional third-party sample file, or undefined if it is absent. */
export function findSamplePath(relativePath: string): string | undefined {
  const samplePath = path.join(getSampleDataDirectory(), relativePath);
  return existsSync(samplePath) ? samplePath : undefined;
}

/** Returns the path of a third-party sample file that a corpus test or a benchmark requires. */
export function getSamplePath(relativePath: string): string {
  const samplePath = findSamplePath(relativePath);
  if (!samplePath) {
    throw new Error(
      `${relativePath} not found in ${getSampleDataDirectory()}; set SAMPLE_DATA_DIRECTORY`,
    );
  }
  return samplePath;
}

export function readSampleText(relativePath: string): string {
  return readFileSync(getSamplePath(relativePath), 'utf8');
}
