import type { TrackPoint } from '@flight-logger/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { playTrack } from '../../dev/fakes/playTrack';
import { pressButton } from './app';
import type { TestPhone } from './phone';
import { waitUntil } from './waitUntil';

/** Presses Record on Home and flies points. */
export async function recordTrack(phone: TestPhone, points: TrackPoint[]): Promise<void> {
  await pressButton('Record');
  await screen.findByRole('button', { name: 'Hold to stop' });
  await waitUntil(() => phone.services.location.isUpdating);
  await playTrack(phone.services, points);
}

/** Presses a HoldButton without releasing it. Wait for its effect afterwards. */
export async function holdButton(name: string): Promise<void> {
  fireEvent(await screen.findByRole('button', { name, disabled: false }), 'pressIn');
}
