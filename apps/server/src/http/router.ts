import { MAX_JSON_BODY_BYTES, type Route } from '@flight-logger/contract';
import { MAX_IGC_SIZE_BYTES } from '@flight-logger/core';
import express, { type RequestHandler, type Router } from 'express';

import type { Authenticator } from '../features/accounts/authenticator';
import { getBearerToken } from './bearerToken';
import type { RouteHandler } from './handler';

const parseJson = express.json({ limit: MAX_JSON_BODY_BYTES });

const BODY_PARSERS = {
  json: [parseJson],
  jsonOrForm: [parseJson, express.urlencoded({ limit: MAX_JSON_BODY_BYTES })],
  bytes: [express.raw({ type: () => true, limit: MAX_IGC_SIZE_BYTES })],
};

function createAccessCheck(route: Route, authenticator: Authenticator): RequestHandler {
  return async (request, response, next) => {
    if (route.access !== 'public') {
      const accessToken = getBearerToken(request) ?? '';
      response.locals.caller =
        route.access === 'session'
          ? await authenticator.verifySession(accessToken)
          : await authenticator.verifyToken(accessToken);
    }
    next();
  };
}

function createResponder({ route, run }: RouteHandler): RequestHandler {
  return async (request, response) => {
    // A handler of cacheable public data, such as map tiles, overrides this.
    response.set('Cache-Control', 'no-store');
    const result = await run(request, response, response.locals.caller);
    if (route.response) {
      // Parsing drops every property that the contract does not declare.
      response.json(route.response.parse(result));
    } else if (!route.responseContentType) {
      response.status(204).end();
    }
  };
}

/** Authenticates before it reads a body, so an anonymous request cannot upload anything large. */
export function createRouter(handlers: RouteHandler[], authenticator: Authenticator): Router {
  const router = express.Router();
  for (const handler of handlers) {
    const { route } = handler;
    const bodyParsers = route.body ? BODY_PARSERS[route.bodyFormat ?? 'json'] : [];
    router[route.method](
      route.path,
      createAccessCheck(route, authenticator),
      ...bodyParsers,
      createResponder(handler),
    );
  }
  return router;
}
