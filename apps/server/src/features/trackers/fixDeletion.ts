import type { Flight } from '@flight-logger/contract';
import { and, between, eq, inArray, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { trackerFixes } from './tables';

export async function deleteTrackerFixes(database: Database, pilotIds: SQLWrapper): Promise<void> {
  await database.delete(trackerFixes).where(inArray(trackerFixes.pilotId, pilotIds));
}

/** Keeps a deleted flight from returning as the flight of a tracker that was also on board. */
export async function deleteTrackerFixesOfFlight(
  database: Database,
  { pilotId, startAt, endAt }: Flight,
): Promise<void> {
  await database
    .delete(trackerFixes)
    .where(and(eq(trackerFixes.pilotId, pilotId), between(trackerFixes.t, startAt, endAt)));
}
