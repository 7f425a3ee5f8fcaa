import {
  SYNC_PAGE_SIZE,
  type Entity,
  type SyncChange,
  type SyncPage,
} from '@flight-logger/contract';
import { and, eq, gt } from 'drizzle-orm';

import type { Database } from '../../db/database';
import type { EntityRepository } from './repository';
import { getCursor, resolveCursor } from './revisions';
import { syncRecords, type SyncRecord } from './tables';

/** Loads the entity of each record, with one query per entity type. */
export async function loadChanges(
  database: Database,
  repositories: EntityRepository[],
  records: SyncRecord[],
): Promise<SyncChange[]> {
  const entityByKey = new Map<string, Entity>();
  for (const repository of repositories) {
    const { name, schema } = repository.entityType;
    const ids = records.filter((record) => record.entityType === name).map((record) => record.id);
    const rows = ids.length > 0 ? await repository.findByIds(database, ids) : [];
    rows.forEach((row) => entityByKey.set(`${name}/${row.id}`, schema.parse(row)));
  }
  return records.map(({ entityType, id, updatedAt, isDeleted }) => {
    const entity = isDeleted ? null : entityByKey.get(`${entityType}/${id}`);
    // Only a tombstone may delete a phone's copy; a missing row must not.
    if (entity === undefined) {
      throw new Error(`${entityType}/${id} has a sync record but no row`);
    }
    return { entityType, id, entity, updatedAt };
  });
}

export function getSyncPage(
  database: Database,
  repositories: EntityRepository[],
  pilotId: string,
  query: { cursor?: string; latestCursor?: string },
): Promise<SyncPage> {
  return database.transaction(
    async (snapshot) => {
      await resolveCursor(snapshot, pilotId, query.latestCursor);
      const afterRevision = await resolveCursor(snapshot, pilotId, query.cursor);
      const records = await snapshot
        .select()
        .from(syncRecords)
        .where(and(eq(syncRecords.pilotId, pilotId), gt(syncRecords.revision, afterRevision)))
        .orderBy(syncRecords.revision)
        .limit(SYNC_PAGE_SIZE);
      return {
        changes: await loadChanges(snapshot, repositories, records),
        cursor: await getCursor(snapshot, pilotId, records.at(-1)?.revision),
        latestCursor: await getCursor(snapshot, pilotId),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
