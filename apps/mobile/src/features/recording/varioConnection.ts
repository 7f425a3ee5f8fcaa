import { DEFAULT_SINK_ALARM_MPS, VarioToneModel } from '@flight-logger/core';

import type { BaseRuntime } from '../../baseRuntime';
import type { PressureSample } from '../../services/flightDevices';
import { ClockMapping } from './clockMapping';
import type { LocationUpdates } from './locationUpdates';
import type { PreferenceStore } from './preferences';
import type { Recording } from './recording';
import { runIsolated } from './runIsolated';

/** Connects a recording to the barometer and the speaker. Samples drive it, so it needs no timer. */
export class VarioConnection {
  private readonly sensorClock = new ClockMapping();
  private readonly toneModel = new VarioToneModel();
  private readonly subscriptions: (() => void)[];

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly location: LocationUpdates,
    private readonly preferences: PreferenceStore,
    private readonly recording: Recording,
  ) {
    this.subscriptions = [
      recording.store.subscribe(() => this.updateTone()),
      preferences.subscribe(() => this.updateTone()),
    ];
    void runIsolated(runtime.log, 'Start barometer', () =>
      this.subscriptions.push(
        runtime.services.barometer.subscribe((sample) => this.addSample(sample)),
      ),
    );
  }

  async disconnect(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    await this.runtime.services.varioAudio.releaseOutput();
  }

  private addSample({ sensorTimeMs, pressurePa }: PressureSample): void {
    try {
      this.sensorClock.addObservation(sensorTimeMs, this.location.getTimeMs());
      this.recording.addPressure(this.sensorClock.convertTimeMs(sensorTimeMs), pressurePa);
    } catch (error) {
      this.runtime.log.recordError('Add pressure', error);
    }
    this.updateTone();
  }

  private updateTone(): void {
    const { isSoundOn, isSinkAlarmOn } = this.preferences.getState();
    try {
      const reading = this.recording.instruments.getAltimeterReading(this.location.getTimeMs());
      const tone = this.toneModel.updateTone(reading, {
        isAirborne: this.recording.store.getState().flight.status === 'flying',
        sinkAlarmMps: isSinkAlarmOn ? DEFAULT_SINK_ALARM_MPS : undefined,
      });
      this.runtime.services.varioAudio.setTone(isSoundOn ? tone : undefined);
    } catch (error) {
      this.runtime.log.recordError('Play vario tone', error);
    }
  }
}
