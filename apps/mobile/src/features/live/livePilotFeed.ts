import {
  getLiveChannel,
  liveMessageSchema,
  routes,
  TRAIL_DURATION_MS,
  type LivePilot,
  type LivePosition,
} from '@flight-logger/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { RetryingTask } from '../../sync/retryingTask';
import type { LiveContext } from './liveContext';

function applyPosition(pilot: LivePilot, position: LivePosition | undefined): LivePilot {
  if (!position || (pilot.position && position.t <= pilot.position.t)) {
    return pilot;
  }
  const cutoffMs = Date.parse(position.t) - TRAIL_DURATION_MS;
  const trail = [...pilot.trail.filter(({ t }) => Date.parse(t) >= cutoffMs), position];
  return { ...pilot, position, trail };
}

/** The pilots whom this one may follow: fetched as a list, then moved by their live channels. */
export class LivePilotFeed {
  /** pilots is undefined until the first response. It is never written to disk. */
  readonly store: StoreApi<{ pilots?: LivePilot[] }> = createStore(() => ({}));
  readonly refreshTask: RetryingTask;
  private readonly unsubscribeByPilotId = new Map<string, () => void>();
  /** The positions received since the latest request started, which its response may lack. */
  private readonly recentPositionByPilotId = new Map<string, LivePosition>();

  constructor(private readonly context: LiveContext) {
    this.refreshTask = new RetryingTask(
      () => this.fetchPilots(),
      (error) => context.log.recordError('Fetch live pilots', error),
    );
  }

  private getPilots(): LivePilot[] {
    return this.store.getState().pilots ?? [];
  }

  private async fetchPilots(): Promise<void> {
    this.recentPositionByPilotId.clear();
    const pilots = await this.context.account.api.request(routes.listLivePilots);
    this.setPilots(
      pilots.map((pilot) => applyPosition(pilot, this.recentPositionByPilotId.get(pilot.id))),
    );
  }

  private setPilots(pilots: LivePilot[]): void {
    this.store.setState({ pilots });
    const pilotIds = new Set(pilots.map(({ id }) => id));
    for (const [pilotId, unsubscribe] of this.unsubscribeByPilotId) {
      if (!pilotIds.has(pilotId)) {
        unsubscribe();
        this.unsubscribeByPilotId.delete(pilotId);
      }
    }
    for (const pilotId of pilotIds) {
      if (!this.unsubscribeByPilotId.has(pilotId)) {
        this.unsubscribeByPilotId.set(pilotId, this.subscribeToPilot(pilotId));
      }
    }
  }

  private subscribeToPilot(pilotId: string): () => void {
    return this.context.account.socket.subscribe(getLiveChannel(pilotId), {
      onMessage: (data) => this.handleMessage(pilotId, data),
      onDenied: () => {
        this.setPilots(this.getPilots().filter(({ id }) => id !== pilotId));
        void this.refreshTask.run();
      },
    });
  }

  private handleMessage(pilotId: string, data: unknown): void {
    const message = liveMessageSchema.parse(data);
    // An SOS with no fix arrives with the list, which the refresh channel has invalidated.
    if (message.lat === null) {
      return;
    }
    const pilots = this.getPilots();
    const pilot = pilots.find(({ id }) => id === pilotId);
    if (message.state !== pilot?.position?.state) {
      // A change of state can end a landing report or an alert.
      void this.refreshTask.run();
    }
    this.recentPositionByPilotId.set(pilotId, message);
    this.store.setState({
      pilots: pilots.map((other) => (other === pilot ? applyPosition(other, message) : other)),
    });
  }
}
