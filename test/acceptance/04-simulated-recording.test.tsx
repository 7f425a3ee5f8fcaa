import { MINUTE_MS } from '@flight-logger/core';
import { screen } from '@testing-library/react-native';

import { createStraightTrack } from '../../dev/simulator';
import { launchApp, pressButton } from '../support/app';
import { holdButton, recordTrack } from '../support/recording';

const TRACK = createStraightTrack({ durationMs: 20 * MINUTE_MS, speedKmh: 15 });

async function recordAndSaveFlight() {
  const { phone } = await launchApp();
  await recordTrack(phone, TRACK);
  await holdButton('Hold to stop');
  await pressButton('Save');
}

test('20 min at 15 km/h is detected as a takeoff', async () => {
  const { phone } = await launchApp();

  await recordTrack(phone, TRACK);

  expect(await screen.findByLabelText('Status: Flying')).toBeVisible();
});

test('the saved flight has its statistics', async () => {
  await recordAndSaveFlight();

  expect(await screen.findByLabelText('Total distance: 5.0 km')).toBeVisible();
  expect(screen.getByLabelText('Average speed: 15 km/h')).toBeVisible();
  expect(screen.getByLabelText('Max altitude: 950 m')).toBeVisible();
});

test('the saved flight has a chart', async () => {
  await recordAndSaveFlight();

  expect(await screen.findByRole('img', { name: /altitude/i })).toBeVisible();
});
