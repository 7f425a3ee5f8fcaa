import { existsSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_DATA_DIRECTORY = path.resolve(process.env.SAMPLE_DATA_DIRECTORY ?? '../shared/data');

/** Returns the path of an optional third-party sample file, or undefined if it is absent. */
export function findSamplePath(relativePath: string): string | undefined {
  const samplePath = path.join(SAMPLE_DATA_DIRECTORY, relativePath);
  return existsSync(samplePath) ? samplePath : undefined;
}

/** Returns the path of a third-party sample file that a corpus test or a benchmark requires. */
export function getSamplePath(relativePath: string): string {
  const samplePath = findSamplePath(relativePath);
  if (!samplePath) {
    throw new Error(
      `${relativePath} not found in ${SAMPLE_DATA_DIRECTORY}; set SAMPLE_DATA_DIRECTORY`,
    );
  }
  return samplePath;
}
