import type { VarioTone } from '@flight-logger/core';

export interface PressureSample {
  /** On the sensor's own clock, which starts at an arbitrary time. */
  sensorTimeMs: number;
  pressurePa: number;
}

export interface Barometer {
  /** Returns a function that unsubscribes. A phone with no barometer sends no sample. */
  subscribe(listener: (sample: PressureSample) => void): () => void;
}

export interface Battery {
  /** Resolves with the charge from 0 to 1, or undefined if it is unknown. */
  getLevel(): Promise<number | undefined>;
  /** Whether Android may end the app to save power. Always false on iOS. */
  isOptimisationEnabled(): Promise<boolean>;
  openOptimisationSettings(): Promise<void>;
}

export interface VarioAudio {
  /** undefined is silence. A tone ends by itself unless it is set again within a few seconds. */
  setTone(tone: VarioTone | undefined): Promise<void>;
  /** Plays a short melody that cannot be mistaken for the vario. */
  playChime(): void;
  /** Plays a short two-tone alarm, also when the vario's sound is off. */
  playAlarm(): Promise<void>;
  /** Turns the audio hardware off until the next sound. */
  releaseOutput(): Promise<void>;
}

export interface KeepAwake {
  /** The screen stays on while any tag is enabled. */
  setEnabled(isEnabled: boolean, tag: string): Promise<void>;
}
