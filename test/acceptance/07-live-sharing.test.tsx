import { MINUTE_MS } from '@flight-logger/core';
import { screen, within } from '@testing-library/react-native';

import { createStraightTrack } from '../../dev/simulator';
import { playTrack } from '../../dev/fakes/playTrack';
import { createPhone, getServer, openTab, pressButton, renderApp } from '../support/app';
import { createFlyingGroup, fetchLivePilot } from '../support/live';
import { recordTrack } from '../support/recording';
import { startServerProcess } from '../support/serverProcess';
import { waitUntil } from '../support/waitUntil';

let secondServer;
beforeAll(async () => {
  secondServer = await startServerProcess((await getServer()).environment);
});
afterAll(() => secondServer.kill());

/** Anna chooses "Retrieve only" and presses Record. Her phone then runs with nothing rendered. */
async function prepareFlight() {
  const group = await createFlyingGroup(await getServer(), 'off');
  const phone = await createPhone(group.pilot);
  renderApp(phone);
  await openTab('Profile');
  await pressButton(/^Settings/);
  await pressButton('Retrieve only', 'radio');
  await screen.findByText('Visible to Ben.');
  screen.unmount();
  renderApp(phone);
  await recordTrack(phone, []);
  screen.unmount();
  return { ...group, phone };
}

async function openLiveMap(viewer, server) {
  renderApp(await createPhone(viewer, server));
  await openTab('Pilots');
  await screen.findByText('Nobody is flying');
}

function startFlying(phone) {
  const flight = { startMs: Date.now() - MINUTE_MS / 2, durationMs: MINUTE_MS / 2, speedKmh: 32 };
  return playTrack(phone.services, createStraightTrack(flight));
}

describe.each([
  ['the same server process', getServer],
  ['another server process', () => secondServer],
])('with sharing limited to retrieve, and the viewer on %s', (_name, getViewerServer) => {
  test('a retrieve friend sees the pilot on the live map', async () => {
    const { phone, retrieveMember } = await prepareFlight();
    await openLiveMap(retrieveMember, await getViewerServer());

    await startFlying(phone);

    const map = within(await screen.findByLabelText('Live map'));
    expect(map.getByRole('img', { name: 'Anna' })).toBeVisible();
    expect(screen.getByRole('button', { name: /Flying · 950 m · 32 km\/h/ })).toBeVisible();
  });

  test('a plain friend does not', async () => {
    const { phone, pilot, retrieveMember, friend } = await prepareFlight();
    await startFlying(phone);
    await waitUntil(async () => (await fetchLivePilot(retrieveMember, pilot)).position);

    await openLiveMap(friend, await getViewerServer());

    expect(screen.queryByRole('img', { name: /Anna/ })).toBeNull();
    expect(screen.queryByText(/Anna/)).toBeNull();
  });
});
