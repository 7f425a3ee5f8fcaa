import type { EntityWrite } from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { HttpError } from '../../http/errors';
import { convertToServerTime, type RequestTimes, type TimedFields } from './conflicts';
import { syncReceipts } from './tables';

type Receipt = typeof syncReceipts.$inferSelect;
type ReceiptKey = Pick<Receipt, 'sessionId' | 'entityType' | 'id'>;

async function findReceipt(database: Database, key: ReceiptKey): Promise<Receipt | undefined> {
  const [receipt] = await database
    .select()
    .from(syncReceipts)
    .where(
      and(
        eq(syncReceipts.sessionId, key.sessionId),
        eq(syncReceipts.entityType, key.entityType),
        eq(syncReceipts.id, key.id),
      ),
    );
  return receipt;
}

/** A repeated edit keeps its first time, and a new edit follows the session's previous one. */
function getOrderedTime(fieldName: string, current: Receipt, previous: Receipt): string {
  const previousTime = previous.serverUpdatedAt[fieldName];
  if (current.clientUpdatedAt[fieldName] === previous.clientUpdatedAt[fieldName]) {
    return previousTime;
  }
  const currentTimeMs = Date.parse(current.serverUpdatedAt[fieldName]);
  return formatInstant(Math.max(currentTimeMs, Date.parse(previousTime) + 1));
}

/**
 * Returns a write with its times on the server's clock. A converted time includes the request's
 * delay, so a slow or repeated request would win over later edits; the receipt of the session's
 * previous write prevents that. The caller holds the pilot's lock.
 */
export async function receiveWrite(
  transaction: Database,
  key: ReceiptKey,
  write: EntityWrite,
  times: RequestTimes,
): Promise<TimedFields> {
  const { fields, updatedAt } = convertToServerTime(write, times);
  const { sequenceNumber } = write;
  if (sequenceNumber === undefined) {
    return { fields, updatedAt };
  }
  const previous = await findReceipt(transaction, key);
  if (previous && sequenceNumber < previous.sequenceNumber) {
    throw new HttpError('conflict', 'A write with a higher sequenceNumber has already arrived');
  }
  const clientUpdatedAt = Object.fromEntries(
    Object.entries(write.updatedAt).filter(([fieldName]) => Object.hasOwn(fields, fieldName)),
  );
  const receipt = { ...key, sequenceNumber, clientUpdatedAt, serverUpdatedAt: updatedAt };
  for (const fieldName of Object.keys(clientUpdatedAt)) {
    if (previous?.clientUpdatedAt[fieldName]) {
      receipt.serverUpdatedAt[fieldName] = getOrderedTime(fieldName, receipt, previous);
    }
  }
  await transaction
    .insert(syncReceipts)
    .values(receipt)
    .onConflictDoUpdate({
      target: [syncReceipts.sessionId, syncReceipts.entityType, syncReceipts.id],
      set: receipt,
    });
  return { fields, updatedAt: receipt.serverUpdatedAt };
}
