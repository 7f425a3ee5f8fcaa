import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { launchApp, openTab, pressButton } from '../../../../../test/support/app';

async function exportFromProfile() {
  await openTab('Profile');
  await pressButton(/^Export/);
  await pressButton('Export everything');
}

test('opens the share sheet for a complete export', async () => {
  const { phone } = await launchApp();

  await exportFromProfile();

  await screen.findByText(/Your export is ready/);
  expect(phone.services.system.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
});

test('warns instead of sharing when the export is incomplete', async () => {
  const { phone } = await launchApp();
  act(() => phone.services.network.setOnline(false));

  await exportFromProfile();

  await screen.findByText(/The server could not be reached/);
  expect(screen.getByRole('button', { name: 'Save incomplete export' })).toBeOnTheScreen();
  expect(phone.services.system.sharedFiles).toEqual([]);
});
