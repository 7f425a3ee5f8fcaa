export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
}

export interface LocalNotifications {
  /** Shows the permission dialog, if it is needed and the system still allows it. */
  requestPermission(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
}
