import { expect, test } from 'vitest';

import { createPhone } from '../support/createPhone';
import { createFlight } from '../support/flights';
import { HttpClient } from '../support/httpClient';
import { createPilot, patchRecord, takeCode, TEST_PASSWORD } from '../support/pilots';
import { createRestartableServer } from '../support/restartableServer';

async function createDeployment() {
  const server = await createRestartableServer();
  const pilot = await createPilot(server);
  return { server, pilot, phone: await createPhone(server, pilot) };
}

async function saveSyncedFlight(phone, details) {
  const { id } = await phone.saveFlight(details);
  await expect.poll(() => phone.account.data.flights.get(id).trackFileKey).not.toBeNull();
  return id;
}

function waitForEmptyOutbox(phone) {
  return expect.poll(() => phone.account.data.flights.records.pendingIds.size).toBe(0);
}

function pollStatus(pilot, path) {
  return expect.poll(async () => (await pilot.client.get(path)).status);
}

test('uploads a flight and its file that the backup lacks', async () => {
  const { server, pilot, phone } = await createDeployment();
  await server.createBackup();
  const id = await saveSyncedFlight(phone);

  await server.restoreDatabaseAndFiles();

  await pollStatus(pilot, `/flights/${id}/file`).toBe(200);
});

test('makes a flight private again that is public in the backup', async () => {
  const { server, phone } = await createDeployment();
  const stranger = await createPilot(server);
  const id = await saveSyncedFlight(phone, { visibility: 'public' });
  await server.createBackup();
  phone.account.data.flights.update(id, { visibility: 'private' });
  await waitForEmptyOutbox(phone);

  await server.restoreDatabaseAndFiles();

  await pollStatus(stranger, `/flights/${id}`).toBe(404);
});

test('deletes a flight again that the backup still has', async () => {
  const { server, pilot, phone } = await createDeployment();
  const id = await saveSyncedFlight(phone);
  await server.createBackup();
  phone.account.data.flights.delete(id);
  await waitForEmptyOutbox(phone);

  await server.restoreDatabaseAndFiles();

  await pollStatus(pilot, `/flights/${id}`).toBe(404);
});

test("keeps the backup's value when the resending phone holds an older one", async () => {
  const { server, pilot, phone } = await createDeployment();
  const id = await saveSyncedFlight(phone, { notes: 'Older' });
  const { network } = phone.services;
  const { transport } = network;
  network.transport = {
    ...transport,
    fetch: (url, init) =>
      init.method === 'GET' ? Promise.reject(new TypeError('Lost')) : transport.fetch(url, init),
  };
  await patchRecord(pilot, `/flights/${id}`, { notes: 'Newer' });
  await server.createBackup();
  phone.account.data.profile.update({ displayName: 'After the backup' });
  await expect.poll(() => phone.account.data.profile.collection.records.pendingIds.size).toBe(0);

  await server.restoreDatabaseAndFiles();
  network.transport = transport;

  await expect.poll(() => phone.account.data.flights.get(id).notes).toBe('Newer');
});

test('links the file on the volume to a flight whose phone never downloaded it', async () => {
  const { server, pilot, phone } = await createDeployment();
  await server.createBackup();
  const flight = await createFlight(pilot);
  await phone.account.synchronize();

  await server.restoreDatabase();

  await pollStatus(pilot, `${flight.path}/file`).toBe(200);
});

test('keeps the statistics of a flight whose file is on no phone and in no backup', async () => {
  const { server, pilot, phone } = await createDeployment();
  await server.createBackup();
  const flight = await createFlight(pilot);
  await phone.account.synchronize();

  await server.restoreDatabaseAndFiles();
  await pollStatus(pilot, flight.path).toBe(200);
  await phone.account.synchronize();

  const { flights } = phone.account.data;
  expect(flights.get(flight.id)).toMatchObject({ trackFileKey: null, avgSpeedKmh: 30 });
  expect(flights.awaitingUploadIds.size).toBe(0);
});

test('uploads its flights after a phone whose session is newer than the backup signs in', async () => {
  const { server, pilot } = await createDeployment();
  await server.createBackup();
  const phone = await createPhone(server, pilot);
  const id = await saveSyncedFlight(phone);
  await server.restoreDatabaseAndFiles();
  await expect.poll(() => phone.runtime.session.store.getState().isExpired).toBe(true);

  await phone.signIn(pilot);

  await pollStatus(pilot, `/flights/${id}/file`).toBe(200);
});

test('uploads the logbook after a pilot whose account is newer than the backup signs up again', async () => {
  const server = await createRestartableServer();
  await server.createBackup();
  const pilot = await createPilot(server);
  const phone = await createPhone(server, pilot);
  const id = await saveSyncedFlight(phone);
  await server.restoreDatabaseAndFiles();

  const client = new HttpClient(server.url);
  const credentials = { email: pilot.email, password: TEST_PASSWORD };
  await client.post('/auth/sign-up', credentials);
  const code = await takeCode(server, pilot.email);
  await client.post('/auth/verify-email', { ...credentials, code });
  await phone.signIn(pilot);

  const secondPhone = await createPhone(server, pilot);
  await expect.poll(() => secondPhone.account.data.flights.get(id)?.avgSpeedKmh).toBe(30);
});
