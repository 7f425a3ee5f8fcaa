import type { LivePilot } from '@flight-logger/contract';
import { formatInstant, MINUTE_MS } from '@flight-logger/core';
import { eq } from 'drizzle-orm';
import type { ExpoPushErrorReceipt } from 'expo-server-sdk';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { enqueueJob } from '../../jobs/job';
import { LivePilotReader } from '../live/livePilotReader';
import { checkPushReceiptJob, type PushNotification } from './jobDefinitions';
import { createPushMessage, getPilotName } from './messages';
import { listRecipientDevices } from './recipients';
import { pushTokens } from './tables';

// The delay that Expo recommends.
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

/** Jobs run concurrently and are retried for hours, so a later event may contradict a push. */
function isObsolete(
  { kind, actorId }: PushNotification,
  { sos, alert, landingReport }: Pick<LivePilot, 'sos' | 'alert' | 'landingReport'>,
): boolean {
  const hasLiftRequest = landingReport?.status === 'need_lift';
  const isActorComing = hasLiftRequest && landingReport.drivers.some(({ id }) => id === actorId);
  switch (kind) {
    case 'sos':
    case 'sos_seen':
      return sos === null;
    case 'sos_cancelled':
      return sos !== null;
    case 'ok':
    case 'picked_up':
      return sos !== null || alert !== null || hasLiftRequest;
    case 'need_lift':
      return !hasLiftRequest;
    case 'lift_offered':
      return !isActorComing;
    case 'lift_offer_withdrawn':
      return isActorComing;
    case 'position_timeout':
    case 'no_response':
      return alert === null;
    case 'positions_resumed':
      return alert !== null;
  }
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
  const { kind, pilotId, actorId = pilotId } = notification;
  const [device] = await listRecipientDevices(database, notification, eq(pushTokens.id, tokenId));
  const pilot = await new LivePilotReader(database).findPilot(pilotId, pilotId, clock.getTimeMs());
  if (!device || !pilot || isObsolete(notification, pilot)) {
    return;
  }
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
