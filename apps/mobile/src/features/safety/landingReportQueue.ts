import {
  POSITION_RETENTION_MS,
  routes,
  type LandingReport,
  type LandingStatus,
} from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';
import type { StoreApi } from 'zustand/vanilla';

import type { Audience } from '../live/audience';
import { createBestEffortStore, type LiveContext } from '../live/liveContext';
import type { OwnStatus } from '../live/ownStatus';
import { PolledRequest } from '../live/polledRequest';

/** reportedAt is on the phone's clock. */
export interface LocalReport extends Omit<LandingReport, 'drivers'> {
  isDelivered: boolean;
}

/** Keeps the newest report made on this phone on disk. An unsent older one is no longer true. */
export class LandingReportQueue {
  readonly store: StoreApi<{ report?: LocalReport }>;
  readonly request: PolledRequest;

  constructor(
    private readonly context: LiveContext,
    private readonly audience: Audience,
    private readonly status: OwnStatus,
  ) {
    this.store = createBestEffortStore(context, 'landingReport', {});
    this.request = new PolledRequest(context, 'Send landing report');
    status.store.subscribe(({ landingReport }) => this.applyServerReport(landingReport));
  }

  get report(): LocalReport | undefined {
    return this.store.getState().report;
  }

  get hasLiftRequest(): boolean {
    return this.report?.status === 'need_lift';
  }

  addReport(status: LandingStatus): void {
    const { clock, crypto } = this.context.services;
    const reportedAt = formatInstant(clock.getTimeMs());
    const report = { id: crypto.createId(), status, reportedAt, isDelivered: false };
    this.store.setState({ report });
    this.request.resetRetryInterval();
  }

  /** A report ends in flight, after 24 h, and when sharing is turned off. */
  deleteEndedReport({ isFlying }: { isFlying: boolean }): void {
    const { report } = this;
    if (!report) {
      return;
    }
    const ageMs = this.context.services.clock.getTimeMs() - Date.parse(report.reportedAt);
    if (isFlying || ageMs >= POSITION_RETENTION_MS || this.audience.liveShare === 'off') {
      this.store.setState({ report: undefined });
    }
  }

  /** An unsent "I'm OK" waits during an SOS, which it would contradict. */
  poll({ hasSos }: { hasSos: boolean }): void {
    const isContradicted = hasSos && this.report?.status === 'ok';
    if (this.audience.canSend && !isContradicted) {
      this.request.poll(this.report?.isDelivered === false, (signal) => this.sendReport(signal));
    } else {
      this.request.abort();
    }
  }

  private async sendReport(signal: AbortSignal): Promise<void> {
    if (!this.report) {
      return;
    }
    const { id, status, reportedAt } = this.report;
    await this.context.account.api.request(routes.reportLandingStatus, {
      params: { id },
      body: { status, reportedAt },
      signal,
    });
    this.status.handleWrite();
    if (this.report?.id === id) {
      this.store.setState({ report: { id, status, reportedAt, isDelivered: true } });
    }
  }

  /** A driver's "Picked up" changes the status, and a report from another device replaces it. */
  private applyServerReport(serverReport: LandingReport | null | undefined): void {
    const { report } = this;
    if (report?.isDelivered) {
      const isCurrent = serverReport?.id === report.id;
      this.store.setState({
        report: isCurrent ? { ...report, status: serverReport.status } : undefined,
      });
    }
  }
}
