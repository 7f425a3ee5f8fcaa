import { screen } from '@testing-library/react-native';

import {
  createPhone,
  enterText,
  getServer,
  launchApp,
  openTab,
  pressButton,
  renderApp,
} from '../../../../../test/support/app';
import {
  createEmail,
  createPilot,
  takeCode,
  TEST_PASSWORD,
} from '../../../../../test/support/pilots';

async function submitSignUpForm(email) {
  await pressButton('Create an account');
  await enterText('Email', email);
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Create account');
  await screen.findByText('Check your email');
}

test('sign-up with the mailed code leads to Home and its profile prompt', async () => {
  const email = createEmail();
  renderApp(await createPhone());

  await submitSignUpForm(email);
  await enterText('Six-digit code', await takeCode(await getServer(), email));
  await pressButton('Confirm email');

  expect(await screen.findByText('Set up your profile')).toBeVisible();
});

test('a mistyped email is corrected without entering the password again', async () => {
  const email = createEmail();
  renderApp(await createPhone());
  await submitSignUpForm(createEmail());

  await pressButton('Change email');
  await enterText('Email', email);
  await pressButton('Create account');

  expect(await screen.findByText(`message to ${email}`, { exact: false })).toBeVisible();
});

test('a wrong code shows its own error after a failed request for a new code', async () => {
  const email = createEmail();
  const phone = await createPhone();
  renderApp(phone);
  await submitSignUpForm(email);
  const code = await takeCode(await getServer(), email);
  phone.services.network.setOnline(false);
  await pressButton('Send a new code');
  await screen.findByText(/No connection/);
  phone.services.network.setOnline(true);

  await enterText('Six-digit code', code === '000000' ? '111111' : '000000');
  await pressButton('Confirm email');

  expect(await screen.findByText(/That code is wrong/)).toBeVisible();
});

test('a password reset with the mailed code leads to Home', async () => {
  const server = await getServer();
  const { email } = await createPilot(server);
  renderApp(await createPhone());

  await enterText('Email', email);
  await pressButton('Forgot password');
  await pressButton('Send code');
  await enterText('Six-digit code', await takeCode(server, email));
  await enterText('New password', 'a new password');
  await pressButton('Set password');

  expect(await screen.findByText('No flights yet')).toBeVisible();
});

test('a wrong password shows an error', async () => {
  const { email } = await createPilot(await getServer());
  renderApp(await createPhone());

  await enterText('Email', email);
  await enterText('Password', 'wrong');
  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Wrong email or password/);
});

test('sign-out shows the unsynced count', async () => {
  const { phone } = await launchApp();
  phone.services.network.setOnline(false);
  await phone.saveFlight();

  await openTab('Profile');
  await pressButton('Sign out');

  expect(await screen.findByText(/Not on the server yet: 1 change\./)).toBeVisible();
});

test('an expired session is renewed from the notice on Home', async () => {
  const { phone, pilot } = await launchApp();
  const { tokens } = JSON.parse(phone.services.secureStore.getItem('session'));
  await pilot.client.post('/auth/sign-out', tokens);
  await phone.saveFlight();

  await pressButton('Sign in');
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByText('5.0 pts')).toBeVisible();
});

test('the profile form asks before it discards typed text', async () => {
  await launchApp();
  await pressButton(/Set up your profile/);
  await enterText('Name', 'Pilot A');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('a saved name appears on the Profile tab', async () => {
  await launchApp();
  await pressButton(/Set up your profile/);
  await enterText('Name', 'Pilot A');

  await pressButton('Save');
  await openTab('Profile');

  expect(await screen.findByText('Pilot A')).toBeVisible();
});
