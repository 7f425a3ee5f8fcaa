import type { BaseRuntime } from '../../baseRuntime';
import type { BluetoothDevice } from '../../services/bluetooth';
import { createPersistentStore, type PersistentStore } from '../../storage/storedValue';
import type { FlightRecorder } from '../recording/flightRecorder';
import { runIsolated } from '../recording/runIsolated';
import { VarioLink } from './varioLink';

/** Connects the paired vario during a recording and while its screen is open, and at no other time. */
export class BluetoothVario {
  /** Belongs to the phone, because a device's id differs from one iPhone to the next. */
  readonly pairing: PersistentStore<{ device?: BluetoothDevice }>;
  link?: VarioLink;
  private isScreenOpen = false;
  private readonly subscriptions: (() => void)[];

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly recorder: FlightRecorder,
  ) {
    const { bluetooth, keyValueStore } = runtime.services;
    this.pairing = createPersistentStore(keyValueStore, 'bluetoothVario', {});
    this.subscriptions = [
      this.pairing.subscribe(() => this.updateLink()),
      bluetooth.status.subscribe(() => this.updateLink()),
      recorder.store.subscribe(() => this.applyRecordingChange()),
      recorder.addPointListener(() => this.link?.checkConnection()),
    ];
    this.applyRecordingChange();
  }

  setScreenOpen(isOpen: boolean): void {
    this.isScreenOpen = isOpen;
    this.updateLink();
  }

  requestAccess(): void {
    const { log, services } = this.runtime;
    void runIsolated(log, 'Request Bluetooth', () => services.bluetooth.requestAccess());
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.link?.close();
  }

  private getRequiredDevice(): BluetoothDevice | undefined {
    const isRequired = this.isScreenOpen || this.recorder.store.getState().recording;
    return isRequired ? this.pairing.getState().device : undefined;
  }

  private applyRecordingChange(): void {
    // A pilot who has paired nothing is never shown the permission dialog.
    if (this.getRequiredDevice()) {
      this.requestAccess();
    }
    this.updateLink();
  }

  private updateLink(): void {
    const { runtime, recorder } = this;
    const isRadioOn = runtime.services.bluetooth.status.getState().state === 'on';
    const device = isRadioOn ? this.getRequiredDevice() : undefined;
    if (device?.id !== this.link?.deviceId) {
      this.link?.close();
      this.link =
        device &&
        new VarioLink(runtime, device.id, (sentence) => recorder.addVarioSentence(sentence));
    }
  }
}
