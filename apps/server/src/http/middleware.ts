import { APP_VERSION_HEADER } from '@flight-logger/contract';
import { compareVersions, validateStrict } from 'compare-versions';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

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

/** Logs the route's pattern and never its URL, which can hold a token or a position. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startMs),
      });
    });
    next();
  };
}
