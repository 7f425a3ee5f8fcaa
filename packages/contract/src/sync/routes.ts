import { z } from 'zod';

import { defineRoute, type Route } from '../route';
import { idParamsSchema, idSchema, instantSchema, MAX_NAME_LENGTH } from '../scalars';
import type { Entity, EntityType } from './entityTypes';

export const SYNC_PAGE_SIZE = 200;

/** "revision.epoch": a position in one pilot's history of changes. */
const cursorSchema = z.string().regex(/^\d{1,9}\.[0-9a-f-]{36}$/);

/**
 * The newest cursor that the client has received. A server restored from an older backup does not
 * know it and responds with unknown_cursor.
 */
const latestCursorQuerySchema = z.object({ latestCursor: cursorSchema.optional() });
type LatestCursorQuery = z.infer<typeof latestCursorQuerySchema>;

const fieldTimesSchema = z.record(z.string().max(MAX_NAME_LENGTH), instantSchema);
export type FieldTimes = z.infer<typeof fieldTimesSchema>;

export interface EntityWrite {
  fields: Record<string, unknown>;
  /** When the client edited each field, on its own clock. */
  updatedAt: FieldTimes;
  /** The server's time for the last value of each field that the client had received. */
  serverUpdatedAt?: FieldTimes;
  /** Increases with each write of a session. With it, a repeated or overtaken write has no effect. */
  sequenceNumber?: number;
}

const syncChangeSchema = z.object({
  entityType: z.string(),
  id: idSchema,
  /** Null for a tombstone. */
  entity: z.unknown(),
  updatedAt: fieldTimesSchema,
});
export type SyncChange = z.infer<typeof syncChangeSchema>;

const writeResultSchema = z.object({ change: syncChangeSchema, latestCursor: cursorSchema });
export type WriteResult = z.infer<typeof writeResultSchema>;

const syncPageSchema = z.object({
  changes: z.array(syncChangeSchema),
  /** The cursor of the next request. The last page's equals latestCursor. */
  cursor: cursorSchema,
  latestCursor: cursorSchema,
});
export type SyncPage = z.infer<typeof syncPageSchema>;

export interface WriteRoutes {
  put: Route<Entity, LatestCursorQuery, EntityWrite, WriteResult>;
  patch: Route<Entity, LatestCursorQuery, EntityWrite, WriteResult>;
  delete: Route<Entity, LatestCursorQuery, undefined, WriteResult>;
}

function createWriteSchema(fields: z.ZodObject): z.ZodType<EntityWrite> {
  return z.object({
    fields,
    updatedAt: fieldTimesSchema,
    serverUpdatedAt: fieldTimesSchema.optional(),
    sequenceNumber: z.int().optional(),
  });
}

/** Returns the idempotent routes that write one entity type. */
export function createWriteRoutes({ name, fieldsSchema }: EntityType): WriteRoutes {
  const common = {
    path: `/${name}/:id`,
    access: 'session' as const,
    params: idParamsSchema,
    query: latestCursorQuerySchema,
    response: writeResultSchema,
  };
  return {
    put: {
      ...common,
      method: 'put',
      summary: `Create a record in ${name}, or merge its fields if it exists`,
      body: createWriteSchema(fieldsSchema),
    },
    patch: {
      ...common,
      method: 'patch',
      summary: `Merge changed fields into a record in ${name}`,
      body: createWriteSchema(fieldsSchema.partial()),
    },
    delete: { ...common, method: 'delete', summary: `Delete a record in ${name} permanently` },
  };
}

export const syncRoutes = {
  pullChanges: defineRoute({
    method: 'get',
    path: '/sync',
    summary: "Page through the pilot's changes and tombstones after a cursor",
    access: 'session',
    query: latestCursorQuerySchema.extend({ cursor: cursorSchema.optional() }),
    response: syncPageSchema,
  }),
};
