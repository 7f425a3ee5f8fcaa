import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import type { Services } from '../services';
import { createAppState } from './appState';
import { NativeBluetooth } from './bluetooth';
import { getAppVersion, getServerUrl } from './configuration';
import { externalFiles } from './externalFiles';
import { fileStore } from './fileStore';
import { barometer, battery, keepAwake } from './flightDevices';
import { createKeyValueStore, secureStore } from './keyValueStores';
import { createLocalNotifications } from './localNotifications';
import { location } from './location';
import { NativeChartView } from './NativeChartView';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMapView } from './NativeMapView';
import { NativeTerrainView } from './NativeTerrainView';
import { createNetwork } from './network';
import { offlineMaps } from './offlineMaps';
import { pushNotifications } from './pushNotifications';
import { qrScanner } from './qrScanner';
import { speech } from './speech';
import { dialogs, system } from './system';
import { NativeVarioAudio } from './varioAudio';
import { viewCapture } from './viewCapture';

export function createDeviceServices(): Services {
  const appState = createAppState();
  return {
    serverUrl: getServerUrl(),
    appVersion: getAppVersion(),
    appState,
    barometer,
    battery,
    bluetooth: new NativeBluetooth(),
    clock: { getTimeMs: Date.now },
    crypto: {
      createId: randomUUID,
      digestSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
    },
    dialogs,
    externalFiles,
    fileStore,
    keepAwake,
    keyValueStore: createKeyValueStore(),
    localNotifications: createLocalNotifications(),
    location,
    network: createNetwork(appState),
    offlineMaps,
    pushNotifications,
    qrScanner,
    secureStore,
    speech,
    system,
    varioAudio: new NativeVarioAudio(),
    viewCapture,
    // With inline requires, this wrapper delays loading the chart library until the first chart.
    ChartView: (props) => createElement(NativeChartView, props),
    DateTimePicker: NativeDateTimePicker,
    MapView: NativeMapView,
    TerrainView: NativeTerrainView,
  };
}
