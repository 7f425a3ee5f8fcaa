import type { Entity, EntityType } from '@flight-logger/contract';

import type { Database } from '../../db/database';

export interface EntityKey {
  pilotId: string;
  id: string;
}

/**
 * How sync reads and updates one entity type. Before a write, sync has validated the fields,
 * checked ownership, resolved conflicts and locked the pilot's data; afterwards it records the change.
 */
export interface EntityRepository<Value extends Entity = Entity, Fields = object> {
  entityType: EntityType<Value>;
  findByIds(database: Database, ids: string[]): Promise<Value[]>;
  /** changes has at least one field. */
  update(transaction: Database, key: EntityKey, changes: Partial<Fields>): Promise<void>;
}

/** An entity type whose records clients also create and delete. */
export interface CollectionRepository<
  Value extends Entity = Entity,
  Fields = object,
> extends EntityRepository<Value, Fields> {
  insert(transaction: Database, key: EntityKey, fields: Fields): Promise<void>;
  delete(transaction: Database, key: EntityKey): Promise<void>;
}
