const FIRST_RETRY_DELAY_MS = 1000;
// A flight must reach the pilot's other devices within a minute of the signal returning.
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. */
export function getRetryDelayMs(previousFailureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** previousFailureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
