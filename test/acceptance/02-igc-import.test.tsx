import { formatIgc, HOUR_MS } from '@flight-logger/core';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createExternalFile } from '../../dev/fakes/fakeExternalFiles';
import { createStraightTrack } from '../../dev/simulator';
import { createPhone, launchApp, pressButton, renderApp } from '../support/app';
import { pickImportFiles } from '../support/importScreen';

const TWO_HOUR_FILE = createExternalFile(
  'flight.igc',
  formatIgc(
    createStraightTrack({
      startMs: Date.parse('2026-05-02T10:00:00Z'),
      durationMs: 2 * HOUR_MS,
      speedKmh: 30,
    }),
  ),
);

test('previews the date, duration and distance of a 2 h file', async () => {
  const { phone } = await launchApp();

  await pickImportFiles(phone, TWO_HOUR_FILE);

  expect(await screen.findByText('Sat 2 May 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('Airtime: 2 h 00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Free distance: 60.0 km')).toBeOnTheScreen();
});

test('Save creates the flight with its distance', async () => {
  const { phone } = await launchApp();
  await pickImportFiles(phone, TWO_HOUR_FILE);

  await pressButton('Save');

  expect(await screen.findByLabelText('Total distance: 60.0 km')).toBeOnTheScreen();
});

test('a second app instance receives the saved flight', async () => {
  const { pilot, phone } = await launchApp();
  const secondPhone = await createPhone(pilot);
  await pickImportFiles(phone, TWO_HOUR_FILE);
  await pressButton('Save');
  await screen.findByLabelText('Total distance: 60.0 km');

  screen.unmount();
  renderApp(secondPhone);

  expect(await screen.findByText('60.0 km')).toBeOnTheScreen();
  expect(screen.getByText(/2 May.* 2 h 00/)).toBeOnTheScreen();
});
