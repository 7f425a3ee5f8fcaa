import type { SettingsFields } from '@flight-logger/contract';

import type { LiveContext } from './liveContext';
import { PolledRequest } from './polledRequest';

export type LiveShare = SettingsFields['liveShare'];

/** The sharing setting as chosen on this phone, which the server may not know yet. */
export class Audience {
  readonly request: PolledRequest;

  constructor(private readonly context: LiveContext) {
    this.request = new PolledRequest(context, 'Sync sharing setting');
  }

  get liveShare(): LiveShare {
    return this.context.account.data.settings.get().liveShare;
  }

  get isUnsynced(): boolean {
    const { data, pilotId } = this.context.account;
    return (
      data.settings.collection.records.get(pilotId)?.pending?.updatedAt.liveShare !== undefined
    );
  }

  /** Until the setting is synced, the server would pass a message to the previous audience. */
  get canSend(): boolean {
    return this.liveShare !== 'off' && !this.isUnsynced;
  }

  /** Retries the sync of the setting, whose own timers do not run in the background. */
  poll(): void {
    this.request.poll(this.isUnsynced, (signal) => this.synchronizeSetting(signal));
  }

  private async synchronizeSetting(signal: AbortSignal): Promise<void> {
    const { sync } = this.context.account;
    await new Promise<void>((resolve) => {
      void sync.task.run().then(resolve);
      signal.addEventListener('abort', () => resolve());
    });
    if (!this.isUnsynced) {
      return;
    }
    if (signal.aborted) {
      sync.abortRequest();
    }
    throw new Error('liveShare is still in the outbox');
  }
}
