import { parseIgc } from '@flight-logger/core';
import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createPhone,
  getServer,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  waitForTextRemoval,
} from '../../../../../test/support/app';
import { openFlightDetail } from '../../../../../test/support/debrief';
import { buildFlight, createFlight } from '../../../../../test/support/flights';
import { createLogbookWriter } from '../../../../../test/support/logbook';
import { createPilot } from '../../../../../test/support/pilots';
import { createClimbingTrack } from '../../../../../test/support/replay';

/** Opens a flight that another phone of the same pilot has uploaded. */
async function openSyncedFlight(fields, { isOnline = true } = {}) {
  const pilot = await createPilot(await getServer());
  await createFlight(pilot, { siteName: 'Planfait', ...fields });
  const phone = await createPhone(pilot);
  phone.services.network.setOnline(isOnline);
  renderApp(phone);
  await pressButton(/Planfait/);
  return phone;
}

async function shareFlight({ services: { system, fileStore } }, buttonName) {
  await pressButton('Share');
  await pressButton(buttonName);
  await waitFor(() => expect(system.sharedFiles).toHaveLength(1));
  const [file] = system.sharedFiles;
  return { ...file, text: new TextDecoder().decode(await fileStore.readBytes(file.path)) };
}

test('the header shows the date and the local times', async () => {
  await openFlightDetail();

  expect(await screen.findByText('2 May 2026 · 13:00–13:30')).toBeOnTheScreen();
});

test('shows the route type, distance and points', async () => {
  await openFlightDetail();

  expect(await screen.findByText('Free flight')).toBeOnTheScreen();
  expect(screen.getByText('18.0 km · 18.0 pts')).toBeOnTheScreen();
});

test('a track recorded without altitude shows a dash, not 0 m', async () => {
  const points = createClimbingTrack().map((point) => ({ ...point, gpsAltM: 0 }));

  await openFlightDetail({ points });

  expect(await screen.findByLabelText(/^Max altitude: [–—]/)).toBeOnTheScreen();
});

test('shows the notes', async () => {
  await openFlightDetail({ details: { notes: 'Low save at Doussard' } });

  expect(await screen.findByText('Low save at Doussard')).toBeOnTheScreen();
});

test('shows the wing', async () => {
  const { phone, flightId } = await openFlightDetail();
  const { data, addItem } = createLogbookWriter(phone.services, phone.account.data);

  act(() => data.flights.update(flightId, { equipmentId: addItem('wing', { model: 'Rush 6' }) }));

  expect(await screen.findByText(/Rush 6/)).toBeOnTheScreen();
});

test('shows the pending upload until the phone is online', async () => {
  const { phone } = await openFlightDetail({ isOnline: false });
  expect(await screen.findByText(/Saved on this phone/)).toBeOnTheScreen();

  act(() => phone.services.network.setOnline(true));

  await waitForTextRemoval(/Saved on this phone/);
});

test('a track that is not downloaded leaves the statistics readable offline', async () => {
  await openSyncedFlight({}, { isOnline: false });

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total distance: 5.0 km')).toBeOnTheScreen();
});

test('a manual flight shows only the figures that it has', async () => {
  await openSyncedFlight({ source: 'manual', trackSha256: null, manualDistanceM: 12_500 });

  expect(await screen.findByLabelText('Free distance: 12.5 km')).toBeOnTheScreen();
  expect(screen.queryByText('Max altitude')).toBeNull();
});

describe('deleting', () => {
  test('removes the flight after confirmation', async () => {
    await openFlightDetail();

    await pressButton('Delete');
    fireEvent.press(await screen.findByText('Delete'));

    expect(await screen.findByText('No flights yet')).toBeOnTheScreen();
  });

  test('keeps the flight on Cancel', async () => {
    const { phone, flightId } = await openFlightDetail();

    await pressButton('Delete');
    await pressButton('Cancel');
    await waitForTextRemoval('Delete this flight?');

    expect(phone.account.data.flights.get(flightId)).toBeDefined();
  });

  test('on another device is reported on the open screen', async () => {
    const { pilot, phone, flightId } = await openFlightDetail();
    await phone.account.synchronize();
    const otherPhone = await createPhone(pilot);

    otherPhone.account.data.flights.delete(flightId);
    await otherPhone.account.synchronize();
    await phone.account.synchronize();

    expect(await screen.findByText('Flight deleted')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('the IGC file runs from takeoff to landing', async () => {
    const times = { startAt: '2026-05-02T11:02:00.000Z', endAt: '2026-05-02T11:08:00.000Z' };
    const phone = await openSyncedFlight(times);

    const { points } = parseIgc((await shareFlight(phone, 'Share IGC')).text);

    expect(points[0].timeMs).toBe(Date.parse(times.startAt));
    expect(points.at(-1).timeMs).toBe(Date.parse(times.endAt));
  });

  test('the IGC file has no pilot header', async () => {
    const igcText = buildFlight().file.toString().replace('HFFTY', 'HFPLTPILOT:Ada\r\nHFFTY');
    const phone = await openSyncedFlight({ file: Buffer.from(igcText) });

    const { text } = await shareFlight(phone, 'Share IGC');

    expect(text).not.toContain('Ada');
  });

  test('the picture needs no network', async () => {
    const { phone } = await openFlightDetail({ isOnline: false });

    const file = await shareFlight(phone, 'Share picture');

    expect(file).toMatchObject({ path: 'share/2026-05-02-Planfait.png', mimeType: 'image/png' });
  });
});

describe("a friend's friends-only flight", () => {
  async function openFriendFlight() {
    const { pilot } = await launchApp();
    const friend = await createPilot(await getServer(), { displayName: 'Ben' });
    await createFlight(friend, { visibility: 'friends', siteName: 'Semnoz' });
    await friend.client.put(`/friendships/${pilot.id}`);
    await openTab('Pilots');
    await pressButton(/^Friends/, 'radio');
    await pressButton('Accept: Ben');
    await pressButton('Semnoz');
    await screen.findByRole('img', { name: 'Altitude chart' });
  }

  test('cannot be changed or shared', async () => {
    await openFriendFlight();

    expect(screen.queryAllByRole('button', { name: /^(Edit|Delete|Share|Correct)/ })).toEqual([]);
  });

  test('links to its pilot', async () => {
    await openFriendFlight();

    await pressButton('Ben');

    expect(await screen.findByText('Retrieve member')).toBeOnTheScreen();
  });
});
