import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { connectClient } from '../../apps/server/src/db/database';
import { enterText, getServer, launchApp, openTab, pressButton } from '../support/app';

async function openDeleteAccount() {
  const { pilot } = await launchApp();
  await openTab('Profile');
  await pressButton('Settings');
  await pressButton('Delete account');
  return pilot;
}

async function findDeletionRequests(pilotId) {
  const client = await connectClient((await getServer()).environment.settings.DATABASE_URL);
  try {
    return (
      await client.query('select status from deletion_requests where pilot_id = $1', [pilotId])
    ).rows;
  } finally {
    await client.end();
  }
}

test('typing DELETE and confirming signs the pilot out and leaves a pending request', async () => {
  const pilot = await openDeleteAccount();

  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await findDeletionRequests(pilot.id)).toEqual([{ status: 'pending' }]);
});

test('any other text leaves the button disabled', async () => {
  await openDeleteAccount();

  await enterText('Type DELETE to confirm', 'DELET');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('export is offered first', async () => {
  await openDeleteAccount();

  expect(await screen.findByRole('button', { name: 'Export everything' })).toBeEnabled();
});
