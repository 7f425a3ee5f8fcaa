import { HOUR_MS, SECOND_MS } from '@flight-logger/core';
import { describe, expect, test } from 'vitest';

import { createPhone, createPhoneWithFlight } from '../support/createPhone';
import { createPilot } from '../support/pilots';
import { createTestServer } from '../support/testServer';

const server = await createTestServer();

async function createSyncedPhones() {
  const { pilot, phone, flight } = await createPhoneWithFlight(server);
  return { id: flight.id, pilot, first: phone, second: await createPhone(server, pilot) };
}

/** Passes the requests whose "METHOD url" matches to handleRequest, until the result is called. */
function interceptRequests(phone, pattern, handleRequest) {
  const { network } = phone.services;
  const { transport } = network;
  network.transport = {
    ...transport,
    async fetch(url, init) {
      const sendRequest = () => transport.fetch(url, init);
      return pattern.test(`${init.method} ${url}`) ? handleRequest(sendRequest) : sendRequest();
    },
  };
  return () => (network.transport = transport);
}

function dropRequest() {
  throw new TypeError('Connection reset');
}

async function editNotes(phone, id, notes) {
  phone.account.data.flights.update(id, { notes });
  await phone.account.synchronize();
}

async function getSyncedNotes(phone, id) {
  await phone.account.synchronize();
  return phone.account.data.flights.get(id).notes;
}

describe('order of edits', () => {
  test("a repeat after a lost response and a clock change loses to another phone's later edit", async () => {
    const { id, first, second } = await createSyncedPhones();
    const stopIntercepting = interceptRequests(first, /^PATCH/, async (sendRequest) => {
      await sendRequest();
      first.services.network.setOnline(false);
      dropRequest();
    });
    await editNotes(first, id, 'Earlier');
    await second.account.synchronize();
    await editNotes(second, id, 'Later');

    first.services.clock.advanceTime(-HOUR_MS);
    stopIntercepting();
    first.services.network.setOnline(true);

    expect(await getSyncedNotes(first, id)).toBe('Later');
  });

  test('a request that was overtaken does not undo the next edit', async () => {
    const { id, first } = await createSyncedPhones();
    let sendDelayedRequest;
    const stopIntercepting = interceptRequests(first, /^PATCH/, (sendRequest) => {
      sendDelayedRequest = sendRequest;
      dropRequest();
    });
    await editNotes(first, id, 'Earlier');
    stopIntercepting();
    await editNotes(first, id, 'Later');

    await sendDelayedRequest();

    expect(await getSyncedNotes(first, id)).toBe('Later');
  });

  test('an edit made during a slow request wins although that response is lost', async () => {
    const { id, first } = await createSyncedPhones();
    const stopIntercepting = interceptRequests(first, /^PATCH/, async (sendRequest) => {
      stopIntercepting();
      first.account.data.flights.update(id, { notes: 'Later' });
      [server.clock, first.services.clock].forEach((clock) => clock.advanceTime(15 * SECOND_MS));
      await sendRequest();
      dropRequest();
    });

    await editNotes(first, id, 'Earlier');

    expect(await getSyncedNotes(first, id)).toBe('Later');
  });

  test("a response from before a sign-out does not overwrite the next session's data", async () => {
    const { id, pilot, first } = await createSyncedPhones();
    const stopIntercepting = interceptRequests(first, /^PATCH/, async (sendRequest) => {
      stopIntercepting();
      const response = await sendRequest();
      first.runtime.session.signOut();
      await first.signIn(pilot);
      await editNotes(first, id, 'Later');
      return response;
    });

    await editNotes(first, id, 'Earlier');

    expect(first.account.data.flights.get(id).notes).toBe('Later');
  });
});

describe('rejections', () => {
  const TIMES_OUTSIDE_TRACK = { startAt: '2020-01-01T10:00:00Z', endAt: '2020-01-01T11:00:00Z' };
  const TIMES_OF_TRACK = { startAt: '2026-05-02T11:00:00Z', endAt: '2026-05-02T11:10:00Z' };

  test("undoing a rejected edit restores the server's value", async () => {
    const { id, first } = await createSyncedPhones();
    const { flights } = first.account.data;
    flights.update(id, { endAt: '2000-01-01T00:00:00.000Z' });
    await first.account.synchronize();

    flights.discardEdits(id);

    await expect.poll(() => flights.get(id).endAt).toBe('2026-05-02T11:10:00.000Z');
  });

  test('uploads a rejected file once another phone has corrected the times', async () => {
    const { first, second } = await createSyncedPhones();
    const { flights } = first.account.data;
    const { id } = await first.saveFlight();
    flights.update(id, TIMES_OUTSIDE_TRACK);
    await expect.poll(() => flights.records.get(id).rejectionCode).toBe('invalid_track');
    await second.account.synchronize();

    second.account.data.flights.update(id, TIMES_OF_TRACK);

    await expect.poll(() => flights.get(id).trackFileKey).not.toBeNull();
  });

  test('a rejected file does not block a deletion made during its upload', async () => {
    const { pilot, first } = await createSyncedPhones();
    const { id } = await first.saveFlight();
    interceptRequests(first, /file$/, () => {
      first.services.network.setOnline(false);
      first.account.data.flights.delete(id);
      return Response.json({ code: 'invalid_track', message: '' }, { status: 422 });
    });
    await first.account.synchronize();

    first.services.network.setOnline(true);

    await expect.poll(async () => (await pilot.client.get(`/flights/${id}`)).status).toBe(404);
  });
});

describe('uploads', () => {
  test('sends a file once although its confirmation is lost', async () => {
    const phone = await createPhone(server, await createPilot(server));
    let uploadCount = 0;
    interceptRequests(phone, /file$/, (sendRequest) => {
      uploadCount++;
      interceptRequests(phone, /^GET/, dropRequest);
      return sendRequest();
    });
    await phone.saveFlight();

    await phone.account.synchronize();
    await phone.account.synchronize();

    expect(uploadCount).toBe(1);
  });

  test('sends a file that is queued behind three that always fail', async () => {
    const phone = await createPhone(server, await createPilot(server));
    phone.services.network.setOnline(false);
    for (let count = 0; count < 3; count++) {
      interceptRequests(phone, new RegExp(`${(await phone.saveFlight()).id}/file`), dropRequest);
    }
    const { id } = await phone.saveFlight();

    phone.services.network.setOnline(true);

    await expect.poll(() => phone.account.data.flights.get(id).trackFileKey).not.toBeNull();
  });
});
