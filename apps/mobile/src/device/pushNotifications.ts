import { PUSH_CHANNEL_IDS } from '@flight-logger/contract';
import * as Notifications from 'expo-notifications';

import type { PushNotifications } from '../services/pushNotifications';

// Android fixes a channel's sound and importance when it is first created.
async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_IDS.emergency, {
    name: 'SOS and safety alerts',
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: [0, 800, 200, 800, 200, 800],
  });
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_IDS.retrieve, {
    name: 'Landings and lifts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const pushNotifications: PushNotifications = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) {
      return 'granted';
    }
    return canAskAgain ? 'requestable' : 'denied';
  },

  async registerDevice() {
    await createChannels();
    // The library itself tells Expo when the system replaces the device token behind this one.
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  addOpenListener(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  },
};
