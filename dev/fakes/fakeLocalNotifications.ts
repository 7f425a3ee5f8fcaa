import type {
  LocalNotification,
  LocalNotifications,
} from '../../apps/mobile/src/services/localNotifications';

export class FakeLocalNotifications implements LocalNotifications {
  readonly notificationById = new Map<string, LocalNotification>();
  readonly scheduledDelayMsById = new Map<string, number>();

  async requestPermission(): Promise<void> {}

  async showNotification(notification: LocalNotification): Promise<void> {
    this.notificationById.set(notification.id, notification);
  }

  async scheduleNotification({ id }: LocalNotification, delayMs: number): Promise<void> {
    this.notificationById.delete(id);
    this.scheduledDelayMsById.set(id, delayMs);
  }

  async dismissNotification(id: string): Promise<void> {
    this.scheduledDelayMsById.delete(id);
    this.notificationById.delete(id);
  }
}
