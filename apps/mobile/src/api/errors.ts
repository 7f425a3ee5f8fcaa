import type { ErrorCode } from '@flight-logger/contract';

/** The server's response to a request that it did not carry out. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** No valid response arrived. The server may or may not have carried out the request. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** True if the fault is in the request itself, so that sending it again cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
  return hasErrorCode(
    error,
    'invalid_request',
    'not_found',
    'conflict',
    'limit_exceeded',
    'payload_too_large',
    'invalid_track',
    'track_hash_mismatch',
  );
}
