import { createStore } from 'zustand/vanilla';

import { getRetryDelayMs } from '../api/backoff';

/** Runs an operation one call at a time, and again with backoff until it succeeds. */
export class RetryingTask {
  /** error is that of the last run, or undefined if it succeeded. */
  readonly status = createStore<{ isRunning: boolean; error?: unknown }>(() => ({
    isRunning: false,
  }));
  isStopped = false;
  private currentRun?: Promise<void>;
  private isRunRequested = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(
    private readonly operation: () => Promise<void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  /** Never rejects. Resolves after a run that started later than this call. */
  run(): Promise<void> {
    this.isRunRequested = true;
    // Starting in a microtask merges the requests of one synchronous batch of edits.
    this.currentRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.currentRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runWhileRequested(): Promise<void> {
    clearTimeout(this.retryTimer);
    while (this.isRunRequested && !this.isStopped) {
      this.isRunRequested = false;
      await this.runOnce();
    }
    this.currentRun = undefined;
    if (this.failureCount > 0 && !this.isStopped) {
      this.retryTimer = setTimeout(() => void this.run(), getRetryDelayMs(this.failureCount - 1));
    }
  }

  private async runOnce(): Promise<void> {
    this.status.setState({ isRunning: true });
    try {
      await this.operation();
      this.failureCount = 0;
      this.status.setState({ isRunning: false, error: undefined });
    } catch (error) {
      this.failureCount++;
      this.onError(error);
      this.status.setState({ isRunning: false, error });
    }
  }
}
