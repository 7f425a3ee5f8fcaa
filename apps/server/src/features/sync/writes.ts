import type { Database } from '../../db/database';
import { findDatabaseError, UNIQUE_VIOLATION } from '../../db/errors';
import { createNotFoundError } from '../../http/errors';
import { selectNewerFields, type TimedFields } from './conflicts';
import { findSyncRecord } from './queries';
import type { CollectionRepository, EntityKey, EntityRepository } from './repository';
import { lockPilotData, recordChange } from './revisions';
import type { SyncRecord } from './tables';

async function lockRecord(
  transaction: Database,
  { entityType }: EntityRepository,
  key: EntityKey,
): Promise<SyncRecord | undefined> {
  await lockPilotData(transaction, key.pilotId);
  return findSyncRecord(transaction, entityType, key);
}

/** Applies the fields that win their conflict. A tombstone is final and is returned unchanged. */
export async function patchEntity(
  transaction: Database,
  repository: EntityRepository,
  key: EntityKey,
  write: TimedFields,
): Promise<SyncRecord> {
  const record = await lockRecord(transaction, repository, key);
  if (!record) {
    throw createNotFoundError('Record');
  }
  const newer = selectNewerFields(write, record.updatedAt);
  if (record.isDeleted || Object.keys(newer.fields).length === 0) {
    return record;
  }
  await repository.update(transaction, key, newer.fields);
  const updatedAt = { ...record.updatedAt, ...newer.updatedAt };
  return recordChange(transaction, repository.entityType, key, { updatedAt });
}

export async function putEntity(
  transaction: Database,
  repository: CollectionRepository,
  key: EntityKey,
  write: TimedFields,
): Promise<SyncRecord> {
  if (await lockRecord(transaction, repository, key)) {
    return patchEntity(transaction, repository, key, write);
  }
  try {
    await repository.insert(transaction, key, write.fields);
  } catch (error) {
    const isOtherPilotsId = findDatabaseError(error)?.code === UNIQUE_VIOLATION;
    throw isOtherPilotsId ? createNotFoundError('Record') : error;
  }
  return recordChange(transaction, repository.entityType, key, { updatedAt: write.updatedAt });
}

/** Leaves a tombstone even for an unknown id, so that a delayed PUT cannot create the entity. */
export async function deleteEntity(
  transaction: Database,
  repository: CollectionRepository,
  key: EntityKey,
): Promise<SyncRecord> {
  const record = await lockRecord(transaction, repository, key);
  if (record?.isDeleted) {
    return record;
  }
  if (record) {
    await repository.delete(transaction, key);
  }
  return recordChange(transaction, repository.entityType, key, { isDeleted: true, updatedAt: {} });
}
