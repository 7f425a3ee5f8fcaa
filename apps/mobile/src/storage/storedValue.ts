import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SecureStore } from '../services/keyValueStore';

/** Reads JSON that this app wrote. migrateStorage has brought it to the current format. */
export function readJson<Value>(storage: SecureStore, key: string): Value | undefined {
  const text = storage.getItem(key);
  return text === undefined ? undefined : JSON.parse(text);
}

export function writeJson(storage: SecureStore, key: string, value: unknown): void {
  storage.setItem(key, JSON.stringify(value));
}

/** Observable state that survives a restart. Components read it with zustand's useStore. */
export interface PersistentStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Writes to storage first, so it throws and changes nothing if the disk is full. */
  setState(changes: Partial<State>): void;
}

export function createPersistentStore<State extends object>(
  storage: SecureStore,
  key: string,
  defaults: State,
): PersistentStore<State> {
  const store = createStore<State>(() => ({ ...defaults, ...readJson<State>(storage, key) }));
  return {
    ...store,
    setState(changes) {
      writeJson(storage, key, { ...store.getState(), ...changes });
      store.setState(changes);
    },
  };
}
