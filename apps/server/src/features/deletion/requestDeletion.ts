import { eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { endAllSessions } from '../accounts/sessions';
import { accountCodes, accounts } from '../accounts/tables';
import { removeFromCompetitions } from '../competitions/entries';
import { followLinks } from '../followLinks/tables';
import { refreshLiveAccess } from '../live/refresh';
import { lockPilotData } from '../sync/revisions';
import { trackers } from '../trackers/tables';
import { deleteJobsContaining } from './queuedJobs';
import { deletionRequests } from './tables';

async function revokeCredentials(transaction: Database, pilotId: string): Promise<void> {
  const isAccount = eq(accounts.id, pilotId);
  const [{ email }] = await transaction.select().from(accounts).where(isAccount);
  await deleteJobsContaining(transaction, email);
  // An id is not a valid email, so no request can name the account, and its address is free again.
  await transaction.update(accounts).set({ email: pilotId, passwordHash: '' }).where(isAccount);
  await transaction.delete(accountCodes).where(eq(accountCodes.accountId, pilotId));
  await transaction.delete(followLinks).where(eq(followLinks.pilotId, pilotId));
  await transaction.delete(trackers).where(eq(trackers.ownerId, pilotId));
  await endAllSessions(transaction, pilotId);
}

/** Closes an account. The request's row hides the pilot's remaining data until the purge. */
export function requestDeletion(
  database: Database,
  pilotId: string,
  requestedAt: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockPilotData(transaction, pilotId);
    const insertion = await transaction
      .insert(deletionRequests)
      .values({ pilotId, requestedAt, status: 'pending' })
      .onConflictDoNothing();
    if (insertion.rowCount === 0) {
      return;
    }
    await removeFromCompetitions(transaction, pilotId);
    await revokeCredentials(transaction, pilotId);
    await refreshLiveAccess(transaction, [pilotId]);
  });
}
