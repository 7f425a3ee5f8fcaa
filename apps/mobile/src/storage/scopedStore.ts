import type { KeyValueStore } from '../services/keyValueStore';

/** Returns a view of the keys under "scope/". */
export function createScopedStore(storage: KeyValueStore, scope: string): KeyValueStore {
  const prefix = `${scope}/`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    deleteItem: (key) => storage.deleteItem(prefix + key),
    getKeys: () =>
      storage
        .getKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
