import { HOUR_MS, MINUTE_MS } from '@flight-logger/core';
import { screen } from '@testing-library/react-native';

import { playTrack } from '../../../../../dev/fakes/playTrack';
import { createStraightTrack } from '../../../../../dev/simulator';
import {
  getServer,
  launchApp,
  pressButton,
  renderApp,
  waitForTextRemoval,
} from '../../../../../test/support/app';
import { createPilot } from '../../../../../test/support/pilots';
import { holdButton, recordTrack } from '../../../../../test/support/recording';

const TRACK = createStraightTrack({
  durationMs: 2 * MINUTE_MS,
  speedKmh: 36,
  bearingDeg: 90,
  climbMps: 2,
});

/** Flies points, then holds the clock at the last one so that no reading ages. */
async function launchAndFly(points = TRACK) {
  const { phone } = await launchApp();
  await recordTrack(phone, points);
  setClock(phone, points.at(-1).timeMs);
  return phone;
}

function setClock(phone, timeMs) {
  phone.services.clock.getTimeMs = () => timeMs;
}

test('shows every instrument', async () => {
  await launchAndFly();

  for (const label of [
    'Flight time: 0:02:00',
    'Vario 1 s: +2.0 m/s',
    'Vario 10 s: +2.0 m/s',
    'Altitude: 1,190 m',
    'Speed: 36 km/h',
    'Heading: 090°',
    'From takeoff: 1.2 km',
    'GPS accuracy: 4 m',
    'Battery: 71%',
  ]) {
    expect(await screen.findByLabelText(label)).toBeVisible();
  }
});

test('shows a lost GPS signal instead of the last values', async () => {
  const phone = await launchAndFly();

  setClock(phone, TRACK.at(-1).timeMs + 6000);

  expect(await screen.findByText(/GPS lost/)).toBeVisible();
  expect(screen.getByLabelText('Speed: –')).toBeVisible();
  expect(screen.getByLabelText('Altitude: –')).toBeVisible();
});

test('shows a full disk until a write succeeds', async () => {
  const phone = await launchAndFly(TRACK.slice(0, 10));

  phone.services.fileStore.isDiskFull = true;
  await playTrack(phone.services, TRACK.slice(10, 11));
  expect(await screen.findByText(/Storage is full/)).toBeVisible();

  phone.services.fileStore.isDiskFull = false;
  await playTrack(phone.services, TRACK.slice(11, 12));
  await waitForTextRemoval(/Storage is full/);
});

test('shows that location has become approximate', async () => {
  const phone = await launchAndFly();

  phone.services.location.access = 'approximate';

  expect(await screen.findByText(/Precise location is off/)).toBeVisible();
});

test('explains battery optimisation before takeoff', async () => {
  const { phone } = await launchApp();
  phone.services.battery.isOptimised = true;

  await pressButton('Record');

  expect(await screen.findByText(/Battery optimisation can end a recording/)).toBeVisible();
});

test('keeps the screen awake', async () => {
  const phone = await launchAndFly();
  await screen.findByLabelText('Status: Flying');

  expect(phone.services.keepAwake.isEnabled).toBe(true);
});

test('the touch lock disables Stop', async () => {
  await launchAndFly();

  await pressButton('Lock');

  expect(await screen.findByRole('button', { name: 'Hold to stop', disabled: true })).toBeVisible();
});

test('the digits page has no map', async () => {
  await launchAndFly();

  await pressButton('Digits');
  await screen.findByRole('button', { name: 'Map' });

  expect(screen.queryByLabelText('Moving map')).toBeNull();
});

test('leaving keeps the flight, and the bar leads back to it', async () => {
  await launchAndFly();

  await pressButton('Leave and keep recording');
  await pressButton('Return to the recording');

  expect(await screen.findByLabelText('Flight time: 0:02:00')).toBeVisible();
});

test('the bar also leads back from a screen above the tabs', async () => {
  await launchAndFly();
  await pressButton('Leave and keep recording');
  await pressButton('Plan');
  await screen.findByRole('button', { name: 'Save plan' });

  await pressButton('Return to the recording');

  expect(await screen.findByLabelText('Flight time: 0:02:00')).toBeVisible();
});

test('a short recording is discarded after a warning', async () => {
  await launchAndFly(TRACK.slice(0, 20));

  await holdButton('Hold to stop');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Record' })).toBeVisible();
  expect(screen.getByText('No flights yet')).toBeVisible();
});

test('a track with no takeoff can be kept', async () => {
  await launchAndFly(createStraightTrack({ durationMs: 6 * MINUTE_MS, speedKmh: 4 }));
  await holdButton('Hold to stop');
  await screen.findByText(/No takeoff was detected/);

  await pressButton('Save');

  expect(await screen.findByLabelText('Total distance: 0.4 km')).toBeVisible();
});

test.each([
  ['Close', 'private'],
  ['Save', 'public'],
])(
  'with a public default, %s on the Save sheet leaves the flight %s',
  async (button, expectedVisibility) => {
    const { account } = await launchAndFly();
    account.data.settings.update({ defaultVisibility: 'public' });
    await holdButton('Hold to stop');
    await screen.findByText('Delete recording');

    await pressButton(button);
    await waitForTextRemoval('Delete recording');

    expect(account.data.flights.getAll()).toMatchObject([{ visibility: expectedVisibility }]);
  },
);

test('Home offers to save a recording that was interrupted long ago', async () => {
  const phone = await launchAndFly();
  screen.unmount();
  setClock(phone, TRACK.at(-1).timeMs + HOUR_MS);
  phone.restart();
  renderApp(phone);

  await pressButton('Save it');
  await pressButton('Save');

  expect(await screen.findByLabelText('Total distance: 1.2 km')).toBeVisible();
});

test('another account sees nothing of a running recording', async () => {
  const phone = await launchAndFly();

  await phone.signIn(await createPilot(await getServer()));

  expect(await screen.findByRole('button', { name: 'Record' })).toBeVisible();
  expect(screen.queryByText(/recording/i)).toBeNull();
});

test('a recording that is stopped from the sign-in screen waits for its pilot', async () => {
  const { account, runtime } = await launchAndFly();
  runtime.session.signOut();

  await pressButton('Stop');
  await pressButton('Stop recording');
  await waitForTextRemoval(/still recording/);

  expect(runtime.recorder.getUnsavedIds(account.data)).toHaveLength(1);
});
