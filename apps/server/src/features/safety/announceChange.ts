import type { Database } from '../../db/database';
import { refreshLiveViews } from '../live/refresh';
import type { PushNotification } from '../push/jobDefinitions';
import { enqueuePush } from '../push/recipients';

/** Reaches closed apps by push, and open ones through their sockets. */
export async function announceChange(
  transaction: Database,
  notification: PushNotification,
): Promise<void> {
  await enqueuePush(transaction, notification);
  await refreshLiveViews(transaction, notification.pilotId);
}
