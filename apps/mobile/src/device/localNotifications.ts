import * as Notifications from 'expo-notifications';

import type { LocalNotifications } from '../services/localNotifications';

const CHANNEL_ID = 'reminders';

export function createLocalNotifications(): LocalNotifications {
  // With no handler, a notification that arrives while the app is visible is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android shows its permission dialog only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Reminders',
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) {
        await Notifications.requestPermissionsAsync();
      }
    },
    async showNotification({ id, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
  };
}
