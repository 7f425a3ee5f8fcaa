import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import {
  enterText,
  getServer,
  launchApp,
  openTab,
  pressButton,
  waitForTextRemoval,
} from '../../../../../test/support/app';
import { HttpClient } from '../../../../../test/support/httpClient';
import {
  createTrackedPilot,
  createTracker,
  sendTrackerFix,
} from '../../../../../test/support/trackers';

async function openTrackers() {
  await openTab('Profile');
  await pressButton('Trackers');
}

async function pairDevice(deviceId) {
  await openTrackers();
  await pressButton(/Other tracker/);
  await enterText('Device ID', deviceId);
  await pressButton('Pair');
}

async function sendFix(tracker, fix?) {
  return sendTrackerFix({ client: new HttpClient((await getServer()).url) }, tracker, fix);
}

test('pairing shows a token that the server accepts', async () => {
  await launchApp();

  await pairDevice('TRK-0001');

  const token = (await screen.findByText(/^[\da-f]{32}$/)).props.children;
  expect((await sendFix({ deviceId: 'TRK-0001', token })).status).toBe(204);
});

test('explains that a device is already paired', async () => {
  await createTrackedPilot(await getServer(), { deviceId: 'TRK-0002' });
  await launchApp();

  await pairDevice('TRK-0002');

  expect(await screen.findByText(/This tracker is already paired/)).toBeOnTheScreen();
});

test('shows the time of the last message', async () => {
  const { pilot } = await launchApp();
  await sendFix(await createTracker(pilot));

  await openTrackers();

  expect(await screen.findByText(/^Last message .* ago$/)).toBeOnTheScreen();
});

test("shows the last error in the pilot's words", async () => {
  const { pilot } = await launchApp();
  await sendFix(await createTracker(pilot), { t: '2199-01-01T00:00:00Z' });

  await openTrackers();

  expect(await screen.findByText(/Its clock is ahead/)).toBeOnTheScreen();
});

test('warns while live sharing is off', async () => {
  await launchApp();

  await openTrackers();

  expect(await screen.findByText(/tracker positions are neither shown/)).toBeOnTheScreen();
});

test('the server rejects a device after it is unpaired', async () => {
  const { pilot } = await launchApp();
  const tracker = await createTracker(pilot, { deviceId: 'TRK-0003' });
  await openTrackers();

  await pressButton('Unpair Other tracker TRK-0003');
  await pressButton('Unpair');
  await waitForTextRemoval('TRK-0003');

  expect((await sendFix(tracker)).status).toBe(404);
});

async function openLiveSettings(phone) {
  phone.account.data.settings.update({ liveShare: 'friends' });
  await openTab('Profile');
  await pressButton(/Settings/);
}

test('the live sharing settings say that a tracker shares without the phone', async () => {
  const { pilot, phone } = await launchApp();
  await createTracker(pilot);

  await openLiveSettings(phone);

  expect(await screen.findByText(/tracker shares your position/)).toBeOnTheScreen();
});

test('the live sharing settings mention trackers when offline with no tracker list', async () => {
  const { phone } = await launchApp();
  phone.services.network.setOnline(false);

  await openLiveSettings(phone);

  expect(await screen.findByText(/tracker shares your position/)).toBeOnTheScreen();
});
