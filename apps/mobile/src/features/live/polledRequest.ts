import { SECOND_MS } from '@flight-logger/core';

import type { LiveContext } from './liveContext';

const TIMEOUT_MS = 20 * SECOND_MS;
const DEFAULT_RETRY_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Runs one request at a time, with a timeout and a retry interval that use no timer: Android
 * freezes timers in the background, where the location task calls poll instead.
 */
export class PolledRequest {
  private controller?: AbortController;
  private startMs = 0;
  private hasFailed = false;

  constructor(
    private readonly context: LiveContext,
    private readonly operation: string,
    private readonly retryIntervalMs: number = DEFAULT_RETRY_INTERVAL_MS,
  ) {}

  /** Aborts an overdue attempt, or starts sendRequest if isNeeded. Never waits for the network. */
  poll(isNeeded: boolean, sendRequest: (signal: AbortSignal) => Promise<void>): void {
    // The absolute value keeps a clock that is set back from delaying a retry.
    const elapsedMs = Math.abs(this.context.services.clock.getTimeMs() - this.startMs);
    if (this.controller) {
      if (elapsedMs >= TIMEOUT_MS) {
        this.abort();
      }
    } else if (isNeeded && (!this.hasFailed || elapsedMs >= this.retryIntervalMs)) {
      void this.runAttempt(sendRequest);
    }
  }

  /** Lets the next poll start an attempt without waiting for the retry interval. */
  resetRetryInterval(): void {
    this.hasFailed = false;
  }

  abort(): void {
    this.controller?.abort();
  }

  private async runAttempt(sendRequest: (signal: AbortSignal) => Promise<void>): Promise<void> {
    this.controller = new AbortController();
    this.startMs = this.context.services.clock.getTimeMs();
    try {
      await sendRequest(this.controller.signal);
      this.hasFailed = false;
    } catch (error) {
      this.hasFailed = true;
      this.context.log.recordError(this.operation, error);
    }
    this.controller = undefined;
    this.context.requestPoll();
  }
}
