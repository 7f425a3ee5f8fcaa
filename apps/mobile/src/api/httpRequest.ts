import {
  APP_VERSION_HEADER,
  CLIENT_TIME_HEADER,
  errorResponseSchema,
  type Route,
} from '@flight-logger/contract';
import { formatInstant } from '@flight-logger/core';

import type { RuntimeServices } from '../services';
import { ApiError, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 20_000;

export type HttpServices = Pick<RuntimeServices, 'serverUrl' | 'appVersion' | 'clock' | 'network'>;

export interface RequestOptions<Params = unknown, Query = unknown, Body = unknown> {
  params?: Params;
  query?: Query;
  body?: Body;
  timeoutMs?: number;
  /** Android pauses timers in the background, so code that runs there aborts with this instead. */
  signal?: AbortSignal;
}

function buildUrl(serverUrl: string, route: Route, { params, query }: RequestOptions): string {
  let path = route.path;
  for (const [name, value] of Object.entries(params ?? {})) {
    path = path.replace(`:${name}`, encodeURIComponent(String(value)));
  }
  const search = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return search ? `${serverUrl}${path}?${search}` : serverUrl + path;
}

function buildInit(
  services: HttpServices,
  route: Route,
  body: unknown,
  accessToken?: string,
): RequestInit {
  const isBinary = ArrayBuffer.isView(body);
  return {
    method: route.method.toUpperCase(),
    headers: {
      [APP_VERSION_HEADER]: services.appVersion,
      [CLIENT_TIME_HEADER]: formatInstant(services.clock.getTimeMs()),
      'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: isBinary ? (body as BufferSource) : JSON.stringify(body),
  };
}

/** Sends one request and reads its response. Throws ApiError or NetworkError. */
export async function sendHttpRequest<Result>(
  services: HttpServices,
  route: Route,
  options: RequestOptions & { accessToken?: string },
  readResponse: (response: Response) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  options.signal?.addEventListener('abort', abortRequest);
  if (options.signal?.aborted) {
    abortRequest();
  }
  try {
    const response = await services.network.fetch(buildUrl(services.serverUrl, route, options), {
      ...buildInit(services, route, options.body, options.accessToken),
      signal: controller.signal,
    });
    if (response.ok) {
      return await readResponse(response);
    }
    const { code, message } = errorResponseSchema.parse(await response.json());
    throw new ApiError(code, message);
  } catch (error) {
    // A response that breaks the contract comes from a proxy or a Wi-Fi login page.
    throw error instanceof ApiError ? error : new NetworkError(`${route.path} failed: ${error}`);
  } finally {
    clearTimeout(timer);
    options.signal?.removeEventListener('abort', abortRequest);
  }
}
