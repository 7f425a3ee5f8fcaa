import { MINUTE_MS, sliceTrack } from '@flight-logger/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { SIMULATED_VARIO } from '../../../../../dev/fakes/fakeBluetooth';
import { playTrack } from '../../../../../dev/fakes/playTrack';
import {
  createStraightTrack,
  createTrackFromLegs,
  simulateFlight,
} from '../../../../../dev/simulator';
import { launchApp, pressButton, renderApp } from '../../../../../test/support/app';
import { recordTrack } from '../../../../../test/support/recording';

const GLIDE = createStraightTrack({ durationMs: MINUTE_MS, speedKmh: 36, climbMps: -1.25 });
const FLIGHT = simulateFlight({
  seed: 1,
  profile: 'downwind',
  wind: { fromDeg: 315, speedKmh: 12 },
});
const [THERMAL] = FLIGHT.truth.thermals;
const UNTIL_THERMAL_TOP = sliceTrack(FLIGHT.points, { startMs: 0, endMs: THERMAL.endMs });

/** Holds the clock at the last point, so that no reading ages. */
function freezeClock(phone, points) {
  jest.spyOn(phone.services.clock, 'getTimeMs').mockReturnValue(points.at(-1).timeMs);
}

async function launchAndFly(points) {
  const { phone } = await launchApp();
  await recordTrack(phone, points);
  freezeClock(phone, points);
  return phone;
}

async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(`${name} tab`));
}

test('shows the glide ratio', async () => {
  await launchAndFly(GLIDE);

  expect(await screen.findByLabelText('Glide: 8.0')).toBeVisible();
});

test('shows the wind after circling', async () => {
  await launchAndFly(UNTIL_THERMAL_TOP);

  expect(await screen.findByLabelText('Wind: NW 12 km/h')).toBeVisible();
});

test('shows the thermal assistant while circling', async () => {
  await launchAndFly(UNTIL_THERMAL_TOP);

  const { sources } = (await screen.findByLabelText('Thermal assistant')).props;

  expect(sources.map(({ id }) => id)).toEqual(
    expect.arrayContaining(['thermal-trail', 'thermal-core']),
  );
  expect(screen.getByLabelText(/^Thermal: \+\d\.\d m\/s$/)).toBeVisible();
  expect(screen.getByLabelText(/^Gain: \+[\d,]+ m$/)).toBeVisible();
});

test('returns to the moving map on glide', async () => {
  const phone = await launchAndFly(UNTIL_THERMAL_TOP);
  await screen.findByLabelText('Thermal assistant');
  const glide = sliceTrack(FLIGHT.points, {
    startMs: THERMAL.endMs,
    endMs: THERMAL.endMs + 40_000,
  });

  phone.services.clock.getTimeMs.mockRestore();
  await playTrack(phone.services, glide);
  freezeClock(phone, glide);

  expect(await screen.findByLabelText(/^Glide: \d/)).toBeVisible();
  expect(screen.getByLabelText('Moving map')).toBeVisible();
});

test('shows how far it is to close a triangle', async () => {
  // Two sides of a 9 km triangle, which counts from 1.8 km before its start.
  const side = { durationMs: 5 * MINUTE_MS, speedKmh: 36 };

  await launchAndFly(createTrackFromLegs([side, { ...side, bearingDeg: 120 }]));

  expect(await screen.findByLabelText('To close: 1.2 km')).toBeVisible();
  expect(screen.getByLabelText('XC: 6.0 km')).toBeVisible();
});

test('a tile shows what the pilot chose, after a restart too', async () => {
  const phone = await launchAndFly(GLIDE);
  fireEvent(await screen.findByLabelText(/^Heading/), 'longPress');

  fireEvent.press(await screen.findByText('Score'));
  await screen.findByLabelText('Score: 0.6 pts');
  screen.unmount();
  phone.restart();
  renderApp(phone);
  await pressButton('Return to the recording');

  expect(await screen.findByLabelText('Score: 0.6 pts')).toBeVisible();
  expect(screen.queryByLabelText(/^Heading/)).toBeNull();
});

test('a vario connects when it is paired in Profile', async () => {
  const { phone } = await launchApp();
  await openTab('Profile');
  await pressButton('Bluetooth vario');

  fireEvent.press(await screen.findByText('Simulated vario'));
  await playTrack(phone.services, GLIDE);
  freezeClock(phone, GLIDE);

  expect(await screen.findByText('Connected · battery 64%')).toBeVisible();
});

test('the vario tile names its source', async () => {
  const { phone } = await launchApp();
  phone.runtime.bluetoothVario.pairing.setState({ device: SIMULATED_VARIO });

  await recordTrack(phone, GLIDE);
  freezeClock(phone, GLIDE);

  expect(await screen.findByText('Vario 1 s · BT')).toBeVisible();
});

test.each([
  ['off', /Bluetooth is off/],
  ['denied', /Allow Flight Logger to use Bluetooth/],
])('the pairing screen explains the Bluetooth state %s', async (state, expectedMessage) => {
  const { phone } = await launchApp();
  phone.services.bluetooth.setState(state);

  await openTab('Profile');
  await pressButton('Bluetooth vario');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});
