import type { Route } from '@flight-logger/contract';
import type { Request, Response } from 'express';
import type { ZodType } from 'zod';

import { HttpError } from './errors';

export interface Caller {
  pilotId: string;
  sessionId: string;
}

export interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

export interface RouteHandler {
  route: Route;
  /** Returns the JSON response, if the route has one. A public route has no caller. */
  run(request: Request, response: Response, caller?: Caller): Promise<unknown>;
}

function parsePart<Value>(
  partName: string,
  schema: ZodType<Value> | undefined,
  input: unknown,
): Value {
  if (!schema) {
    // defineRoute types a part that has no schema as undefined.
    return undefined as Value;
  }
  const result = schema.safeParse(input);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new HttpError('invalid_request', `${[partName, ...path].join('.')}: ${message}`);
  }
  return result.data;
}

function parseInput<Params, Query, Body>(
  route: Route<Params, Query, Body>,
  request: Request,
  response: Response,
): RouteInput<Params, Query, Body> {
  return {
    params: parsePart('params', route.params, request.params),
    query: parsePart('query', route.query, request.query),
    body: parsePart('body', route.body, request.body),
    request,
    response,
  };
}

/** Handles a route for a signed-in pilot, with validated input. */
export function handleRoute<Params, Query, Body, Result>(
  route: Route<Params, Query, Body, Result>,
  handle: (input: RouteInput<Params, Query, Body> & Caller) => Promise<NoInfer<Result>>,
): RouteHandler {
  return {
    route,
    run: (request, response, caller) => {
      if (!caller) {
        throw new Error(`${route.path} is public; use handlePublicRoute`);
      }
      return handle({ ...parseInput(route, request, response), ...caller });
    },
  };
}

export function handlePublicRoute<Params, Query, Body, Result>(
  route: Route<Params, Query, Body, Result>,
  handle: (input: RouteInput<Params, Query, Body>) => Promise<NoInfer<Result>>,
): RouteHandler {
  return { route, run: (request, response) => handle(parseInput(route, request, response)) };
}
