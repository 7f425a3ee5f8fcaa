import { createHmac } from 'node:crypto';

import { formatDigestAsUuid } from '@flight-logger/core';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { deletionRequests } from '../deletion/tables';

function deriveUuid(secret: string, name: string): string {
  const digest = createHmac('sha256', secret).update(name).digest('hex');
  return formatDigestAsUuid(digest);
}

/**
 * A phone stores a logbook under its account's id. The id derives from the email, so a pilot whose
 * account was lost in a restore from backup gets their logbook back by signing up again. The id of
 * a deleted account is never reused.
 */
export async function createAccountId(
  { config, database }: ServerContext,
  email: string,
): Promise<string> {
  for (let deletionCount = 0; ; deletionCount++) {
    const id = deriveUuid(config.TOKEN_SECRET, `account:${deletionCount}:${email}`);
    if ((await database.$count(deletionRequests, eq(deletionRequests.pilotId, id))) === 0) {
      return id;
    }
  }
}
