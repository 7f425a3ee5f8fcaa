import {
  detectFlights,
  filterTrack,
  parseIgc,
  validateIgcSize,
  type DetectedFlight,
  type IgcFile,
} from '@flight-logger/core';

import type { RuntimeServices } from '../../services';
import type { ExternalFile } from '../../services/externalFiles';
import type { Bytes } from '../../services/fileStore';
import { getSha256 } from '../../storage/sha256';
import { yieldToEventLoop } from '../../yieldToEventLoop';
import { ImportError } from './importError';
import { MAX_SEGMENT_COUNT } from './limits';

/** A parsed IGC file. Its points are filtered, and there is at least one. */
export interface TrackFile extends IgcFile {
  bytes: Bytes;
  sha256: string;
}

export async function readTrackFile(
  services: Pick<RuntimeServices, 'crypto'>,
  file: ExternalFile,
): Promise<TrackFile> {
  validateIgcSize(file.sizeBytes);
  const bytes = await file.readBytes();
  const igcFile = parseIgc(new TextDecoder().decode(bytes));
  await yieldToEventLoop();
  const points = filterTrack(igcFile.points);
  if (points.length === 0) {
    throw new ImportError(
      'no_consistent_fixes',
      `filterTrack dropped all ${igcFile.points.length} fixes`,
    );
  }
  return { ...igcFile, points, bytes, sha256: await getSha256(services, bytes) };
}

export function detectSegments({ points }: TrackFile): DetectedFlight[] {
  const segments = detectFlights(points);
  if (segments.length > MAX_SEGMENT_COUNT) {
    throw new ImportError(
      'too_many_segments',
      `Expected at most ${MAX_SEGMENT_COUNT} segments, found ${segments.length}`,
    );
  }
  return segments;
}
