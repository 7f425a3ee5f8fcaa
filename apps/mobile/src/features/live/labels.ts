import type { OwnLiveView } from '@flight-logger/contract';

import { formatCount } from '../../ui/formatCount';
import { formatPilotName } from '../pilots/labels';
import type { LiveShare } from './audience';

const MAX_LISTED_NAME_COUNT = 4;

export const LIVE_SHARE_LABELS: Record<LiveShare, string> = {
  off: 'Off',
  friends: 'Friends',
  retrieve: 'Retrieve only',
};

/** Formats "Ben", "Ben and Cleo" or "Ben, Cleo, Dan and 5 others". */
export function formatNames(pilots: { displayName: string }[]): string {
  const names = pilots.map(({ displayName }) => formatPilotName(displayName));
  if (names.length > MAX_LISTED_NAME_COUNT) {
    const otherCount = names.splice(MAX_LISTED_NAME_COUNT - 1).length;
    names.push(formatCount(otherCount, 'other'));
  }
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

export function describeDrivers(drivers: { displayName: string }[]): string {
  if (drivers.length === 0) {
    return 'Nobody is coming yet';
  }
  return `${formatNames(drivers)} ${drivers.length === 1 ? 'is' : 'are'} coming`;
}

/** Says who can see a shared position. It names them only once the server has the same setting. */
export function describeAudience(liveShare: LiveShare, status: Partial<OwnLiveView>): string {
  if (liveShare === 'off') {
    return 'Nobody can see your position.';
  }
  const viewers = status.liveShare === liveShare ? status.viewers : undefined;
  const group = liveShare === 'friends' ? 'your friends' : 'your retrieve members';
  const audiences = [
    viewers ? formatNames(viewers) : group,
    status.followLinkCount && 'anyone with your follow link',
  ].filter(Boolean);
  return `Visible to ${audiences.join(', and to ') || 'nobody yet'}.`;
}
