export interface Speech {
  /**
   * Queues English text. It is also spoken with the screen off or the silent switch on. Rejects if
   * the phone's speech engine fails or does not respond.
   */
  speak(text: string): Promise<void>;
  /** Ends the current text and empties the queue. */
  stop(): Promise<void>;
}
