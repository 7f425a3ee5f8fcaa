import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { Bluetooth } from './bluetooth';
import type { Clock } from './clock';
import type { ExternalFiles } from './externalFiles';
import type { Bytes, FileStore } from './fileStore';
import type { Barometer, Battery, KeepAwake, VarioAudio } from './flightDevices';
import type { KeyValueStore, SecureStore } from './keyValueStore';
import type { LocalNotifications } from './localNotifications';
import type { LocationSource } from './location';
import type { MapViewProps } from './mapView';
import type { TerrainViewProps } from './terrainView';
import type { Network } from './network';
import type { OfflineMaps } from './offlineMaps';
import type { PushNotifications } from './pushNotifications';
import type { QrScanner } from './qrScanner';
import type { Speech } from './speech';
import type { Dialogs, System } from './system';
import type { ViewCapture } from './viewCapture';
import type { ChartViewProps, DateTimePickerProps } from './views';

/** What the app needs with no screen mounted. None of it imports React Native's components. */
export interface RuntimeServices {
  serverUrl: string;
  appVersion: string;
  appState: StoreApi<{ isForeground: boolean }>;
  barometer: Barometer;
  battery: Battery;
  bluetooth: Bluetooth;
  clock: Clock;
  crypto: { createId(): string; digestSha256(bytes: Bytes): Promise<ArrayBuffer> };
  externalFiles: ExternalFiles;
  fileStore: FileStore;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  localNotifications: LocalNotifications;
  location: LocationSource;
  network: Network;
  offlineMaps: OfflineMaps;
  pushNotifications: PushNotifications;
  secureStore: SecureStore;
  speech: Speech;
  system: System;
  varioAudio: VarioAudio;
}

/** The native views and dialogs that screens need. */
export interface ViewServices {
  dialogs: Dialogs;
  qrScanner: QrScanner;
  viewCapture: ViewCapture;
  ChartView: ComponentType<ChartViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  TerrainView: ComponentType<TerrainViewProps>;
}

export type Services = RuntimeServices & ViewServices;
