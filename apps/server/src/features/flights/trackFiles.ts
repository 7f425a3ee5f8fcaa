import { entityTypes, type Flight } from '@flight-logger/contract';
import { and, eq, gt, isNotNull } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { getTrackFileKey, type TrackStorage } from '../../storage/trackStorage';
import type { EntityKey } from '../sync/repository';
import { lockPilotData, recordChange } from '../sync/revisions';
import { enqueueAnalysis, enqueueReconciliation } from './jobDefinitions';
import { findOwnFlight } from './queries';
import { getSha256 } from './sha256';
import { flights } from './tables';

const FLIGHT_BATCH_SIZE = 1000;

export interface TrackStores {
  database: Database;
  trackStorage: TrackStorage;
}

export type TrackReference = Pick<Flight, 'id' | 'pilotId' | 'trackSha256' | 'trackFileKey'>;

/** Yields every flight that has a track, uploaded or not, reading one batch at a time. */
export async function* listTrackReferences(database: Database): AsyncGenerator<TrackReference> {
  const { id, pilotId, trackSha256, trackFileKey } = flights;
  let lastId: string | undefined;
  do {
    const batch: TrackReference[] = await database
      .select({ id, pilotId, trackSha256, trackFileKey })
      .from(flights)
      .where(and(isNotNull(trackSha256), lastId ? gt(id, lastId) : undefined))
      .orderBy(id)
      .limit(FLIGHT_BATCH_SIZE);
    yield* batch;
    lastId = batch.at(-1)?.id;
  } while (lastId);
}

async function findIntactFile(
  trackStorage: TrackStorage,
  flight: TrackReference,
): Promise<Buffer | undefined> {
  const bytes = await trackStorage.findFile(getTrackFileKey(flight.pilotId, flight.id));
  return bytes && getSha256(bytes) === flight.trackSha256 ? bytes : undefined;
}

/** Returns a flight's uploaded file. If that is missing or corrupt, it queues a reconciliation. */
export async function findTrackFile(
  { database, trackStorage }: TrackStores,
  flight: TrackReference,
): Promise<Buffer | undefined> {
  if (!flight.trackFileKey) {
    return undefined;
  }
  const bytes = await findIntactFile(trackStorage, flight);
  if (!bytes) {
    await enqueueReconciliation(database, flight);
  }
  return bytes;
}

/**
 * Sets trackFileKey if the flight's file is intact, and clears it otherwise, which makes any phone
 * that has the file upload it. It never changes a file.
 */
export async function reconcileTrackFile(
  { database, trackStorage }: TrackStores,
  key: EntityKey,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockPilotData(transaction, key.pilotId);
    const flight = await findOwnFlight(transaction, key);
    if (!flight) {
      return;
    }
    const bytes = await findIntactFile(trackStorage, flight);
    const trackFileKey = bytes ? getTrackFileKey(key.pilotId, key.id) : null;
    if (trackFileKey !== flight.trackFileKey) {
      await transaction.update(flights).set({ trackFileKey }).where(eq(flights.id, key.id));
      await recordChange(transaction, entityTypes.flights, key);
      await enqueueAnalysis(transaction, key);
    }
  });
}

/** Queues a reconciliation if the file's existence contradicts trackFileKey. It reads no file. */
export async function checkTrackFileExistence(
  { database, trackStorage }: TrackStores,
  flight: Omit<TrackReference, 'trackSha256'>,
): Promise<void> {
  const hasFile = await trackStorage.hasFile(getTrackFileKey(flight.pilotId, flight.id));
  if (hasFile !== (flight.trackFileKey !== null)) {
    await enqueueReconciliation(database, flight);
  }
}
