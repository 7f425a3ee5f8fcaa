import * as ExpoSecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore, SecureStore } from '../services/keyValueStore';

export function createKeyValueStore(): KeyValueStore {
  // By default, MMKV discards the whole store after a CRC error, which a power loss can cause.
  const mmkv = createMMKV({ id: 'flight-logger', recoveryStrategy: 'recover-on-error' });
  return {
    getItem: (key) => mmkv.getString(key),
    setItem: (key, value) => mmkv.set(key, value),
    deleteItem: (key) => mmkv.remove(key),
    getKeys: () => mmkv.getAllKeys(),
  };
}

// The default is readable only while the phone is unlocked, and it is locked in flight.
const KEYCHAIN_OPTIONS = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItem(key, KEYCHAIN_OPTIONS) ?? undefined,
  setItem: (key, value) => ExpoSecureStore.setItem(key, value, KEYCHAIN_OPTIONS),
};
