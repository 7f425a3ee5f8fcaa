import {
  DEFAULT_SINK_ALARM_MPS,
  VarioToneModel,
  type VarioSentence,
  type VarioTone,
} from '@flight-logger/core';

import type { BaseRuntime } from '../../baseRuntime';
import type { PressureSample } from '../../services/flightDevices';
import { ClockMapping } from './clockMapping';
import type { LocationUpdates } from './locationUpdates';
import type { PreferenceStore } from './preferences';
import type { Recording } from './recording';
import { runIsolated } from './runIsolated';

/** Connects a recording to the pressure sensors and the speaker. It needs no timer. */
export class VarioConnection {
  private readonly toneModel = new VarioToneModel();
  private readonly subscriptions: (() => void)[];
  private sensorClock?: ClockMapping;
  private unsubscribeBarometer?: () => void;

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly location: LocationUpdates,
    private readonly preferences: PreferenceStore,
    private readonly recording: Recording,
  ) {
    this.subscriptions = [
      recording.store.subscribe(() => this.updateTone()),
      preferences.subscribe(() => this.updateTone()),
      // Android ends the subscription for good when the app is swiped away during a recording.
      runtime.services.appState.subscribe(
        ({ isForeground }) => isForeground && this.startBarometer(),
      ),
    ];
    this.startBarometer();
  }

  async disconnect(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.unsubscribeBarometer?.();
    await this.runtime.services.varioAudio.releaseOutput();
  }

  addSentence(sentence: VarioSentence): void {
    void runIsolated(this.runtime.log, 'Add vario sentence', () =>
      this.recording.addVarioSentence(this.location.getTimeMs(), sentence),
    );
    this.updateTone();
  }

  private startBarometer(): void {
    const { log, services } = this.runtime;
    void runIsolated(log, 'Start barometer', () => {
      this.unsubscribeBarometer?.();
      this.unsubscribeBarometer = services.barometer.subscribe((sample) => this.addSample(sample));
    });
  }

  private addSample({ sensorTimeMs, pressurePa }: PressureSample): void {
    void runIsolated(this.runtime.log, 'Add pressure', () => {
      const nowMs = this.location.getTimeMs();
      this.sensorClock ??= new ClockMapping(nowMs - sensorTimeMs);
      this.sensorClock.addObservation(sensorTimeMs, nowMs);
      this.recording.addPressure(this.sensorClock.convertTimeMs(sensorTimeMs), pressurePa);
    });
    this.updateTone();
  }

  private updateTone(): void {
    const { log, services } = this.runtime;
    void runIsolated(log, 'Play vario tone', () => services.varioAudio.setTone(this.selectTone()));
  }

  private selectTone(): VarioTone | undefined {
    const { soundMode } = this.preferences.getState();
    const reading = this.recording.instruments.getAltimeterReading(this.location.getTimeMs());
    const tone = this.toneModel.updateTone(reading, {
      isAirborne: this.recording.store.getState().flight.status === 'flying',
      sinkAlarmMps: soundMode === 'climbAndSink' ? DEFAULT_SINK_ALARM_MPS : undefined,
    });
    return soundMode === 'off' ? undefined : tone;
  }
}
