import { formatNumber, isSampleStale } from '@flight-logger/core';

import type { LinkStatus, VarioLink } from './varioLink';

const DESCRIPTION_BY_STATUS: Record<LinkStatus, string> = {
  connecting: 'Searching… Switch it on and close other apps that use it.',
  failed: 'Could not connect. Trying again…',
  connected: 'Connected, but no readings. Set its output to LK8EX1.',
  incompatible: 'This is not a vario that the app can read.',
};

function describeBattery({ batteryPercent, batteryVolts }: VarioLink['battery']): string {
  if (batteryPercent !== undefined) {
    return ` · battery ${formatNumber(batteryPercent)}%`;
  }
  return batteryVolts === undefined ? '' : ` · battery ${formatNumber(batteryVolts, 1)} V`;
}

/** Returns the state of link in the pilot's words. nowMs is on the phone's clock. */
export function describeLink(link: VarioLink | undefined, nowMs: number): string {
  if (!link) {
    return 'Not connected';
  }
  const hasSamples = link.lastSampleMs !== undefined && !isSampleStale(link.lastSampleMs, nowMs);
  return link.status === 'connected' && hasSamples
    ? `Connected${describeBattery(link.battery)}`
    : DESCRIPTION_BY_STATUS[link.status];
}
