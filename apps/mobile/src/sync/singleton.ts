import type { Entity, EntityType } from '@flight-logger/contract';

import type { Clock } from '../services/clock';
import type { KeyValueStore } from '../services/keyValueStore';
import { Collection } from './collection';

/** An entity that each pilot has exactly one of. It has default values until the first pull. */
export class Singleton<Value extends Entity> {
  readonly collection: Collection<Value>;

  constructor(
    entityType: EntityType<Value>,
    pilotStorage: KeyValueStore,
    clock: Clock,
    private readonly defaults: Value,
  ) {
    this.collection = new Collection(entityType, pilotStorage, clock);
    if (!this.collection.get(defaults.id)) {
      this.collection.records.set(defaults.id, { entity: defaults, serverUpdatedAt: {} });
    }
  }

  get(): Value {
    return this.collection.get(this.defaults.id) ?? this.defaults;
  }

  update(changes: Partial<Value>): void {
    this.collection.update(this.defaults.id, changes);
  }
}
