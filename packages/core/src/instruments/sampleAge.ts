// Fixes arrive once a second and up to a second late, so this tolerates three missing ones.
const STALE_TIMEOUT_MS = 5000;

/** Samples further apart say nothing about the motion between them. Loggers use up to 10 s. */
export const MAX_SAMPLE_GAP_MS = 15_000;

/** A sample far ahead of nowMs is stale too: the clock has been set back since it arrived. */
export function isSampleStale(sampleTimeMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - sampleTimeMs) > STALE_TIMEOUT_MS;
}
