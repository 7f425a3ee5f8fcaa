import { randomUUID } from 'node:crypto';

import { DEFAULT_FLIGHT_DETAILS, type FlightFields } from '@flight-logger/contract';
import { formatIgc, formatInstant, MINUTE_MS, type TrackPoint } from '@flight-logger/core';

import { getSha256 } from '../../apps/server/src/features/flights/sha256';
import { createStraightTrack } from '../../dev/simulator';
import { requireSuccess } from './httpClient';
import type { TestPilot } from './pilots';

export interface TestFlight {
  id: string;
  path: string;
  fields: FlightFields;
  file: Buffer;
}

interface FlightOptions extends Partial<FlightFields> {
  /** The default is 5 km due north from Planfait, on 2026-05-02 from 11:00 to 11:10 UTC. */
  points?: TrackPoint[];
  file?: Buffer;
}

export function createDefaultTrack(): TrackPoint[] {
  const startMs = Date.parse('2026-05-02T11:00:00Z');
  return createStraightTrack({ startMs, durationMs: 10 * MINUTE_MS, speedKmh: 30 });
}

/** Builds a flight without sending it. */
export function buildFlight({
  points = createDefaultTrack(),
  file = Buffer.from(formatIgc(points)),
  ...overrides
}: FlightOptions = {}): TestFlight {
  const id = randomUUID();
  const fields: FlightFields = {
    ...DEFAULT_FLIGHT_DETAILS,
    source: 'igc',
    trackSha256: getSha256(file),
    startAt: formatInstant(points[0].timeMs),
    endAt: formatInstant(points[points.length - 1].timeMs),
    utcOffsetMinutes: 120,
    ...overrides,
  };
  return { id, path: `/flights/${id}`, fields, file };
}

/** Saves a flight and uploads its file through the API. */
export async function createFlight(pilot: TestPilot, options?: FlightOptions): Promise<TestFlight> {
  const flight = buildFlight(options);
  requireSuccess(await pilot.client.put(flight.path, { fields: flight.fields, updatedAt: {} }));
  if (flight.fields.trackSha256) {
    requireSuccess(await pilot.client.put(`${flight.path}/file`, flight.file));
  }
  return flight;
}
