import type { KeyValueStore } from '../services/keyValueStore';
import { readJson, writeJson } from './storedValue';

type Migration = (storage: KeyValueStore) => void;

const VERSION_KEY = 'storageVersion';
const FIRST_VERSION = 1;

/**
 * The migration at index 0 upgrades version 1 to version 2, and so on. Append one whenever the
 * shape of a stored value changes. It runs again if the app is killed during it.
 */
const MIGRATIONS: Migration[] = [];

export function migrateStorage(storage: KeyValueStore, migrations: Migration[] = MIGRATIONS): void {
  let version = readJson<number>(storage, VERSION_KEY);
  if (version === undefined) {
    writeJson(storage, VERSION_KEY, FIRST_VERSION + migrations.length);
    return;
  }
  for (const migrate of migrations.slice(version - FIRST_VERSION)) {
    migrate(storage);
    writeJson(storage, VERSION_KEY, ++version);
  }
}
