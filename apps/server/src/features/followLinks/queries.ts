import { MAX_FOLLOW_LINK_COUNT } from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';

import { isActivePilot } from '../../access/pilots';
import type { Database } from '../../db/database';
import { HttpError } from '../../http/errors';
import { lockPilotData } from '../sync/revisions';
import { followLinks } from './tables';

export type FollowLinkRow = typeof followLinks.$inferSelect;

function isUnexpired(nowMs: number): SQL {
  return gt(followLinks.expiresAt, formatInstant(nowMs));
}

export function listFollowLinks(
  database: Database,
  pilotId: string,
  nowMs: number,
): Promise<FollowLinkRow[]> {
  return database
    .select()
    .from(followLinks)
    .where(and(eq(followLinks.pilotId, pilotId), isUnexpired(nowMs)))
    .orderBy(followLinks.expiresAt);
}

export function countFollowLinks(
  database: Database,
  pilotId: string,
  nowMs: number,
): Promise<number> {
  return database.$count(followLinks, and(eq(followLinks.pilotId, pilotId), isUnexpired(nowMs)));
}

export async function findFollowLink(
  database: Database,
  id: string,
  nowMs: number,
): Promise<FollowLinkRow | undefined> {
  const [link] = await database
    .select()
    .from(followLinks)
    .where(and(eq(followLinks.id, id), isUnexpired(nowMs), isActivePilot(followLinks.pilotId)));
  return link;
}

export function insertFollowLink(
  database: Database,
  values: Omit<FollowLinkRow, 'id'>,
  nowMs: number,
): Promise<FollowLinkRow> {
  return database.transaction(async (transaction) => {
    await lockPilotData(transaction, values.pilotId);
    if ((await countFollowLinks(transaction, values.pilotId, nowMs)) >= MAX_FOLLOW_LINK_COUNT) {
      throw new HttpError('limit_exceeded', `At most ${MAX_FOLLOW_LINK_COUNT} follow links`);
    }
    const [link] = await transaction.insert(followLinks).values(values).returning();
    return link;
  });
}

export async function deleteFollowLink(
  database: Database,
  pilotId: string,
  id: string,
): Promise<void> {
  await database
    .delete(followLinks)
    .where(and(eq(followLinks.id, id), eq(followLinks.pilotId, pilotId)));
}

export async function deleteExpiredFollowLinks(database: Database, nowMs: number): Promise<void> {
  await database.delete(followLinks).where(not(isUnexpired(nowMs)));
}
