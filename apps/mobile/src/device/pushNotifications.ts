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

/** Android lets the pilot switch off one channel. iOS has no channels and returns null. */
async function isEmergencyChannelBlocked(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(PUSH_CHANNEL_IDS.emergency);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export const pushNotifications: PushNotifications = {
  async getPermission() {
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) {
      return canAskAgain ? 'requestable' : 'denied';
    }
    // From Android 13, granted is the runtime permission; only status includes the app's switch.
    const isDisabled = status === Notifications.PermissionStatus.DENIED;
    return isDisabled || (await isEmergencyChannelBlocked()) ? 'denied' : 'granted';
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
