import { createHmac, randomInt } from 'node:crypto';

import { formatInstant, MINUTE_MS } from '@flight-logger/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { accountCodes, type CodePurpose } from './tables';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

/** The hash is keyed, because a plain hash of six digits is reversed by trying all of them. */
function hashCode(context: ServerContext, accountId: string, code: string): string {
  return createHmac('sha256', context.config.TOKEN_SECRET)
    .update(`code:${accountId}:${code}`)
    .digest('hex');
}

/** Returns a new code, which replaces the account's earlier one for the same purpose. */
export async function createCode(
  context: ServerContext,
  accountId: string,
  purpose: CodePurpose,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    codeHash: hashCode(context, accountId, code),
    attemptCount: 0,
    expiresAt: formatInstant(context.clock.getTimeMs() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await context.database
    .insert(accountCodes)
    .values({ accountId, purpose, ...values })
    .onConflictDoUpdate({ target: [accountCodes.accountId, accountCodes.purpose], set: values });
  return code;
}

/** Counts one attempt and, if the code is right, deletes it. Returns whether it was right. */
export async function consumeCode(
  context: ServerContext,
  accountId: string,
  purpose: CodePurpose,
  code: string,
): Promise<boolean> {
  const { database, clock } = context;
  const isCurrentCode = and(
    eq(accountCodes.accountId, accountId),
    eq(accountCodes.purpose, purpose),
    gt(accountCodes.expiresAt, formatInstant(clock.getTimeMs())),
  );
  const attempt = await database
    .update(accountCodes)
    .set({ attemptCount: sql`${accountCodes.attemptCount} + 1` })
    .where(and(isCurrentCode, lt(accountCodes.attemptCount, MAX_ATTEMPTS_PER_CODE)));
  if (attempt.rowCount === 0) {
    return false;
  }
  const deletion = await database
    .delete(accountCodes)
    .where(and(isCurrentCode, eq(accountCodes.codeHash, hashCode(context, accountId, code))));
  return deletion.rowCount === 1;
}
