import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Mail } from '../../apps/server/src/mail/mailer';
import { startSmtpServer } from '../../dev/fakes/smtpServer';
import { createTestDatabase, dropTestDatabase } from './testDatabase';
import { waitUntil } from './waitUntil';

/** A job that the wall clock starts would change a test's data at an arbitrary moment. */
export const TEST_SERVER_OPTIONS = { shouldScheduleJobs: false };

/** What the server processes of one deployment share: a database, a data directory and SMTP. */
export interface TestEnvironment {
  settings: { DATABASE_URL: string; DATA_DIRECTORY: string; SMTP_URL: string; PORT: string };
  /** The mails that takeMail has not returned yet. */
  mails: Mail[];
  /** Waits for the next mail to an address. */
  takeMail(to: string): Promise<Mail>;
  destroy(): Promise<void>;
}

export async function createTestEnvironment(): Promise<TestEnvironment> {
  const databaseUrl = await createTestDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'flight-logger-'));
  const mails: Mail[] = [];
  const smtpServer = await startSmtpServer((mail) => mails.push(mail));
  return {
    settings: {
      DATABASE_URL: databaseUrl,
      DATA_DIRECTORY: dataDirectory,
      SMTP_URL: smtpServer.url,
      PORT: '0',
    },
    mails,
    async takeMail(to) {
      const mail = await waitUntil(() => mails.find((candidate) => candidate.to === to));
      mails.splice(mails.indexOf(mail), 1);
      return mail;
    },
    async destroy() {
      await smtpServer.stop();
      await dropTestDatabase(databaseUrl);
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
