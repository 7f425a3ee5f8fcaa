import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createPhone,
  getServer,
  launchApp,
  openTab,
  pressButton,
  renderApp,
} from '../../../../../test/support/app';
import {
  createFlyingGroup,
  fetchLivePilot,
  publishPosition,
  sendLandingReport,
  sendSos,
} from '../../../../../test/support/live';
import {
  createRecentTrack,
  FLIGHT_LEG,
  GROUND_LEG,
  launchGroup,
} from '../../../../../test/support/liveScreens';
import { holdButton, recordTrack } from '../../../../../test/support/recording';
import { waitUntil } from '../../../../../test/support/waitUntil';

async function sendSosFromHome() {
  await pressButton('SOS');
  await holdButton('Hold to send SOS');
}

describe('sending an SOS', () => {
  test('works under the touch lock', async () => {
    const { phone } = await launchGroup('pilot', 'off');
    await recordTrack(phone, createRecentTrack([FLIGHT_LEG]));
    await pressButton('Lock');

    await holdButton('Hold to send SOS');

    expect(await screen.findByRole('alert', { name: 'SOS delivered, not seen yet' })).toBeVisible();
  });

  test('offline says so, and offers an SMS with the coordinates', async () => {
    const { phone } = await launchGroup('pilot');
    await pressButton('SOS');
    await screen.findByText('+41 79 123 45 67');
    phone.services.network.setOnline(false);
    await holdButton('Hold to send SOS');
    await screen.findByRole('alert', { name: 'SOS not sent yet' });
    await screen.findByText('45.85330, 6.22280');

    await pressButton('Text Ben');

    expect(decodeURIComponent(phone.services.system.openedUrls[0])).toMatch(
      /^sms:\+41791234567&body=SOS.*45\.85330, 6\.22280/,
    );
  });

  test('names the retrieve member who has seen it', async () => {
    const { pilot, retrieveMember } = await launchGroup('pilot');
    await sendSosFromHome();
    const sos = await waitUntil(async () => (await fetchLivePilot(retrieveMember, pilot)).sos);

    await retrieveMember.client.put(`/sos/${sos.id}/seen`);

    expect(await screen.findByRole('alert', { name: 'SOS seen by Ben' })).toBeVisible();
  });

  test('with no retrieve member says that it reached nobody', async () => {
    await launchApp();

    await sendSosFromHome();

    expect(await screen.findByRole('alert', { name: 'SOS reached nobody' })).toBeVisible();
  });

  test('can be cancelled', async () => {
    const { pilot, retrieveMember } = await launchGroup('pilot');
    await sendSosFromHome();
    await screen.findByRole('alert', { name: /SOS delivered/ });

    await pressButton('Cancel SOS');
    await pressButton('I am safe');

    await waitFor(async () => expect((await fetchLivePilot(retrieveMember, pilot)).sos).toBeNull());
  });
});

describe('receiving an SOS', () => {
  test('Home shows it without marking it as seen', async () => {
    const { pilot, retrieveMember } = await launchGroup('retrieveMember', 'off');

    await sendSos(pilot, { fix: null });

    expect(await screen.findByText('Anna needs help')).toBeVisible();
    expect((await fetchLivePilot(retrieveMember, pilot)).sos.seenBy).toEqual([]);
  });

  test('the notification that launches the app opens it and marks it as seen', async () => {
    const { pilot, retrieveMember } = await createFlyingGroup(await getServer(), 'off');
    await sendSos(pilot);
    const phone = await createPhone(retrieveMember);
    phone.services.pushNotifications.openNotification({ kind: 'sos', pilotId: pilot.id });

    renderApp(phone);

    expect(await screen.findByText('46.51000, 7.92000')).toBeVisible();
    await waitFor(async () =>
      expect((await fetchLivePilot(retrieveMember, pilot)).sos.seenBy).toHaveLength(1),
    );
  });

  test('a touch under the touch lock does not open it', async () => {
    const { phone, pilot } = await launchGroup('retrieveMember', 'off');
    await recordTrack(phone, createRecentTrack([FLIGHT_LEG]));
    await pressButton('Lock');
    await sendSos(pilot);

    await pressButton('SOS from Anna');

    expect(screen.queryByText('46.51000, 7.92000')).toBeNull();
  });

  test('a retrieve member is warned when notifications are off', async () => {
    const { retrieveMember } = await createFlyingGroup(await getServer(), 'off');
    const phone = await createPhone(retrieveMember);
    phone.services.pushNotifications.permission = 'denied';

    renderApp(phone);

    expect(await screen.findByText(/Notifications are off.*SOS from Anna/)).toBeVisible();
  });
});

