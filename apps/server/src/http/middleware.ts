import { APP_VERSION_HEADER } from '@flight-logger/contract';
import { SECOND_MS } from '@flight-logger/core';
import { compareVersions, validateStrict } from 'compare-versions';
import type { RequestHandler } from 'express';

import type { ServerContext } from '../context';
import { HttpError } from './errors';

/** Trackers, browsers and map views send no version, and pass. */
export function createVersionCheck(minVersion: string): RequestHandler {
  return (request, _response, next) => {
    const version = request.get(APP_VERSION_HEADER);
    if (version && (!validateStrict(version) || compareVersions(version, minVersion) < 0)) {
      throw new HttpError(
        'upgrade_required',
        `${APP_VERSION_HEADER} must be at least ${minVersion}`,
      );
    }
    next();
  };
}

/** Logs and measures by the route's pattern, never its URL, which can hold a token or a position. */
export function createRequestRecorder({ logger, metrics }: ServerContext): RequestHandler {
  return (request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    response.on('finish', () => {
      const route: string = request.route?.path ?? 'unmatched';
      const labels = { method: request.method, route, status: response.statusCode };
      logger.info({ ...labels, durationMs: Math.round(stopTimer(labels) * SECOND_MS) });
    });
    next();
  };
}
