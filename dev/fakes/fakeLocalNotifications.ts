import type {
  LocalNotification,
  LocalNotifications,
} from '../../apps/mobile/src/services/localNotifications';

export class FakeLocalNotifications implements LocalNotifications {
  readonly notificationById = new Map<string, LocalNotification>();

  async requestPermission(): Promise<void> {}

  async showNotification(notification: LocalNotification): Promise<void> {
    this.notificationById.set(notification.id, notification);
  }

  async dismissNotification(id: string): Promise<void> {
    this.notificationById.delete(id);
  }
}
