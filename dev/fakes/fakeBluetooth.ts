import { getStandardPressurePa } from '@flight-logger/core';
import { createStore } from 'zustand/vanilla';

import type {
  Bluetooth,
  BluetoothDevice,
  BluetoothState,
  ConnectionListener,
} from '../../apps/mobile/src/services/bluetooth';

export const SIMULATED_VARIO: BluetoothDevice = { id: 'vario', name: 'Simulated vario' };
export const SIMULATED_HEADSET: BluetoothDevice = { id: 'headset', name: 'Simulated headset' };

const PACKET_SIZE_BYTES = 20;
// No two pressure sensors agree.
const CALIBRATION_ERROR_M = 25;

function formatLk8ex1(pressurePa: number): string {
  const body = `LK8EX1,${Math.round(pressurePa)},99999,9999,99,1064,`;
  const checksum = [...body].reduce((sum, character) => sum ^ character.charCodeAt(0), 0);
  return `$${body}*${checksum.toString(16).padStart(2, '0')}\r\n`;
}

/** A radio with a headset in range, and a vario while that is switched on. */
export class FakeBluetooth implements Bluetooth {
  readonly status = createStore<{ state: BluetoothState }>(() => ({ state: 'on' }));
  isVarioOn = true;
  shouldRejectConnections = false;
  connectCount = 0;
  private listener?: ConnectionListener;
  private completeConnection?: () => void;
  private onDevice?: (device: BluetoothDevice) => void;

  get isConnected(): boolean {
    return this.listener !== undefined;
  }

  async requestAccess(): Promise<void> {}

  async startScan(onDevice: (device: BluetoothDevice) => void): Promise<void> {
    this.onDevice = onDevice;
    onDevice(SIMULATED_HEADSET);
    if (this.isVarioOn) {
      onDevice(SIMULATED_VARIO);
    }
  }

  async stopScan(): Promise<void> {
    this.onDevice = undefined;
  }

  async connect(
    deviceId: string,
    listener: ConnectionListener,
  ): Promise<'connected' | 'incompatible'> {
    this.connectCount++;
    if (this.shouldRejectConnections) {
      throw new Error(`Connection to ${deviceId} failed`);
    }
    if (deviceId !== SIMULATED_VARIO.id) {
      return 'incompatible';
    }
    if (!this.isVarioOn) {
      await new Promise<void>((resolve) => (this.completeConnection = resolve));
    }
    this.listener = listener;
    return 'connected';
  }

  async disconnect(): Promise<void> {
    this.listener = undefined;
    this.completeConnection = undefined;
  }

  setState(state: BluetoothState): void {
    this.status.setState({ state });
    if (state !== 'on') {
      this.dropConnection();
    }
  }

  setVarioOn(isOn: boolean): void {
    this.isVarioOn = isOn;
    if (isOn) {
      this.onDevice?.(SIMULATED_VARIO);
      this.completeConnection?.();
    } else {
      this.dropConnection();
    }
  }

  /** Sends what the vario would measure at pressureAltitudeM, if it is connected. */
  emitAltitude(pressureAltitudeM: number): void {
    if (this.isConnected) {
      this.emitText(formatLk8ex1(getStandardPressurePa(pressureAltitudeM + CALIBRATION_ERROR_M)));
    }
  }

  emitText(text: string): void {
    const bytes = new TextEncoder().encode(text);
    for (let offset = 0; offset < bytes.length; offset += PACKET_SIZE_BYTES) {
      this.listener?.onPacket(bytes.subarray(offset, offset + PACKET_SIZE_BYTES));
    }
  }

  private dropConnection(): void {
    const { listener } = this;
    this.listener = undefined;
    listener?.onDisconnect();
  }
}
