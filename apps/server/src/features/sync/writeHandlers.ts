import {
  type Entity,
  type EntityWrite,
  type WriteResult,
  type WriteRoutes,
} from '@flight-logger/contract';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { getClientTimeMs } from '../../http/clientTime';
import { handleRoute, type Caller, type RouteHandler, type RouteInput } from '../../http/handler';
import { loadChanges } from './changes';
import type { TimedFields } from './conflicts';
import { receiveWrite } from './receipts';
import type { CollectionRepository, EntityKey, EntityRepository } from './repository';
import { getCursor, lockPilotData, resolveCursor } from './revisions';
import type { SyncRecord } from './tables';
import { deleteEntity, patchEntity, putEntity } from './writes';

type WriteInput<Body> = RouteInput<Entity, { latestCursor?: string }, Body> & Caller;

function runWrite(
  context: ServerContext,
  repository: EntityRepository,
  { pilotId, params, query }: WriteInput<unknown>,
  writeEntity: (transaction: Database, key: EntityKey) => Promise<SyncRecord>,
): Promise<WriteResult> {
  return context.database.transaction(async (transaction) => {
    await resolveCursor(transaction, pilotId, query.latestCursor);
    const record = await writeEntity(transaction, { pilotId, id: params.id });
    const [change] = await loadChanges(transaction, [repository], [record]);
    return { change, latestCursor: await getCursor(transaction, pilotId) };
  });
}

function runFieldWrite(
  context: ServerContext,
  repository: EntityRepository,
  input: WriteInput<EntityWrite>,
  writeFields: (transaction: Database, key: EntityKey, write: TimedFields) => Promise<SyncRecord>,
): Promise<WriteResult> {
  const serverTimeMs = context.clock.getTimeMs();
  const times = { serverTimeMs, clientTimeMs: getClientTimeMs(input.request, serverTimeMs) };
  return runWrite(context, repository, input, async (transaction, key) => {
    const receiptKey = {
      sessionId: input.sessionId,
      entityType: repository.entityType.name,
      id: key.id,
    };
    await lockPilotData(transaction, key.pilotId);
    const write = await receiveWrite(transaction, receiptKey, input.body, times);
    return writeFields(transaction, key, write);
  });
}

export function handlePut(
  context: ServerContext,
  route: WriteRoutes['put'],
  repository: CollectionRepository,
): RouteHandler {
  return handleRoute(route, (input) =>
    runFieldWrite(context, repository, input, (transaction, key, write) =>
      putEntity(transaction, repository, key, write),
    ),
  );
}

export function handlePatch(
  context: ServerContext,
  route: WriteRoutes['patch'],
  repository: EntityRepository,
): RouteHandler {
  return handleRoute(route, (input) =>
    runFieldWrite(context, repository, input, (transaction, key, write) =>
      patchEntity(transaction, repository, key, write),
    ),
  );
}

export function handleDelete(
  context: ServerContext,
  route: WriteRoutes['delete'],
  repository: CollectionRepository,
): RouteHandler {
  return handleRoute(route, (input) =>
    runWrite(context, repository, input, (transaction, key) =>
      deleteEntity(transaction, repository, key),
    ),
  );
}
