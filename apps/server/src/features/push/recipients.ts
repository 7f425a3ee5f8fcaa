import { and, eq, ne, or, type SQL } from 'drizzle-orm';

import { canViewPosition, isPilotOrFriend, isRetrieveMember } from '../../access/live';
import { canViewPilot } from '../../access/pilots';
import type { Database } from '../../db/database';
import { enqueueJob } from '../../jobs/job';
import { sessions } from '../accounts/tables';
import { sendPushJob, type PushNotification } from './jobDefinitions';
import { pushTokens } from './tables';

interface RecipientDevice {
  tokenId: string;
  token: string;
  recipientId: string;
}

/** The condition on `sessions` for receiving a notification. */
function isInAudience({ kind, pilotId }: PushNotification): SQL | undefined {
  const isPilot = eq(sessions.pilotId, pilotId);
  const isViewer = canViewPosition(sessions.pilotId, pilotId);
  const isRetrieve = isRetrieveMember(sessions.pilotId, pilotId);
  switch (kind) {
    case 'sos':
    case 'sos_cancelled':
    case 'position_timeout':
    case 'positions_resumed':
    case 'no_response':
      return isRetrieve;
    case 'sos_seen':
      return isPilot;
    case 'ok':
    case 'need_lift':
    case 'picked_up':
      return or(isPilot, isViewer);
    case 'lift_offered':
    case 'lift_offer_withdrawn':
      return or(isPilot, and(isViewer, isRetrieve));
  }
}

/** Lists the devices that match isCandidate and may receive a notification now. */
export function listRecipientDevices(
  database: Database,
  notification: PushNotification,
  isCandidate: SQL,
): Promise<RecipientDevice[]> {
  const { pilotId, actorId = pilotId } = notification;
  return database
    .select({ tokenId: pushTokens.id, token: pushTokens.token, recipientId: sessions.pilotId })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(
      and(
        isCandidate,
        isInAudience(notification),
        ne(sessions.pilotId, actorId),
        canViewPilot(sessions.pilotId, actorId),
      ),
    );
}

/** Pass the transaction of the notification's cause. recipientId narrows its audience to one. */
export async function enqueuePush(
  transaction: Database,
  notification: PushNotification,
  recipientId?: string,
): Promise<void> {
  const isCandidate = recipientId
    ? eq(sessions.pilotId, recipientId)
    : isPilotOrFriend(sessions.pilotId, notification.pilotId);
  for (const { tokenId } of await listRecipientDevices(transaction, notification, isCandidate)) {
    await enqueueJob(transaction, sendPushJob, { notification, tokenId });
  }
}
