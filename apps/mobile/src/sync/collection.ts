import type { Entity, EntityType, FieldTimes, SyncChange } from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';

import type { Clock } from '../services/clock';
import type { KeyValueStore } from '../services/keyValueStore';
import { createScopedStore } from '../storage/scopedStore';
import {
  mergeServerRecord,
  subtractWrite,
  type LocalRecord,
  type PendingWrite,
} from './localRecord';
import { RecordStore } from './recordStore';

/**
 * A pilot's entities of one type. Reads and writes are local and synchronous; each write also
 * enters the outbox, from which SyncEngine sends it.
 */
export class Collection<Value extends Entity = Entity> {
  readonly records: RecordStore<Value>;
  readonly writableFieldNames: string[];
  private snapshot?: Value[];

  constructor(
    readonly entityType: EntityType<Value>,
    pilotStorage: KeyValueStore,
    private readonly clock: Clock,
  ) {
    this.records = new RecordStore(createScopedStore(pilotStorage, entityType.name));
    this.records.subscribe(() => (this.snapshot = undefined));
    this.writableFieldNames = Object.keys(entityType.fieldsSchema.shape);
  }

  get(id: string): Value | undefined {
    return this.records.get(id)?.entity ?? undefined;
  }

  /** Returns the same array, in no particular order, until an entity changes. */
  getAll(): readonly Value[] {
    this.snapshot ??= Array.from(this.records.getAll().values(), ({ entity }) => entity).filter(
      (entity) => entity !== null,
    );
    return this.snapshot;
  }

  create(entity: Value): void {
    const updatedAt = this.stampFields(Object.keys(entity), {});
    this.records.set(entity.id, {
      entity,
      serverUpdatedAt: {},
      pending: { method: 'put', updatedAt },
    });
  }

  /**
   * Every writable field in changes counts as edited now and overwrites other devices' earlier
   * edits, so pass only what the pilot changed. Does nothing if the entity has been deleted.
   */
  update(id: string, changes: Partial<Value>): void {
    const record = this.records.get(id);
    if (!record?.entity || Object.keys(changes).length === 0) {
      return;
    }
    const { method = 'patch', updatedAt = {} } = record.pending ?? {};
    this.records.set(id, {
      entity: { ...record.entity, ...changes },
      serverUpdatedAt: record.serverUpdatedAt,
      pending: { method, updatedAt: this.stampFields(Object.keys(changes), updatedAt) },
    });
  }

  delete(id: string): void {
    this.records.set(id, {
      entity: null,
      serverUpdatedAt: {},
      pending: { method: 'delete', updatedAt: {} },
    });
  }

  applyPulledChange(change: SyncChange): void {
    this.mergeChange(this.records.get(change.id), change);
  }

  /** Applies the response to sentWrite. Edits made while it was under way stay in the outbox. */
  acknowledgeWrite(sentWrite: PendingWrite, change: SyncChange): void {
    const local = this.records.get(change.id);
    const pending = subtractWrite(local?.pending, sentWrite);
    this.mergeChange(local && { ...local, pending, serverUpdatedAt: change.updatedAt }, change);
  }

  /** Does nothing if the record has changed since sentRecord, which may have fixed the cause. */
  markRejected(id: string, sentRecord: LocalRecord<Value>, rejectionCode: string): void {
    if (this.records.get(id) === sentRecord) {
      this.records.set(id, { ...sentRecord, rejectionCode });
    }
  }

  /** Drops the edits of a pending patch. The response to the empty patch brings the server's values. */
  discardEdits(id: string): void {
    const record = this.records.get(id);
    if (record?.pending?.method === 'patch') {
      const pending: PendingWrite = { method: 'patch', updatedAt: {} };
      this.records.set(id, { ...record, pending, rejectionCode: undefined });
    }
  }

  /** Puts every record in the outbox, for a server that has lost part of its history. */
  resendAll(): void {
    for (const [id, { entity, serverUpdatedAt, pending }] of this.records.getAll()) {
      const method = entity ? 'put' : 'delete';
      this.records.set(id, {
        entity,
        serverUpdatedAt,
        pending: { method, updatedAt: pending?.updatedAt ?? {} },
      });
    }
  }

  /** Lets a subclass keep values that the phone has computed and the server has not yet. */
  protected keepComputedFields(merged: Value, _local: Value, _server: Value): Value {
    return merged;
  }

  private mergeChange(local: LocalRecord<Value> | undefined, change: SyncChange): void {
    const entity = change.entity === null ? null : this.entityType.schema.parse(change.entity);
    const merged = mergeServerRecord(local, { entity, serverUpdatedAt: change.updatedAt });
    if (merged.entity && local?.entity && entity) {
      merged.entity = this.keepComputedFields(merged.entity, local.entity, entity);
    }
    this.records.set(change.id, merged);
  }

  private stampFields(fieldNames: string[], previous: FieldTimes): FieldTimes {
    const nowMs = this.clock.getTimeMs();
    const updatedAt = { ...previous };
    for (const fieldName of fieldNames.filter((name) => this.writableFieldNames.includes(name))) {
      // The outbox and the server tell two edits of a field apart by their times.
      const earliestMs = previous[fieldName] ? Date.parse(previous[fieldName]) + 1 : nowMs;
      updatedAt[fieldName] = formatInstant(Math.max(nowMs, earliestMs));
    }
    return updatedAt;
  }
}
