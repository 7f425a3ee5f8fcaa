import type { EntityType } from '@flight-logger/contract';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import type { EntityKey } from './repository';
import { syncRecords, type SyncRecord } from './tables';

/** Records are keyed by pilot, so this never finds another pilot's entity. */
export async function findSyncRecord(
  database: Database,
  entityType: EntityType,
  { pilotId, id }: EntityKey,
): Promise<SyncRecord | undefined> {
  const [record] = await database
    .select()
    .from(syncRecords)
    .where(
      and(
        eq(syncRecords.pilotId, pilotId),
        eq(syncRecords.entityType, entityType.name),
        eq(syncRecords.id, id),
      ),
    );
  return record;
}
