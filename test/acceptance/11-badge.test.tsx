import { formatIgc } from '@flight-logger/core';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createExternalFile } from '../../dev/fakes/fakeExternalFiles';
import { launchApp, openTab, pressButton, renderApp } from '../support/app';
import { createDefaultTrack } from '../support/flights';
import { pickImportFiles } from '../support/importScreen';

async function saveFirstFlight() {
  const { phone } = await launchApp();
  await pickImportFiles(phone, createExternalFile('flight.igc', formatIgc(createDefaultTrack())));
  await pressButton('Save');
  await screen.findByLabelText('Total distance: 5.0 km');
  return phone;
}

async function openBadges() {
  await openTab('Logbook');
  await pressButton('Badges', 'radio');
}

test('the first flight badge is locked for a pilot with no flights', async () => {
  await launchApp();

  await openBadges();

  expect(await screen.findByLabelText(/^First flight: Locked/)).toBeOnTheScreen();
});

test('saving a first flight announces the badge', async () => {
  await saveFirstFlight();

  expect(screen.getByText('New badge')).toBeOnTheScreen();
  expect(screen.getByText('First flight')).toBeOnTheScreen();
});

test('after a restart, the grid shows the badge with the date of the flight', async () => {
  const phone = await saveFirstFlight();
  screen.unmount();
  phone.restart();
  renderApp(phone);

  await openBadges();

  expect(await screen.findByLabelText('First flight: Earned on 2 May 2026')).toBeOnTheScreen();
});

test.each([
  ['km', '50 km flight'],
  ['mi', '31.1 mi flight'],
])('with distances in %s, a badge is named "%s"', async (distanceUnit, expectedName) => {
  const { phone } = await launchApp();
  phone.account.data.settings.update({ distanceUnit });

  await openBadges();

  expect(await screen.findByText(expectedName)).toBeOnTheScreen();
});
