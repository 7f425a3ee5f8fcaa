import { createMMKV } from 'react-native-mmkv';
import { expect, test, vi } from 'vitest';

import { createKeyValueStore } from './keyValueStores';

vi.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 }));
vi.mock('react-native-mmkv', () => ({ createMMKV: vi.fn() }));

test('opens MMKV with the strategy that recovers a corrupt store', () => {
  createKeyValueStore();

  expect(createMMKV).toHaveBeenCalledWith(
    expect.objectContaining({ recoveryStrategy: 'recover-on-error' }),
  );
});
