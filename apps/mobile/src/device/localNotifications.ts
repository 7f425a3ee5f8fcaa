import { SECOND_MS } from '@flight-logger/core';
import * as Notifications from 'expo-notifications';

import type { LocalNotification, LocalNotifications } from '../services/localNotifications';

const CHANNEL_ID = 'reminders';

function submitNotification(
  { id, title, body }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<string> {
  const content = { title, body, sound: true };
  return Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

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
    async showNotification(notification) {
      await submitNotification(notification, { channelId: CHANNEL_ID });
    },
    // Each starts both native calls at once, so that a later call cannot come between them.
    async scheduleNotification(notification, delayMs) {
      await Promise.all([
        Notifications.dismissNotificationAsync(notification.id),
        submitNotification(notification, {
          type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: delayMs / SECOND_MS,
          channelId: CHANNEL_ID,
        }),
      ]);
    },
    async dismissNotification(id) {
      await Promise.all([
        Notifications.cancelScheduledNotificationAsync(id),
        Notifications.dismissNotificationAsync(id),
      ]);
    },
  };
}
