import type { TrackerErrorCode } from '@flight-logger/contract';

/** A provider's response is unusable. The message is logged, so it names no feed or position. */
export class ProviderError extends Error {
  constructor(
    readonly code: TrackerErrorCode,
    message: string,
    /** The value of the Retry-After header. */
    readonly retryAfter?: string,
  ) {
    super(message);
  }
}
