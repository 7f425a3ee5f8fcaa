import type { KeyValueStore } from '../../services/keyValueStore';
import { createPersistentStore, type PersistentStore } from '../../storage/storedValue';

/** The flight computer's options. They belong to the phone and do not sync. */
interface FlightPreferences {
  soundMode: 'off' | 'climb' | 'climbAndSink';
  page: 'map' | 'digits';
  mapZoom: number;
}

export type PreferenceStore = PersistentStore<FlightPreferences>;

export function createPreferenceStore(storage: KeyValueStore): PreferenceStore {
  return createPersistentStore<FlightPreferences>(storage, 'flightPreferences', {
    soundMode: 'off',
    page: 'map',
    mapZoom: 14,
  });
}
