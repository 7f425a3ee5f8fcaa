import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

import { launchApp, openTab, pressButton } from '../../../../../test/support/app';

async function openSyncScreen() {
  await openTab('Profile');
  await pressButton('Sync');
}

test('shares a diagnostic log that names the error and holds no position', async () => {
  const { phone } = await launchApp();
  const { system, fileStore } = phone.services;
  phone.runtime.log.recordError('Import', new Error('Invalid position 45.85312 6.22291'));
  await openSyncScreen();

  await pressButton(/Share diagnostic log/);

  await waitFor(() => expect(system.sharedFiles).toHaveLength(1));
  const text = new TextDecoder().decode(await fileStore.readBytes(system.sharedFiles[0].path));
  expect(text).toContain('Import: Error: Invalid position # #');
});

test('undoes an edit that the server rejected', async () => {
  const { phone } = await launchApp();
  await act(async () => {
    const { id } = await phone.saveFlight();
    await phone.account.synchronize();
    phone.account.data.flights.update(id, { endAt: '2000-01-01T00:00:00.000Z' });
  });
  await openSyncScreen();

  await pressButton('Undo edit');

  expect(await screen.findByText('Everything on this phone is on the server.')).toBeTruthy();
});
