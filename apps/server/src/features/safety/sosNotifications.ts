import { and, eq, not } from 'drizzle-orm';

import { hasActiveSos, isRetrieveMember } from '../../access/live';
import type { Database } from '../../db/database';
import { enqueueJob } from '../../jobs/job';
import { profiles } from '../profile/tables';
import { enqueuePush } from '../push/recipients';
import { sendSosMailJob } from './jobDefinitions';

/**
 * Queues a push and a mail for each retrieve member, or for memberId alone. It queues 'sos' only
 * while the pilot has an active SOS, and 'sos_cancelled' only when they have none.
 */
export async function enqueueSosNotifications(
  transaction: Database,
  { kind, pilotId }: { kind: 'sos' | 'sos_cancelled'; pilotId: string },
  memberId?: string,
): Promise<void> {
  const members = await transaction
    .select({ recipientId: profiles.id })
    .from(profiles)
    .where(
      and(
        kind === 'sos' ? hasActiveSos(pilotId) : not(hasActiveSos(pilotId)),
        isRetrieveMember(profiles.id, pilotId),
        memberId ? eq(profiles.id, memberId) : undefined,
      ),
    );
  for (const { recipientId } of members) {
    await enqueuePush(transaction, { kind, pilotId }, recipientId);
    // A mail states the situation when it is sent, so one waiting job for each recipient is enough.
    const key = `${sendSosMailJob.name}:${pilotId}:${recipientId}`;
    await enqueueJob(transaction, sendSosMailJob, { kind, pilotId, recipientId }, { key });
  }
}
