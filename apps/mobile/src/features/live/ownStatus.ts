import { routes, type OwnLiveView } from '@flight-logger/contract';
import type { StoreApi } from 'zustand/vanilla';

import { createBestEffortStore, type LiveContext } from './liveContext';
import { PolledRequest } from './polledRequest';

/** The server's view of this pilot. It is stored, so that phone numbers are at hand offline. */
export class OwnStatus {
  /** Empty until the first response. It changes only to a status newer than every sent write. */
  readonly store: StoreApi<Partial<OwnLiveView>>;
  readonly request: PolledRequest;
  private isStale = true;
  private sequenceNumber = 0;
  private minSequenceNumber = 0;

  constructor(private readonly context: LiveContext) {
    this.store = createBestEffortStore(context, 'liveStatus', {});
    this.request = new PolledRequest(context, 'Fetch live status');
  }

  poll(): void {
    this.request.poll(this.isStale, (signal) => this.fetchView(signal));
  }

  /** Fetches again at the next poll. */
  invalidate(): void {
    this.isStale = true;
  }

  /** Call it when the server acknowledges a write. The responses under way may predate it. */
  handleWrite(): void {
    this.minSequenceNumber = ++this.sequenceNumber;
    this.invalidate();
  }

  /** Runs fetchStatus and stores its result, unless a later request has completed meanwhile. */
  async updateFrom<Status extends Partial<OwnLiveView>>(
    fetchStatus: () => Promise<Status>,
  ): Promise<{ status: Status; isApplied: boolean }> {
    const sequenceNumber = ++this.sequenceNumber;
    const status = await fetchStatus();
    const isApplied = sequenceNumber > this.minSequenceNumber;
    if (isApplied) {
      this.minSequenceNumber = sequenceNumber;
      this.store.setState(status);
    }
    return { status, isApplied };
  }

  async fetchView(signal: AbortSignal): Promise<void> {
    this.isStale = false;
    try {
      const { isApplied } = await this.updateFrom(() =>
        this.context.account.api.request(routes.getOwnLiveView, { signal }),
      );
      this.isStale ||= !isApplied;
    } catch (error) {
      this.isStale = true;
      throw error;
    }
  }
}
