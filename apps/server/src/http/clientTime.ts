import { CLIENT_TIME_HEADER } from '@flight-logger/contract';
import type { Request } from 'express';

import { HttpError } from './errors';

/** Returns the phone's clock when it sent the request, or serverTimeMs if it did not say. */
export function getClientTimeMs(request: Request, serverTimeMs: number): number {
  const clientTime = request.get(CLIENT_TIME_HEADER);
  const clientTimeMs = clientTime ? Date.parse(clientTime) : serverTimeMs;
  if (Number.isNaN(clientTimeMs)) {
    throw new HttpError('invalid_request', `${CLIENT_TIME_HEADER} must be an ISO 8601 instant`);
  }
  return clientTimeMs;
}
