import {
  FLYING_POSITION_INTERVAL_MS,
  getLiveRefreshChannel,
  LANDED_POSITION_INTERVAL_MS,
  type LandingStatus,
  type LiveFix,
} from '@flight-logger/contract';
import { isSampleStale, MINUTE_MS } from '@flight-logger/core';

import type { Account } from '../../account';
import type { BaseRuntime } from '../../baseRuntime';
import type { RetryingTask } from '../../sync/retryingTask';
import { createPushRegistration } from '../push/registration';
import type { GpsFix } from '../recording/fixValidator';
import type { FlightRecorder } from '../recording/flightRecorder';
import type { LocationUpdates } from '../recording/locationUpdates';
import { runIsolated } from '../recording/runIsolated';
import { startLandingNotifications } from '../safety/landingNotification';
import { LandingReportQueue } from '../safety/landingReportQueue';
import { SosQueue } from '../safety/sosQueue';
import { Audience } from './audience';
import type { LiveContext } from './liveContext';
import { getCurrentFix, LiveFixFilter } from './liveFixFilter';
import { LivePilotFeed } from './livePilotFeed';
import { OwnStatus } from './ownStatus';
import { PollScheduler } from './pollScheduler';
import { PositionPublisher } from './positionPublisher';
import { Sharing } from './sharing';
import { getPositionIntervalMs } from './sharingState';

// Outside a recording the GPS is off, so the pilot may be far from an older fix.
const MAX_SOS_FIX_AGE_MS = 10 * MINUTE_MS;

export interface LiveDependencies extends Pick<BaseRuntime, 'services' | 'log' | 'session'> {
  location: LocationUpdates;
  recorder: FlightRecorder;
}

/**
 * Live sharing, SOS and retrieve for the signed-in pilot. Every run of the location task polls
 * each part, so all of them work with no screen mounted and with timers frozen.
 */
export class LiveSession {
  readonly audience: Audience;
  readonly feed: LivePilotFeed;
  readonly publisher: PositionPublisher;
  readonly pushRegistration: RetryingTask;
  readonly reports: LandingReportQueue;
  readonly sharing: Sharing;
  readonly sos: SosQueue;
  readonly status: OwnStatus;
  private readonly context: LiveContext;
  private readonly fixFilter = new LiveFixFilter();
  private readonly scheduler: PollScheduler;
  private readonly subscriptions: (() => void)[];
  private lastFix?: LiveFix;

  constructor(
    private readonly runtime: LiveDependencies,
    account: Account,
  ) {
    const { services, log, location, recorder, session } = runtime;
    const requestPoll = (): void => void runIsolated(log, 'Poll live session', () => this.poll());
    const context = { account, services, log, isStopped: false, requestPoll };
    this.context = context;
    this.audience = new Audience(context);
    this.status = new OwnStatus(context);
    this.sos = new SosQueue(context, this.status);
    this.reports = new LandingReportQueue(context, this.audience, this.status);
    this.publisher = new PositionPublisher(context, this.audience, this.status);
    this.sharing = new Sharing(context, recorder);
    this.feed = new LivePilotFeed(context);
    this.pushRegistration = createPushRegistration(context);
    this.scheduler = new PollScheduler(context, location);
    startLandingNotifications(context, this.sharing.store);
    this.subscriptions = [
      location.addListener((fixes) => this.handleFixes(fixes)),
      recorder.store.subscribe(requestPoll),
      account.data.settings.collection.records.subscribe(requestPoll),
      services.network.status.subscribe(({ isOnline }) => isOnline && this.retryRequests()),
      services.appState.subscribe(({ isForeground }) => isForeground && this.retryRequests()),
      session.store.subscribe(
        ({ isExpired }, previous) => previous.isExpired && !isExpired && this.handleSignIn(),
      ),
      account.socket.subscribe(getLiveRefreshChannel(account.pilotId), {
        onSubscribed: () => void this.refreshViews(),
        onMessage: () => {
          void this.refreshViews();
          // The server also sends this message when a friendship changes.
          void account.queryClient.invalidateQueries({ queryKey: ['pilots'] });
        },
      }),
    ];
    this.handleSignIn();
  }

  startSharing(): void {
    this.sharing.startSharing();
    this.poll();
  }

  /** Also deletes the stored positions, so that the silence raises no alert. */
  stopSharing(): void {
    this.sharing.stopSharing();
    this.publisher.deletePositions();
    this.poll();
  }

