import {
  liveFixSchema,
  type LiveFix,
  type LivePosition,
  type PositionSource,
} from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';
import { and, eq } from 'drizzle-orm';

import { isRetrieveMember } from '../../access/live';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/errors';
import { isFutureDated, normalizePosition } from '../live/positions';
import { refreshLiveAccess } from '../live/refresh';
import type { EntityKey } from '../sync/repository';
import { lockPilotData } from '../sync/revisions';
import { announceChange } from './announceChange';
import { enqueueSosNotifications } from './sosNotifications';
import { sosEvents, sosViews } from './tables';

interface SosRequest extends EntityKey {
  pressedAt: string;
  fix: LiveFix | null;
  source: PositionSource;
}

/** Locks the pilot's data and returns their SOS, if it exists. */
async function findSosForUpdate(
  transaction: Database,
  { id, pilotId }: EntityKey,
): Promise<typeof sosEvents.$inferSelect | undefined> {
  await lockPilotData(transaction, pilotId);
  const [sos] = await transaction.select().from(sosEvents).where(eq(sosEvents.id, id));
  if (sos && sos.pilotId !== pilotId) {
    throw createNotFoundError('SOS');
  }
  return sos;
}

function getSosPosition({ fix, source }: SosRequest, nowMs: number): LivePosition | null {
  const validFix = liveFixSchema.safeParse(fix).data;
  if (!validFix) {
    return null;
  }
  // A device with a wrong clock still knows where it is.
  const t = isFutureDated(validFix, nowMs) ? formatInstant(nowMs) : validFix.t;
  return normalizePosition({ ...validFix, t, state: 'sos', source });
}

/**
 * Raises an SOS, whatever the sharing setting. A repeat of its id alerts nobody again: it moves
 * the SOS if its fix is newer, and does nothing after a cancellation.
 */
export function raiseSos(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  request: SosRequest,
): Promise<void> {
  const { id, pilotId } = request;
  const nowMs = clock.getTimeMs();
  const position = getSosPosition(request, nowMs);
  return database.transaction(async (transaction) => {
    const sos = await findSosForUpdate(transaction, request);
    if (!sos) {
      const pressedAt = formatInstant(Math.min(Date.parse(request.pressedAt), nowMs));
      await transaction.insert(sosEvents).values({ id, pilotId, pressedAt, position });
      await enqueueSosNotifications(transaction, { kind: 'sos', pilotId });
      await refreshLiveAccess(transaction, [pilotId]);
    } else if (!sos.cancelledAt && position && position.t > (sos.position?.t ?? '')) {
      await transaction.update(sosEvents).set({ position }).where(eq(sosEvents.id, id));
      await refreshLiveAccess(transaction, [pilotId]);
    }
  });
}

/** Final. If the SOS has not arrived yet, it is ignored when it does, and nobody is notified. */
export function cancelSos(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  key: EntityKey,
): Promise<void> {
  const { id, pilotId } = key;
  const cancelledAt = formatInstant(clock.getTimeMs());
  return database.transaction(async (transaction) => {
    const sos = await findSosForUpdate(transaction, key);
    if (!sos) {
      await transaction
        .insert(sosEvents)
        .values({ id, pilotId, pressedAt: cancelledAt, cancelledAt });
    } else if (!sos.cancelledAt) {
      await transaction
        .update(sosEvents)
        .set({ cancelledAt, position: null })
        .where(eq(sosEvents.id, id));
      await enqueueSosNotifications(transaction, { kind: 'sos_cancelled', pilotId });
      await refreshLiveAccess(transaction, [pilotId]);
    }
  });
}

export function markSosSeen(database: Database, viewerId: string, sosId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const [sos] = await transaction
      .select()
      .from(sosEvents)
      .where(and(eq(sosEvents.id, sosId), isRetrieveMember(viewerId, sosEvents.pilotId)));
    if (!sos) {
      throw createNotFoundError('SOS');
    }
    const insertion = await transaction
      .insert(sosViews)
      .values({ sosId, viewerId })
      .onConflictDoNothing();
    if (insertion.rowCount === 1 && !sos.cancelledAt) {
      await announceChange(transaction, {
        kind: 'sos_seen',
        pilotId: sos.pilotId,
        actorId: viewerId,
      });
    }
  });
}
