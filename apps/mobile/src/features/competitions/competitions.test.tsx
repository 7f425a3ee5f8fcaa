import { expect, test } from '@jest/globals';
import { act, screen, within } from '@testing-library/react-native';

import {
  enterText,
  getServer,
  launchApp,
  openTab,
  pressButton,
} from '../../../../../test/support/app';
import { createCompetition, joinCompetition } from '../../../../../test/support/competitions';
import { createFlight } from '../../../../../test/support/flights';
import { createPilot } from '../../../../../test/support/pilots';

async function openCompetitions() {
  await openTab('Pilots');
  await pressButton('Competitions', 'radio');
}

async function openJoinedCompetition(name) {
  const { pilot, phone } = await launchApp();
  await joinCompetition(await createCompetition(pilot, { name }), pilot);
  await createFlight(pilot, { visibility: 'private' });
  await openCompetitions();
  await pressButton(name);
  return phone;
}

test('creating a competition opens it', async () => {
  await launchApp();
  await openCompetitions();
  await pressButton('New competition');

  await enterText('Name', 'Spring league');
  await pressButton('Points', 'radio');
  await enterText('Best flights per pilot', '6');
  await pressButton('Create');

  expect(await screen.findByText('Total XC points, best 6 flights only')).toBeOnTheScreen();
});

test.each([
  ['Last day', '2026-04-30', 'The last day cannot be before the first.'],
  ['Best flights per pilot', 'six', 'Enter a whole number from 1 to 100.'],
])('the form rejects %s "%s"', async (label, text, message) => {
  await openJoinedCompetition(`Invalid ${label}`);
  await pressButton('Edit competition');

  await enterText(label, text);
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('an open leaderboard refreshes when a flight syncs', async () => {
  const phone = await openJoinedCompetition('Refresh cup');
  const ownRow = await screen.findByRole('button', { name: 'See which flights count' });

  await act(() => phone.saveFlight({ visibility: 'public' }));

  expect(await within(ownRow).findByText('5.0 km')).toBeOnTheScreen();
});

test('says why a private flight does not count', async () => {
  await openJoinedCompetition('Private cup');

  await pressButton('See which flights count');

  expect(await screen.findByText(/Private\. Share it/)).toBeOnTheScreen();
});

test('leaving removes the pilot from the leaderboard', async () => {
  await openJoinedCompetition('Leaving cup');

  await pressButton('Leave challenge');
  await pressButton('Leave');

  expect(await screen.findByText('No pilots yet')).toBeOnTheScreen();
});

test('the organiser excludes a flight with a reason', async () => {
  const { pilot } = await launchApp();
  const entrant = await createPilot(await getServer(), { displayName: 'Emil' });
  await joinCompetition(await createCompetition(pilot, { name: 'Strict cup' }), entrant);
  await createFlight(entrant, { visibility: 'public' });
  await openCompetitions();
  await pressButton('Strict cup');
  await pressButton('Emil');

  await pressButton('Exclude');
  await enterText('Reason', 'Entered the CTR');
  await pressButton('Exclude flight');

  expect(await screen.findByText(/Excluded by the organiser: Entered the CTR/)).toBeOnTheScreen();
});
