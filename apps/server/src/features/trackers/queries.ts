import type { TrackerType } from '@flight-logger/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { isActivePilot } from '../../access/pilots';
import type { Database } from '../../db/database';
import { trackers, type TrackerRow } from './tables';

/** Device IDs ignore case. */
export function isDevice(type: TrackerType, deviceId: string): SQL {
  return sql`(${trackers.type} = ${type} and lower(${trackers.deviceId}) = lower(${deviceId}))`;
}

/** Never returns the tracker of a pilot whose deletion is pending. */
export async function findTracker(
  database: Database,
  condition: SQL,
): Promise<TrackerRow | undefined> {
  const [tracker] = await database
    .select()
    .from(trackers)
    .where(and(condition, isActivePilot(trackers.ownerId)));
  return tracker;
}

export async function updateTracker(
  database: Database,
  id: string,
  changes: Partial<TrackerRow>,
): Promise<void> {
  await database.update(trackers).set(changes).where(eq(trackers.id, id));
}
