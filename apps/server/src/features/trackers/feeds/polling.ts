import { DAY_MS, formatInstant, HOUR_MS, MINUTE_MS, SECOND_MS } from '@flight-logger/core';
import { and, eq, isNull, lte } from 'drizzle-orm';

import { isActivePilot } from '../../../access/pilots';
import type { ServerContext } from '../../../context';
import type { Database } from '../../../db/database';
import { isFutureDated } from '../../live/positions';
import { ingestMessage, ingestStatus } from '../ingestMessage';
import { enqueueProviderJob } from '../jobDefinitions';
import type { TrackerMessage } from '../message';
import { ProviderError } from '../providerError';
import { acquireRequestPermit, fetchText, suspendRequests } from '../providerRequests';
import { updateTracker } from '../queries';
import { trackers, type TrackerRow } from '../tables';
import type { FeedProvider } from './providers';

// SPOT requires 2 s between feeds. It makes 1,800 requests an hour, of the 2,000 that Garmin allows.
const REQUEST_INTERVAL_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 30 * MINUTE_MS;
// Garmin blocks an address for an hour.
const DEFAULT_RETRY_AFTER_MS = HOUR_MS;
// A satellite can deliver an emergency after a newer tracking message.
const POLL_OVERLAP_MS = HOUR_MS;

/** Returns the most overdue tracker, unless the provider's limit allows no request yet. */
async function claimDueTracker(
  transaction: Database,
  { type, pollIntervalMs }: FeedProvider,
  nowMs: number,
): Promise<TrackerRow | undefined> {
  const isDue = and(eq(trackers.type, type), lte(trackers.nextPollAt, formatInstant(nowMs)));
  const [tracker] = await transaction
    .select()
    .from(trackers)
    .where(and(isDue, isActivePilot(trackers.ownerId)))
    .orderBy(trackers.nextPollAt)
    .limit(1)
    .for('no key update', { skipLocked: true });
  if (!tracker) {
    return undefined;
  }
  // The next feed gets a job of its own, which does not wait for this feed's response.
  await enqueueProviderJob(transaction, type, formatInstant(nowMs + REQUEST_INTERVAL_MS));
  const permit = { nowMs, intervalMs: REQUEST_INTERVAL_MS };
  if (!(await acquireRequestPermit(transaction, type, permit))) {
    return undefined;
  }
  const nextPollAt = formatInstant(nowMs + pollIntervalMs);
  await updateTracker(transaction, tracker.id, { nextPollAt });
  return tracker;
}

/** Returns the messages oldest first. */
async function fetchMessages(
  provider: FeedProvider,
  { deviceId, lastSeenAt }: TrackerRow,
  nowMs: number,
): Promise<TrackerMessage[]> {
  const lastSeenMs = lastSeenAt ? Date.parse(lastSeenAt) : 0;
  const startMs = Math.max(nowMs - DAY_MS, lastSeenMs - POLL_OVERLAP_MS);
  const url = `${provider.baseUrl}/${provider.getFeedPath(deviceId, startMs)}`;
  const messages = provider.decodeFeed(await fetchText(url, provider));
  return messages.sort((first, second) => first.timeMs - second.timeMs);
}

async function ingestNewMessages(
  context: ServerContext,
  tracker: TrackerRow,
  messages: TrackerMessage[],
): Promise<void> {
  let { lastSeenAt } = tracker;
  for (const message of messages) {
    const t = formatInstant(message.timeMs);
    const isNew = t > (tracker.lastSeenAt ?? '');
    // The history from before the pairing shows that the link works, and must raise no alert.
    if (t >= tracker.pairedAt) {
      if (isNew) {
        await ingestMessage(context, tracker, message);
      } else if (message.status === 'emergency') {
        await ingestStatus(context, tracker, message);
      }
    }
    if (isNew && !isFutureDated({ t }, context.clock.getTimeMs())) {
      lastSeenAt = t;
    }
  }
  const changes = { lastSeenAt, errorCode: null, failedPollCount: 0 };
  await updateTracker(context.database, tracker.id, changes);
}

/** retryAfter is a number of seconds or an HTTP date. */
function parseRetryDelayMs({ retryAfter = '' }: ProviderError, nowMs: number): number {
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * SECOND_MS
    : Date.parse(retryAfter) - nowMs;
  return Number.isNaN(delayMs) ? DEFAULT_RETRY_AFTER_MS : Math.min(delayMs, DAY_MS);
}

async function recordFailedPoll(
  { database, clock, logger }: ServerContext,
  provider: FeedProvider,
  tracker: TrackerRow,
  error: unknown,
): Promise<void> {
  logger.warn({ error, provider: provider.type }, 'Tracker feed poll failed');
  const nowMs = clock.getTimeMs();
  const failedPollCount = tracker.failedPollCount + 1;
  const backoffMs = Math.min(provider.pollIntervalMs * 2 ** (failedPollCount - 1), MAX_BACKOFF_MS);
  await updateTracker(database, tracker.id, {
    errorCode: error instanceof ProviderError ? error.code : 'provider_unavailable',
    failedPollCount,
    nextPollAt: formatInstant(nowMs + backoffMs),
  });
  // The limit applies to this server's address, so it delays every pilot's messages.
  if (error instanceof ProviderError && error.code === 'provider_rate_limited') {
    const retryAt = formatInstant(nowMs + parseRetryDelayMs(error, nowMs));
    await suspendRequests(database, provider.type, retryAt);
    await database
      .update(trackers)
      .set({ errorCode: error.code })
      .where(and(eq(trackers.type, provider.type), isNull(trackers.errorCode)));
  }
}

export async function pollNextFeed(context: ServerContext, provider: FeedProvider): Promise<void> {
  const { database, clock } = context;
  const tracker = await database.transaction((transaction) =>
    claimDueTracker(transaction, provider, clock.getTimeMs()),
  );
  if (!tracker) {
    return;
  }
  let messages: TrackerMessage[];
  try {
    messages = await fetchMessages(provider, tracker, clock.getTimeMs());
  } catch (error) {
    return recordFailedPoll(context, provider, tracker, error);
  }
  await ingestNewMessages(context, tracker, messages);
}
