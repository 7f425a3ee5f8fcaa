import { randomUUID } from 'node:crypto';

import { formatInstant } from '@flight-logger/core';
import { and, eq, lte, ne, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { getTrackFileKey } from '../../storage/trackStorage';
import { enqueueAnalysis } from '../flights/jobDefinitions';
import { flightRepository } from '../flights/repository';
import { flights } from '../flights/tables';
import { stampFields } from '../sync/conflicts';
import { lockPilotData } from '../sync/revisions';
import { putEntity } from '../sync/writes';
import { buildFlight, splitCompletedTracks } from './completedTracks';
import { isCoveredBy, listOverlappingFlights } from './coveredFlights';
import { TRACK_TIMEOUT_MS } from './fixes';
import { updateTracker } from './queries';
import { trackerFixes, trackers, type StoredFix } from './tables';

/** Returns the trackers that have flown, and have since landed or fallen silent. */
export async function listLandedTrackerIds(database: Database, nowMs: number): Promise<string[]> {
  const { t, state } = trackerFixes;
  const firstFlyingAt = sql`min(${t}) filter (where ${state} = 'flying')`;
  const lastLandedAt = sql`max(${t}) filter (where ${state} = 'landed')`;
  const isSilent = sql`max(${t}) <= ${formatInstant(nowMs - TRACK_TIMEOUT_MS)}`;
  const rows = await database
    .select({ id: trackers.id })
    .from(trackerFixes)
    .innerJoin(trackers, eq(trackers.id, trackerFixes.trackerId))
    // The OGN's terms forbid passing its data on after 24 h, so it never becomes a flight.
    .where(ne(trackers.type, 'ogn'))
    .groupBy(trackers.id)
    .having(
      sql`${firstFlyingAt} < ${lastLandedAt} or (${firstFlyingAt} is not null and ${isSilent})`,
    );
  return rows.map(({ id }) => id);
}

/** Replaces a track's fixes with its flight in one transaction, so no track is logged twice. */
function logTrack({ database, trackStorage }: ServerContext, track: StoredFix[]): Promise<void> {
  const { trackerId, pilotId, t: lastFixAt } = track[track.length - 1];
  const flight = buildFlight(track);
  return database.transaction(async (transaction) => {
    await lockPilotData(transaction, pilotId);
    await updateTracker(transaction, trackerId, { lastTrackEndAt: lastFixAt });
    const deletion = await transaction
      .delete(trackerFixes)
      .where(and(eq(trackerFixes.trackerId, trackerId), lte(trackerFixes.t, lastFixAt)));
    if (!flight || deletion.rowCount === 0) {
      return;
    }
    const period = { ...flight.fields, pilotId };
    if (isCoveredBy(period, await listOverlappingFlights(transaction, period))) {
      return;
    }

    const key = { pilotId, id: randomUUID() };
    const write = stampFields(flight.fields, Date.parse(lastFixAt));
    await putEntity(transaction, flightRepository, key, write);
    const trackFileKey = getTrackFileKey(pilotId, key.id);
    await trackStorage.writeFile(trackFileKey, flight.file);
    await transaction.update(flights).set({ trackFileKey }).where(eq(flights.id, key.id));
    await enqueueAnalysis(transaction, key);
  });
}

export async function logCompletedTracks(context: ServerContext, trackerId: string): Promise<void> {
  const fixes = await context.database
    .select()
    .from(trackerFixes)
    .where(eq(trackerFixes.trackerId, trackerId))
    .orderBy(trackerFixes.t);
  for (const track of splitCompletedTracks(fixes, context.clock.getTimeMs())) {
    await logTrack(context, track);
  }
}
