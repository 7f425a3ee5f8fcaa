import {
  decodeVarioLine,
  getSentenceAltitudeM,
  SECOND_MS,
  VarioLineBuffer,
  type VarioSentence,
} from '@flight-logger/core';

import type { BaseRuntime } from '../../baseRuntime';
import { runIsolated } from '../recording/runIsolated';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;
// Android often fails a first attempt at once, and then accepts the next.
const MAX_ATTEMPTS_PER_INTERVAL = 3;
// The slowest varios send a sentence every second.
const PACKET_TIMEOUT_MS = 15 * SECOND_MS;

export type LinkStatus = 'connecting' | 'connected' | 'failed' | 'incompatible';

/**
 * Keeps one vario connected until close is called. Timers do not run in the background, so a
 * reconnection starts from the radio's own events, or else from checkConnection.
 */
export class VarioLink {
  status: LinkStatus = 'connecting';
  /** When a pressure or an altitude last arrived, on the phone's clock. */
  lastSampleMs?: number;
  battery: Pick<VarioSentence, 'batteryPercent' | 'batteryVolts'> = {};
  /** Changes when an attempt ends, so that its late events are ignored. */
  private attemptId = 0;
  private retryInterval = { startMs: -Infinity, attemptCount: 0 };
  private lastPacketMs = 0;

  constructor(
    private readonly runtime: BaseRuntime,
    readonly deviceId: string,
    private readonly onSentence: (sentence: VarioSentence) => void,
  ) {
    this.reconnect();
  }

  /** Retries after repeated failures, and replaces a connection that has stopped delivering. */
  checkConnection(): void {
    if (this.status === 'connected' && this.getElapsedMs(this.lastPacketMs) > PACKET_TIMEOUT_MS) {
      this.close();
      this.reconnect();
    } else if (this.status === 'failed') {
      this.reconnect();
    }
  }

  close(): void {
    const { log, services } = this.runtime;
    this.attemptId++;
    void runIsolated(log, 'Disconnect Bluetooth', () =>
      services.bluetooth.disconnect(this.deviceId),
    );
  }

  private getTimeMs(): number {
    return this.runtime.services.clock.getTimeMs();
  }

  /** A clock that is set back counts as elapsed time, so that it cannot postpone a retry. */
  private getElapsedMs(startMs: number): number {
    return Math.abs(this.getTimeMs() - startMs);
  }

  private reconnect(): void {
    this.attemptId++;
    if (this.getElapsedMs(this.retryInterval.startMs) >= RETRY_INTERVAL_MS) {
      this.retryInterval = { startMs: this.getTimeMs(), attemptCount: 0 };
    }
    if (this.retryInterval.attemptCount === MAX_ATTEMPTS_PER_INTERVAL) {
      this.status = 'failed';
      return;
    }
    this.retryInterval.attemptCount++;
    this.status = 'connecting';
    void this.runAttempt(this.attemptId);
  }

  private async runAttempt(attemptId: number): Promise<void> {
    const { log, services } = this.runtime;
    const isCurrent = (): boolean => attemptId === this.attemptId;
    const lineBuffer = new VarioLineBuffer();
    try {
      const status = await services.bluetooth.connect(this.deviceId, {
        onPacket: (bytes) => isCurrent() && this.receiveLines(lineBuffer.addPacket(bytes)),
        onDisconnect: () => isCurrent() && this.reconnect(),
      });
      if (isCurrent()) {
        this.completeAttempt(status);
      }
    } catch (error) {
      if (isCurrent()) {
        log.recordError('Connect Bluetooth', error);
        this.reconnect();
      }
    }
  }

  private completeAttempt(status: LinkStatus): void {
    this.status = status;
    this.lastPacketMs = this.getTimeMs();
    if (status === 'incompatible') {
      this.close();
    }
  }

  private receiveLines(lines: string[]): void {
    this.lastPacketMs = this.getTimeMs();
    for (const line of lines) {
      const result = decodeVarioLine(line);
      if (result.status === 'decoded') {
        this.receiveSentence(result.sentence);
      }
    }
  }

  private receiveSentence(sentence: VarioSentence): void {
    const { batteryPercent, batteryVolts } = sentence;
    if (getSentenceAltitudeM(sentence) !== undefined) {
      this.lastSampleMs = this.lastPacketMs;
    }
    if (batteryPercent !== undefined || batteryVolts !== undefined) {
      this.battery = { batteryPercent, batteryVolts };
    }
    this.onSentence(sentence);
  }
}
