import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, pressButton } from '../support/app';

async function openRecordWithoutPermission() {
  const { phone } = await launchApp();
  phone.services.location.requestResult = 'denied';
  await pressButton('Record');
  await screen.findByText('Location is not allowed');
  return phone;
}

test('Record explains why it needs location, and offers Settings and Import', async () => {
  await openRecordWithoutPermission();

  expect(screen.getByText(/Recording needs your position/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import' })).toBeVisible();
});

test("Settings opens the phone's settings", async () => {
  const phone = await openRecordWithoutPermission();

  await pressButton('Settings');

  await waitFor(() => expect(phone.services.system.hasOpenedSettings).toBe(true));
});

test('recording starts when the pilot returns with location allowed', async () => {
  const { services } = await openRecordWithoutPermission();

  services.appState.setState({ isForeground: false });
  services.location.access = 'granted';
  services.appState.setState({ isForeground: true });

  expect(await screen.findByText('Waiting for GPS…')).toBeVisible();
});
