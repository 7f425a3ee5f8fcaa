import type { FlightFields } from '@flight-logger/contract';
import type { TrackPoint } from '@flight-logger/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ViewServices } from '../../apps/mobile/src/services';
import { createPhone, getServer, pressButton, renderApp } from './app';
import type { TestPhone } from './phone';
import { createPilot, type TestPilot } from './pilots';
import { createClimbingTrack } from './replay';

interface FlightDetailOptions {
  /** The default is createClimbingTrack(), from 13:00 to 13:30 local time. */
  points?: TrackPoint[];
  details?: Partial<FlightFields>;
  isOnline?: boolean;
  views?: Partial<ViewServices>;
}

/** Saves a flight from Planfait for a new pilot and opens it. */
export async function openFlightDetail(
  options: FlightDetailOptions = {},
): Promise<{ pilot: TestPilot; phone: TestPhone; flightId: string }> {
  const { points = createClimbingTrack(), details, isOnline = true, views } = options;
  const pilot = await createPilot(await getServer());
  const phone = await createPhone(pilot);
  phone.services.network.setOnline(isOnline);
  const { id } = await phone.saveFlight({ siteName: 'Planfait', ...details }, points);
  renderApp(phone, views);
  await pressButton(/Planfait/);
  return { pilot, phone, flightId: id };
}

/** Gives the visible chart a width at which its time axis runs from x = 42 to x = 342. */
export async function layOutChart(): Promise<void> {
  const event = { nativeEvent: { layout: { width: 356 } } };
  fireEvent(await screen.findByRole('img', { name: /chart$/ }), 'layout', event);
  fireEvent(screen.getByTestId('chart-touch-area'), 'layout', event);
}

/** Touches the visible chart at fromX and moves to toX. Returns a function that ends the touch. */
export async function startChartTouch(
  fromX: number,
  toX: number,
  offsetY = 0,
): Promise<() => void> {
  await layOutChart();

  function sendTouch(handlerName: string, x: number, y: number): void {
    const nativeEvent = { pageX: x, locationX: x, pageY: y };
    act(() => {
      screen.getByTestId('chart-touch-area').props[handlerName]({ nativeEvent });
    });
  }

  sendTouch('onResponderGrant', fromX, 0);
  sendTouch('onResponderMove', toX, offsetY);
  return () => sendTouch('onResponderRelease', toX, offsetY);
}
