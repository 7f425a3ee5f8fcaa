import { DAY_MS, formatInstant } from '@flight-logger/core';
import { and, eq, lt, not } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { createProfile } from '../profile/queries';
import { endAllSessions } from './sessions';
import { accountCodes, accounts, sessions } from './tables';
import { REFRESH_TOKEN_LIFETIME_MS } from './tokens';

const UNVERIFIED_ACCOUNT_LIFETIME_MS = 7 * DAY_MS;

export async function findAccount(
  database: Database,
  email: string,
): Promise<typeof accounts.$inferSelect | undefined> {
  const [account] = await database.select().from(accounts).where(eq(accounts.email, email));
  return account;
}

/** Creates or replaces an unverified account. A verified one is left unchanged. */
export async function upsertUnverifiedAccount(
  database: Database,
  values: { id: string; email: string; passwordHash: string; createdAt: string },
): Promise<void> {
  // A conflict target names one index, and two simultaneous sign-ups collide on id and on email.
  await database.insert(accounts).values(values).onConflictDoNothing();
  await database
    .update(accounts)
    .set({ passwordHash: values.passwordHash, createdAt: values.createdAt })
    .where(and(eq(accounts.email, values.email), not(accounts.isVerified)));
}

/** Gives an account to whoever has proved that they read its mail, and signs out everyone else. */
export async function activateAccount(
  database: Database,
  accountId: string,
  passwordHash: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const [account] = await transaction
      .update(accounts)
      .set({ passwordHash, isVerified: true })
      .where(eq(accounts.id, accountId))
      .returning();
    await endAllSessions(transaction, accountId);
    await createProfile(transaction, accountId, account.createdAt);
  });
}

export async function deleteExpiredCredentials(database: Database, nowMs: number): Promise<void> {
  await database.delete(accountCodes).where(lt(accountCodes.expiresAt, formatInstant(nowMs)));
  await database
    .delete(sessions)
    .where(lt(sessions.refreshedAt, formatInstant(nowMs - REFRESH_TOKEN_LIFETIME_MS)));
  const isAbandoned = lt(accounts.createdAt, formatInstant(nowMs - UNVERIFIED_ACCOUNT_LIFETIME_MS));
  await database.delete(accounts).where(and(not(accounts.isVerified), isAbandoned));
}
