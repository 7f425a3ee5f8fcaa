import type { ZodType } from 'zod';

/** One endpoint. The server validates requests with it, and the app validates responses. */
export interface Route<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /**
   * session: a valid access token whose session still exists.
   * token: a valid access token; the handler must check the session itself.
   * public: no access token; the handler checks any credential of its own.
   */
  access: 'session' | 'token' | 'public';
  params?: ZodType<Params>;
  query?: ZodType<Query>;
  body?: ZodType<Body>;
  /** The encoding of the body. The default is JSON. */
  bodyFormat?: 'bytes' | 'jsonOrForm';
  /** The JSON response. A route with neither response nor responseContentType returns 204. */
  response?: ZodType<Result>;
  /** The media type of a response that the handler writes itself. */
  responseContentType?: string;
}

export function defineRoute<Params = undefined, Query = undefined, Body = undefined, Result = void>(
  route: Route<Params, Query, Body, Result>,
): Route<Params, Query, Body, Result> {
  return route;
}

export const APP_VERSION_HEADER = 'X-App-Version';
/** The phone's clock when it sent the request, as an ISO 8601 instant. */
export const CLIENT_TIME_HEADER = 'X-Client-Time';
/** The byte count of a response body before compression, which removes Content-Length. */
export const BODY_LENGTH_HEADER = 'X-Body-Length';
export const MAX_JSON_BODY_BYTES = 256 * 1024;
