import { setImmediate } from 'node:timers/promises';

import type { PositionReport, SettingsFields } from '@flight-logger/contract';
import { HOUR_MS, SECOND_MS, type TrackPoint } from '@flight-logger/core';
import { onTestFinished, vi } from 'vitest';

import type { LiveSession } from '../../apps/mobile/src/features/live/liveSession';
import { createOfflineServices } from '../../dev/fakes/offlineServices';
import { playTrack } from '../../dev/fakes/playTrack';
import { createStraightTrack } from '../../dev/simulator';
import { TestPhone } from './phone';
import type { ServerUnderTest, TestPilot } from './pilots';

// Simulated time runs ahead of the server's clock, which rejects a future-dated fix.
const START_AGE_MS = 12 * HOUR_MS;

function waitForAbort(signal?: AbortSignal | null): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(signal.reason)),
  );
}

/** A phone in the background on Android: no timers, no socket and no network events. */
class BackgroundPhone extends TestPhone {
  /** Requests to these paths fail at once. */
  failingPaths?: RegExp;
  /** Requests to these paths get no response. */
  unresponsivePaths?: RegExp;
  /** The positions that have reached the server. */
  readonly sentPositions: PositionReport[] = [];
  private readonly pendingResponses = new Set<Promise<unknown>>();
  private lastPoint: TrackPoint;

  constructor(server: ServerUnderTest) {
    super(server);
    const startMs = Math.floor(Date.now() / SECOND_MS) * SECOND_MS - START_AGE_MS;
    [this.lastPoint] = createStraightTrack({ startMs, durationMs: 0, speedKmh: 0 });
    this.services.clock.pauseTime();
    this.services.clock.setTime(startMs);
    this.services.appState.setState({ isForeground: false });
    this.services.location.access = 'granted';
    this.services.network.transport = {
      ...createOfflineServices().network.transport,
      fetch: (url, init) => this.sendRequest(url, init),
    };
  }

  get live(): LiveSession {
    return this.runtime.live.getSession(this.account);
  }

  get lastFixAt(): string {
    return new Date(this.lastPoint.timeMs).toISOString();
  }

  async startRecording(): Promise<void> {
    this.runtime.recorder.startRecording(this.account.pilotId);
    await this.waitForResponses();
  }

  async stopRecording(): Promise<void> {
    const { recorder } = this.runtime;
    recorder.deleteRecording(this.account.data, recorder.store.getState().recording?.id ?? '');
    await this.waitForResponses();
  }

  async updateSettings(changes: Partial<SettingsFields>): Promise<void> {
    this.account.data.settings.update(changes);
    await this.waitForResponses();
  }

  /** Level and straight: a takeoff with no flight evidence, like a drive. */
  moveLevel(durationS: number): Promise<void> {
    return this.playLeg(durationS, 36, 0);
  }

  /** Steep enough to be flight evidence. */
  descendSteeply(durationS: number): Promise<void> {
    return this.playLeg(durationS, 36, -2);
  }

  standStill(durationS: number): Promise<void> {
    return this.playLeg(durationS, 0, 0);
  }

  /** Takes effect with the next fix, whose time follows the clock. */
  setClockBack(durationMs: number): void {
    this.lastPoint = { ...this.lastPoint, timeMs: this.lastPoint.timeMs - durationMs };
  }

  async waitForResponses(): Promise<void> {
    do {
      await Promise.allSettled(this.pendingResponses);
      await setImmediate();
    } while (this.pendingResponses.size > 0);
  }

  private async playLeg(durationS: number, speedKmh: number, climbMps: number): Promise<void> {
    const { timeMs: startMs, lat, lon, gpsAltM: altM } = this.lastPoint;
    const leg = { startMs, durationMs: durationS * SECOND_MS, speedKmh, climbMps };
    await this.waitForResponses();
    for (const point of createStraightTrack({ ...leg, start: { lat, lon, altM } }).slice(1)) {
      this.lastPoint = point;
      await playTrack(this.services, [point]);
      await this.waitForResponses();
    }
  }

  private async sendRequest(url: string, init: RequestInit): Promise<Response> {
    const { pathname } = new URL(url);
    if (this.failingPaths?.test(pathname)) {
      throw new TypeError('Network request failed');
    }
    if (this.unresponsivePaths?.test(pathname)) {
      return waitForAbort(init.signal);
    }
    if (pathname === '/live/positions' && init.method === 'POST') {
      this.sentPositions.push(JSON.parse(String(init.body)));
    }
    const response = fetch(url, init).then(
      async (streamed) => new Response((await streamed.text()) || null, streamed),
    );
    this.pendingResponses.add(response);
    return response.finally(() => this.pendingResponses.delete(response));
  }
}

/** The test's SMTP server needs timers, so call this before waiting for a mail. */
export function unfreezeTimers(): void {
  if (vi.isFakeTimers()) {
    vi.runOnlyPendingTimers();
    vi.useRealTimers();
  }
}

/** Freezes the timers of the Vitest process until the test ends, so server must run in another. */
export async function createBackgroundPhone(
  server: ServerUnderTest,
  pilot: TestPilot,
): Promise<BackgroundPhone> {
  if (!vi.isFakeTimers()) {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
    onTestFinished(unfreezeTimers);
  }
  const phone = new BackgroundPhone(server);
  onTestFinished(() => phone.runtime.stop());
  await phone.signIn(pilot);
  await phone.waitForResponses();
  return phone;
}
