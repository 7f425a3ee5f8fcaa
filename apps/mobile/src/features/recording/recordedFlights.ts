import {
  detectFlights,
  filterTrack,
  getTrackDurationMs,
  MIN_FIX_COUNT,
  MIN_FLIGHT_DURATION_MS,
  type TrackPoint,
} from '@flight-logger/core';

import type { Account } from '../../account';
import type { RuntimeServices } from '../../services';
import type { Bytes } from '../../services/fileStore';
import { getLastUsedEquipment } from '../equipment/equipment';
import { createFlightDraft, saveFlight, type FlightDraft } from '../flights/flightDraft';
import type { RecordingFile } from './recordingFile';

/** A part of a recording from takeoff to landing, or all of it if there was no takeoff. */
export interface RecordedSegment {
  draft: FlightDraft;
  isLikelyFlight: boolean;
  /** Set if the segment is in the logbook. */
  flightId?: string;
}

interface RecordedTrack {
  bytes: Bytes;
  points: TrackPoint[];
}

/** Returns the file with its filtered points, or undefined if it is too short to be a flight. */
export async function readRecordedTrack(file: RecordingFile): Promise<RecordedTrack | undefined> {
  const content = await file.readContent();
  const points = filterTrack(content.points);
  const isTooShort =
    points.length < MIN_FIX_COUNT || getTrackDurationMs(points) < MIN_FLIGHT_DURATION_MS;
  return isTooShort ? undefined : { bytes: new TextEncoder().encode(content.text), points };
}

/**
 * Saves a private flight with the nearest takeoff and the last used equipment, and returns its id.
 * wingId replaces the last used wing. Repeating it after a crash adds no second flight.
 */
export async function saveSegment(
  services: RuntimeServices,
  { data, sites }: Account,
  draft: FlightDraft,
  bytes: Bytes,
  wingId?: string,
): Promise<string> {
  const savedFlight = data.flights
    .getAll()
    .find(
      ({ source, startAt, endAt }) =>
        source === 'phone' && startAt === draft.startAt && endAt === draft.endAt,
    );
  if (savedFlight) {
    return savedFlight.id;
  }
  const equipment = getLastUsedEquipment(data);
  const equipmentId = wingId ?? equipment.equipmentId;
  const details = { ...sites.getTakeoffSite(draft), ...equipment, equipmentId };
  const flight = await saveFlight(services, data, { draft, bytes, source: 'phone', details });
  return flight.id;
}

/** Saves each likely flight, or the whole track if it has none. Returns every segment. */
export async function saveRecordedTrack(
  services: RuntimeServices,
  account: Account,
  { bytes, points }: RecordedTrack,
  wingId: string | undefined,
): Promise<RecordedSegment[]> {
  const detectedFlights = detectFlights(points);
  const segments: RecordedSegment[] = [];
  for (const { isLikelyFlight, ...timeRange } of detectedFlights) {
    const draft = await createFlightDraft(points, timeRange);
    const shouldSave = isLikelyFlight || detectedFlights.length === 1;
    const flightId = shouldSave
      ? await saveSegment(services, account, draft, bytes, wingId)
      : undefined;
    segments.push({ draft, isLikelyFlight, flightId });
  }
  return segments;
}
