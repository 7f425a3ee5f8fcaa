import { isSampleStale, type LatLon } from '@flight-logger/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BaseRuntime } from '../../baseRuntime';
import type { LocationAccess, RawFix } from '../../services/location';
import { ClockMapping } from './clockMapping';
import { FixValidator, type GpsFix } from './fixValidator';
import { runIsolated } from './runIsolated';

// The system sends no event when location is turned off or on from the quick settings.
const ACCESS_POLL_INTERVAL_MS = 2000;

interface LocationState {
  /** Undefined until the system has first replied. */
  access?: LocationAccess;
  lastFix?: GpsFix;
  /** The accuracy of the newest fix, even one that was dropped. */
  signal?: { timeMs: number; accuracyM?: number };
}

type LocationListener = (fixes: GpsFix[]) => void | Promise<void>;

/** Shares the one location task between the recorder and every other feature that needs fixes. */
export class LocationUpdates {
  readonly store: StoreApi<LocationState> = createStore(() => ({}));
  private readonly validator = new FixValidator();
  private readonly fixClock = new ClockMapping(0);
  private readonly listeners = new Set<LocationListener>();
  private readonly holders = new Set<string>();
  private readonly unsubscribeAppState: () => void;
  /** Undefined when unknown, as at launch: the system keeps the task across launches. */
  private isUpdating?: boolean;
  private reconciliation = Promise.resolve();
  private pollTimer?: ReturnType<typeof setInterval>;

  /** recordFixes receives each batch first, and the listeners wait for it. */
  constructor(
    private readonly runtime: Pick<BaseRuntime, 'services' | 'log'>,
    private readonly recordFixes: LocationListener,
  ) {
    const { location, appState } = runtime.services;
    location.setHandler((rawFixes, error) => this.handleBatch(rawFixes, error));
    this.unsubscribeAppState = appState.subscribe(({ isForeground }) => {
      if (isForeground) {
        // Android may have ended the foreground service, and starts one only for a visible app.
        this.isUpdating = undefined;
        void this.reconcileUpdates();
      }
    });
    void this.reconcileUpdates();
  }

  /** Keeps updates on until holder releases them. Never requests permission. Safe to repeat. */
  acquireUpdates(holder: string): void {
    if (!this.holders.has(holder)) {
      this.holders.add(holder);
      this.pollTimer ??= setInterval(() => this.pollAccess(), ACCESS_POLL_INTERVAL_MS);
      void this.reconcileUpdates();
    }
  }

  /** Updates are not interrupted if another holder acquires them in the same tick. */
  releaseUpdates(holder: string): void {
    if (this.holders.delete(holder) && this.holders.size === 0) {
      this.stopPolling();
      void this.reconcileUpdates();
    }
  }

  /**
   * Calls listener on every run of the location task, after the recording has its fixes. The task
   * awaits it, so it works while timers are frozen. fixes has passed the accuracy filter but not
   * the jump filter, and can be empty. Returns a function that removes the listener.
   */
  addListener(listener: LocationListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns the current time on the clock of the fixes, which the phone's clock may not match. */
  getTimeMs(): number {
    return this.fixClock.convertTimeMs(this.runtime.services.clock.getTimeMs());
  }

  async requestAccess(): Promise<LocationAccess> {
    const access = await this.runtime.services.location.requestAccess();
    await this.reconcileUpdates();
    return access;
  }

  /** Resolves with undefined if there is no permission or no position. Never rejects. */
  async getCurrentPosition({ shouldRequestAccess = false } = {}): Promise<LatLon | undefined> {
    const { location } = this.runtime.services;
    const { lastFix } = this.store.getState();
    if (lastFix && !isSampleStale(lastFix.timeMs, this.getTimeMs())) {
      return { lat: lastFix.lat, lon: lastFix.lon };
    }
    try {
      const access = await (shouldRequestAccess ? this.requestAccess() : location.getAccess());
      const hasAccess = access === 'granted' || access === 'approximate';
      return hasAccess ? await location.getCurrentPosition() : undefined;
    } catch (error) {
      this.runtime.log.recordError('Get position', error);
      return undefined;
    }
  }

  /** Detaches this runtime. The system's updates continue, as they do when the app is killed. */
  stop(): void {
    this.unsubscribeAppState();
    this.stopPolling();
  }

  private async handleBatch(rawFixes: RawFix[], error: unknown): Promise<void> {
    const { log, services } = this.runtime;
    if (error) {
      log.recordError('Location task', error);
    }
    const phoneTimeMs = services.clock.getTimeMs();
    const fixes = rawFixes.flatMap((rawFix) => this.validator.addFix(rawFix, phoneTimeMs));
    const newestFix = fixes.at(-1);
    if (newestFix) {
      this.fixClock.addObservation(phoneTimeMs, newestFix.timeMs);
    }
    await runIsolated(log, 'Record fixes', () => this.recordFixes(fixes));
    await runIsolated(log, 'Publish fix', () => this.publishFix(newestFix, rawFixes.at(-1)));
    await Promise.all(
      Array.from(this.listeners, (listener) =>
        runIsolated(log, 'Location listener', () => listener(fixes)),
      ),
    );
  }

  private publishFix(fix: GpsFix | undefined, rawFix: RawFix | undefined): void {
    this.store.setState(({ lastFix }) => ({
      lastFix: fix ?? lastFix,
      signal: { timeMs: this.getTimeMs(), accuracyM: rawFix?.accuracyM },
    }));
  }

  private pollAccess(): void {
    if (this.runtime.services.appState.getState().isForeground) {
      void this.reconcileUpdates();
    }
  }

  private stopPolling(): void {
    clearInterval(this.pollTimer);
    this.pollTimer = undefined;
  }

  /** Reads the access, then starts or stops updates to match the holders. Calls never overlap. */
  private reconcileUpdates(): Promise<void> {
    this.reconciliation = this.reconciliation.then(() =>
      runIsolated(this.runtime.log, 'Switch location updates', () => this.switchUpdates()),
    );
    return this.reconciliation;
  }

  private async switchUpdates(): Promise<void> {
    const { location } = this.runtime.services;
    const access = await location.getAccess();
    if (access !== this.store.getState().access) {
      // Android does not resume a request that it rejected or cancelled.
      this.isUpdating = undefined;
      this.store.setState({ access });
    }
    if (this.holders.size === 0 && this.isUpdating !== false) {
      await location.stopUpdates();
      this.isUpdating = false;
    } else if (this.holders.size > 0 && access === 'granted' && !this.isUpdating) {
      await location.startUpdates();
      this.isUpdating = true;
    }
  }
}
