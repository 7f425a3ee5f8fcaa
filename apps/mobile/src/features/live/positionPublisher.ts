import { routes, type LiveFix, type PositionReport } from '@flight-logger/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Audience } from './audience';
import { createBestEffortStore, type LiveContext } from './liveContext';
import type { OwnStatus } from './ownStatus';
import { PolledRequest } from './polledRequest';

// Fix times scatter around the whole second, which would stretch 10 s to 11 s.
const FIX_TIME_TOLERANCE_MS = 500;

interface PublisherState {
  /** Undefined while the pilot is not sharing. */
  intervalMs?: number;
  /** The newest position that the server has received since sharing started. */
  lastSent?: PositionReport;
  hasFailed: boolean;
}

/** Sends the newest position at an interval. It holds only one, so there is nothing to backfill. */
export class PositionPublisher {
  readonly store: StoreApi<PublisherState> = createStore<PublisherState>(() => ({
    hasFailed: false,
  }));
  readonly deletion: StoreApi<{ isPending: boolean }>;
  readonly request: PolledRequest;
  private position?: PositionReport;
  private isUrgent = false;

  constructor(
    private readonly context: LiveContext,
    private readonly audience: Audience,
    private readonly status: OwnStatus,
  ) {
    this.deletion = createBestEffortStore(context, 'positionDeletion', { isPending: false });
    this.request = new PolledRequest(context, 'Publish position');
  }

  /** undefined ends sharing and discards the unsent position. */
  setIntervalMs(intervalMs: number | undefined): void {
    if (intervalMs === this.store.getState().intervalMs) {
      return;
    }
    if (intervalMs === undefined) {
      this.position = undefined;
      this.store.setState({ hasFailed: false }, true);
    } else {
      this.store.setState({ intervalMs });
    }
  }

  /** Replaces the unsent position. It is ignored while the pilot is not sharing. */
  setPosition(fix: LiveFix, state: PositionReport['state']): void {
    if (this.store.getState().intervalMs !== undefined) {
      this.position = { ...fix, state };
    }
  }

  /** Sends the next position without waiting for the interval. */
  skipInterval(): void {
    this.isUrgent = true;
  }

  /** Queues the deletion of the positions that the server holds. */
  deletePositions(): void {
    this.deletion.setState({ isPending: true });
    this.request.resetRetryInterval();
  }

  // One request serves both, so that a position under way cannot arrive after the deletion.
  poll(): void {
    if (this.deletion.getState().isPending) {
      this.request.poll(true, (signal) => this.sendDeletion(signal));
    } else if (this.audience.canSend) {
      this.request.poll(this.isPositionDue(), (signal) => this.sendPosition(signal));
    } else {
      this.request.abort();
    }
  }

  private isPositionDue(): boolean {
    const { intervalMs, lastSent } = this.store.getState();
    if (!this.position || intervalMs === undefined) {
      return false;
    }
    if (!lastSent) {
      return true;
    }
    // The difference is negative after the clock is set back.
    const elapsedMs = Math.abs(Date.parse(this.position.t) - Date.parse(lastSent.t));
    const isUrgent = this.isUrgent || this.position.state !== lastSent.state;
    return isUrgent ? elapsedMs > 0 : elapsedMs >= intervalMs - FIX_TIME_TOLERANCE_MS;
  }

  private async sendDeletion(signal: AbortSignal): Promise<void> {
    await this.context.account.api.request(routes.deletePositions, { signal });
    this.deletion.setState({ isPending: false });
  }

  private async sendPosition(signal: AbortSignal): Promise<void> {
    const { api, sync } = this.context.account;
    const body = this.position;
    try {
      const { status } = await this.status.updateFrom(() =>
        api.request(routes.publishPosition, { body, signal }),
      );
      this.isUrgent = false;
      // 'outdated' is a success: the pilot's tracker has sent a newer fix.
      const hasFailed = status.outcome === 'future_dated' || status.outcome === 'sharing_off';
      this.storeResult({ lastSent: body, hasFailed });
      if (status.liveShare !== this.audience.liveShare) {
        // Another device may have changed the setting, and the background has no socket.
        void sync.task.run();
      }
    } catch (error) {
      this.storeResult({ hasFailed: true });
      throw error;
    }
  }

  private storeResult(result: Partial<PublisherState>): void {
    if (this.store.getState().intervalMs !== undefined) {
      this.store.setState(result);
    }
  }
}
