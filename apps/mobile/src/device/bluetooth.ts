import { PermissionsAndroid, Platform, type EventSubscription } from 'react-native';
import BleManager, { BleScanMode, BleState } from 'react-native-ble-manager';
import { createStore } from 'zustand/vanilla';

import type {
  Bluetooth,
  BluetoothDevice,
  BluetoothState,
  ConnectionListener,
} from '../services/bluetooth';

// The outputs of HM-10 and Nordic UART. iOS reports a 16-bit UUID in the form that the device uses.
const SERIAL_CHARACTERISTIC_UUIDS = [
  'ffe1',
  '0000ffe1-0000-1000-8000-00805f9b34fb',
  '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
];
const ANDROID_12_API_LEVEL = 31;
// Fits any sentence. Some firmware truncates a sentence that exceeds the default of 23 bytes.
const PREFERRED_MTU_BYTES = 247;

function convertState(state: BleState): BluetoothState {
  switch (state) {
    case BleState.On:
      return 'on';
    case BleState.Unknown:
      return 'unknown';
    case BleState.Unauthorized:
      return 'denied';
    case BleState.Unsupported:
      return 'unsupported';
    default:
      return 'off';
  }
}

/** iOS shows its own dialog when BleManager starts, and reports a refusal as a state. */
async function requestAndroidPermissions(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return true;
  }
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const permissions =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [BLUETOOTH_CONNECT, BLUETOOTH_SCAN]
      : [ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === 'granted');
}

export class NativeBluetooth implements Bluetooth {
  readonly status = createStore<{ state: BluetoothState }>(() => ({ state: 'unknown' }));
  private startup?: Promise<void>;
  private scanSubscription?: EventSubscription;
  private connectionSubscriptions: EventSubscription[] = [];

  async requestAccess(): Promise<void> {
    if (!(await requestAndroidPermissions())) {
      this.status.setState({ state: 'denied' });
      return;
    }
    // A second start would replace iOS's central manager and drop its connection.
    this.startup ??= this.startManager();
    await this.startup;
    this.status.setState({ state: convertState(await BleManager.checkState()) });
  }

  async startScan(onDevice: (device: BluetoothDevice) => void): Promise<void> {
    this.scanSubscription?.remove();
    this.scanSubscription = BleManager.onDiscoverPeripheral((peripheral) => {
      const name = peripheral.advertising.localName || peripheral.name;
      if (name) {
        onDevice({ id: peripheral.id, name });
      }
    });
    // Not every vario advertises its serial service, so the scan has no filter.
    await BleManager.scan({ scanMode: BleScanMode.LowLatency });
  }

  async stopScan(): Promise<void> {
    this.scanSubscription?.remove();
    await BleManager.stopScan();
  }

  async connect(
    deviceId: string,
    listener: ConnectionListener,
  ): Promise<'connected' | 'incompatible'> {
    await BleManager.connect(deviceId);
    this.subscribeToConnection(deviceId, listener);
    const { characteristics = [] } = await BleManager.retrieveServices(deviceId);
    const output = characteristics.find(({ characteristic }) =>
      SERIAL_CHARACTERISTIC_UUIDS.includes(characteristic.toLowerCase()),
    );
    if (!output) {
      return 'incompatible';
    }
    if (Platform.OS === 'android') {
      // iOS negotiates by itself. A device that refuses keeps the default and splits its sentences.
      await Promise.allSettled([BleManager.requestMTU(deviceId, PREFERRED_MTU_BYTES)]);
    }
    await BleManager.startNotification(deviceId, output.service, output.characteristic);
    return 'connected';
  }

  async disconnect(deviceId: string): Promise<void> {
    this.unsubscribeFromConnection();
    await BleManager.disconnect(deviceId);
  }

  private startManager(): Promise<void> {
    BleManager.onDidUpdateState(({ state }) =>
      this.status.setState({ state: convertState(state) }),
    );
    return BleManager.start({ showAlert: false });
  }

  private subscribeToConnection(deviceId: string, listener: ConnectionListener): void {
    this.unsubscribeFromConnection();
    this.connectionSubscriptions = [
      BleManager.onDidUpdateValueForCharacteristic(({ peripheral, value }) => {
        if (peripheral === deviceId) {
          listener.onPacket(value);
        }
      }),
      BleManager.onDisconnectPeripheral(({ peripheral }) => {
        if (peripheral === deviceId) {
          listener.onDisconnect();
        }
      }),
    ];
  }

  private unsubscribeFromConnection(): void {
    this.connectionSubscriptions.splice(0).forEach((subscription) => subscription.remove());
  }
}