describe('retrieve', () => {
  async function launchDriver() {
    const group = await launchGroup('retrieveMember');
    await publishPosition(group.pilot, { lat: 45.9533, lon: 6.2228, state: 'landed' });
    await sendLandingReport(group.pilot, 'need_lift');
    await screen.findByText('Anna needs a lift');
    return group;
  }

  test('a landed pilot asks for a lift and sees who is coming', async () => {
    const { phone, pilot, retrieveMember } = await launchGroup('pilot');
    await recordTrack(phone, createRecentTrack([FLIGHT_LEG, GROUND_LEG]));

    await pressButton('I need a lift');
    const report = await waitUntil(
      async () => (await fetchLivePilot(retrieveMember, pilot)).landingReport,
    );
    await retrieveMember.client.put(`/landing-reports/${report.id}/driver`);

    expect(await screen.findByRole('heading', { name: 'Ben is coming' })).toBeVisible();
  });

  test('the Save sheet offers "I\'m OK"', async () => {
    const { phone } = await launchGroup('pilot');
    await recordTrack(phone, createRecentTrack([FLIGHT_LEG]));
    await holdButton('Hold to stop');
    await screen.findByRole('button', { name: 'Save' });

    await pressButton("I'm OK");

    expect(await screen.findByText('Sent to 2 friends.')).toBeVisible();
  });

  test('a pilot who lands with no signal is not promised an alert', async () => {
    const { phone } = await launchGroup('pilot');
    await waitUntil(() => phone.account.data.settings.get().liveShare === 'friends');
    phone.services.network.setOnline(false);

    await recordTrack(phone, createRecentTrack([FLIGHT_LEG, GROUND_LEG]));

    expect(await screen.findByText(/Your position is not getting through/)).toBeVisible();
  });

  test('a driver sees how far away the pilot is', async () => {
    await launchDriver();

    expect(await screen.findByText(/11\.1 km away/)).toBeVisible();
  });

  test('a driver copies the coordinates, opens directions and calls', async () => {
    const { phone } = await launchDriver();
    await pressButton(/Anna needs a lift/);

    await pressButton('Copy coordinates');
    await pressButton('Directions');
    await pressButton('Call Anna');

    expect(phone.services.system).toMatchObject({
      clipboardText: '45.95330, 6.22280',
      openedUrls: ['https://maps.apple.com/?daddr=45.95330,6.22280', 'tel:+33612345678'],
    });
  });

  test('a driver comes and picks the pilot up', async () => {
    await launchDriver();
    await openTab('Pilots');

    await pressButton("I'm coming");
    await pressButton('Picked up');
    await pressButton('Yes, picked up');

    expect(await screen.findByText('Anna was picked up')).toBeVisible();
  });
});

describe('After landing', () => {
  async function openAfterLanding() {
    await openTab('Pilots');
    await pressButton('I have landed');
  }

  test('asks for a lift with no recording, once an audience is chosen', async () => {
    await launchGroup('pilot', 'off');
    await openAfterLanding();

    await pressButton('Retrieve only', 'radio');
    await pressButton('I need a lift');

    expect(await screen.findByText(/You asked for a lift. Sent to 1 friend/)).toBeVisible();
  });

  test('requests location access with a lift', async () => {
    const { phone } = await launchGroup('pilot');
    phone.services.location.access = 'undetermined';
    await openAfterLanding();

    await pressButton('I need a lift');

    await waitFor(() => expect(phone.services.location.access).toBe('granted'));
  });

  test('does not claim to share a position before there is a fix', async () => {
    await launchGroup('pilot');
    await openAfterLanding();

    await pressButton('I need a lift');

    expect(await screen.findByText(/Your position is not getting through yet/)).toBeVisible();
  });

  test('does not offer "I\'m OK" during an SOS', async () => {
    const { pilot } = await launchGroup('pilot');
    await sendSos(pilot);

    await openAfterLanding();

    expect(await screen.findByText(/Your SOS is active/)).toBeVisible();
    expect(screen.queryByRole('button', { name: "I'm OK" })).toBeNull();
  });
});

test.each([
  { kind: 'sos_seen', expectedText: 'Send SMS' },
  { kind: 'lift_offered', expectedText: 'Who can see you live' },
])('a $kind push about the pilot opens their own screen', async ({ kind, expectedText }) => {
  const { phone, pilot } = await launchGroup('pilot');
  await screen.findByRole('button', { name: 'Record' });

  act(() => phone.services.pushNotifications.openNotification({ kind, pilotId: pilot.id }));

  expect(await screen.findByText(expectedText)).toBeVisible();
});
