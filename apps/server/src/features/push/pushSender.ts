import { SECOND_MS } from '@flight-logger/core';
import { Expo } from 'expo-server-sdk';
import { Agent } from 'undici';

import type { Config } from '../../config';

// The default of 5 min would let an outage at Expo occupy every job worker, and delay SOS mail.
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export type PushSender = Pick<
  Expo,
  'sendPushNotificationsAsync' | 'getPushNotificationReceiptsAsync'
>;

export function createExpoPushSender(config: Config): PushSender {
  const httpAgent = new Agent({
    headersTimeout: REQUEST_TIMEOUT_MS,
    bodyTimeout: REQUEST_TIMEOUT_MS,
  });
  return new Expo({ accessToken: config.EXPO_ACCESS_TOKEN, httpAgent });
}
