import { STATUS_BY_ERROR_CODE, type ErrorCode } from '@flight-logger/contract';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { findDatabaseError } from '../db/errors';

// SQLSTATE class 22 is a value that its column cannot hold; 23514 is a failed check constraint.
const INVALID_VALUE_SQLSTATE = /^(22|23514)/;

export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Also the response to a forbidden request, so that it does not reveal what exists. */
export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError('not_found', `${resourceName} not found`);
}

/** Throws limit_exceeded if one more than currentCount would exceed maxCount. */
export function checkCountLimit(currentCount: number, maxCount: number, pluralName: string): void {
  if (currentCount >= maxCount) {
    throw new HttpError('limit_exceeded', `A pilot can have at most ${maxCount} ${pluralName}`);
  }
}

/** Returns the response for an error that the request caused, or undefined for a server fault. */
function findHttpError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) {
    return error;
  }
  const databaseError = findDatabaseError(error);
  if (databaseError?.code && INVALID_VALUE_SQLSTATE.test(databaseError.code)) {
    return new HttpError('invalid_request', databaseError.message);
  }
  // Express and its body parsers set a 4xx status on the errors that they raise.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    const code = error.status === 413 ? 'payload_too_large' : 'invalid_request';
    return error.status === 404 ? createNotFoundError('File') : new HttpError(code, error.message);
  }
  return undefined;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    let httpError = findHttpError(error);
    if (!httpError) {
      logger.error({ error, route: request.route?.path }, 'Request failed');
      httpError = new HttpError('internal_error', 'Internal server error');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { code, message, headers } = httpError;
    response.status(STATUS_BY_ERROR_CODE[code]).set(headers).type('json').json({ code, message });
  };
}
