import { createStore } from 'zustand/vanilla';

import type { RuntimeServices } from '../../apps/mobile/src/services';
import { FakeBluetooth } from './fakeBluetooth';
import { FakeClock } from './fakeClock';
import { FakeExternalFiles } from './fakeExternalFiles';
import { FakeBarometer, FakeBattery, FakeKeepAwake, FakeVarioAudio } from './fakeFlightDevices';
import { FakeLocalNotifications } from './fakeLocalNotifications';
import { FakeLocationSource } from './fakeLocationSource';
import { FakeNetwork, type Transport } from './fakeNetwork';
import { FakeOfflineMaps } from './fakeOfflineMaps';
import { FakeSpeech } from './fakeSpeech';
import { FakePushNotifications } from './fakePushNotifications';
import { FakeSystem } from './fakeSystem';
import { MemoryFileStore, MemoryKeyValueStore } from './memoryStores';

/** One simulated phone. Its storage outlives a runtime, so a second runtime on it is a restart. */
export class FakeServices implements RuntimeServices {
  appVersion = '0.1.0';
  readonly appState = createStore(() => ({ isForeground: true }));
  readonly barometer = new FakeBarometer();
  readonly battery = new FakeBattery();
  readonly bluetooth = new FakeBluetooth();
  readonly clock = new FakeClock();
  readonly crypto: RuntimeServices['crypto'] = {
    createId: () => crypto.randomUUID(),
    digestSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
  };
  readonly externalFiles = new FakeExternalFiles();
  readonly fileStore = new MemoryFileStore();
  readonly keepAwake = new FakeKeepAwake();
  readonly keyValueStore = new MemoryKeyValueStore();
  readonly localNotifications = new FakeLocalNotifications();
  readonly location = new FakeLocationSource();
  readonly network: FakeNetwork;
  readonly offlineMaps = new FakeOfflineMaps(() => this.network.status.getState().isOnline);
  readonly pushNotifications = new FakePushNotifications();
  readonly secureStore = new MemoryKeyValueStore();
  readonly speech = new FakeSpeech();
  readonly system = new FakeSystem();
  readonly varioAudio = new FakeVarioAudio();

  constructor(
    readonly serverUrl: string,
    transport: Transport,
  ) {
    this.network = new FakeNetwork(transport);
  }
}
