import type { Flight } from '@flight-logger/contract';
import { formatLocalTime } from '@flight-logger/core';

import type { Account } from '../../account';
import { NetworkError } from '../../api/errors';
import type { DiagnosticLog } from '../../diagnostics/diagnosticLog';
import type { Bytes } from '../../services/fileStore';
import { yieldToEventLoop } from '../../yieldToEventLoop';
import type { ProgressOptions } from '../import/progress';
import type { ZipWriter } from './zipWriter';

// With no signal, every further download would wait for its own timeout.
const MAX_CONSECUTIVE_NETWORK_ERRORS = 3;
const HASH_PREFIX_LENGTH = 8;

function createTrackPath({ localDate, startAt, utcOffsetMinutes }: Flight, sha256: string): string {
  const time = formatLocalTime(Date.parse(startAt), utcOffsetMinutes).replace(':', '');
  return `tracks/${localDate}-${time}-${sha256.slice(0, HASH_PREFIX_LENGTH)}.igc`;
}

/**
 * Adds each distinct track file to zip, and returns their paths by trackSha256. A file that is
 * neither on the phone nor available from the server has no path.
 */
export async function exportTracks(
  account: Account,
  flights: readonly Flight[],
  zip: ZipWriter,
  { log, signal, onProgress }: ProgressOptions & { log: DiagnosticLog },
): Promise<Map<string, string>> {
  const pathBySha256 = new Map<string, string>();
  let networkErrorCount = 0;

  async function findTrackBytes(flightId: string): Promise<Bytes | undefined> {
    const isLocal = account.data.flights.hasTrackFile(flightId);
    if (!isLocal && networkErrorCount >= MAX_CONSECUTIVE_NETWORK_ERRORS) {
      return undefined;
    }
    try {
      const bytes = await account.tracks.loadFile(flightId);
      networkErrorCount = isLocal ? networkErrorCount : 0;
      return bytes;
    } catch (error) {
      log.recordError('Export track', error);
      networkErrorCount += error instanceof NetworkError ? 1 : 0;
      return undefined;
    }
  }

  for (const [flightIndex, flight] of flights.entries()) {
    onProgress?.({ doneCount: flightIndex, totalCount: flights.length });
    await yieldToEventLoop();
    if (signal?.aborted) {
      break;
    }
    const { trackSha256 } = flight;
    if (trackSha256 === null || pathBySha256.has(trackSha256)) {
      continue;
    }
    const bytes = await findTrackBytes(flight.id);
    if (bytes) {
      const path = createTrackPath(flight, trackSha256);
      zip.addFile(path, bytes);
      pathBySha256.set(trackSha256, path);
    }
  }
  return pathBySha256;
}
