import type { TrackerType } from '@flight-logger/contract';
import { formatInstant, MINUTE_MS, SECOND_MS } from '@flight-logger/core';

import { decodeInReachFeed } from '../decoders/inReach';
import { decodeSpotFeed } from '../decoders/spot';
import type { TrackerMessage } from '../message';
import type { RequestLimits } from '../providerRequests';
import type { TrackerSettings } from '../settings';

// A day of inReach messages at the shortest tracking interval is about 2 MB.
const FEED_LIMITS: RequestLimits = { timeoutMs: 10 * SECOND_MS, maxResponseBytes: 5 * 1024 * 1024 };
const SPOT_POLL_INTERVAL_MS = 2.5 * MINUTE_MS;

interface FeedProtocol {
  type: 'inreach' | 'spot';
  settingName: keyof TrackerSettings;
  firstPollDelayMs: number;
  pollIntervalMs: number;
  /** Returns the URL of a feed's messages since startMs, relative to the provider's base URL. */
  getFeedPath(feedId: string, startMs: number): string;
  decodeFeed(text: string): TrackerMessage[];
}

export interface FeedProvider extends FeedProtocol, RequestLimits {
  /** Without a trailing slash. */
  baseUrl: string;
}

/** Returns YYYY-MM-DDTHH:MM:SS in UTC. */
function formatDateTime(timeMs: number): string {
  return formatInstant(timeMs).slice(0, 19);
}

export const FEED_PROTOCOLS: FeedProtocol[] = [
  {
    type: 'inreach',
    settingName: 'INREACH_FEED_URL',
    firstPollDelayMs: 0,
    pollIntervalMs: 5 * MINUTE_MS,
    getFeedPath: (feedId, startMs) => `${feedId}?d1=${formatDateTime(startMs)}Z`,
    decodeFeed: decodeInReachFeed,
  },
  {
    type: 'spot',
    settingName: 'SPOT_FEED_URL',
    // SPOT blocks a server that polls a feed early, which unpairing and pairing it again would do.
    firstPollDelayMs: SPOT_POLL_INTERVAL_MS,
    pollIntervalMs: SPOT_POLL_INTERVAL_MS,
    getFeedPath: (feedId, startMs) =>
      `${feedId}/message.json?startDate=${formatDateTime(startMs)}-0000`,
    decodeFeed: decodeSpotFeed,
  },
];

/** Returns the providers that the operator has enabled. */
export function getFeedProviders(settings: TrackerSettings): FeedProvider[] {
  return FEED_PROTOCOLS.flatMap((protocol) => {
    const baseUrl = settings[protocol.settingName]?.replace(/\/$/, '');
    return baseUrl ? { ...protocol, ...FEED_LIMITS, baseUrl } : [];
  });
}

export function isSatelliteTracker({ type }: { type: TrackerType }): boolean {
  return FEED_PROTOCOLS.some((protocol) => protocol.type === type);
}
