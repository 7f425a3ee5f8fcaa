import { MINUTE_MS, type FlightSummary } from '@flight-logger/core';
import { Piscina } from 'piscina';

import { HttpError } from '../../http/errors';
import type { TrackInput, TrackResult } from './analysisWorker';

/** Both operations throw invalid_track for a file that has no usable fix in the time range. */
export interface FlightAnalyzer {
  summarizeTrack(input: TrackInput): Promise<FlightSummary>;
  /** Returns IGC text from takeoff to landing, without personal headers. */
  trimTrack(input: TrackInput): Promise<string>;
  stop(): Promise<void>;
}

export function unwrapTrackResult<Value>(result: TrackResult<Value>): Value {
  if ('errorMessage' in result) {
    throw new HttpError('invalid_track', result.errorMessage);
  }
  return result.value;
}

/** Runs analysisWorker in threads, so that an upload never delays a live position. */
export function createWorkerFlightAnalyzer(workerUrl: URL): FlightAnalyzer {
  const pool = new Piscina({ filename: workerUrl.href, minThreads: 1, idleTimeout: MINUTE_MS });
  return {
    summarizeTrack: async (input) =>
      unwrapTrackResult(await pool.run(input, { name: 'summarizeTrack' })),
    trimTrack: async (input) => unwrapTrackResult(await pool.run(input, { name: 'trimTrack' })),
    stop: () => pool.destroy(),
  };
}
