import { z } from 'zod';

import type { ServerContext } from '../../context';
import { handleJob, type JobHandler } from '../../jobs/job';
import { createCode } from './codes';
import { createAlreadyRegisteredMail, createCodeMail } from './mails';
import { deleteExpiredCredentials, findAccount } from './queries';
import { CODE_PURPOSES, type CodePurpose } from './tables';

/**
 * The job creates the code, so the queue never holds one. It also looks up the account, so a
 * request does the same work whether or not the email is registered.
 */
export const sendCodeJob = {
  name: 'send_code',
  payloadSchema: z.object({ email: z.string(), purpose: z.enum(CODE_PURPOSES) }),
  maxAttemptCount: 5,
};

const deleteExpiredCredentialsJob = {
  name: 'delete_expired_credentials',
  payloadSchema: z.object({}),
  schedule: '10 3 * * *',
};

async function sendCode(
  context: ServerContext,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  const account = await findAccount(context.database, email);
  if (!account) {
    return;
  }
  if (purpose === 'verify_email' && account.isVerified) {
    await context.mailer.sendMail(createAlreadyRegisteredMail(email));
    return;
  }
  const code = await createCode(context, account.id, purpose);
  await context.mailer.sendMail(createCodeMail(email, purpose, code));
}

export function createAccountJobs(context: ServerContext): JobHandler[] {
  return [
    handleJob(sendCodeJob, ({ email, purpose }) => sendCode(context, email, purpose)),
    handleJob(deleteExpiredCredentialsJob, () =>
      deleteExpiredCredentials(context.database, context.clock.getTimeMs()),
    ),
  ];
}
