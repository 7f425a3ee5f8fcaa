import { expect, test } from 'vitest';

import { createPhoneWithFlight } from '../support/createPhone';
import { requestDeletion } from '../support/deletion';
import { createPilot } from '../support/pilots';
import { createTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const server = await createTestServer();

function deleteAccount(phone) {
  return phone.runtime.accountDeletion.deleteAccount(phone.account);
}

function dumpStorage({ services: { keyValueStore, secureStore, fileStore } }) {
  return JSON.stringify([
    ...keyValueStore.valueByKey,
    ...secureStore.valueByKey,
    ...fileStore.chunksByPath.keys(),
  ]);
}

test("erases the pilot's records, files, tokens and email from the phone", async () => {
  const { pilot, phone } = await createPhoneWithFlight(server);

  await deleteAccount(phone);

  expect(dumpStorage(phone)).not.toContain(pilot.id);
  expect(dumpStorage(phone)).not.toContain(pilot.email);
});

test("keeps another account's data on the same phone", async () => {
  const { phone, flight } = await createPhoneWithFlight(server);
  await phone.signIn(await createPilot(server));

  await deleteAccount(phone);

  expect(dumpStorage(phone)).toContain(flight.id);
});

test('erases nothing while offline', async () => {
  const { phone, flight } = await createPhoneWithFlight(server);
  phone.services.network.setOnline(false);

  await expect(deleteAccount(phone)).rejects.toMatchObject({ name: 'NetworkError' });

  expect(phone.account.data.flights.hasTrackFile(flight.id)).toBe(true);
});

test('is rejected during a recording', async () => {
  const { pilot, phone } = await createPhoneWithFlight(server);
  phone.runtime.recorder.startRecording(pilot.id);

  await expect(deleteAccount(phone)).rejects.toThrow('Stop the recording first');

  expect((await pilot.client.get('/sync')).status).toBe(200);
});

test('erases the phone even if the response is lost', async () => {
  const { phone, flight } = await createPhoneWithFlight(server);
  const { network } = phone.services;
  const { transport } = network;
  network.transport = {
    ...transport,
    async fetch(url, init) {
      const response = await transport.fetch(url, init);
      if (url.includes('/deletion-requests')) {
        throw new TypeError('Network request failed');
      }
      return response;
    },
  };

  await expect(deleteAccount(phone)).rejects.toMatchObject({ name: 'NetworkError' });
  phone.restart();
  await waitUntil(() => !phone.runtime.getAccount());

  expect(dumpStorage(phone)).not.toContain(flight.id);
});

test('another phone is signed out when it next connects', async () => {
  const { pilot, phone } = await createPhoneWithFlight(server);
  phone.services.network.setOnline(false);
  await requestDeletion(pilot);

  phone.services.network.setOnline(true);
  await waitUntil(() => !phone.runtime.getAccount());

  expect(phone.runtime.session.store.getState()).toMatchObject({
    pilotId: undefined,
    email: '',
    isExpired: false,
  });
});

test("ends another phone's recording", async () => {
  const { pilot, phone } = await createPhoneWithFlight(server);
  const { recorder } = phone.runtime;
  recorder.startRecording(pilot.id);

  await requestDeletion(pilot);
  await waitUntil(() => !phone.runtime.getAccount());

  expect(recorder.store.getState().recording).toBeUndefined();
});
