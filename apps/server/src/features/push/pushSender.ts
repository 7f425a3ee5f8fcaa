import { Expo } from 'expo-server-sdk';

import type { Config } from '../../config';

export type PushSender = Pick<
  Expo,
  'sendPushNotificationsAsync' | 'getPushNotificationReceiptsAsync'
>;

export function createExpoPushSender(config: Config): PushSender {
  return new Expo({ accessToken: config.EXPO_ACCESS_TOKEN });
}
