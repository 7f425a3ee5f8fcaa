import {
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
} from 'expo-notifications';
import { expect, test, vi } from 'vitest';

import { pushNotifications } from './pushNotifications';

vi.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, MAX: 7 },
  PermissionStatus: { DENIED: 'denied' },
  getNotificationChannelAsync: vi.fn(),
  getPermissionsAsync: vi.fn(),
}));

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: true, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'requestable'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('reports the permissions %j as %s', async (permissions, expectedPermission) => {
  getPermissionsAsync.mockResolvedValue(permissions);
  getNotificationChannelAsync.mockResolvedValue(null);

  expect(await pushNotifications.getPermission()).toBe(expectedPermission);
});

test.each([
  ['MAX', 'granted'],
  ['NONE', 'denied'],
])('reports an SOS channel of importance %s as %s', async (importanceName, expectedPermission) => {
  getPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  getNotificationChannelAsync.mockResolvedValue({ importance: AndroidImportance[importanceName] });

  expect(await pushNotifications.getPermission()).toBe(expectedPermission);
});
