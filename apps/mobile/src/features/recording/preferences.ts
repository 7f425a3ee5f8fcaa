import type { KeyValueStore } from '../../services/keyValueStore';
import { createPersistentStore, type PersistentStore } from '../../storage/storedValue';

/** The flight computer's options. They belong to the phone and do not sync. */
interface FlightPreferences {
  soundMode: 'off' | 'climb' | 'climbAndSink';
  page: 'map' | 'digits';
  mapZoom: number;
  /** The tiles that the pilot has changed. */
  tileIdBySlot: Record<string, string>;
  /** The wing chosen for the final glide, which the saved flight then names. */
  selectedWing?: { recordingId: string; wingId: string };
}

export type PreferenceStore = PersistentStore<FlightPreferences>;

export function getSelectedWingId(
  preferences: PreferenceStore,
  recordingId: string,
): string | undefined {
  const { selectedWing } = preferences.getState();
  return selectedWing?.recordingId === recordingId ? selectedWing.wingId : undefined;
}

export function createPreferenceStore(storage: KeyValueStore): PreferenceStore {
  return createPersistentStore<FlightPreferences>(storage, 'flightPreferences', {
    soundMode: 'off',
    page: 'map',
    mapZoom: 14,
    tileIdBySlot: {},
  });
}
