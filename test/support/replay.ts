import { MINUTE_MS, type TrackPoint } from '@flight-logger/core';

import { createStraightTrack } from '../../dev/simulator';
import { createPhone, getServer, pressButton, renderApp } from './app';
import type { TestPhone } from './phone';
import { createPilot } from './pilots';

/** 30 min due north from Planfait at 36 km/h, climbing at 1 m/s from 950 m. */
export function createClimbingTrack(startAt = '2026-05-02T11:00:00Z'): TrackPoint[] {
  return createStraightTrack({
    startMs: Date.parse(startAt),
    durationMs: 30 * MINUTE_MS,
    speedKmh: 36,
    climbMps: 1,
  });
}

/** Saves a flight and opens one of its views. The phone's clock then moves only on request. */
export async function openFlightView(
  viewName: 'Map' | '3D' | 'Replay',
  points = createClimbingTrack(),
): Promise<{ phone: TestPhone; advanceTime(durationMs: number): void }> {
  const phone = await createPhone(await createPilot(await getServer()));
  await phone.saveFlight({ siteName: 'Planfait' }, points);
  await phone.account.synchronize();
  let timeMs = phone.services.clock.getTimeMs();
  phone.services.clock.getTimeMs = () => timeMs;
  renderApp(phone);
  await pressButton(/Planfait/);
  await pressButton(viewName);
  return {
    phone,
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
