import type { StoreApi } from 'zustand/vanilla';

export type BluetoothState = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

export interface BluetoothDevice {
  id: string;
  name: string;
}

export interface ConnectionListener {
  onPacket(bytes: Iterable<number>): void;
  onDisconnect(): void;
}

/** A serial link to one Bluetooth Low Energy device at a time. Scan and connect only while 'on'. */
export interface Bluetooth {
  /** The state is 'unknown' until requestAccess has been called. */
  status: StoreApi<{ state: BluetoothState }>;
  /** Shows the system's permission dialog if it is needed. */
  requestAccess(): Promise<void>;
  /** Reports nearby devices that have a name, possibly many times each, until stopScan. */
  startScan(onDevice: (device: BluetoothDevice) => void): Promise<void>;
  stopScan(): Promise<void>;
  /**
   * Waits for the device to come into range: on iOS indefinitely, and on Android for about 30 s
   * before it rejects. Resolves with 'incompatible' if the device has no serial service.
   */
  connect(deviceId: string, listener: ConnectionListener): Promise<'connected' | 'incompatible'>;
  /** Also cancels a pending connect. */
  disconnect(deviceId: string): Promise<void>;
}
