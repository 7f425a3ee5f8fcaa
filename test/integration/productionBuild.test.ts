import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { connectClient } from '../../apps/server/src/db/database';
import { sendDueAlertsJob } from '../../apps/server/src/features/safety/jobDefinitions';
import manifest from '../../package.json';
import { createFlight } from '../support/flights';
import { HttpClient } from '../support/httpClient';
import { createPilot } from '../support/pilots';
import { createTestEnvironment } from '../support/testEnvironment';

const BUNDLE_DIRECTORY = path.resolve('apps/server/dist');

beforeAll(() => void execSync('npm run build', { stdio: 'pipe' }));

async function createDeployment() {
  const environment = await createTestEnvironment();
  onTestFinished(() => environment.destroy());
  const postgresSettings = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const env = {
    ...Object.fromEntries(postgresSettings),
    ...environment.settings,
    PATH: process.env.PATH,
    TOKEN_SECRET: 'a-secret-of-at-least-32-characters',
    MAIL_FROM: 'no-reply@flight-logger.example',
    LISTEN_ADDRESS: '127.0.0.1',
  };
  // This working directory has no .env file.
  return { environment, options: { env, cwd: env.DATA_DIRECTORY, encoding: 'utf8' } };
}

function runScript({ options }, fileName, ...args) {
  return spawnSync(process.execPath, [path.join(BUNDLE_DIRECTORY, fileName), ...args], options);
}

/** Runs the start script in a shell, as npm does. npm forwards signals to that shell alone. */
async function startProductionServer({ environment, options }) {
  symlinkSync(path.resolve('apps'), path.join(options.cwd, 'apps'));
  const child = spawn(manifest.scripts.start, {
    ...options,
    shell: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  for await (const line of createInterface(child.stdout)) {
    if (line.includes('Server started')) {
      return { url: `http://127.0.0.1:${JSON.parse(line).port}`, environment, child };
    }
  }
  throw new Error('The server exited before it started');
}

async function createDamagedTracks() {
  const deployment = await createDeployment();
  const pilot = await createPilot(await startProductionServer(deployment));
  const [missing, corrupt] = await Promise.all([1, 2, 3].map(() => createFlight(pilot)));
  const directory = path.join(deployment.options.cwd, 'tracks', pilot.id);
  rmSync(`${directory}/${missing.id}.igc`);
  writeFileSync(`${directory}/${corrupt.id}.igc`, 'damaged');
  writeFileSync(`${directory}/unknown.igc`, '');
  return { deployment, pilot, missing, corrupt };
}

test('bundles nothing from dev/ or test/', () => {
  const { sources } = JSON.parse(readFileSync(`${BUNDLE_DIRECTORY}/main.js.map`, 'utf8'));

  expect(sources.filter((source) => /^(\.\.\/)+(dev|test)\//.test(source))).toEqual([]);
});

test('exits with the name of a missing setting', async () => {
  const deployment = await createDeployment();
  delete deployment.options.env.SMTP_URL;

  expect(runScript(deployment, 'main.js')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('SMTP_URL: not set'),
  });
});

test('analyses an upload in a worker thread', async () => {
  const pilot = await createPilot(await startProductionServer(await createDeployment()));

  const flight = await createFlight(pilot);

  expect((await pilot.client.get(flight.path)).body.avgSpeedKmh).toBe(30);
});

test('schedules the periodic jobs', async () => {
  const { environment } = await startProductionServer(await createDeployment());
  const client = await connectClient(environment.settings.DATABASE_URL);
  onTestFinished(() => client.end());
  const query = 'select identifier from graphile_worker._private_known_crontabs';

  await expect
    .poll(async () => (await client.query(query)).rows)
    .toContainEqual({ identifier: sendDueAlertsJob.name });
});

test('exits with status 0 on SIGTERM', async () => {
  const { child, url } = await startProductionServer(await createDeployment());
  await new HttpClient(url).get('/ready');

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('verify-tracks lists missing, corrupt and orphaned files', async () => {
  const { deployment, pilot, missing, corrupt } = await createDamagedTracks();

  const { stdout, status } = runScript(deployment, 'admin.js', 'verify-tracks');

  expect(stdout.trim().split('\n').sort()).toEqual([
    '1 intact, 1 missing, 1 corrupt, 1 orphaned',
    `corrupt tracks/${pilot.id}/${corrupt.id}.igc`,
    `missing tracks/${pilot.id}/${missing.id}.igc`,
    `orphaned tracks/${pilot.id}/unknown.igc`,
  ]);
  expect(status).toBe(1);
});

test('verify-tracks --repair marks the damaged files as not uploaded', async () => {
  const { deployment, pilot, missing, corrupt } = await createDamagedTracks();

  runScript(deployment, 'admin.js', 'verify-tracks', '--repair');

  const { changes } = (await pilot.client.get('/sync')).body;
  const ids = changes.filter(({ entity }) => entity.trackFileKey === null).map(({ id }) => id);
  expect(ids.sort()).toEqual([missing.id, corrupt.id].sort());
});
