import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/app';
import { openFlightView } from '../support/replay';

function getMarkerPosition() {
  return screen.getByLabelText('Replay map').props.markers[0].position;
}

test('at 50× the marker moves along the track and the readouts update', async () => {
  const { advanceTime } = await openFlightView('Replay');
  await screen.findByLabelText('Altitude: 950 m');
  expect(getMarkerPosition().lat).toBeCloseTo(45.8533, 4);

  await pressButton('50×', 'radio');
  await pressButton('Play');
  advanceTime(12_000);

  // 12 s at 50× are 10 min of flight: 6 km north and 600 m higher.
  expect(await screen.findByLabelText('Altitude: 1,550 m')).toBeTruthy();
  expect(screen.getByLabelText('Vario: +1.0 m/s')).toBeTruthy();
  expect(screen.getByLabelText('Speed: 36 km/h')).toBeTruthy();
  expect(screen.getByText('13:10 local')).toBeTruthy();
  await waitFor(() =>
    expect(getMarkerPosition()).toEqual({
      lat: expect.closeTo(45.9073, 3),
      lon: expect.closeTo(6.2228, 4),
    }),
  );
});
