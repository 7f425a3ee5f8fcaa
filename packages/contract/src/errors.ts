import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  session_ended: 401,
  account_deleted: 401,
  not_found: 404,
  conflict: 409,
  limit_exceeded: 409,
  unknown_cursor: 409,
  payload_too_large: 413,
  invalid_track: 422,
  track_hash_mismatch: 422,
  upgrade_required: 426,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

// The code is any string, so that an older app can read a newer server's errors.
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