  /** Sends at once, with or without a fix. */
  raiseSos(): void {
    this.updateSharing();
    this.sos.raiseSos(this.getSosFix());
    this.poll();
    void runIsolated(this.runtime.log, 'Locate SOS', () => this.locateSos());
  }

  cancelSos(): void {
    this.sos.cancelSos();
    this.poll();
  }

  reportLanding(status: LandingStatus): void {
    this.reports.addReport(status);
    this.sharing.markLandingReported();
    this.publisher.skipInterval();
    this.poll();
    if (status === 'need_lift') {
      const { location, log } = this.runtime;
      void runIsolated(log, 'Request location access', () => location.requestAccess());
    }
  }

  /** Fetches the pilot's own status and the live pilots again. Never rejects. */
  refreshViews(): Promise<void> {
    this.status.invalidate();
    this.context.requestPoll();
    return this.feed.refreshTask.run();
  }

  /** Queued messages stay on disk, and location updates continue as they do when the app is killed. */
  stop(): void {
    this.context.isStopped = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.feed.refreshTask.stop();
    this.pushRegistration.stop();
    this.scheduler.stopTimer();
  }

  private handleSignIn(): void {
    this.retryRequests();
    void this.pushRegistration.run();
  }

  private handleFixes(fixes: GpsFix[]): void {
    const nowMs = this.runtime.location.getTimeMs();
    this.lastFix = this.fixFilter.addFixes(fixes, nowMs) ?? this.lastFix;
    this.poll();
  }

  private getSosFix(): LiveFix | null {
    if (!this.lastFix) {
      return null;
    }
    const isRecording = this.sharing.store.getState().recordingId !== undefined;
    const ageMs = this.runtime.location.getTimeMs() - Date.parse(this.lastFix.t);
    return isRecording || ageMs < MAX_SOS_FIX_AGE_MS ? this.lastFix : null;
  }

  /** Under trees or in a gorge, no fix may ever pass the accuracy filter. */
  private async locateSos(): Promise<void> {
    const fix = await getCurrentFix(this.runtime, { shouldRequestAccess: true });
    if (fix && this.sos.store.getState().sos?.fix === null) {
      this.sos.setFix(fix);
      this.context.requestPoll();
    }
  }

  private retryRequests(): void {
    this.sos.cancellationRequest.resetRetryInterval();
    for (const { request } of [
      this.sos,
      this.audience,
      this.publisher,
      this.reports,
      this.status,
    ]) {
      request.resetRetryInterval();
    }
    void this.refreshViews();
  }

  private poll(): void {
    if (this.context.isStopped) {
      return;
    }
    const { lastFix } = this;
    const nowMs = this.runtime.location.getTimeMs();
    const freshFix = lastFix && !isSampleStale(Date.parse(lastFix.t), nowMs) ? lastFix : undefined;
    this.updateSharing();
    const { isFlying } = this.sharing.store.getState();
    if (freshFix) {
      this.sos.setFix(freshFix);
      this.publisher.setPosition(freshFix, isFlying ? 'flying' : 'landed');
    }
    this.sos.poll(isFlying ? FLYING_POSITION_INTERVAL_MS : LANDED_POSITION_INTERVAL_MS);
    this.audience.poll();
    this.publisher.poll();
    this.reports.poll({ hasSos: !this.sos.isEmpty });
    this.status.poll();
    this.scheduleNextPoll();
  }

  private updateSharing(): void {
    this.sharing.updateState(this.reports);
    this.reports.deleteEndedReport(this.sharing.store.getState());
    const isOff = this.audience.liveShare === 'off';
    const hasSos = this.sos.store.getState().sos !== undefined;
    const { hasLiftRequest } = this.reports;
    if (isOff || this.reports.report?.status === 'picked_up') {
      this.sharing.endLandedSharing();
    } else if (!hasSos) {
      this.sharing.endExpiredSharing();
    }
    const nowMs = this.runtime.services.clock.getTimeMs();
    const state = this.sharing.store.getState();
    this.publisher.setIntervalMs(
      isOff ? undefined : getPositionIntervalMs(state, { hasLiftRequest, hasSos }, nowMs),
    );
  }

  private scheduleNextPoll(): void {
    const { sos, cancelledIds } = this.sos.store.getState();
    this.scheduler.setDemand({
      needsFixes: sos !== undefined || this.publisher.store.getState().intervalMs !== undefined,
      hasQueuedMessage:
        cancelledIds.length > 0 ||
        this.reports.report?.isDelivered === false ||
        this.publisher.deletion.getState().isPending,
    });
  }
}
