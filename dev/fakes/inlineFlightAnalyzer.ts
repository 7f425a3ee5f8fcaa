import { summarizeTrack, trimTrack } from '../../apps/server/src/features/flights/analysisWorker';
import {
  unwrapTrackResult,
  type FlightAnalyzer,
} from '../../apps/server/src/features/flights/analyzer';

/** Runs the real analysis on the calling thread, because a worker thread needs the built bundle. */
export const inlineFlightAnalyzer: FlightAnalyzer = {
  summarizeTrack: async (input) => unwrapTrackResult(summarizeTrack(input)),
  trimTrack: async (input) => unwrapTrackResult(trimTrack(input)),
  stop: async () => {},
};
