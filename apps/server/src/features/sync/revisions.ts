import type { EntityType } from '@flight-logger/contract';
import { and, desc, eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../db/database';
import { publishEvent } from '../../db/events';
import { HttpError } from '../../http/errors';
import { profiles } from '../profile/tables';
import type { EntityKey } from './repository';
import { syncRecords, syncRevisions, type SyncRecord } from './tables';

export const pilotDataChangedEvent = {
  name: 'pilot_data_changed',
  payloadSchema: z.object({ pilotId: z.string(), latestCursor: z.string() }),
};

type Revision = typeof syncRevisions.$inferSelect;

function formatCursor({ revision, epoch }: Revision): string {
  return `${revision}.${epoch}`;
}

/** Returns the given revision, or the latest if none is given. */
async function findRevision(
  database: Database,
  pilotId: string,
  revision?: number,
): Promise<Revision | undefined> {
  const hasRevision = revision === undefined ? undefined : eq(syncRevisions.revision, revision);
  const [row] = await database
    .select()
    .from(syncRevisions)
    .where(and(eq(syncRevisions.pilotId, pilotId), hasRevision))
    .orderBy(desc(syncRevisions.revision))
    .limit(1);
  return row;
}

/** Returns the cursor of the given revision, or of the latest if none is given. */
export async function getCursor(
  database: Database,
  pilotId: string,
  revision?: number,
): Promise<string> {
  const row = await findRevision(database, pilotId, revision);
  if (!row) {
    throw new Error(`Sync revision ${revision ?? 'latest'} does not exist`);
  }
  return formatCursor(row);
}

/** Returns the revision of a cursor, or 0 for none. Throws if it is not in this history. */
export async function resolveCursor(
  database: Database,
  pilotId: string,
  cursor: string | undefined,
): Promise<number> {
  if (!cursor) {
    return 0;
  }
  const row = await findRevision(database, pilotId, Number.parseInt(cursor));
  if (!row || formatCursor(row) !== cursor) {
    throw new HttpError('unknown_cursor', 'Cursor is not in this history; send every record again');
  }
  return row.revision;
}

/**
 * Serializes writes to one pilot's data until the transaction ends, so that revisions commit in
 * order. Take it before touching an entity's row; the opposite order can deadlock.
 */
export async function lockPilotData(transaction: Database, pilotId: string): Promise<void> {
  await transaction
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.id, pilotId))
    .for('no key update');
}

/**
 * Gives an entity the pilot's next revision and tells their devices to pull. A change that the
 * server computed passes no state, which leaves the fields' updatedAt alone.
 */
export async function recordChange(
  transaction: Database,
  entityType: EntityType,
  { pilotId, id }: EntityKey,
  state: Partial<Pick<SyncRecord, 'updatedAt' | 'isDeleted'>> = {},
): Promise<SyncRecord> {
  await lockPilotData(transaction, pilotId);
  const revision = ((await findRevision(transaction, pilotId))?.revision ?? 0) + 1;
  const [row] = await transaction.insert(syncRevisions).values({ pilotId, revision }).returning();
  const [record] = await transaction
    .insert(syncRecords)
    .values({ pilotId, entityType: entityType.name, id, revision, ...state })
    .onConflictDoUpdate({
      target: [syncRecords.pilotId, syncRecords.entityType, syncRecords.id],
      set: { revision, ...state },
    })
    .returning();
  await publishEvent(transaction, pilotDataChangedEvent, {
    pilotId,
    latestCursor: formatCursor(row),
  });
  return record;
}
