import { routes, type LiveFix } from '@flight-logger/contract';
import { formatInstant, SECOND_MS } from '@flight-logger/core';
import type { StoreApi } from 'zustand/vanilla';

import { createBestEffortStore, type LiveContext } from '../live/liveContext';
import type { OwnStatus } from '../live/ownStatus';
import { PolledRequest } from '../live/polledRequest';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

interface LocalSos {
  id: string;
  /** On the phone's clock. */
  pressedAt: string;
  /** The newest fix, whether or not it has been sent. */
  fix: LiveFix | null;
  /** Set once the server has acknowledged the SOS. fixAt is the time of the fix that it holds. */
  delivery?: { fixAt?: string };
}

export interface SosQueueState {
  /** The active SOS that was pressed on this phone. */
  sos?: LocalSos;
  /** The ids of the cancellations that the server has not acknowledged. */
  cancelledIds: string[];
}

/** Keeps an SOS and its cancellation on disk until the server has them, and moves it with the pilot. */
export class SosQueue {
  readonly store: StoreApi<SosQueueState>;
  readonly request: PolledRequest;
  readonly cancellationRequest: PolledRequest;

  constructor(
    private readonly context: LiveContext,
    private readonly status: OwnStatus,
  ) {
    this.store = createBestEffortStore<SosQueueState>(context, 'sosQueue', { cancelledIds: [] });
    this.request = new PolledRequest(context, 'Send SOS', RETRY_INTERVAL_MS);
    this.cancellationRequest = new PolledRequest(context, 'Cancel SOS', RETRY_INTERVAL_MS);
    status.store.subscribe(({ sos }) => {
      // The pilot has cancelled it on another device.
      if (sos === null && this.store.getState().sos?.delivery) {
        this.store.setState({ sos: undefined });
      }
    });
  }

  /** False from the press until the server has acknowledged the cancellation. */
  get isEmpty(): boolean {
    const { sos, cancelledIds } = this.store.getState();
    return sos === undefined && cancelledIds.length === 0;
  }

  /** Does nothing if this phone's SOS is already active. */
  raiseSos(fix: LiveFix | null): void {
    if (!this.store.getState().sos) {
      const { clock, crypto } = this.context.services;
      const pressedAt = formatInstant(clock.getTimeMs());
      this.store.setState({ sos: { id: crypto.createId(), pressedAt, fix } });
      this.request.resetRetryInterval();
    }
  }

  /** Also cancels an SOS from the pilot's tracker or other phone. */
  cancelSos(): void {
    const { sos, cancelledIds } = this.store.getState();
    // An unacknowledged SOS is cancelled too: it may have arrived with its response lost.
    const activeIds = [sos, this.status.store.getState().sos].flatMap((active) => active?.id ?? []);
    this.store.setState({
      sos: undefined,
      cancelledIds: [...new Set([...cancelledIds, ...activeIds])],
    });
    this.request.abort();
  }

  setFix(fix: LiveFix): void {
    const { sos } = this.store.getState();
    if (sos && sos.fix !== fix) {
      this.store.setState({ sos: { ...sos, fix } });
    }
  }

  /** After the delivery, it sends a newer fix every intervalMs. Only retrieve members receive it. */
  poll(intervalMs: number): void {
    const { sos, cancelledIds } = this.store.getState();
    this.request.poll(sos !== undefined && isSendDue(sos, intervalMs), (signal) =>
      this.sendSos(signal),
    );
    this.cancellationRequest.poll(cancelledIds.length > 0, (signal) =>
      this.sendCancellation(cancelledIds[0], signal),
    );
  }

  private async sendSos(signal: AbortSignal): Promise<void> {
    const { sos } = this.store.getState();
    if (!sos) {
      return;
    }
    const { id, pressedAt, fix } = sos;
    const body = { pressedAt, fix };
    await this.context.account.api.request(routes.raiseSos, { params: { id }, body, signal });
    if (sos.delivery) {
      // The background has no socket to say who has seen the SOS.
      this.status.invalidate();
    } else {
      this.status.handleWrite();
    }
    const current = this.store.getState().sos;
    if (current?.id === id) {
      this.store.setState({ sos: { ...current, delivery: { fixAt: fix?.t } } });
    }
  }

  private async sendCancellation(id: string, signal: AbortSignal): Promise<void> {
    await this.context.account.api.request(routes.cancelSos, { params: { id }, signal });
    // The id stays queued until the stored status has dropped it, so the SOS never shows again.
    this.status.handleWrite();
    await this.status.fetchView(signal);
    this.store.setState(({ cancelledIds }) => ({
      cancelledIds: cancelledIds.filter((cancelledId) => cancelledId !== id),
    }));
  }
}

function isSendDue({ fix, delivery }: LocalSos, intervalMs: number): boolean {
  if (!delivery || !fix) {
    return !delivery;
  }
  return !delivery.fixAt || Math.abs(Date.parse(fix.t) - Date.parse(delivery.fixAt)) >= intervalMs;
}
