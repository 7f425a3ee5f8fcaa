import { createStore } from 'zustand/vanilla';

import type { RuntimeServices } from '../../apps/mobile/src/services';
import { FakeClock } from './fakeClock';
import { FakeExternalFiles } from './fakeExternalFiles';
import { FakeNetwork, type Transport } from './fakeNetwork';
import { FakeSystem } from './fakeSystem';
import { MemoryFileStore, MemoryKeyValueStore } from './memoryStores';

/** One simulated phone. Its storage outlives a runtime, so a second runtime on it is a restart. */
export class FakeServices implements RuntimeServices {
  appVersion = '0.1.0';
  readonly appState = createStore(() => ({ isForeground: true }));
  readonly clock = new FakeClock();
  readonly crypto: RuntimeServices['crypto'] = {
    createId: () => crypto.randomUUID(),
    digestSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
  };
  readonly externalFiles = new FakeExternalFiles();
  readonly fileStore = new MemoryFileStore();
  readonly keyValueStore = new MemoryKeyValueStore();
  readonly network: FakeNetwork;
  readonly secureStore = new MemoryKeyValueStore();
  readonly system = new FakeSystem();

  constructor(
    readonly serverUrl: string,
    transport: Transport,
  ) {
    this.network = new FakeNetwork(transport);
  }
}
