import { DEFAULT_FLIGHT_DETAILS, type Flight, type FlightFields } from '@flight-logger/contract';
import {
  createFlightSearch,
  formatInstant,
  sliceTrack,
  summarizeFlight,
  type FlightSummary,
  type TimeRange,
  type TrackPoint,
} from '@flight-logger/core';

import type { RuntimeServices } from '../../services';
import type { Bytes } from '../../services/fileStore';
import { getSha256 } from '../../storage/sha256';
import type { PilotData } from '../../sync/pilotData';
import { yieldToEventLoop } from '../../yieldToEventLoop';

// About 30 ms on a phone, after which screens and the recorder get their turn.
const SEARCH_ITERATIONS_PER_SLICE = 150;

/** The times and summary of a flight that is not saved yet, or the changes that correct its times. */
export type FlightDraft = FlightSummary & Pick<Flight, 'startAt' | 'endAt'>;

/** Analyses a time range of a filtered track, without blocking the thread. */
export async function createFlightDraft(
  points: TrackPoint[],
  timeRange: TimeRange,
  onProgress?: (progress: number) => void,
): Promise<FlightDraft> {
  const flightPoints = sliceTrack(points, timeRange);
  const search = createFlightSearch(flightPoints);
  while (!search.runIterations(SEARCH_ITERATIONS_PER_SLICE)) {
    onProgress?.(search.progress);
    await yieldToEventLoop();
  }
  return {
    ...summarizeFlight(flightPoints, search),
    startAt: formatInstant(timeRange.startMs),
    endAt: formatInstant(timeRange.endMs),
  };
}

interface NewFlight {
  draft: FlightDraft;
  /** The whole file, unchanged. */
  bytes: Bytes;
  source: Flight['source'];
  /** The default is a private flight with no notes, site or equipment. */
  details?: Partial<FlightFields>;
  /** Give an id to make a repeated save replace the flight, not duplicate it. */
  id?: string;
}

/** Adds a flight to the logbook. The file is written first, so no flight is ever without it. */
export async function saveFlight(
  services: RuntimeServices,
  data: PilotData,
  newFlight: NewFlight,
): Promise<Flight> {
  const { draft, bytes, source, details, id = services.crypto.createId() } = newFlight;
  const flight: Flight = {
    ...DEFAULT_FLIGHT_DETAILS,
    ...details,
    ...draft,
    id,
    source,
    pilotId: data.pilotId,
    createdAt: formatInstant(services.clock.getTimeMs()),
    trackSha256: await getSha256(services, bytes),
    trackFileKey: null,
    analysisVersion: null,
  };
  services.fileStore.writeBytes(data.flights.getTrackPath(id), bytes);
  data.flights.create(flight);
  return flight;
}
