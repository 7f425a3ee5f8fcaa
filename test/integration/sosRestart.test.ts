import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { connectClient, createDatabase } from '../../apps/server/src/db/database';
import { createFriendship } from '../support/friendships';
import { releaseStalledJobsAfter } from '../support/jobs';
import { createFlyingGroup, fetchLivePilot, sendSos } from '../support/live';
import { createPilot } from '../support/pilots';
import { startServerProcess } from '../support/serverProcess';
import { createTestEnvironment } from '../support/testEnvironment';

async function startServer(environment, settings) {
  const server = await startServerProcess(environment, settings);
  onTestFinished(() => server.kill());
  return server;
}

/** Sends an SOS to a server that is killed while it waits for an unresponsive SMTP server. */
async function sendSosBeforeCrash(environment, port, pilot) {
  const smtpServer = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(smtpServer, 'listening');
  const smtpUrl = `smtp://127.0.0.1:${smtpServer.address().port}`;
  const server = await startServer(environment, { PORT: port, SMTP_URL: smtpUrl });
  await Promise.all([once(smtpServer, 'connection'), sendSos(pilot)]);
  await server.kill();
  smtpServer.close();
}

async function releaseJobsAfterTimeout(environment) {
  const client = await connectClient(environment.settings.DATABASE_URL);
  await releaseStalledJobsAfter(createDatabase(client), 2);
  await client.end();
}

test('delivers an SOS to every retrieve member after a server crash during delivery', async () => {
  const environment = await createTestEnvironment();
  onTestFinished(() => environment.destroy());
  const server = await startServer(environment);
  const { pilot, retrieveMember } = await createFlyingGroup(server, 'off');
  const secondMember = await createPilot(server);
  await createFriendship(server, pilot, secondMember, { isAddresseeRetrieve: true });
  await server.kill();
  await sendSosBeforeCrash(environment, server.port, pilot);

  await releaseJobsAfterTimeout(environment);
  await startServer(environment, { PORT: server.port });

  for (const member of [retrieveMember, secondMember]) {
    expect((await environment.takeMail(member.email)).subject).toBe('SOS from Anna');
    expect((await fetchLivePilot(member, pilot)).position.state).toBe('sos');
  }
}, 120_000);
