import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, launchApp, openTab, pressButton } from '../../../../../test/support/app';
import { getPastInstant, publishPosition, setLiveShare } from '../../../../../test/support/live';
import {
  createRecentTrack,
  FLIGHT_LEG,
  launchGroup,
} from '../../../../../test/support/liveScreens';
import { recordTrack } from '../../../../../test/support/recording';

describe('the flight computer', () => {
  test('says before takeoff that there is no retrieve member', async () => {
    await launchApp();

    await pressButton('Record');

    expect(await screen.findByText(/You have no retrieve member/)).toBeVisible();
  });

  test('starts sharing with one tap when auto-share is off', async () => {
    const { phone } = await launchGroup('pilot');
    phone.account.data.settings.update({ autoShareOnTakeoff: false });
    await recordTrack(phone, createRecentTrack([FLIGHT_LEG]));

    await pressButton('Live sharing: Tap to share');

    expect(await screen.findByLabelText('Live sharing: Friends')).toBeVisible();
  });

  test('shows a flying friend on its map', async () => {
    const { phone, pilot } = await launchGroup('friend');
    await recordTrack(phone, createRecentTrack([FLIGHT_LEG]));

    await publishPosition(pilot);

    expect(await screen.findByRole('img', { name: 'Anna' })).toBeVisible();
  });
});

describe('the live map', () => {
  test('extends a trail with each position', async () => {
    const { pilot } = await launchGroup('friend');
    await openTab('Pilots');
    await publishPosition(pilot, { t: getPastInstant(20_000), lat: 46.5 });
    await screen.findByLabelText('Live map');

    await publishPosition(pilot, { lat: 46.501 });

    await waitFor(() => {
      const [trail] = screen.getByLabelText('Live map').props.sources.at(-1).data.features;
      expect(trail.geometry.coordinates).toEqual([
        [7.92, 46.5],
        [7.92, 46.501],
      ]);
    });
  });

  test('gives the age of an old fix', async () => {
    const { pilot } = await launchGroup('friend');
    await openTab('Pilots');

    await publishPosition(pilot, { t: getPastInstant(6 * 60_000) });

    expect(await screen.findByText('Last seen flying · 6 min ago')).toBeVisible();
  });

  test('drops a pilot who narrows their audience', async () => {
    const { pilot } = await launchGroup('friend');
    await openTab('Pilots');
    await publishPosition(pilot);
    await screen.findByRole('img', { name: 'Anna' });

    await setLiveShare(pilot, 'retrieve');

    expect(await screen.findByText('Nobody is flying')).toBeVisible();
  });

  test('stays where the viewer has moved it', async () => {
    const { pilot } = await launchGroup('friend');
    await openTab('Pilots');
    await publishPosition(pilot);

    fireEvent(await screen.findByLabelText('Live map'), 'gestureStart');

    expect(screen.getByLabelText('Live map').props.camera).toBeUndefined();
  });
});

describe('a follow link', () => {
  async function createLink() {
    const group = await launchGroup('pilot');
    await openTab('Pilots');
    await pressButton(/^Live sharing/);
    await pressButton(/^Follow links/);
    await enterText('Who is it for?', 'Mum');
    await pressButton('Create link');
    return group;
  }

  test('is shared with the address of the server', async () => {
    const { phone } = await createLink();

    await pressButton('Share Mum');

    expect(phone.services.system.sharedTexts[0]).toContain(`${phone.services.serverUrl}/follow/`);
  });

  test('can be revoked', async () => {
    const { pilot } = await createLink();

    await pressButton('Revoke Mum');
    await pressButton('Revoke');

    await waitFor(async () => expect((await pilot.client.get('/follow-links')).body).toEqual([]));
  });
});
