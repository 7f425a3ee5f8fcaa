import type { CodeRequest, SessionTokens } from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';

import type { ServerContext } from '../../context';
import { HttpError } from '../../http/errors';
import { enqueueJob } from '../../jobs/job';
import { createAccountId } from './accountId';
import { consumeCode } from './codes';
import { sendCodeJob } from './jobs';
import { CODE_ATTEMPTS_PER_ACCOUNT, CODE_MAILS_PER_ACCOUNT, SIGN_INS_PER_ACCOUNT } from './limits';
import { hashPassword, verifyPassword } from './passwords';
import { activateAccount, findAccount, upsertUnverifiedAccount } from './queries';
import { startSession } from './sessions';
import type { CodePurpose } from './tables';

interface Credentials {
  email: string;
  password: string;
}

export async function signUp(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<void> {
  await context.rateLimiter.consume(CODE_MAILS_PER_ACCOUNT, email);
  const id = await createAccountId(context, email);
  const passwordHash = await hashPassword(password);
  const createdAt = formatInstant(context.clock.getTimeMs());
  await context.database.transaction(async (transaction) => {
    await upsertUnverifiedAccount(transaction, { id, email, passwordHash, createdAt });
    await enqueueJob(transaction, sendCodeJob, { email, purpose: 'verify_email' });
  });
}

export async function requestPasswordReset(context: ServerContext, email: string): Promise<void> {
  await context.rateLimiter.consume(CODE_MAILS_PER_ACCOUNT, email);
  await enqueueJob(context.database, sendCodeJob, { email, purpose: 'reset_password' });
}

export async function signIn(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<SessionTokens> {
  await context.rateLimiter.consume(SIGN_INS_PER_ACCOUNT, email);
  const account = await findAccount(context.database, email);
  const isPasswordValid = await verifyPassword(password, account?.passwordHash);
  // Anyone can create an unverified account, so a distinct error would reveal a free email.
  if (!account?.isVerified || !isPasswordValid) {
    throw new HttpError('invalid_credentials', 'email or password is incorrect');
  }
  await context.rateLimiter.reset(SIGN_INS_PER_ACCOUNT, email);
  return startSession(context, account.id);
}

/**
 * Verifies an email or resets a password. The password is always the one sent with the code, so
 * a stranger who signed up first with this email does not know it.
 */
export async function signInWithCode(
  context: ServerContext,
  { email, password, code }: CodeRequest,
  purpose: CodePurpose,
): Promise<SessionTokens> {
  const { database, rateLimiter } = context;
  await rateLimiter.consume(CODE_ATTEMPTS_PER_ACCOUNT, email);
  const account = await findAccount(database, email);
  if (!account || !(await consumeCode(context, account.id, purpose, code))) {
    throw new HttpError('invalid_code', 'code is incorrect, expired or already used');
  }
  await activateAccount(database, account.id, await hashPassword(password));
  await rateLimiter.reset(SIGN_INS_PER_ACCOUNT, email);
  return startSession(context, account.id);
}
