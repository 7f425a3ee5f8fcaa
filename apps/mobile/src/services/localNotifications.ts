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
  /** The system shows it after delayMs, even if the app has been killed by then. */
  scheduleNotification(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Removes it, whether it is shown or still scheduled. */
  dismissNotification(id: string): Promise<void>;
}
