import type { Entity, EntityWrite, FieldTimes } from '@flight-logger/contract';

export interface PendingWrite {
  method: 'put' | 'patch' | 'delete';
  /** When each unsent field was edited, on this phone's clock. */
  updatedAt: FieldTimes;
}

/** An entity with its outbox entry. They are one stored value, so a crash cannot separate them. */
export interface LocalRecord<Value extends Entity = Entity> {
  /** What the pilot sees, including unsent edits. Null for a tombstone. */
  entity: Value | null;
  /** The server's time for the last value of each field that this phone has shown. */
  serverUpdatedAt: FieldTimes;
  pending?: PendingWrite;
  /** The error code with which the server rejected the pending write or the entity's file. */
  rejectionCode?: string;
}

/** The server's state of an entity. */
export type ServerRecord<Value extends Entity> = Pick<
  LocalRecord<Value>,
  'entity' | 'serverUpdatedAt'
>;

export function pickFields<Value extends object>(
  value: Value,
  fieldNames: string[],
): Partial<Value> {
  const entries = Object.entries(value).filter(([fieldName]) => fieldNames.includes(fieldName));
  return Object.fromEntries(entries) as Partial<Value>;
}

/** A PUT carries every writable field, and a PATCH only the edited ones. */
export function createWriteBody(
  record: LocalRecord,
  pending: PendingWrite,
  writableFieldNames: string[],
): EntityWrite {
  const fieldNames = pending.method === 'put' ? writableFieldNames : Object.keys(pending.updatedAt);
  return {
    fields: pickFields({ ...record.entity }, fieldNames),
    updatedAt: pending.updatedAt,
    serverUpdatedAt: record.serverUpdatedAt,
  };
}

/** Returns what remains to be sent once the server has acknowledged sent. */
export function subtractWrite(
  pending: PendingWrite | undefined,
  sent: PendingWrite,
): PendingWrite | undefined {
  if (!pending || pending.method === 'delete') {
    return sent.method === 'delete' ? undefined : pending;
  }
  const laterEdits = Object.entries(pending.updatedAt).filter(
    ([fieldName, editedAt]) => editedAt !== sent.updatedAt[fieldName],
  );
  return laterEdits.length > 0
    ? { method: 'patch', updatedAt: Object.fromEntries(laterEdits) }
    : undefined;
}

/** Takes the server's state and keeps the unsent edits on top of it. A tombstone always wins. */
export function mergeServerRecord<Value extends Entity>(
  local: LocalRecord<Value> | undefined,
  server: ServerRecord<Value>,
): LocalRecord<Value> {
  if (!local || !server.entity) {
    return server;
  }
  if (!local.entity) {
    return local;
  }
  const editedFieldNames = Object.keys(local.pending?.updatedAt ?? {});
  const serverUpdatedAt = { ...server.serverUpdatedAt };
  // The pilot made these edits without seeing the incoming values, so they must compete by time.
  for (const fieldName of editedFieldNames) {
    serverUpdatedAt[fieldName] = local.serverUpdatedAt[fieldName];
  }
  const entity = { ...server.entity, ...pickFields(local.entity, editedFieldNames) };
  // The new state may have removed the cause of a rejection, so the write or the file is sent again.
  return { entity, serverUpdatedAt, pending: local.pending };
}
