import { act, fireEvent, screen } from '@testing-library/react-native';

import { playTrack } from '../../dev/fakes/playTrack';
import { createStraightTrack } from '../../dev/simulator';
import { enterText, launchApp, pressButton } from '../support/app';

// The second turnpoint is 0.1° of latitude, 11,115 m, north of the first; its radius is 400 m.
const POSITIONS = [
  { lat: 45.85, lon: 6.22 },
  { lat: 45.95, lon: 6.22 },
  { lat: 45.9, lon: 6.35 },
];

test('a saved triangle shows its next turnpoint and the distance in the flight computer', async () => {
  const { phone } = await launchApp();
  await pressButton('Plan');
  for (const position of POSITIONS) {
    fireEvent(await screen.findByLabelText('Task map'), 'press', { position, features: [] });
  }
  await pressButton('Triangle', 'radio');

  await pressButton('Save plan');
  await enterText('Name', 'Lake triangle');
  await pressButton('Save');
  await pressButton('Fly this plan');
  await screen.findByLabelText('Hold to stop');
  phone.services.clock.pauseTime();
  const pointsAtTakeoff = createStraightTrack({
    start: { ...POSITIONS[0], altM: 950 },
    startMs: phone.services.clock.getTimeMs(),
    durationMs: 5000,
    speedKmh: 0,
  });
  await act(() => playTrack(phone.services, pointsAtTakeoff));

  expect(await screen.findByLabelText('Next: Point B (2 of 4): 10.7 km')).toBeOnTheScreen();
});
