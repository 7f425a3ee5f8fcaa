import { SECOND_MS } from '@flight-logger/core';
import { useEffect, useReducer, useState } from 'react';

import { useRuntime } from '../../RuntimeContext';
import type { BluetoothDevice } from '../../services/bluetooth';
import { runIsolated } from '../recording/runIsolated';
import { describeLink } from './linkDescription';

// A competition launch has a few hundred phones, watches and varios in range.
const MAX_DEVICE_COUNT = 100;

/** Keeps the paired vario connected while the component is mounted, and describes its state. */
export function useLinkDescription(): string {
  const { bluetoothVario, services } = useRuntime();
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    bluetoothVario.requestAccess();
    bluetoothVario.setScreenOpen(true);
    const timer = setInterval(() => {
      bluetoothVario.link?.checkConnection();
      refresh();
    }, SECOND_MS);
    return () => {
      clearInterval(timer);
      bluetoothVario.setScreenOpen(false);
    };
  }, [bluetoothVario]);
  return describeLink(bluetoothVario.link, services.clock.getTimeMs());
}

function addDevice(devices: BluetoothDevice[], device: BluetoothDevice): BluetoothDevice[] {
  const isListed = devices.some(({ id }) => id === device.id);
  return isListed || devices.length === MAX_DEVICE_COUNT ? devices : [...devices, device];
}

/** Scans while mounted. Devices stay in the order found, so that no row moves under a finger. */
export function useNearbyDevices(): BluetoothDevice[] {
  const { log, services } = useRuntime();
  const [devices, setDevices] = useState<BluetoothDevice[]>([]);
  useEffect(() => {
    const { bluetooth } = services;
    void runIsolated(log, 'Start Bluetooth scan', () =>
      bluetooth.startScan((device) => setDevices((previous) => addDevice(previous, device))),
    );
    return () => void runIsolated(log, 'Stop Bluetooth scan', () => bluetooth.stopScan());
  }, [log, services]);
  return devices;
}
