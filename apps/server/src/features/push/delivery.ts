import { formatInstant, MINUTE_MS } from '@flight-logger/core';
import { eq } from 'drizzle-orm';
import type { ExpoPushErrorReceipt } from 'expo-server-sdk';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { enqueueJob } from '../../jobs/job';
import { hasActiveSos } from '../safety/sos';
import { checkPushReceiptJob, type PushNotification } from './jobDefinitions';
import { createPushMessage, getPilotName } from './messages';
import { listRecipientDevices } from './recipients';
import { pushTokens } from './tables';

// The delay that Expo recommends.
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

/** A retry must not announce an SOS after its cancellation, nor a cancellation during an SOS. */
async function isObsolete(
  database: Database,
  { kind, pilotId }: PushNotification,
): Promise<boolean> {
  if (kind === 'sos') {
    return !(await hasActiveSos(database, pilotId));
  }
  return kind === 'sos_cancelled' && hasActiveSos(database, pilotId);
}

/** Expo's message contains the token, so logs get only the code. */
function getErrorCode(receipt: ExpoPushErrorReceipt): string {
  return receipt.details?.error ?? 'Unknown';
}

async function deletePushToken(database: Database, tokenId: string): Promise<void> {
  await database.delete(pushTokens).where(eq(pushTokens.id, tokenId));
}

/** Checks the audience again, because a retry can run long after a revocation. */
export async function sendPush(
  { database, clock, pushSender }: ServerContext,
  notification: PushNotification,
  tokenId: string,
): Promise<void> {
  const [device] = await listRecipientDevices(database, notification, tokenId);
  if (!device || (await isObsolete(database, notification))) {
    return;
  }
  const { kind, pilotId, actorId = pilotId } = notification;
  const names = {
    pilot: device.recipientId === pilotId ? 'you' : await getPilotName(database, pilotId),
    actor: await getPilotName(database, actorId),
  };
  const [ticket] = await pushSender.sendPushNotificationsAsync([
    createPushMessage(device.token, { kind, pilotId }, names),
  ]);
  if (ticket.status === 'ok') {
    const runAt = formatInstant(clock.getTimeMs() + RECEIPT_DELAY_MS);
    await enqueueJob(database, checkPushReceiptJob, { receiptId: ticket.id, tokenId }, { runAt });
  } else if (getErrorCode(ticket) === 'DeviceNotRegistered') {
    await deletePushToken(database, tokenId);
  } else {
    throw new Error(`Expo rejected a push with ${getErrorCode(ticket)}`);
  }
}

export async function checkPushReceipt(
  { database, logger, pushSender }: ServerContext,
  receiptId: string,
  tokenId: string,
): Promise<void> {
  const { [receiptId]: receipt } = await pushSender.getPushNotificationReceiptsAsync([receiptId]);
  if (!receipt) {
    throw new Error(`Push receipt ${receiptId} is not available yet`);
  }
  if (receipt.status === 'ok') {
    return;
  }
  if (getErrorCode(receipt) === 'DeviceNotRegistered') {
    await deletePushToken(database, tokenId);
  } else {
    logger.error({ receiptId, errorCode: getErrorCode(receipt) }, 'Push was not delivered');
  }
}
