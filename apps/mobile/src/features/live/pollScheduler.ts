import { HOUR_MS, SECOND_MS } from '@flight-logger/core';

import type { LocationUpdates } from '../recording/locationUpdates';
import type { LiveContext } from './liveContext';

export const LOCATION_HOLDER = 'live';
const POLL_INTERVAL_MS = SECOND_MS;
// Only location updates let a queued message retry in the background, and they drain the battery.
const MAX_BACKGROUND_RETRY_DURATION_MS = 3 * HOUR_MS;

/** Keeps polls coming while there is work: from the location task, and from a timer with no GPS. */
export class PollScheduler {
  private timer?: ReturnType<typeof setInterval>;
  private queuedSinceMs?: number;

  constructor(
    private readonly context: LiveContext,
    private readonly location: LocationUpdates,
  ) {}

  setDemand({
    needsFixes,
    hasQueuedMessage,
  }: Record<'needsFixes' | 'hasQueuedMessage', boolean>): void {
    const nowMs = this.context.services.clock.getTimeMs();
    this.queuedSinceMs = hasQueuedMessage ? (this.queuedSinceMs ?? nowMs) : undefined;
    const canRetryInBackground =
      this.queuedSinceMs !== undefined &&
      nowMs - this.queuedSinceMs < MAX_BACKGROUND_RETRY_DURATION_MS;
    if (needsFixes || canRetryInBackground) {
      this.location.acquireUpdates(LOCATION_HOLDER);
    } else {
      this.location.releaseUpdates(LOCATION_HOLDER);
    }
    if (needsFixes || hasQueuedMessage) {
      this.timer ??= setInterval(this.context.requestPoll, POLL_INTERVAL_MS);
    } else {
      this.stopTimer();
    }
  }

  stopTimer(): void {
    clearInterval(this.timer);
    this.timer = undefined;
  }
}
