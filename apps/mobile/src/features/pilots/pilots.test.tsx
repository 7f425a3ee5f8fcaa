import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  enterText,
  getServer,
  launchApp,
  openTab,
  pressButton,
  waitForTextRemoval,
} from '../../../../../test/support/app';
import { createFlight } from '../../../../../test/support/flights';
import { createPilot } from '../../../../../test/support/pilots';

/** Opens Friends with a request from Ben, who has a friends-only flight from Semnoz. */
async function openFriendRequest() {
  const { pilot, phone } = await launchApp();
  const ben = await createPilot(await getServer(), { displayName: 'Ben' });
  await createFlight(ben, { visibility: 'friends', siteName: 'Semnoz' });
  await ben.client.put(`/friendships/${pilot.id}`);
  await openTab('Pilots');
  await pressButton('Friends (1 new)', 'radio');
  await screen.findByText('Friend requests');
  return phone;
}

async function openFriendPage() {
  await openFriendRequest();
  await pressButton('Accept: Ben');
  await screen.findByText('Your friends');
  await pressButton('Paraglider');
  await screen.findByText('Retrieve member');
}

test('finds a pilot by name and sends a request', async () => {
  await createPilot(await getServer(), { displayName: 'Zoé Martin' });
  await launchApp();
  await openTab('Pilots');
  await pressButton('Find pilots');

  await enterText('Search by name', 'zoe');
  await pressButton('Zoé Martin');
  await pressButton('Add friend: Zoé Martin');

  expect(
    await screen.findByRole('button', { name: 'Cancel request: Zoé Martin' }),
  ).toBeOnTheScreen();
});

test('a friend request puts a badge on the Pilots tab', async () => {
  const { pilot } = await launchApp();
  const ben = await createPilot(await getServer());

  await ben.client.put(`/friendships/${pilot.id}`);

  expect(await within(screen.getByLabelText('Pilots tab')).findByText('1')).toBeOnTheScreen();
});

test("accepting a request shows the friend's recent flights", async () => {
  await openFriendRequest();

  await pressButton('Accept: Ben');

  expect(await screen.findByText('Semnoz')).toBeOnTheScreen();
});

test('accepting while offline says that there is no connection', async () => {
  const phone = await openFriendRequest();
  act(() => phone.services.network.setOnline(false));

  await pressButton('Accept: Ben');

  expect(await screen.findByText(/No connection to the server/)).toBeOnTheScreen();
});

test('makes a friend a retrieve member', async () => {
  await openFriendPage();

  fireEvent(screen.getByLabelText('Retrieve member'), 'valueChange', true);

  await waitFor(() => expect(screen.getByLabelText('Retrieve member')).toBeChecked());
});

test("blocking removes the pilot's flights from their page", async () => {
  await openFriendPage();
  await screen.findByText('Semnoz');

  await pressButton('Block: Ben');
  fireEvent.press(await screen.findByLabelText('Block'));

  await waitForTextRemoval('Semnoz');
  expect(await screen.findByRole('button', { name: 'Unblock: Ben' })).toBeOnTheScreen();
});
