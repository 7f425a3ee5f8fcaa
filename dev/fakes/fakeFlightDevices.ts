import type { VarioTone } from '@flight-logger/core';

import type {
  Barometer,
  Battery,
  KeepAwake,
  PressureSample,
  VarioAudio,
} from '../../apps/mobile/src/services/flightDevices';

export class FakeBarometer implements Barometer {
  private readonly listeners = new Set<(sample: PressureSample) => void>();

  subscribe(listener: (sample: PressureSample) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** As Android does when it destroys the app's activity. */
  endSubscriptions(): void {
    this.listeners.clear();
  }

  emitSample(sample: PressureSample): void {
    this.listeners.forEach((listener) => listener(sample));
  }
}

export class FakeBattery implements Battery {
  level = 0.71;
  isOptimised = false;

  async getLevel(): Promise<number> {
    return this.level;
  }

  async isOptimisationEnabled(): Promise<boolean> {
    return this.isOptimised;
  }

  /** Acts as a pilot who turns the optimisation off there. */
  async openOptimisationSettings(): Promise<void> {
    this.isOptimised = false;
  }
}

export class FakeVarioAudio implements VarioAudio {
  tone?: VarioTone;
  chimeCount = 0;
  alarmCount = 0;

  async setTone(tone: VarioTone | undefined): Promise<void> {
    this.tone = tone;
  }

  playChime(): void {
    this.chimeCount++;
  }

  async playAlarm(): Promise<void> {
    this.alarmCount++;
  }

  async releaseOutput(): Promise<void> {
    this.tone = undefined;
  }
}

export class FakeKeepAwake implements KeepAwake {
  private readonly enabledTags = new Set<string>();

  get isEnabled(): boolean {
    return this.enabledTags.size > 0;
  }

  async setEnabled(isEnabled: boolean, tag: string): Promise<void> {
    if (isEnabled) {
      this.enabledTags.add(tag);
    } else {
      this.enabledTags.delete(tag);
    }
  }
}
