import { describe, expect, test } from 'vitest';

import { createPhone, createPhoneWithFlight } from '../support/createPhone';
import { createPilot } from '../support/pilots';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();

async function createSyncedPhones() {
  const { pilot, phone, flight } = await createPhoneWithFlight(server, { visibility: 'public' });
  return { id: flight.id, pilot, first: phone, second: await createPhone(server, pilot) };
}

/** Lets the next matching request reach the server, then runs handleResponse before the phone sees it. */
function interceptResponse(phone, method, handleResponse) {
  const { network } = phone.services;
  const { transport } = network;
  network.transport = {
    ...transport,
    async fetch(url, init) {
      const response = await transport.fetch(url, init);
      if (init.method === method) {
        network.transport = transport;
        handleResponse();
      }
      return response;
    },
  };
}

function dropResponse() {
  throw new TypeError('Connection reset');
}

describe('outbox', () => {
  test('uploads a flight that was saved offline before a restart', async () => {
    const pilot = await createPilot(server);
    const phone = await createPhone(server, pilot);
    phone.services.network.setOnline(false);
    const { id } = await phone.saveFlight();
    phone.restart();

    phone.services.network.setOnline(true);

    await expect.poll(async () => (await pilot.client.get(`/flights/${id}/file`)).status).toBe(200);
  });

  test('keeps one flight when the response to its creation is lost', async () => {
    const pilot = await createPilot(server);
    const phone = await createPhone(server, pilot);
    interceptResponse(phone, 'PUT', dropResponse);

    const { id } = await phone.saveFlight();
    await expect.poll(() => phone.account.data.flights.get(id).trackFileKey).not.toBeNull();

    expect((await pilot.client.get(`/flights?pilotId=${pilot.id}`)).body).toHaveLength(1);
  });

  test('sends an edit made while the previous one is under way', async () => {
    const { id, first, second } = await createSyncedPhones();
    const { flights } = first.account.data;
    interceptResponse(first, 'PATCH', () => flights.update(id, { notes: 'Second' }));

    flights.update(id, { notes: 'First' });

    await expect.poll(() => second.account.data.flights.get(id).notes).toBe('Second');
  });

  test('keeps a rejected write with its error code', async () => {
    const { id, first } = await createSyncedPhones();
    const { flights } = first.account.data;

    flights.update(id, { endAt: '2000-01-01T00:00:00.000Z' });
    await first.account.synchronize();

    expect(flights.records.get(id)).toMatchObject({
      rejectionCode: 'invalid_request',
      pending: { method: 'patch' },
    });
  });

  test('sends later writes past a rejected one', async () => {
    const { id, first, second } = await createSyncedPhones();
    first.account.data.flights.update(id, { endAt: '2000-01-01T00:00:00.000Z' });

    const laterFlight = await first.saveFlight();

    await expect.poll(() => second.account.data.flights.get(laterFlight.id)).toBeDefined();
  });

  test('keeps the outbox of an unsupported app version until the app is updated', async () => {
    const phone = await createPhone(server, await createPilot(server));
    phone.services.appVersion = '0.0.1';
    const { id } = await phone.saveFlight();
    await phone.account.synchronize();
    expect(phone.account.sync.task.status.getState().error.code).toBe('upgrade_required');

    phone.services.appVersion = '0.1.0';
    phone.restart();

    await expect.poll(() => phone.account.data.flights.get(id).trackFileKey).not.toBeNull();
  });

  test("keeps the phone's statistics until the server has the file", async () => {
    const phone = await createPhone(server, await createPilot(server));
    interceptResponse(phone, 'PUT', () => phone.services.network.setOnline(false));

    const { id } = await phone.saveFlight();
    await phone.account.synchronize();

    expect(phone.account.data.flights.records.get(id)).toMatchObject({
      pending: undefined,
      entity: { trackFileKey: null, avgSpeedKmh: 30 },
    });
  });
});

describe('two phones', () => {
  test('editing notes does not republish a flight made private on the other phone', async () => {
    const { id, first, second } = await createSyncedPhones();
    second.services.network.setOnline(false);
    first.account.data.flights.update(id, { visibility: 'private' });
    await first.account.synchronize();

    second.account.data.flights.update(id, { notes: 'Strong lee' });
    second.services.network.setOnline(true);

    await expect
      .poll(() => first.account.data.flights.get(id))
      .toMatchObject({ visibility: 'private', notes: 'Strong lee' });
  });

  test('a deletion wins over a later offline edit', async () => {
    const { id, first, second } = await createSyncedPhones();
    second.services.network.setOnline(false);
    first.account.data.flights.delete(id);
    await first.account.synchronize();

    second.account.data.flights.update(id, { notes: 'Too late' });
    second.services.network.setOnline(true);

    await expect.poll(() => second.account.data.flights.get(id)).toBeUndefined();
  });

  test('the second phone downloads the same file', async () => {
    const { id, first, second } = await createSyncedPhones();

    expect(await second.account.tracks.loadFile(id)).toEqual(
      await first.account.tracks.loadFile(id),
    );
  });
});

describe('session', () => {
  test("another account sees none of the previous pilot's flights", async () => {
    const { first } = await createSyncedPhones();
    first.runtime.session.signOut();

    await first.signIn(await createPilot(server));

    expect(first.account.data.flights.getAll()).toEqual([]);
  });

  test('an unsynced flight survives sign-out and uploads at the next sign-in', async () => {
    const pilot = await createPilot(server);
    const phone = await createPhone(server, pilot);
    phone.services.network.setOnline(false);
    const { id } = await phone.saveFlight();
    phone.runtime.session.signOut();
    phone.services.network.setOnline(true);

    await phone.signIn(pilot);

    expect((await pilot.client.get(`/flights/${id}/file`)).status).toBe(200);
  });

  test('an offline sign-out ends the session when the network returns', async () => {
    const phone = await createPhone(server, await createPilot(server));
    const { tokens } = JSON.parse(phone.services.secureStore.getItem('session'));
    const client = server.client.withHeaders({ Authorization: `Bearer ${tokens.accessToken}` });
    phone.services.network.setOnline(false);
    phone.runtime.session.signOut();

    phone.services.network.setOnline(true);

    await expect.poll(async () => (await client.get('/sync')).status).toBe(401);
  });

  test('sync continues when the response to a token refresh is lost', async () => {
    const phone = await createPhone(server, await createPilot(server));
    server.clock.advanceTime(3_600_000);
    interceptResponse(phone, 'POST', dropResponse);

    const { id } = await phone.saveFlight();

    await expect.poll(() => phone.account.data.flights.get(id).trackFileKey).not.toBeNull();
  });

  test('a 401 from a Wi-Fi login page does not sign the pilot out', async () => {
    const phone = await createPhone(server, await createPilot(server));
    phone.services.network.transport.fetch = async () => new Response('<html>', { status: 401 });

    await phone.account.synchronize();

    expect(phone.runtime.session.store.getState().isExpired).toBe(false);
  });
});
