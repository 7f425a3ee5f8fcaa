import { formatIgc } from '@flight-logger/core';
import { expect, test } from '@jest/globals';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { createExternalFile } from '../../dev/fakes/fakeExternalFiles';
import { getServer, launchApp, openTab, pressButton, renderApp } from '../support/app';
import { createCompetition, createDistanceTrack } from '../support/competitions';
import { pickImportFiles } from '../support/importScreen';
import { createPilot } from '../support/pilots';

// The back button belongs to the native header, which Jest does not render.
function reopenApp(phone) {
  screen.unmount();
  renderApp(phone);
}

async function openChallenge() {
  await openTab('Pilots');
  await pressButton('Competitions', 'radio');
  await pressButton(/May distance/);
}

async function findLeaderboardScore(text) {
  return within(await screen.findByRole('button', { name: /Unnamed pilot/ })).findByText(text);
}

test('a public 40 km flight scores 40 km, and 0 once it is deleted', async () => {
  await createCompetition(await createPilot(await getServer()));
  const { phone } = await launchApp();
  await openChallenge();
  await pressButton('Join');
  await findLeaderboardScore('0.0 km');

  reopenApp(phone);
  await pickImportFiles(
    phone,
    createExternalFile('flight.igc', formatIgc(createDistanceTrack(40))),
  );
  await pressButton('Public', 'radio');
  await pressButton('Save');
  await screen.findByLabelText('Total distance: 40.0 km');
  reopenApp(phone);
  await openChallenge();

  expect(await findLeaderboardScore('40.0 km')).toBeOnTheScreen();

  await pressButton(/See which flights count/);
  await pressButton(/^2 May 2026$/);
  await pressButton('Delete');
  // The header's button is an icon, so only the confirmation has this text.
  fireEvent.press(await screen.findByText(/^Delete$/i));
  await screen.findByText('No flights to show');
  reopenApp(phone);
  await openChallenge();

  expect(await findLeaderboardScore('0.0 km')).toBeOnTheScreen();
});
