import { randomUUID } from 'node:crypto';

import { DEFAULT_FLIGHT_DETAILS, type FlightFields } from '@flight-logger/contract';
import { DAY_MS, formatIgc, formatInstant, HOUR_MS, MINUTE_MS } from '@flight-logger/core';

import type { ServerContext } from '../../apps/server/src/context';
import { flightRepository } from '../../apps/server/src/features/flights/repository';
import { getSha256 } from '../../apps/server/src/features/flights/sha256';
import { storeFlightFile } from '../../apps/server/src/features/flights/upload';
import { stampFields } from '../../apps/server/src/features/sync/conflicts';
import { putEntity } from '../../apps/server/src/features/sync/writes';
import { loadGroundAltitude } from '../maps/groundAltitude';
import {
  createRandom,
  simulateFlight,
  type FlightProfile,
  type SimulationOptions,
} from '../simulator';
import { DEMO_SITES } from './sites';

const PROFILES: FlightProfile[] = ['triangle', 'local', 'outAndReturn', 'downwind'];
const DAYS_BETWEEN_FLIGHTS = 11;

/** Simulates a flight and stores it as an upload would. Returns its id. */
async function seedFlight(
  context: ServerContext,
  pilotId: string,
  simulation: SimulationOptions,
  details: Partial<FlightFields>,
): Promise<string> {
  const { points, truth } = simulateFlight(simulation);
  const file = Buffer.from(formatIgc(points));
  const fields: FlightFields = {
    ...DEFAULT_FLIGHT_DETAILS,
    source: 'phone',
    trackSha256: getSha256(file),
    startAt: formatInstant(truth.takeoffMs),
    endAt: formatInstant(truth.landingMs),
    utcOffsetMinutes: 0,
    ...details,
  };
  const key = { pilotId, id: randomUUID() };
  await putEntity(
    context.database,
    flightRepository,
    key,
    stampFields(fields, context.clock.getTimeMs()),
  );
  await storeFlightFile(context, key, file);
  return key.id;
}

/** Seeds flights going back from yesterday. All pilots fly on the same days from the same takeoffs. */
export async function seedSeason(
  context: ServerContext,
  pilotId: string,
  {
    seed,
    flightCount,
    details,
  }: { seed: number; flightCount: number; details?: Partial<FlightFields> },
): Promise<void> {
  const random = createRandom(seed);
  const getGroundAltitudeM = await loadGroundAltitude(context.maps);
  const yesterdayMs = (Math.floor(context.clock.getTimeMs() / DAY_MS) - 1) * DAY_MS;
  for (let flightIndex = 0; flightIndex < flightCount; flightIndex++) {
    const takeoff = DEMO_SITES[flightIndex % DEMO_SITES.length];
    const profile = PROFILES[flightIndex % PROFILES.length];
    const dayMs = yesterdayMs - flightIndex * DAYS_BETWEEN_FLIGHTS * DAY_MS;
    const durationMinutes =
      profile === 'local' ? random.getUniform(25, 70) : random.getUniform(80, 230);
    const simulation: SimulationOptions = {
      seed: seed * 1000 + flightIndex,
      takeoff: { ...takeoff, altM: getGroundAltitudeM(takeoff) },
      getGroundAltitudeM,
      profile,
      startMs: dayMs + 10 * HOUR_MS + Math.round(random.getUniform(0, 40)) * MINUTE_MS,
      durationMs: Math.round(durationMinutes) * MINUTE_MS,
    };
    await seedFlight(context, pilotId, simulation, { visibility: 'public', ...details });
  }
}
