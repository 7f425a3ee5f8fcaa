import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { request as sendRequest } from 'node:http';
import path from 'node:path';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createLogger } from '../../apps/server/src/logger';
import { createPhone } from '../support/createPhone';
import { startDatabaseProxy } from '../support/databaseProxy';
import { buildFlight, createFlight } from '../support/flights';
import { HttpClient } from '../support/httpClient';
import { releaseStalledJobsAfter } from '../support/jobs';
import { createEmail, createPilot, TEST_PASSWORD } from '../support/pilots';
import { createRestartableServer } from '../support/restartableServer';
import { startServerProcess } from '../support/serverProcess';
import { createTestEnvironment } from '../support/testEnvironment';

const logger = createLogger('silent');

function pollStatus(client, path) {
  return expect.poll(async () => (await client.get(path)).status);
}

/** Creates a flight, and returns once the server is reading the first part of its file. */
async function startUpload(server, pilot, { path, fields, file }) {
  await pilot.client.put(path, { fields, updatedAt: {} });
  const request = sendRequest(`${server.url}${path}/file`, {
    method: 'PUT',
    agent: false,
    headers: { Authorization: `Bearer ${pilot.tokens.accessToken}`, Expect: '100-continue' },
  });
  await once(request, 'continue');
  request.write(file.subarray(0, 10_000));
  return { response: once(request, 'response'), finish: () => request.end(file.subarray(10_000)) };
}

describe('database outage', () => {
  async function createProxiedServer(dependencies) {
    const server = await createRestartableServer({ logger, ...dependencies });
    const proxy = await startDatabaseProxy(server.environment.settings.DATABASE_URL);
    const { context } = await server.restart({ DATABASE_URL: proxy.databaseUrl });
    return { server, proxy, context, client: new HttpClient(server.url) };
  }

  /** The outage starts while a job is sending mail, so the job's failure cannot be stored. */
  async function interruptMailJob() {
    const sendMail = vi.fn();
    const deployment = await createProxiedServer({ mailer: { sendMail } });
    const { proxy, client } = deployment;
    sendMail.mockImplementationOnce(async () => {
      proxy.setAvailable(false);
      throw new Error('Connection refused');
    });
    await client.post('/auth/sign-up', { email: createEmail(), password: TEST_PASSWORD });
    await pollStatus(client, '/ready').toBe(503);
    await pollStatus(client, '/health').toBe(200);
    proxy.setAvailable(true);
    await pollStatus(client, '/ready').toBe(200);
    return { ...deployment, sendMail };
  }

  test('stores every flight when the connections are cut under load', async () => {
    const { server, proxy } = await createProxiedServer();
    const pilot = await createPilot(server);
    const phones = await Promise.all([1, 2, 3].map(() => createPhone(server, pilot)));
    const saveFlights = () =>
      Promise.all([...phones, ...phones].map((phone) => phone.saveFlight()));
    const flights = await saveFlights();

    proxy.setAvailable(false);
    flights.push(...(await saveFlights()));
    await Promise.all(phones.map((phone) => phone.account.synchronize()));
    proxy.setAvailable(true);

    for (const { id } of flights) {
      await pollStatus(pilot.client, `/flights/${id}/file`).toBe(200);
    }
  });

  test('announces changes to phones again afterwards', async () => {
    const { server, proxy, client } = await createProxiedServer();
    const pilot = await createPilot(server);
    const phone = await createPhone(server, pilot);
    proxy.setAvailable(false);
    await pollStatus(client, '/ready').toBe(503);
    proxy.setAvailable(true);

    // A request fails if it gets a pooled connection whose closure has not been noticed yet.
    const { id } = await vi.waitFor(() => createFlight(pilot), 20_000);

    await expect.poll(() => phone.account.data.flights.get(id)).toBeDefined();
  });

  test('keeps its 16 pooled connections when 20 transactions fail at BEGIN', async () => {
    const { server, proxy } = await createProxiedServer();
    const pilot = await createPilot(server);
    proxy.resetOnQuery('begin');
    await Promise.all(Array.from({ length: 20 }, () => pilot.client.get('/sync')));

    proxy.resetOnQuery(undefined);

    expect((await pilot.client.get('/sync')).status).toBe(200);
  });

  test('runs new jobs after an outage that began during a job', async () => {
    const { client, sendMail } = await interruptMailJob();
    const email = createEmail();

    await client.post('/auth/sign-up', { email, password: TEST_PASSWORD });

    await expect.poll(() => sendMail.mock.lastCall[0].to).toBe(email);
  });

  test('repeats the interrupted job after 10 minutes', async () => {
    const { context, sendMail } = await interruptMailJob();

    await releaseStalledJobsAfter(context.database, 11);

    await expect.poll(() => sendMail.mock.calls.length).toBe(2);
  });
});

test('stores a file once the track directory is writable again', async () => {
  const server = await createRestartableServer({ logger });
  const pilot = await createPilot(server);
  const phone = await createPhone(server, pilot);
  // Permissions do not stop root, but a file in the directory's place does.
  const trackDirectory = path.join(server.environment.settings.DATA_DIRECTORY, 'tracks');
  await writeFile(trackDirectory, '');
  const { id } = await phone.saveFlight();
  await phone.account.synchronize();
  expect(phone.account.tracks.uploadTask.status.getState().error.code).toBe('internal_error');

  await rm(trackDirectory);

  await pollStatus(pilot.client, `/flights/${id}/file`).toBe(200);
});

test('loses no flight when the process is killed during an upload', async () => {
  const environment = await createTestEnvironment();
  onTestFinished(() => environment.destroy());
  let server = await startServerProcess(environment);
  onTestFinished(() => server.kill());
  const pilot = await createPilot(server);
  const acknowledgedFlight = await createFlight(pilot);
  const phone = await createPhone(server, pilot);
  const { network } = phone.services;
  const { transport } = network;
  const crash = new Promise((resolve) => {
    async function* sendHalfAndKill(body) {
      yield body.subarray(0, body.length / 2);
      resolve(await server.kill());
    }
    network.transport = {
      ...transport,
      fetch: (url, init) =>
        url.endsWith('/file')
          ? transport.fetch(url, { ...init, body: sendHalfAndKill(init.body), duplex: 'half' })
          : transport.fetch(url, init),
    };
  });
  const { id } = await phone.saveFlight();
  await crash;
  network.transport = transport;

  server = await startServerProcess(environment, { PORT: server.port });

  await expect
    .poll(async () => (await pilot.client.get(`/flights/${id}/file`)).status, { timeout: 60_000 })
    .toBe(200);
  const { bytes } = await pilot.client.get(`${acknowledgedFlight.path}/file`);
  expect(bytes.equals(acknowledgedFlight.file)).toBe(true);
}, 180_000);

test('finishes an upload in progress before it shuts down', async () => {
  const server = await createRestartableServer();
  const upload = await startUpload(server, await createPilot(server), buildFlight());

  const shutdown = server.stop();
  upload.finish();

  const [[response]] = await Promise.all([upload.response, shutdown]);
  expect(response.statusCode).toBe(204);
});
