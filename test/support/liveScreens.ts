import type { Settings } from '@flight-logger/contract';
import type { TrackPoint } from '@flight-logger/core';

import { createTrackFromLegs } from '../../dev/simulator';
import { createPhone, getServer, renderApp } from './app';
import { createFlyingGroup, type FlyingGroup } from './live';
import type { TestPhone } from './phone';

export const FLIGHT_LEG = { durationMs: 90_000, speedKmh: 30 };
export const GROUND_LEG = { durationMs: 90_000, speedKmh: 0 };

/** role is the member of the group whose phone is rendered. */
export async function launchGroup(
  role: keyof FlyingGroup,
  liveShare: Settings['liveShare'] = 'friends',
): Promise<FlyingGroup & { phone: TestPhone }> {
  const group = await createFlyingGroup(await getServer(), liveShare);
  const phone = await createPhone(group[role]);
  phone.services.location.access = 'granted';
  renderApp(phone);
  return { ...group, phone };
}

/** Returns a track that ends now. */
export function createRecentTrack(legs: (typeof FLIGHT_LEG)[]): TrackPoint[] {
  const points = createTrackFromLegs(legs);
  const offsetMs = Date.now() - points[points.length - 1].timeMs;
  return points.map((point) => ({ ...point, timeMs: point.timeMs + offsetMs }));
}
