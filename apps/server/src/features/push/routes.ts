import { routes } from '@flight-logger/contract';
import { and, eq, ne } from 'drizzle-orm';

import type { ServerContext, ServerFeature } from '../../context';
import type { Database } from '../../db/database';
import { HttpError } from '../../http/errors';
import { handleRoute, type Caller } from '../../http/handler';
import { handleJob } from '../../jobs/job';
import { sessions } from '../accounts/tables';
import { lockPilotData } from '../sync/revisions';
import { checkPushReceipt, sendPush } from './delivery';
import { checkPushReceiptJob, sendPushJob } from './jobDefinitions';
import { pushTokens } from './tables';

/** Takes the token from any other session, such as one that was signed out while offline. */
function savePushToken(
  database: Database,
  { pilotId, sessionId }: Caller,
  token: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockPilotData(transaction, pilotId);
    // The app registers at sign-in, so a quick sign-out or a deletion can overtake this request.
    const [session] = await transaction
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('key share');
    if (!session) {
      throw new HttpError('unauthorized', 'Session has ended');
    }
    await transaction
      .delete(pushTokens)
      .where(and(eq(pushTokens.sessionId, sessionId), ne(pushTokens.token, token)));
    await transaction
      .insert(pushTokens)
      .values({ sessionId, token })
      .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId } });
  });
}

export function createPushFeature(context: ServerContext): ServerFeature {
  return {
    routes: [
      handleRoute(routes.putPushToken, ({ pilotId, sessionId, body }) =>
        savePushToken(context.database, { pilotId, sessionId }, body.token),
      ),
    ],
    jobs: [
      handleJob(sendPushJob, ({ notification, tokenId }) =>
        sendPush(context, notification, tokenId),
      ),
      handleJob(checkPushReceiptJob, ({ receiptId, tokenId }) =>
        checkPushReceipt(context, receiptId, tokenId),
      ),
    ],
  };
}
