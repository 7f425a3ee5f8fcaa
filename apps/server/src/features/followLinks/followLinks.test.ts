import { HOUR_MS, MINUTE_MS } from '@flight-logger/core';
import { expect, test } from 'vitest';

import {
  getPastInstant,
  publishPosition,
  sendLandingReport,
  sendSos,
  setLiveShare,
} from '../../../../../test/support/live';
import { createPilot, patchRecord } from '../../../../../test/support/pilots';
import { createTestServer } from '../../../../../test/support/testServer';
import { deletionRequests } from '../deletion/tables';

const server = await createTestServer();
const LINK_REQUEST = { label: 'Mum', durationHours: 12 };

async function createFollowLink() {
  const pilot = await createPilot(server, { displayName: 'Anna' });
  await setLiveShare(pilot, 'retrieve');
  await publishPosition(pilot, { t: getPastInstant(5 * MINUTE_MS), altM: 300 });
  const { body: link } = await pilot.client.post('/follow-links', LINK_REQUEST);
  return { pilot, link, fetchView: () => server.client.get(`${link.path}/view`) };
}

test("shows the position in the pilot's units without an account", async () => {
  const { pilot, fetchView } = await createFollowLink();
  await patchRecord(pilot, `/settings/${pilot.id}`, { altitudeUnit: 'ft' });

  expect((await fetchView()).body).toEqual({
    displayName: 'Anna',
    position: {
      lat: 46.51,
      lon: 7.92,
      statusText: 'Last seen flying',
      ageText: '5 min ago',
      altitudeText: '984 ft',
      speedText: '32 km/h',
      sourceText: 'From their phone',
      isStale: true,
    },
    trail: [{ lat: 46.51, lon: 7.92 }],
  });
});

test('shows the landing status', async () => {
  const { pilot, fetchView } = await createFollowLink();

  await sendLandingReport(pilot, 'ok');

  expect((await fetchView()).body.position.statusText).toBe('Landed and OK');
});

test('does not say OK during an SOS', async () => {
  const { pilot, fetchView } = await createFollowLink();
  await publishPosition(pilot, { state: 'landed' });
  await sendLandingReport(pilot, 'ok');

  await sendSos(pilot);

  expect((await fetchView()).body.position.statusText).toBe('Landed');
});

test('is empty while sharing is off, even during an SOS', async () => {
  const { pilot, fetchView } = await createFollowLink();

  await setLiveShare(pilot, 'off');
  await sendSos(pilot);

  expect((await fetchView()).body).toEqual({ displayName: 'Anna', position: null, trail: [] });
});

test("lists only the caller's links", async () => {
  await createFollowLink();
  const { pilot, link } = await createFollowLink();

  expect((await pilot.client.get('/follow-links')).body).toEqual([link]);
});

test('returns 404 after revocation', async () => {
  const { pilot, link, fetchView } = await createFollowLink();

  await pilot.client.delete(`/follow-links/${link.id}`);

  expect((await fetchView()).status).toBe(404);
});

test("ignores another pilot's revocation", async () => {
  const { link, fetchView } = await createFollowLink();
  const otherPilot = await createPilot(server);

  await otherPilot.client.delete(`/follow-links/${link.id}`);

  expect((await fetchView()).status).toBe(200);
});

test('returns 404 after expiry', async ({ onTestFinished }) => {
  const { fetchView } = await createFollowLink();
  onTestFinished(() => server.clock.setTime(Date.now()));

  server.clock.advanceTime(12 * HOUR_MS);

  expect((await fetchView()).status).toBe(404);
});

test('returns 404 once the pilot has requested deletion', async () => {
  const { pilot, fetchView } = await createFollowLink();

  await server.database
    .insert(deletionRequests)
    .values({ pilotId: pilot.id, requestedAt: getPastInstant(), status: 'pending' });

  expect((await fetchView()).status).toBe(404);
});

test.each([
  { name: 'a wrong signature', getPath: (link) => `${link.path.slice(0, -10)}AAAAAAAAAA` },
  { name: 'a truncated token', getPath: (link) => link.path.slice(0, -1) },
  { name: 'the bare id', getPath: (link) => `/follow/${link.id}` },
])('returns 404 for $name', async ({ getPath }) => {
  const { link } = await createFollowLink();

  expect((await server.client.get(`${getPath(link)}/view`)).status).toBe(404);
});

test('rejects a 21st link', async () => {
  const pilot = await createPilot(server);

  const responses = await Promise.all(
    Array.from({ length: 21 }, () => pilot.client.post('/follow-links', LINK_REQUEST)),
  );

  expect(responses.filter(({ status }) => status === 409)).toHaveLength(1);
});
