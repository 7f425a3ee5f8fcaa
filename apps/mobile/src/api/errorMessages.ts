import type { ErrorCode } from '@flight-logger/contract';

import { ApiError, NetworkError } from './errors';

/** An error whose message is written for the pilot. */
export class UserFacingError extends Error {}

const FALLBACK_MESSAGE =
  'Something went wrong. Check that the phone has free storage, then try again.';
const SERVER_FAULT_MESSAGE = 'The server has a problem. Try again in a moment.';
const SIGNED_OUT_MESSAGE = 'You have been signed out. Sign in again to continue.';

const MESSAGE_BY_CODE: Record<string, string | undefined> = {
  invalid_request: 'The server did not accept these details. Check them and try again.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_credentials:
    'Wrong email or password. If you never confirmed your email, tap Forgot password.',
  unauthorized: SIGNED_OUT_MESSAGE,
  session_ended: SIGNED_OUT_MESSAGE,
  account_deleted: 'This account has been deleted.',
  not_found: 'This is no longer available.',
  conflict: 'This already exists.',
  limit_exceeded: 'You have reached the limit. Remove one before adding another.',
  unknown_cursor: SERVER_FAULT_MESSAGE,
  payload_too_large: 'This is too large to send.',
  invalid_track: 'The server could not read this track.',
  track_hash_mismatch: 'The track file has changed since it was saved.',
  upgrade_required: 'Update the app to go online again. Your flights are safe on this phone.',
  rate_limited: 'Too many attempts. Wait a while, then try again.',
  internal_error: SERVER_FAULT_MESSAGE,
  service_unavailable: SERVER_FAULT_MESSAGE,
} satisfies Record<ErrorCode, string>;

export function getErrorCodeMessage(code: string): string {
  return MESSAGE_BY_CODE[code] ?? SERVER_FAULT_MESSAGE;
}

/** Returns an error in the pilot's words. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (error instanceof NetworkError) {
    return 'No connection to the server. Try again when you have a signal.';
  }
  return error instanceof ApiError ? getErrorCodeMessage(error.code) : FALLBACK_MESSAGE;
}
