import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { handleJob, type JobHandler } from '../../jobs/job';
import { accounts } from '../accounts/tables';
import { removeFromCompetitions } from '../competitions/entries';
import { lockPilotData } from '../sync/revisions';
import { deleteJobsContaining } from './queuedJobs';
import { deletionRequests } from './tables';

export const purgeDeletedAccountsJob = {
  name: 'purge_deleted_accounts',
  payloadSchema: z.object({}),
  schedule: '30 3 * * *',
};

/** Every step can be repeated, and the request stays pending until the last has succeeded. */
async function purgeAccount(
  { database, trackStorage }: ServerContext,
  pilotId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockPilotData(transaction, pilotId);
    // A request that was under way when the account closed may have added an entry.
    await removeFromCompetitions(transaction, pilotId);
    // Foreign keys delete, or make anonymous, every row that refers to the pilot.
    await transaction.delete(accounts).where(eq(accounts.id, pilotId));
    await deleteJobsContaining(transaction, pilotId);
  });
  await trackStorage.deletePilotFiles(pilotId);
  await database
    .update(deletionRequests)
    .set({ status: 'done' })
    .where(eq(deletionRequests.pilotId, pilotId));
}

/** One account that fails does not keep the others from being purged. */
async function purgeDeletedAccounts(context: ServerContext): Promise<void> {
  const requests = await context.database
    .select()
    .from(deletionRequests)
    .where(eq(deletionRequests.status, 'pending'));
  let failureCount = 0;
  for (const { pilotId } of requests) {
    try {
      await purgeAccount(context, pilotId);
    } catch (error) {
      context.logger.error({ error }, 'Account purge failed');
      failureCount++;
    }
  }
  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${requests.length} account purges failed`);
  }
}

export function createDeletionJobs(context: ServerContext): JobHandler[] {
  return [handleJob(purgeDeletedAccountsJob, () => purgeDeletedAccounts(context))];
}
