export interface PushNotifications {
  /** Whether the system shows this app's notifications. LocalNotifications requests that. */
  getPermission(): Promise<'granted' | 'requestable' | 'denied'>;
  /** Creates the Android channels and returns the Expo push token. It needs no permission. */
  registerDevice(): Promise<string>;
  /**
   * Calls listener once with the data of each notification that the pilot opens, including the one
   * that launched the app. Returns a function that removes the listener.
   */
  addOpenListener(listener: (data: unknown) => void): () => void;
}
