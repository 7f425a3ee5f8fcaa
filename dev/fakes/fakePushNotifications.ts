import type { PushNotifications } from '../../apps/mobile/src/services/pushNotifications';

type Permission = Awaited<ReturnType<PushNotifications['getPermission']>>;

export class FakePushNotifications implements PushNotifications {
  permission: Permission = 'granted';
  readonly token = `ExponentPushToken[${crypto.randomUUID()}]`;
  private readonly openedData: unknown[] = [];
  private listener?: (data: unknown) => void;

  async getPermission(): Promise<Permission> {
    return this.permission;
  }

  async registerDevice(): Promise<string> {
    return this.token;
  }

  addOpenListener(listener: (data: unknown) => void): () => void {
    this.listener = listener;
    this.openedData.splice(0).forEach((data) => listener(data));
    return () => (this.listener = undefined);
  }

  /** Taps a notification. With nothing rendered, it is the one that launches the app. */
  openNotification(data: unknown): void {
    if (this.listener) {
      this.listener(data);
    } else {
      this.openedData.push(data);
    }
  }
}
