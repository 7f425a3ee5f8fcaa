import { randomUUID } from 'node:crypto';

import type { ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';

import type { PushSender } from '../../apps/server/src/features/push/pushSender';

/** Records each push and reports it as delivered. */
export class FakePushSender implements PushSender {
  readonly messages: ExpoPushMessage[] = [];

  async sendPushNotificationsAsync(messages: ExpoPushMessage[]): Promise<ExpoPushTicket[]> {
    this.messages.push(...messages);
    return messages.map(() => ({ status: 'ok', id: randomUUID() }));
  }

  async getPushNotificationReceiptsAsync(ids: string[]): Promise<Record<string, ExpoPushReceipt>> {
    return Object.fromEntries(ids.map((id) => [id, { status: 'ok' }]));
  }
}
