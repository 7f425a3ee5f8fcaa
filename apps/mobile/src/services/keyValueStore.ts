/** Small secrets, in the keychain or keystore. */
export interface SecureStore {
  getItem(key: string): string | undefined;
  setItem(key: string, value: string): void;
}

/** Synchronous storage. Each write is atomic, and throws if it fails. */
export interface KeyValueStore extends SecureStore {
  deleteItem(key: string): void;
  getKeys(): string[];
}
