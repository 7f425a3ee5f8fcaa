import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '../../account';
import type { DiagnosticLog } from '../../diagnostics/diagnosticLog';
import type { RuntimeServices } from '../../services';
import { readJson, writeJson } from '../../storage/storedValue';
import { runIsolated } from '../recording/runIsolated';

/** What the parts of a LiveSession share. */
export interface LiveContext {
  account: Account;
  services: RuntimeServices;
  log: DiagnosticLog;
  /** True after sign-out. A late response must not write to storage that may have been erased. */
  isStopped: boolean;
  /** Polls every part now. Call it after a change that comes from outside a poll. */
  requestPoll(): void;
}

/** Unlike a PersistentStore, it changes even if the disk is full, which must not block an SOS. */
export function createBestEffortStore<State extends object>(
  context: LiveContext,
  key: string,
  defaults: State,
): StoreApi<State> {
  const { storage } = context.account.data;
  const store = createStore<State>(() => ({ ...defaults, ...readJson<State>(storage, key) }));
  store.subscribe((state) => {
    if (!context.isStopped) {
      void runIsolated(context.log, 'Store live state', () => writeJson(storage, key, state));
    }
  });
  return store;
}
