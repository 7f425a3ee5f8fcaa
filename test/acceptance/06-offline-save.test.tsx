import { MINUTE_MS } from '@flight-logger/core';
import { screen } from '@testing-library/react-native';

import { createStraightTrack } from '../../dev/simulator';
import { createPhone, launchApp, pressButton, renderApp } from '../support/app';
import { holdButton, recordTrack } from '../support/recording';

test('a flight recorded offline appears on a second device after reconnecting', async () => {
  const { pilot, phone } = await launchApp();
  phone.services.network.setOnline(false);
  await recordTrack(phone, createStraightTrack({ durationMs: 6 * MINUTE_MS, speedKmh: 30 }));
  await holdButton('Hold to stop');
  await pressButton('Save');
  await screen.findByLabelText('Total distance: 3.0 km');
  screen.unmount();
  renderApp(await createPhone(pilot));
  await screen.findByText('No flights yet');

  phone.services.network.setOnline(true);

  expect(await screen.findByText('3.0 km')).toBeVisible();
});
