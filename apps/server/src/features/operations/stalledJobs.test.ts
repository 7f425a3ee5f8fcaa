import { HOUR_MS } from '@flight-logger/core';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';

import { releaseStalledJobsAfter } from '../../../../../test/support/jobs';
import { createEmail, TEST_PASSWORD } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { waitUntil } from '../../../../../test/support/waitUntil';
import { enqueueJob } from '../../jobs/job';
import { sendCodeJob } from '../accounts/jobs';
import { releaseStalledJobsJob } from './stalledJobs';

const sendMail = vi.fn();
const server = await createTestServer({ dependencies: { mailer: { sendMail } } });
const { database } = server;

async function findJob({ name }) {
  const { rows } = await database.execute(sql`
    select attempts, locked_by from graphile_worker.jobs where task_identifier = ${name}`);
  return rows[0];
}

/** Returns a job that stays in progress until the test ends. */
async function startSlowJob() {
  let resolveMail;
  sendMail.mockImplementationOnce(() => new Promise((resolve) => (resolveMail = resolve)));
  await server.client.post('/auth/sign-up', { email: createEmail(), password: TEST_PASSWORD });
  await waitUntil(() => resolveMail);
  onTestFinished(async () => {
    resolveMail();
    await server.waitForJobs();
  });
  return findJob(sendCodeJob);
}

test('does not release a job that started 9 minutes ago', async () => {
  const expectedJob = await startSlowJob();

  await releaseStalledJobsAfter(database, 9);

  expect(await findJob(sendCodeJob)).toEqual(expectedJob);
});

test("does not release a job when the server's clock is ahead of the database's", async () => {
  const expectedJob = await startSlowJob();
  server.clock.advanceTime(HOUR_MS);

  await enqueueJob(database, releaseStalledJobsJob, {});
  await waitUntil(async () => !(await findJob(releaseStalledJobsJob)));

  expect(await findJob(sendCodeJob)).toEqual(expectedJob);
});
